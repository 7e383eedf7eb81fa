import { isExportTransitionAllowed } from '#domain/exports.js';
import { formatDateWithPattern, getDateInZone } from '#domain/time.js';
import { i18n } from '../../../i18n/index.js';
import { getCountryName } from '../../../utils/countryNames.js';
import { joinDetails } from '../../../utils/joinDetails.js';
import {
  PRINTED_DATE_PATTERN,
  renderDocument,
  renderFieldColumns,
  renderLetterhead,
  renderSignatures,
} from './layout.js';
import { renderLineTable } from './renderLineTable.js';

const { t } = i18n;

/** `lines` are the export's lines with their item details. */
export function renderPackingList({
  exportOrder,
  company,
  customerName,
  lines,
}) {
  const { shippedAt } = exportOrder;
  const title = t('documents.packingList.title');
  const number = exportOrder.number ?? t('statuses.draft');
  const isFinal = shippedAt || isExportTransitionAllowed(exportOrder, 'ship');
  const shipDate = formatDateWithPattern(
    shippedAt
      ? getDateInZone(shippedAt, company.timeZone)
      : exportOrder.shipDate,
    PRINTED_DATE_PATTERN,
  );
  const section = [
    renderLetterhead({
      company,
      title,
      subtitle: number,
      banner: !isFinal && t('documents.packingList.draft'),
    }),
    renderFieldColumns(
      [[t('fields.customerId'), customerName]],
      [[t('documents.destination'), getCountryName(exportOrder.destination)]],
      [[t('documents.packingList.shipDate'), shipDate]],
    ),
    renderLineTable({ caption: joinDetails(number, title), lines }),
    renderSignatures(
      t('documents.packingList.signatures', { returnObjects: true }),
      t('documents.notInvoice'),
    ),
  ];
  return renderDocument({
    title: joinDetails(title, number),
    sections: [section],
  });
}

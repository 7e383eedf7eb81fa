import { formatInstantInZone } from '#domain/time.js';
import { i18n } from '../../../i18n/index.js';
import { joinDetails } from '../../../utils/joinDetails.js';
import {
  PRINTED_INSTANT_PATTERN,
  renderDocument,
  renderFieldColumns,
  renderLetterhead,
  renderSignatures,
} from './layout.js';
import { renderLineTable } from './renderLineTable.js';

const { t } = i18n;
const COPY_NAMES = ['customer', 'transport', 'office'];

function renderChallanCopy(challan, copyName) {
  const { company } = challan;
  const number = challan.number ?? t('statuses.draft');
  const copyLabel = t(`documents.challan.copies.${copyName}`);
  const date = formatInstantInZone(
    challan.dispatchedAt ?? challan.createdAt,
    company.timeZone,
    PRINTED_INSTANT_PATTERN,
  );
  return [
    renderLetterhead({
      company,
      title: t('documents.challan.title'),
      subtitle: copyLabel,
      banner: challan.status === 'draft' && t('documents.challan.draft'),
    }),
    renderFieldColumns(
      [
        [t('fields.customerId'), challan.customerName],
        [t('fields.address'), challan.address],
        [t('fields.customerReference'), challan.customerReference],
      ],
      [
        [t('documents.challan.number'), number],
        [t('fields.date'), date],
        [t('requests.request'), challan.requestNumber],
      ],
      [
        [t('fields.vehicle'), challan.vehicle],
        [t('fields.driver'), challan.driver],
      ],
    ),
    renderLineTable({
      caption: joinDetails(number, copyLabel),
      lines: [...challan.lines, ...challan.omittedLines],
      quantityColumns: [
        { label: t('documents.challan.requested'), field: 'requestedQty' },
        { label: t('documents.challan.dispatched'), field: 'qty' },
      ],
    }),
    renderSignatures(
      [
        t('documents.challan.issuedBy'),
        t('fields.driver'),
        t('fields.receiverName'),
      ],
      t('documents.notInvoice'),
    ),
  ];
}

/**
 * `challan` has the fields of getChallanPrintFields. Nothing that can change after dispatch is
 * printed, so a reprint is identical.
 */
export function renderChallan(challan) {
  return renderDocument({
    title: joinDetails(t('documents.challan.title'), challan.number),
    sections: COPY_NAMES.map(copyName => renderChallanCopy(challan, copyName)),
  });
}

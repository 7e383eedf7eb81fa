import { useTranslation } from 'react-i18next';
import { formatDecimal, formatQuantity } from '#domain/numberFormat.js';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useCollection } from '../../services/api/documents.js';
import { getCountryName } from '../../utils/countryNames.js';

/** Returns `formatField(field, value)`, which gives the user's text for any editable field. */
export function useFieldFormatter() {
  const { t } = useTranslation();
  const { formatCalendarDate, formatInstant } = useCalendar();
  const partners = useCollection('partners');
  const items = useCollection('stockItems');
  const formatPartner = id =>
    partners.getDocument(id)?.name ?? t('common.unknownPartner');
  const formatOption = option => t(`options.${option}`);

  function formatLine({ itemId, qty }) {
    const item = items.getDocument(itemId);
    return `${item?.code ?? t('common.unknownItem')}: ${formatQuantity(qty, item?.unit ?? '')}`;
  }

  const formattersByField = {
    customerId: formatPartner,
    partnerId: formatPartner,
    type: formatOption,
    kind: formatOption,
    isArchived: formatOption,
    country: getCountryName,
    destination: getCountryName,
    date: formatCalendarDate,
    observedOn: formatCalendarDate,
    requestedDate: formatCalendarDate,
    shipDate: formatCalendarDate,
    slotStart: formatInstant,
    reorderLevel: formatDecimal,
    pricePerMetre: formatDecimal,
    lines: lines => lines.map(formatLine).join('\n'),
  };

  return (field, value) =>
    value === null || value === undefined
      ? t('common.empty')
      : (formattersByField[field] ?? String)(value);
}

import { useTranslation } from 'react-i18next';
import { formatQuantity } from '#domain/numberFormat.js';
import { subtractQuantities } from '#domain/quantity.js';
import { describeError } from '../../utils/describeError.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { DetailRow } from '../DetailRow.jsx';
import { Column } from '../layout/Stack.jsx';
import { Notice } from './Notice.jsx';

function InsufficientStockNotice({
  itemCode,
  requestedQty,
  availableQty,
  unit,
}) {
  const { t } = useTranslation();
  const figures = [
    [joinDetails(t('stock.shortfall.requested'), itemCode), requestedQty],
    [t('stock.shortfall.available'), availableQty],
    [
      t('stock.shortfall.missing'),
      subtractQuantities(requestedQty, availableQty),
    ],
  ];
  return (
    <Notice tone="critical" title={t('stock.shortfall.title')}>
      <Column gap="xs">
        {figures.map(([label, qty]) => (
          <DetailRow
            key={label}
            label={label}
            value={formatQuantity(qty, unit)}
            color="criticalText"
          />
        ))}
      </Column>
    </Notice>
  );
}

/** Renders nothing without `error`. */
export function ErrorNotice({ error }) {
  if (!error) {
    return null;
  }
  if (error.details?.reason === 'insufficient_stock') {
    return <InsufficientStockNotice {...error.details} />;
  }
  return (
    <Notice
      tone={error.details?.reason === 'not_confirmed' ? 'warning' : 'critical'}
      title={describeError(error)}
    />
  );
}

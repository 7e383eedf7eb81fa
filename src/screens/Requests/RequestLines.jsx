import { useTranslation } from 'react-i18next';
import { getItemQuantity } from '#domain/lines.js';
import { isPositiveQuantity, subtractQuantities } from '#domain/quantity.js';
import { isRequestUndispatched } from '#domain/requests.js';
import { ListCard } from '../../components/Card.jsx';
import { FreeStockLines } from '../../components/lines/FreeStock.jsx';
import { LineRow, useLineItem } from '../../components/lines/LineRow.jsx';
import { QuantityFigures } from '../../components/lines/QuantityFigures.jsx';

function DispatchedLine({ line, sentQty }) {
  const { t } = useTranslation();
  const { unit } = useLineItem(line);
  const balanceQty = subtractQuantities(line.qty, sentQty);
  if (!isPositiveQuantity(balanceQty)) {
    return <LineRow line={line} valueCaption={t('balances.sentInFull')} />;
  }
  return (
    <LineRow line={line} value={null}>
      <QuantityFigures
        unit={unit}
        variant="bodyStrong"
        figures={[
          { label: t('balances.requested'), qty: line.qty },
          { label: t('balances.sent'), qty: sentQty },
          {
            label: t('balances.balance'),
            qty: balanceQty,
            color: 'warningText',
          },
        ]}
      />
    </LineRow>
  );
}

/** A request's lines: with the free stock before dispatch, and with what was sent after it. */
export function RequestLines({ request }) {
  if (isRequestUndispatched(request)) {
    return <FreeStockLines order={request} />;
  }
  return (
    <ListCard>
      {request.lines.map(line =>
        request.challanId ? (
          <DispatchedLine
            key={line.itemId}
            line={line}
            sentQty={getItemQuantity(request.dispatchedLines, line.itemId)}
          />
        ) : (
          <LineRow key={line.itemId} line={line} />
        ),
      )}
    </ListCard>
  );
}

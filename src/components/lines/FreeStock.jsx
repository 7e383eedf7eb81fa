import { useTranslation } from 'react-i18next';
import { getShortfall } from '#domain/commitments.js';
import { formatQuantity } from '#domain/numberFormat.js';
import { isPositiveQuantity } from '#domain/quantity.js';
import { i18n } from '../../i18n/index.js';
import { useItemAvailability } from '../../services/api/commitments.js';
import { ListCard } from '../Card.jsx';
import { Notice } from '../feedback/Notice.jsx';
import { LineRow, useLineItem } from './LineRow.jsx';

// `availability` comes from useItemAvailability, so it can be null.

export function describeFreeStock(availability, unit) {
  if (!availability) {
    return null;
  }
  return isPositiveQuantity(availability.freeQty)
    ? i18n.t('commitments.freeQuantity', {
        quantity: formatQuantity(availability.freeQty, unit),
      })
    : i18n.t('commitments.noneFree');
}

/** Renders nothing unless `qty` exceeds the free stock. */
export function ShortfallNotice({ qty, unit, availability }) {
  const { t } = useTranslation();
  const shortfallQty =
    qty && availability && getShortfall(qty, availability.freeQty);
  if (!shortfallQty) {
    return null;
  }
  const { availableQty, committedQty } = availability;
  return (
    <Notice
      tone="warning"
      title={t('commitments.shortBy', {
        quantity: formatQuantity(shortfallQty, unit),
      })}
      message={t(
        isPositiveQuantity(committedQty)
          ? 'commitments.alreadyCommitted'
          : 'commitments.inStock',
        {
          committed: formatQuantity(committedQty, unit),
          available: formatQuantity(availableQty, unit),
        },
      )}
    />
  );
}

function FreeStockLine({ line, getAvailability }) {
  const item = useLineItem(line);
  const availability = getAvailability(item);
  const isShort = availability && getShortfall(line.qty, availability.freeQty);
  return (
    <LineRow
      line={line}
      valueCaption={describeFreeStock(availability, item.unit)}
      valueCaptionColor={isShort ? 'warningText' : undefined}
    >
      <ShortfallNotice
        qty={line.qty}
        unit={item.unit}
        availability={availability}
      />
    </LineRow>
  );
}

/** The lines of an open request or export, each with the stock that other orders leave free. */
export function FreeStockLines({ order }) {
  const getAvailability = useItemAvailability(order.id);
  return (
    <ListCard>
      {order.lines.map(line => (
        <FreeStockLine
          key={line.itemId}
          line={line}
          getAvailability={getAvailability}
        />
      ))}
    </ListCard>
  );
}

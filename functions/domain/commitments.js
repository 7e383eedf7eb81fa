import {
  addQuantities,
  isPositiveQuantity,
  subtractQuantities,
  sumQuantities,
  ZERO_QUANTITY,
} from './quantity.js';

// An order is a request or an export. Their statuses have only `draft` in common.
const COMMITTED_STATUSES = [
  'approved',
  'scheduled',
  'qc_pending',
  'qc_passed',
  'qc_failed',
];

/** Maps each committed item's id to `{ totalQty, quantitiesByOrderId }`. */
export function indexCommitments(orders) {
  const commitmentsByItemId = new Map();
  const committedOrders = orders.filter(
    order => COMMITTED_STATUSES.includes(order.status) && !order.isArchived,
  );
  for (const order of committedOrders) {
    for (const { itemId, qty } of order.lines) {
      const commitment = commitmentsByItemId.get(itemId) ?? {
        totalQty: ZERO_QUANTITY,
        quantitiesByOrderId: new Map(),
      };
      commitment.totalQty = addQuantities(commitment.totalQty, qty);
      commitment.quantitiesByOrderId.set(order.id, qty);
      commitmentsByItemId.set(itemId, commitment);
    }
  }
  return commitmentsByItemId;
}

/**
 * Returns `{ availableQty, committedQty, freeQty }`; `freeQty` is negative when the item is
 * overcommitted. `excludedOrderId` keeps an order's own line from counting against it.
 */
export function getItemAvailability(
  { id, availableQty },
  commitmentIndexes,
  excludedOrderId,
) {
  const committedQty = sumQuantities(
    commitmentIndexes
      .flatMap(commitmentsByItemId => commitmentsByItemId.get(id) ?? [])
      .map(({ totalQty, quantitiesByOrderId }) =>
        subtractQuantities(
          totalQty,
          quantitiesByOrderId.get(excludedOrderId) ?? ZERO_QUANTITY,
        ),
      ),
  );
  return {
    availableQty,
    committedQty,
    freeQty: subtractQuantities(availableQty, committedQty),
  };
}

/** Returns the part of `qty` that `freeQty` does not cover, or null if it covers all. */
export function getShortfall(qty, freeQty) {
  const shortfallQty = isPositiveQuantity(freeQty)
    ? subtractQuantities(qty, freeQty)
    : qty;
  return isPositiveQuantity(shortfallQty) ? shortfallQty : null;
}

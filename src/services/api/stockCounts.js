import { useTranslation } from 'react-i18next';
import { createPreconditionError } from '#domain/OperationError.js';
import { subtractQuantities } from '#domain/quantity.js';
import { usePendingOperations } from './operations.js';
import { getMovementLockKey, usePostMovement } from './stockMovements.js';

/**
 * Tells whether a movement of `itemId` is waiting, refused or unconfirmed. A count is excluded,
 * so that an unconfirmed one can be repeated; its lock key refuses a different one.
 */
export function useHasQueuedMovement(itemId) {
  const operations = usePendingOperations(
    ({ lockKey, body }) =>
      lockKey === getMovementLockKey(itemId) && !body.expectedAvailableQty,
  );
  return operations.length > 0;
}

/** Posts a count's difference as an adjustment. It rejects with `balance_changed` if stock moved. */
export function usePostStockCount() {
  const { t } = useTranslation();
  const postMovement = usePostMovement();
  return async ({ item, countedQty, expectedAvailableQty }) => {
    const { id: itemId, availableQty, unit } = item;
    if (countedQty !== expectedAvailableQty) {
      return postMovement({
        itemId,
        type: 'adjust',
        qty: subtractQuantities(countedQty, expectedAvailableQty),
        unit,
        reason: t('stockCount.reason'),
        expectedAvailableQty,
      });
    }
    // Without a difference nothing is sent, so the synced balance is checked instead.
    if (availableQty !== countedQty) {
      throw createPreconditionError(
        'balance_changed',
        `availableQty changed from ${expectedAvailableQty} to ${availableQty} during the count.`,
        { availableQty, unit },
      );
    }
    return { status: 'confirmed' };
  };
}

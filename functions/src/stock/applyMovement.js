import { createPreconditionError } from '../../domain/OperationError.js';
import {
  addQuantities,
  convertQuantity,
  getConvertibleUnits,
  isNegativeQuantity,
  negateQuantity,
} from '../../domain/quantity.js';
import { getBalanceChange, isLowStock } from '../../domain/stock.js';
import { createFieldError } from '../../domain/validation.js';
import { requireActiveItems } from '../operations/references.js';

const DEFAULT_MOVEMENT_FIELDS = {
  reference: null,
  refType: 'manual',
  refId: null,
  sourceSystem: 'app',
  externalId: null,
};

/**
 * Writes one ledger row and its item's new balance. This is the only writer of `availableQty`.
 * `movement` is `{ id, itemId, type, qty, reason }` with an optional `unit` (default: the item's)
 * and optional overrides of DEFAULT_MOVEMENT_FIELDS. Nothing is written when it throws.
 */
export async function applyMovement({ transaction, user, now }, movement) {
  const [item] = await requireActiveItems(transaction, [movement]);
  const enteredUnit = movement.unit ?? item.unit;
  if (!getConvertibleUnits(item.unit).includes(enteredUnit)) {
    throw createFieldError('unit', {
      code: 'unitNotConvertible',
      unit: enteredUnit,
      itemUnit: item.unit,
    });
  }

  const qty = convertQuantity(movement.qty, enteredUnit, item.unit);
  const balanceChange = getBalanceChange({ type: movement.type, qty });
  const balanceAfter = addQuantities(item.availableQty, balanceChange);
  if (isNegativeQuantity(balanceAfter)) {
    throw createPreconditionError('insufficient_stock', 'Insufficient stock', {
      itemId: item.id,
      itemCode: item.code,
      unit: item.unit,
      requestedQty: negateQuantity(balanceChange),
      availableQty: item.availableQty,
    });
  }

  // `at` is the request's time, so only `sequenceNumber` orders concurrent movements of one item.
  const sequenceNumber = item.movementCount + 1;
  transaction.writeDocument('stockItems', item.id, {
    availableQty: balanceAfter,
    isLowStock: isLowStock({ ...item, availableQty: balanceAfter }),
    movementCount: sequenceNumber,
  });
  return transaction.writeDocument('stockMovements', movement.id, {
    ...DEFAULT_MOVEMENT_FIELDS,
    ...movement,
    qty,
    unit: item.unit,
    enteredQty: movement.qty,
    enteredUnit,
    balanceAfter,
    sequenceNumber,
    byUser: user.id,
    at: now,
  });
}

/** Applies one movement for each `{ itemId, qty }` in `lines`, with `sharedFields` on all. */
export async function applyLineMovements(context, lines, sharedFields) {
  // Reads all items in one round trip.
  await requireActiveItems(context.transaction, lines);
  for (const [lineIndex, { itemId, qty }] of lines.entries()) {
    await applyMovement(context, {
      ...sharedFields,
      id: `${context.operationId}_${lineIndex}`,
      itemId,
      qty,
    });
  }
}

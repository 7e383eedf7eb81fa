import { createCondition } from '../../domain/conditions.js';
import { createPreconditionError } from '../../domain/OperationError.js';
import { ZERO_QUANTITY } from '../../domain/quantity.js';
import {
  getCodeKey,
  getDerivedItemFields,
  NEW_ITEM_FIELDS,
} from '../../domain/stock.js';
import { createFieldError } from '../../domain/validation.js';

async function assertNoOpenLines(transaction, item) {
  const conditions = [
    createCondition('openItemIds', 'array-contains', item.id),
  ];
  for (const collection of ['deliveryRequests', 'exports']) {
    const [document] = await transaction.queryDocuments(
      collection,
      conditions,
      { limit: 1 },
    );
    if (document) {
      throw createPreconditionError(
        'item_has_open_lines',
        `Item "${item.code}" is on an open line of "${collection}/${document.id}".`,
        { itemCode: item.code },
      );
    }
  }
}

async function assertChangeAllowed(transaction, item, content) {
  const isUnitChanged = content.unit !== item.unit;
  const isBeingArchived = content.isArchived && !item.isArchived;
  // The next import would recreate the item under its previous code.
  if (item.importDigest && getCodeKey(content.code) !== item.codeKey) {
    throw createFieldError('code', { code: 'codeLocked', itemCode: item.code });
  }
  if (isUnitChanged && item.movementCount > 0) {
    throw createFieldError('unit', { code: 'unitLocked', unit: item.unit });
  }
  if (isBeingArchived && item.availableQty !== ZERO_QUANTITY) {
    throw createPreconditionError(
      'item_has_stock',
      `Item "${item.code}" cannot be archived with availableQty ${item.availableQty}.`,
      { availableQty: item.availableQty, unit: item.unit },
    );
  }
  // Lines are in the item's unit, so a new unit would change their meaning.
  if (isUnitChanged || isBeingArchived) {
    await assertNoOpenLines(transaction, item);
  }
}

/**
 * Creates or edits item `id`. The caller has checked that its code and barcode are unique.
 * Nothing is written when it throws.
 */
export async function writeStockItem(transaction, id, content) {
  const storedItem = await transaction.getDocument('stockItems', id);
  if (storedItem) {
    await assertChangeAllowed(transaction, storedItem, content);
  } else {
    transaction.writeDocument('stockItems', id, NEW_ITEM_FIELDS);
  }
  const item = transaction.writeContent('stockItems', id, content);
  return transaction.writeDocument(
    'stockItems',
    id,
    getDerivedItemFields(item),
  );
}

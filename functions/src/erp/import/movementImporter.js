import { getCodeKey } from '../../../domain/stock.js';
import { createFieldError } from '../../../domain/validation.js';
import { applyMovement } from '../../stock/applyMovement.js';
import { getImportedDocumentId } from './importedDocuments.js';
import { queryByValues } from './queryByValues.js';
import { movementRowSchema } from './rowSchemas.js';

function assertSameMovement(movement, values) {
  const postedValues = {
    itemCode: movement.itemCodeKey,
    type: movement.type,
    qty: movement.enteredQty,
    unit: movement.enteredUnit,
    reason: movement.reason,
    reference: movement.reference,
  };
  const repeatedValues = {
    reference: movement.reference,
    ...values,
    itemCode: getCodeKey(values.itemCode),
    unit: values.unit ?? movement.unit,
  };
  const changedField = Object.keys(postedValues).find(
    field => repeatedValues[field] !== postedValues[field],
  );
  if (changedField) {
    throw createFieldError('externalId', {
      code: 'externalIdReused',
      externalId: values.externalId,
      changedField,
      postedValue: postedValues[changedField] ?? '',
    });
  }
}

export const movementImporter = {
  schema: movementRowSchema,
  requiredFields: ['externalId', 'itemCode', 'type', 'qty', 'reason'],
  numberFields: ['qty'],
  maxRowCount: 200,

  // A movement is immutable, so applyRow already refuses a row that contradicts an earlier one.
  getRecords: () => [],

  async loadBatch(transaction, valuesOfRows) {
    const [items] = await Promise.all([
      queryByValues(
        transaction,
        'stockItems',
        'codeKey',
        valuesOfRows.map(({ itemCode }) => getCodeKey(itemCode)),
      ),
      transaction.getDocuments(
        'stockMovements',
        valuesOfRows.map(({ externalId }) => getImportedDocumentId(externalId)),
      ),
    ]);
    return new Map(items.map(item => [item.codeKey, item.id]));
  },

  async applyRow(context, values, itemIdsByCodeKey) {
    const id = getImportedDocumentId(values.externalId);
    const postedMovement = await context.transaction.getDocument(
      'stockMovements',
      id,
    );
    if (postedMovement) {
      assertSameMovement(postedMovement, values);
      return { outcome: 'unchanged' };
    }

    const { itemCode, ...content } = values;
    const itemCodeKey = getCodeKey(itemCode);
    if (!itemIdsByCodeKey.has(itemCodeKey)) {
      throw createFieldError('itemCode', { code: 'unknownItemCode', itemCode });
    }
    await applyMovement(context, {
      ...content,
      id,
      itemId: itemIdsByCodeKey.get(itemCodeKey),
      // Stored so that a repeated row still matches after the item's code is edited.
      itemCodeKey,
      sourceSystem: 'erp',
    });
    return { outcome: 'created' };
  },
};

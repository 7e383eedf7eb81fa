import { randomUUID } from 'node:crypto';
import {
  findDuplicateItemIssues,
  getBarcodeKey,
  getCodeKey,
} from '../../../domain/stock.js';
import { createFieldError } from '../../../domain/validation.js';
import { writeStockItem } from '../../stock/writeStockItem.js';
import { assertRowComplete, mergeImportedValues } from './importedDocuments.js';
import { queryByValues } from './queryByValues.js';
import { itemRowSchema } from './rowSchemas.js';

// Stored digests depend on this order; append a new field.
const ITEM_FIELDS = [
  'barcode',
  'description',
  'widthCm',
  'colour',
  'unit',
  'reorderLevel',
];

function addToLookup({ itemsByCodeKey, itemsByBarcodeKey }, item) {
  itemsByCodeKey.set(item.codeKey, item);
  itemsByBarcodeKey.set(item.barcodeKey, item);
}

function assertBarcodeUnique({ itemsByBarcodeKey }, item) {
  const otherItem =
    item.barcode && itemsByBarcodeKey.get(getBarcodeKey(item.barcode));
  const [duplicate] = findDuplicateItemIssues(
    item,
    otherItem ? [otherItem] : [],
  );
  if (duplicate) {
    throw createFieldError(duplicate.field, duplicate.issue);
  }
}

export const itemImporter = {
  schema: itemRowSchema,
  requiredFields: ['code'],
  numberFields: ['widthCm', 'reorderLevel'],
  maxRowCount: 1000,

  getRecords: ({ code }) => [{ key: getCodeKey(code), fields: ITEM_FIELDS }],

  async loadBatch(transaction, valuesOfRows) {
    const codeKeys = valuesOfRows.map(({ code }) => getCodeKey(code));
    const barcodeKeys = valuesOfRows.map(
      ({ barcode }) => barcode && getBarcodeKey(barcode),
    );
    const lookup = { itemsByCodeKey: new Map(), itemsByBarcodeKey: new Map() };

    const items = await queryByValues(
      transaction,
      'stockItems',
      'codeKey',
      codeKeys,
    );
    items.forEach(item => addToLookup(lookup, item));
    const otherItems = await queryByValues(
      transaction,
      'stockItems',
      'barcodeKey',
      barcodeKeys.filter(
        barcodeKey => !lookup.itemsByBarcodeKey.has(barcodeKey),
      ),
    );
    otherItems.forEach(item => addToLookup(lookup, item));

    // writeStockItem reads the id of a new item, so all are read here in one round trip.
    const newIdsByCodeKey = new Map(
      codeKeys
        .filter(codeKey => !lookup.itemsByCodeKey.has(codeKey))
        .map(codeKey => [codeKey, randomUUID()]),
    );
    await transaction.getDocuments('stockItems', [...newIdsByCodeKey.values()]);
    return { ...lookup, newIdsByCodeKey };
  },

  async applyRow({ transaction }, values, lookup) {
    const codeKey = getCodeKey(values.code);
    const storedItem = lookup.itemsByCodeKey.get(codeKey);
    if (!storedItem) {
      assertRowComplete(itemRowSchema, values);
    }
    const { outcome, content, importDigest, isWriteNeeded } =
      mergeImportedValues(storedItem, ITEM_FIELDS, values);
    if (isWriteNeeded) {
      const { id, code } = storedItem ?? {
        id: lookup.newIdsByCodeKey.get(codeKey),
        code: values.code,
      };
      assertBarcodeUnique(lookup, { id, code, ...content });
      await writeStockItem(transaction, id, { code, ...content });
      lookup.itemsByBarcodeKey.delete(storedItem?.barcodeKey);
      addToLookup(
        lookup,
        transaction.writeDocument('stockItems', id, { importDigest }),
      );
    }
    return { outcome };
  },
};

import { createCondition } from '../../domain/conditions.js';
import { assertBaseVersion } from '../../domain/contentVersion.js';
import { saveStockItemSchema } from '../../domain/schemas/stock.js';
import { findDuplicateItemIssues } from '../../domain/stock.js';
import { createFieldError } from '../../domain/validation.js';
import { writeStockItem } from './writeStockItem.js';

function queryItemsWithSameKey(transaction, item, keyField) {
  return item[keyField] === null
    ? []
    : transaction.queryDocuments('stockItems', [
        createCondition(keyField, '==', item[keyField]),
      ]);
}

export const saveStockItem = {
  name: 'saveStockItem',
  action: 'writeStock',
  schema: saveStockItemSchema,
  getPrefetchPaths: ({ id }) => [`stockItems/${id}`],

  async execute({ transaction }, { id, baseVersion, ...content }) {
    assertBaseVersion(
      await transaction.getDocument('stockItems', id),
      baseVersion,
    );
    const item = await writeStockItem(transaction, id, content);

    const matchingItems = await Promise.all([
      queryItemsWithSameKey(transaction, item, 'codeKey'),
      queryItemsWithSameKey(transaction, item, 'barcodeKey'),
    ]);
    const [duplicate] = findDuplicateItemIssues(item, matchingItems.flat());
    if (duplicate) {
      throw createFieldError(duplicate.field, duplicate.issue);
    }
    return { id, contentVersion: item.contentVersion };
  },
};

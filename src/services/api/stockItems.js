import { getDerivedItemFields, NEW_ITEM_FIELDS } from '#domain/stock.js';
import { createSearchIndex } from '../../utils/createSearchIndex.js';
import { useOperation } from './operations.js';

export const searchStockItems = createSearchIndex(
  item =>
    `${item.code} ${item.description} ${item.colour} ${item.barcode ?? ''}`,
);

export function useSaveStockItem() {
  return useOperation((payload, { t, getCachedDocument }) => {
    const { id, baseVersion, ...content } = payload;
    const fields =
      baseVersion === 0 ? { ...NEW_ITEM_FIELDS, ...content } : content;
    return {
      method: 'call',
      path: 'saveStockItem',
      body: payload,
      documentPath: `stockItems/${id}`,
      localChanges: {
        ...fields,
        ...getDerivedItemFields({
          ...getCachedDocument('stockItems', id),
          ...fields,
        }),
      },
      summary: {
        title: content.description,
        description: t(baseVersion === 0 ? 'stock.newItem' : 'stock.itemEdit'),
      },
      isQueueable: true,
    };
  });
}

import { isOutOfStock } from '#domain/stock.js';

/** Returns the status of an item's badge, or null if it needs none. */
export function getItemStatus(item) {
  if (item.syncStatus) {
    return item.syncStatus;
  }
  if (item.isArchived) {
    return 'archived';
  }
  if (isOutOfStock(item)) {
    return 'outOfStock';
  }
  return item.isLowStock ? 'lowStock' : null;
}

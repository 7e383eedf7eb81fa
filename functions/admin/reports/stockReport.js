import { subtractQuantities } from '../../domain/quantity.js';
import { getBalanceChange } from '../../domain/stock.js';
import { getIntervalConditions } from './dateRange.js';
import { sortByField } from './reportRows.js';

/** Returns each item's balance at `instant` by id, by reversing the later ones of `movements`. */
function getBalancesAt(instant, items, movements) {
  const balances = new Map(items.map(item => [item.id, item.availableQty]));
  for (const movement of movements.filter(({ at }) => at >= instant)) {
    balances.set(
      movement.itemId,
      subtractQuantities(
        balances.get(movement.itemId),
        getBalanceChange(movement),
      ),
    );
  }
  return balances;
}

/** One row for each item, with its balance at the start and at the end of the range. */
export const stockReport = {
  columns: [
    'code',
    'barcode',
    'description',
    'widthCm',
    'colour',
    'unit',
    'reorderLevel',
    'openingQty',
    'availableQty',
    'isArchived',
  ],

  async loadRows({ transaction }, { instants: { start, end } }) {
    const items = await transaction.queryDocuments('stockItems', []);
    const earliestInstant = start ?? end;
    const movements = earliestInstant
      ? await transaction.queryDocuments(
          'stockMovements',
          getIntervalConditions('at', { start: earliestInstant }),
        )
      : [];
    const openingBalances = start && getBalancesAt(start, items, movements);
    const closingBalances = end && getBalancesAt(end, items, movements);

    return sortByField(items, 'codeKey').map(item => ({
      ...item,
      reorderLevel: Number(item.reorderLevel),
      openingQty: Number(openingBalances?.get(item.id) ?? 0),
      availableQty: Number(closingBalances?.get(item.id) ?? item.availableQty),
    }));
  },
};

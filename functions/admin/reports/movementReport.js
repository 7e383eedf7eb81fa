import { getIntervalConditions } from './dateRange.js';
import {
  formatLocalTime,
  loadDocumentsById,
  sortByField,
} from './reportRows.js';

/** One row for each movement posted in the range. */
export const movementReport = {
  columns: [
    'at',
    'itemCode',
    'description',
    'type',
    'qty',
    'unit',
    'balanceAfter',
    'reason',
    'reference',
    'postedBy',
    'sourceSystem',
    'externalId',
  ],

  async loadRows({ transaction, timeZone }, { instants }) {
    const movements = await transaction.queryDocuments(
      'stockMovements',
      getIntervalConditions('at', instants),
    );
    const [itemsById, usersById] = await Promise.all([
      loadDocumentsById(
        transaction,
        'stockItems',
        movements.map(movement => movement.itemId),
      ),
      loadDocumentsById(
        transaction,
        'users',
        movements.map(movement => movement.byUser),
      ),
    ]);

    // The movements of one import share their `at`.
    return sortByField(sortByField(movements, 'sequenceNumber'), 'at').map(
      movement => ({
        ...movement,
        at: formatLocalTime(movement.at, timeZone),
        itemCode: itemsById.get(movement.itemId).code,
        description: itemsById.get(movement.itemId).description,
        qty: Number(movement.qty),
        balanceAfter: Number(movement.balanceAfter),
        postedBy: usersById.get(movement.byUser)?.name,
      }),
    );
  },
};

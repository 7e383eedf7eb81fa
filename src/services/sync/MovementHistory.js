import { createCondition } from '#domain/conditions.js';
import { createMutex } from '../../utils/createMutex.js';
import { fetchPage } from './serverQueries.js';

export const ALL_ITEMS = 'all';

const PAGE_SIZE = 50;
const MAX_STORED_MOVEMENT_COUNT = 300;
const MAX_STORED_HISTORY_COUNT = 200;
const INDEX_KEY = 'stockMovements/index';
const EMPTY_HISTORY = {
  movements: [],
  nextPageCursor: null,
  isFetched: false,
  newestFetchedSequenceNumber: 0,
};

function getHistoryQueryKey(itemId) {
  return ['movementHistory', itemId];
}

function getStorageKey(itemId) {
  return `stockMovements/items/${itemId}`;
}

function getOrderField(itemId) {
  return itemId === ALL_ITEMS ? 'at' : 'sequenceNumber';
}

function mergeMovements(itemId, movements) {
  const orderField = getOrderField(itemId);
  const uniqueMovements = [
    ...new Map(movements.map(movement => [movement.id, movement])).values(),
  ];
  return uniqueMovements.sort(
    (left, right) =>
      (left[orderField] < right[orderField]) -
      (left[orderField] > right[orderField]),
  );
}

/**
 * Pages the ledger of one item, or of ALL_ITEMS, newest first, and stores the histories viewed
 * last. Each history is published to react-query.
 */
export class MovementHistory {
  #options;
  #runExclusively = createMutex();

  constructor({ firestore, cacheStorage, queryClient }) {
    this.#options = { firestore, cacheStorage, queryClient };
  }

  getQueryOptions(itemId) {
    return {
      queryKey: getHistoryQueryKey(itemId),
      queryFn: async () => {
        const [storedHistory] = await this.#options.cacheStorage.readValues([
          getStorageKey(itemId),
        ]);
        return storedHistory ?? EMPTY_HISTORY;
      },
    };
  }

  async fetchNewestPage(itemId) {
    const { documents, nextPageCursor } = await this.#fetchMovements(
      itemId,
      null,
    );
    await this.#updateHistory(itemId, history => {
      const orderField = getOrderField(itemId);
      // A movement can be acknowledged while the page is in transit.
      const newerMovements = history.movements.filter(
        movement =>
          documents.length === 0 ||
          movement[orderField] > documents[0][orderField],
      );
      return {
        movements: [...newerMovements, ...documents],
        nextPageCursor,
        isFetched: true,
        newestFetchedSequenceNumber: documents[0]?.sequenceNumber ?? 0,
      };
    });
  }

  async fetchNextPage(itemId, pageCursor) {
    const { documents, nextPageCursor } = await this.#fetchMovements(
      itemId,
      pageCursor,
    );
    await this.#updateHistory(itemId, history =>
      // After a concurrent fetchNewestPage, this page would leave a gap.
      history.nextPageCursor?.id === pageCursor.id
        ? {
            ...history,
            movements: mergeMovements(itemId, [
              ...history.movements,
              ...documents,
            ]),
            nextPageCursor,
          }
        : history,
    );
  }

  /** Adds movements that this phone has just posted. */
  async addMovements(movements) {
    for (const itemId of new Set([
      ALL_ITEMS,
      ...movements.map(movement => movement.itemId),
    ])) {
      const addedMovements = movements.filter(
        movement => itemId === ALL_ITEMS || movement.itemId === itemId,
      );
      await this.#updateHistory(itemId, history => ({
        ...history,
        movements: mergeMovements(itemId, [
          ...addedMovements,
          ...history.movements,
        ]),
      }));
    }
  }

  #fetchMovements(itemId, pageCursor) {
    return fetchPage(this.#options.firestore, {
      collectionName: 'stockMovements',
      conditions:
        itemId === ALL_ITEMS ? [] : [createCondition('itemId', '==', itemId)],
      orderField: getOrderField(itemId),
      direction: 'desc',
      pageSize: PAGE_SIZE,
      pageCursor,
    });
  }

  #updateHistory(itemId, getUpdatedHistory) {
    const { queryClient } = this.#options;
    return this.#runExclusively(async () => {
      const history = getUpdatedHistory(
        await queryClient.ensureQueryData(this.getQueryOptions(itemId)),
      );
      queryClient.setQueryData(getHistoryQueryKey(itemId), history);
      if (history.movements.length <= MAX_STORED_MOVEMENT_COUNT) {
        await this.#storeHistory(itemId, history);
      }
    });
  }

  async #storeHistory(itemId, history) {
    const { cacheStorage } = this.#options;
    const [storedItemIds] = await cacheStorage.readValues([INDEX_KEY]);
    const itemIds = [...new Set([itemId, ...(storedItemIds ?? [])])];
    await cacheStorage.removeValues(
      itemIds.splice(MAX_STORED_HISTORY_COUNT).map(getStorageKey),
    );
    await cacheStorage.writeEntries([
      [getStorageKey(itemId), history],
      [INDEX_KEY, itemIds],
    ]);
  }
}

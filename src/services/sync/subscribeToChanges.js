import { createCondition } from '#domain/conditions.js';
import { subscribeToCollection } from './serverQueries.js';

// `updatedAt` is the time of a write's request, so a write can commit behind the cursor.
const CURSOR_OVERLAP_MS = 5 * 60_000;

/**
 * Merges every change since `cursor` into the cache until `signal` is aborted.
 * `onCurrent(newCursor)` runs after each snapshot that leaves every listener current.
 */
export function subscribeToChanges({
  firestore,
  collections,
  cache,
  cursor,
  signal,
  onCurrent,
  onStale,
  onError,
}) {
  const startTime = new Date(
    Date.parse(cursor) - CURSOR_OVERLAP_MS,
  ).toISOString();
  const currentCollectionNames = new Set();
  let newestUpdatedAt = cursor;

  async function handleDocuments(collectionName, documents) {
    currentCollectionNames.add(collectionName);
    await cache.mergeDocuments(collectionName, documents);
    for (const { updatedAt } of documents) {
      newestUpdatedAt =
        updatedAt > newestUpdatedAt ? updatedAt : newestUpdatedAt;
    }
    if (!signal.aborted && currentCollectionNames.size === collections.length) {
      onCurrent(newestUpdatedAt);
    }
  }

  const subscriptions = collections.map(({ name, accessConditions }) =>
    subscribeToCollection(firestore, {
      collectionName: name,
      conditions: [
        ...accessConditions,
        createCondition('updatedAt', '>=', startTime),
      ],
      onDocuments: documents => handleDocuments(name, documents).catch(onError),
      onStale() {
        currentCollectionNames.delete(name);
        onStale();
      },
      onError,
    }),
  );
  signal.addEventListener('abort', () =>
    subscriptions.forEach(unsubscribe => unsubscribe()),
  );
}

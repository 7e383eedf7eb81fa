import { QueryClient } from '@tanstack/react-query';
import { createCacheStorage, getCacheKeyPrefix } from './cacheStorage.js';
import { CollectionCache } from './CollectionCache.js';
import { getReadableCollections } from './collections.js';
import { MovementHistory } from './MovementHistory.js';
import { OnDemandLoader } from './OnDemandLoader.js';
import { OperationQueue } from './OperationQueue.js';
import { OperationStore } from './OperationStore.js';
import { sendOperation } from './sendOperation.js';
import { SyncCheckpoint } from './SyncCheckpoint.js';
import { SyncEngine } from './SyncEngine.js';

// The sync layer owns freshness, retries and connectivity. Structural sharing would compare
// whole collections on every change.
export const QUERY_CLIENT_OPTIONS = {
  defaultOptions: {
    queries: {
      staleTime: Infinity,
      gcTime: Infinity,
      retry: false,
      networkMode: 'always',
      structuralSharing: false,
    },
    mutations: { gcTime: 0, networkMode: 'always' },
  },
};

async function storeDocuments({ cache, movementHistory }, documentsByPath) {
  const documentsByCollection = {};
  for (const [path, document] of Object.entries(documentsByPath)) {
    const [collectionName] = path.split('/');
    documentsByCollection[collectionName] ??= [];
    documentsByCollection[collectionName].push(document);
  }
  const { stockMovements, ...cachedDocuments } = documentsByCollection;
  for (const [collectionName, documents] of Object.entries(cachedDocuments)) {
    await cache.mergeDocuments(collectionName, documents);
  }
  if (stockMovements) {
    await movementHistory.addMovements(stockMovements);
  }
  await cache.persistChanges();
}

/**
 * Opens the cache, queue and sync of `user`. It waits for no network and for no collection, so
 * the first screen renders at once.
 */
export async function openUserData(
  { firebase, storage, connectivity, crashReporter },
  user,
) {
  const { firestore } = firebase;
  const reportError = error => crashReporter.reportError(error);
  const collections = getReadableCollections(user);
  const queryClient = new QueryClient(QUERY_CLIENT_OPTIONS);
  const cacheStorage = createCacheStorage(storage, user);
  const operationStore = new OperationStore(storage, user.id);
  const cache = new CollectionCache({
    collections,
    cacheStorage,
    queryClient,
    operationStore,
  });
  const checkpoint = new SyncCheckpoint(cacheStorage, cache);
  const movementHistory = new MovementHistory({
    firestore,
    cacheStorage,
    queryClient,
  });

  await Promise.all([operationStore.loadOperations(), checkpoint.loadValues()]);
  cache.loadCollections(checkpoint.values.cursor).catch(reportError);

  const syncEngine = new SyncEngine({
    firebase,
    userId: user.id,
    collections,
    cache,
    checkpoint,
    reportError,
  });
  const queue = new OperationQueue({
    store: operationStore,
    sendOperation: operation => sendOperation(firebase, user.id, operation),
    // The server has the write, so a cache failure must not keep the operation queued.
    storeDocuments: documents =>
      storeDocuments({ cache, movementHistory }, documents).catch(reportError),
    onFailure: error =>
      error.code === 'unavailable'
        ? syncEngine.verifyConnection()
        : reportError(error),
  });
  const unsubscribeFromSync = syncEngine.state.subscribe(
    (state, previousState) => {
      if (state.isOnline !== previousState.isOnline) {
        queue.setOnline(state.isOnline);
      }
    },
  );

  function restartSync() {
    const { hasNetwork, isForeground } = connectivity.getState();
    if (!hasNetwork) {
      syncEngine.markOffline();
    } else if (isForeground) {
      syncEngine.connect();
    } else {
      syncEngine.disconnect();
    }
    queue.setOnline(syncEngine.state.getState().isOnline);
  }
  const unsubscribeFromConnectivity = connectivity.subscribe(restartSync);
  restartSync();

  return {
    cacheKey: getCacheKeyPrefix(user),
    queryClient,
    queue,
    operationStore,
    movementHistory,
    onDemandLoader: new OnDemandLoader({
      firestore,
      collections,
      cache,
      checkpoint,
    }),
    syncState: syncEngine.state,
    restartSync,
    close() {
      unsubscribeFromConnectivity();
      unsubscribeFromSync();
      syncEngine.disconnect();
      cacheStorage.close();
      return queue.close();
    },
  };
}

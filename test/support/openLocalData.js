import { QueryClient } from '@tanstack/react-query';
import { createCacheStorage } from '../../src/services/sync/cacheStorage.js';
import {
  CollectionCache,
  getCollectionQueryKey,
} from '../../src/services/sync/CollectionCache.js';
import { getReadableCollections } from '../../src/services/sync/collections.js';
import { OperationQueue } from '../../src/services/sync/OperationQueue.js';
import { OperationStore } from '../../src/services/sync/OperationStore.js';

/** Opens the real cache and queue of `user` on `storage`, offline, with `sendOperation` as the network. */
export async function openLocalData({
  storage,
  user,
  sendOperation,
  timeoutMs,
  cursor = null,
}) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, structuralSharing: false } },
  });
  const store = new OperationStore(storage, user.id);
  const cache = new CollectionCache({
    collections: getReadableCollections(user),
    cacheStorage: createCacheStorage(storage, user),
    queryClient,
    operationStore: store,
  });
  await store.loadOperations();
  await cache.loadCollections(cursor);

  async function storeDocuments(documentsByPath) {
    for (const [path, document] of Object.entries(documentsByPath)) {
      await cache.mergeDocuments(path.split('/')[0], [document]);
    }
  }

  return {
    store,
    cache,
    queryClient,
    storeDocuments,
    queue: new OperationQueue({
      store,
      sendOperation,
      storeDocuments,
      timeoutMs,
      onFailure: jest.fn(),
    }),
    getDocuments: collectionName =>
      queryClient.getQueryData(getCollectionQueryKey(collectionName)).documents,
  };
}

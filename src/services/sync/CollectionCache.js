import { matchesConditions } from '#domain/conditions.js';
import { createMutex } from '../../utils/createMutex.js';
import { applyOperations } from './applyOperations.js';
import { getCacheWindowStart } from './collections.js';
import { ShardedDocumentStore } from './ShardedDocumentStore.js';
import { SortedDocumentList } from './SortedDocumentList.js';

export function getCollectionQueryKey(collectionName) {
  return ['collection', collectionName];
}

// `fetchedAt` marks an older document that the user loaded on demand.
function createRetentionFilter({ openCondition }, cursor) {
  if (!openCondition || !cursor) {
    return () => true;
  }
  const windowStart = getCacheWindowStart(cursor);
  return document =>
    (document.fetchedAt ?? document.updatedAt) >= windowStart ||
    matchesConditions(document, [openCondition]);
}

/**
 * Holds the cached collections, and publishes each to react-query as `{ documents, getDocument }`
 * with the queued operations laid over the server's data.
 */
export class CollectionCache {
  #entriesByName;
  #cacheStorage;
  #queryClient;
  #operationStore;
  #loading;
  #runExclusively = createMutex();

  constructor({ collections, cacheStorage, queryClient, operationStore }) {
    this.#cacheStorage = cacheStorage;
    this.#queryClient = queryClient;
    this.#operationStore = operationStore;
    this.#entriesByName = new Map(
      collections.map(collection => [
        collection.name,
        {
          collection,
          store: new ShardedDocumentStore(collection, cacheStorage),
          list: new SortedDocumentList(collection),
          isLoaded: false,
        },
      ]),
    );
    operationStore.subscribeToDocuments(documentPath =>
      this.#refreshDocument(documentPath),
    );
  }

  /** Publishes each collection as soon as it is read, so the first screen waits for no others. */
  loadCollections(cursor) {
    this.#loading = this.#loadEntries(cursor);
    return this.#loading;
  }

  /** Merges server documents by `version`. Documents of an uncached collection are ignored. */
  async mergeDocuments(collectionName, documents) {
    await this.#loading;
    const entry = this.#entriesByName.get(collectionName);
    const changedDocuments = entry
      ? documents.filter(document => entry.store.mergeDocument(document))
      : [];
    if (changedDocuments.length > 0) {
      this.#publishChanges(
        entry,
        changedDocuments.map(document =>
          this.#getVisibleDocument(entry, document.id, document),
        ),
      );
    }
  }

  /** Resolves once everything merged before this call is stored. */
  persistChanges() {
    return this.#runExclusively(async () => {
      await this.#loading;
      for (const { store } of this.#entriesByName.values()) {
        await store.persistChanges();
      }
    });
  }

  async #loadEntries(cursor) {
    const storedKeys = await this.#cacheStorage.listKeys();
    for (const entry of this.#entriesByName.values()) {
      const { collection, store, list } = entry;
      await store.loadDocuments(
        storedKeys,
        createRetentionFilter(collection, cursor),
        documents => list.indexDocuments(documents),
      );
      list.sortDocuments();
      const overlaidDocuments = this.#operationStore
        .getDocumentIds(collection.name)
        .map(id => this.#getVisibleDocument(entry, id, store.getDocument(id)));
      entry.isLoaded = true;
      this.#publishChanges(entry, overlaidDocuments);
    }
  }

  #refreshDocument(documentPath) {
    const [collectionName, id] = documentPath.split('/');
    const entry = this.#entriesByName.get(collectionName);
    if (entry?.isLoaded) {
      this.#publishChanges(entry, [
        this.#getVisibleDocument(entry, id, entry.store.getDocument(id)),
      ]);
    }
  }

  #getVisibleDocument({ collection }, id, serverDocument) {
    return applyOperations(
      id,
      serverDocument,
      this.#operationStore.getDocumentOperations(`${collection.name}/${id}`),
    );
  }

  #publishChanges({ collection, list }, visibleDocuments) {
    list.applyChanges(visibleDocuments);
    this.#queryClient.setQueryData(getCollectionQueryKey(collection.name), {
      documents: list.documents,
      getDocument: id => list.documentsById.get(id),
    });
  }
}

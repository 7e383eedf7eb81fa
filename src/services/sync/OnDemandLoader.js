import { createCondition } from '#domain/conditions.js';
import { getCacheWindowStart } from './collections.js';
import { fetchDocument, fetchPage } from './serverQueries.js';

const OLDER_PAGE_SIZE = 50;

/** Adds documents from before the cache window to the cache, where listeners keep them current. */
export class OnDemandLoader {
  #options;

  constructor({ firestore, collections, cache, checkpoint }) {
    this.#options = { firestore, collections, cache, checkpoint };
  }

  async loadDocument(collectionName, id) {
    const document = await fetchDocument(
      this.#options.firestore,
      `${collectionName}/${id}`,
    );
    await this.#retainDocuments(collectionName, document ? [document] : []);
    return document;
  }

  /** Loads a page of older documents that match `conditions`, and returns the next page's cursor. */
  async loadOlderPage(collectionName, conditions, pageCursor) {
    const { firestore, collections, checkpoint } = this.#options;
    const { accessConditions } = collections.find(
      ({ name }) => name === collectionName,
    );
    const isOlder = createCondition(
      'updatedAt',
      '<',
      getCacheWindowStart(checkpoint.values.cursor),
    );
    const { documents, nextPageCursor } = await fetchPage(firestore, {
      collectionName,
      conditions: [...accessConditions, ...conditions, isOlder],
      orderField: 'updatedAt',
      direction: 'desc',
      pageSize: OLDER_PAGE_SIZE,
      pageCursor,
    });
    await this.#retainDocuments(collectionName, documents);
    return { nextPageCursor };
  }

  async #retainDocuments(collectionName, documents) {
    const { cache, checkpoint } = this.#options;
    const fetchedAt = checkpoint.values.cursor;
    await cache.mergeDocuments(
      collectionName,
      documents.map(document => ({ ...document, fetchedAt })),
    );
    await cache.persistChanges();
  }
}

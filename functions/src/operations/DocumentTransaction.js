import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { getNextContentVersion } from '../../domain/contentVersion.js';
import { decodeSnapshot, encodeFields } from '../../domain/documentFields.js';
import {
  createPreconditionError,
  OperationError,
} from '../../domain/OperationError.js';
import { buildQuery } from '../platform/queries.js';

const TRANSIENT_GRPC_CODES = [
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.UNAVAILABLE,
];

/**
 * A Firestore transaction over JSON documents that maintains `version`, `updatedAt` and
 * `isDeleted`. Writes are buffered until the handler returns, so reads and writes may interleave.
 * A read by id sees the buffered writes; a query selects on committed data.
 */
class DocumentTransaction {
  #database;
  #transaction;
  #now;
  #storedDocumentsByPath = new Map();
  #writesByPath = new Map();

  constructor(database, transaction, now) {
    this.#database = database;
    this.#transaction = transaction;
    this.#now = now;
  }

  /** Reads `collection/id` paths in at most one round trip. A missing document is null. */
  async getDocumentsByPath(paths) {
    const unreadPaths = [...new Set(paths)].filter(
      path =>
        !this.#storedDocumentsByPath.has(path) && !this.#writesByPath.has(path),
    );
    if (unreadPaths.length > 0) {
      const references = unreadPaths.map(path => this.#database.doc(path));
      this.#cacheSnapshots(await this.#transaction.getAll(...references));
    }
    return paths.map(path => this.#getCurrentDocument(path));
  }

  getDocuments(collection, ids) {
    return this.getDocumentsByPath(ids.map(id => `${collection}/${id}`));
  }

  async getDocument(collection, id) {
    const [document] = await this.getDocuments(collection, [id]);
    return document;
  }

  /** Like `getDocuments`, but refuses a missing or deleted document. */
  async requireDocuments(collection, ids) {
    const documents = await this.getDocuments(collection, ids);
    const missingIndex = documents.findIndex(
      document => !document || document.isDeleted,
    );
    if (missingIndex !== -1) {
      throw createPreconditionError(
        'document_not_found',
        `Document "${collection}/${ids[missingIndex]}" does not exist or is deleted.`,
        { collection },
      );
    }
    return documents;
  }

  async requireDocument(collection, id) {
    const [document] = await this.requireDocuments(collection, [id]);
    return document;
  }

  /** The result includes tombstones unless a condition excludes them. */
  async queryDocuments(collection, conditions, { limit } = {}) {
    const query = buildQuery(this.#database, collection, conditions);
    const { docs } = await this.#transaction.get(
      limit ? query.limit(limit) : query,
    );
    this.#cacheSnapshots(docs);
    return docs.map(snapshot => this.#getCurrentDocument(snapshot.ref.path));
  }

  /**
   * Merges `changes` into a document that this transaction has read, or creates the document.
   * Creation fails at commit if the id exists, so an unread document is never overwritten.
   */
  writeDocument(collection, id, changes) {
    const path = `${collection}/${id}`;
    const previousDocument = this.#storedDocumentsByPath.get(path) ?? null;
    const document = {
      isDeleted: false,
      ...this.#getCurrentDocument(path),
      ...changes,
      id,
      version: (previousDocument?.version ?? 0) + 1,
      updatedAt: this.#now,
    };
    this.#writesByPath.set(path, {
      path,
      collection,
      previousDocument,
      document,
    });
    return document;
  }

  /** Like `writeDocument`, for a document that may exist and has not been read. */
  async upsertDocument(collection, id, changes) {
    await this.getDocument(collection, id);
    return this.writeDocument(collection, id, changes);
  }

  /** Writes editable fields, and increments `contentVersion` if one of them changes. */
  writeContent(collection, id, content) {
    const currentDocument = this.#getCurrentDocument(`${collection}/${id}`);
    const contentVersion = getNextContentVersion(currentDocument, content);
    return this.writeDocument(collection, id, { ...content, contentVersion });
  }

  /** Returns each buffered write as `{ path, collection, previousDocument, document }`. */
  getWrites() {
    return [...this.#writesByPath.values()];
  }

  flushWrites() {
    for (const { path, previousDocument, document } of this.getWrites()) {
      const fields = {
        ...encodeFields(document),
        updatedAt: FieldValue.serverTimestamp(),
      };
      delete fields.id;
      if (previousDocument) {
        this.#transaction.set(this.#database.doc(path), fields);
      } else {
        this.#transaction.create(this.#database.doc(path), fields);
      }
    }
  }

  #cacheSnapshots(snapshots) {
    for (const snapshot of snapshots) {
      this.#storedDocumentsByPath.set(
        snapshot.ref.path,
        snapshot.exists ? decodeSnapshot(snapshot) : null,
      );
    }
  }

  #getCurrentDocument(path) {
    return (
      this.#writesByPath.get(path)?.document ??
      this.#storedDocumentsByPath.get(path) ??
      null
    );
  }
}

/**
 * Runs `executeTransaction(transaction)` atomically and returns `{ result, writes }`.
 * With `isReadOnly`, it reads one snapshot without locks, and its writes are discarded.
 */
export async function runDocumentTransaction(
  { database, now },
  executeTransaction,
  { isReadOnly = false } = {},
) {
  try {
    return await database.runTransaction(
      async firestoreTransaction => {
        const transaction = new DocumentTransaction(
          database,
          firestoreTransaction,
          now,
        );
        const result = await executeTransaction(transaction);
        if (!isReadOnly) {
          transaction.flushWrites();
        }
        return { result, writes: transaction.getWrites() };
      },
      { readOnly: isReadOnly },
    );
  } catch (error) {
    // Clients treat `aborted` as a version conflict, so contention must not surface as that code.
    if (TRANSIENT_GRPC_CODES.includes(error.code)) {
      throw new OperationError(
        'unavailable',
        'contention',
        `Transaction failed: ${error.message}`,
      );
    }
    throw error;
  }
}

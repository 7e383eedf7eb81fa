import { createStore } from 'zustand/vanilla';
import { OperationError } from '#domain/OperationError.js';
import { findStorageKeys } from './cacheStorage.js';

function createStorageError(cause) {
  return new OperationError(
    'resource-exhausted',
    'storage_failed',
    `Queue storage write failed: ${cause.message}`,
  );
}

/**
 * One user's PendingOps in replay order, under one storage key each. Memory changes only after
 * storage has, so an operation that the user can see survives a restart.
 */
export class OperationStore {
  state = createStore(() => ({ operations: [] }));
  #storage;
  #keyPrefix;
  #operationsById = new Map();
  #operationIdsByDocumentPath = new Map();
  #documentListeners = [];

  constructor(storage, userId) {
    this.#storage = storage;
    this.#keyPrefix = `queue/${userId}/`;
  }

  async loadOperations() {
    const valuesByKey = await this.#storage.getMany(
      await findStorageKeys(this.#storage, this.#keyPrefix),
    );
    const operations = Object.values(valuesByKey)
      .map(value => JSON.parse(value))
      // The app stopped before an online-only operation was answered, so its outcome is unknown.
      .map(operation =>
        !operation.isQueueable && operation.status === 'pending'
          ? { ...operation, status: 'unconfirmed' }
          : operation,
      )
      .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
    operations.forEach(operation => this.#indexOperation(operation));
    this.state.setState({ operations });
  }

  getOperations() {
    return this.state.getState().operations;
  }

  getOperation(id) {
    return this.#operationsById.get(id);
  }

  getNextSequenceNumber() {
    return (this.getOperations().at(-1)?.sequenceNumber ?? 0) + 1;
  }

  getDocumentOperations(documentPath) {
    return [...(this.#operationIdsByDocumentPath.get(documentPath) ?? [])].map(
      id => this.getOperation(id),
    );
  }

  getDocumentIds(collectionName) {
    return [...this.#operationIdsByDocumentPath.keys()]
      .filter(documentPath => documentPath.startsWith(`${collectionName}/`))
      .map(documentPath => documentPath.split('/')[1]);
  }

  /** Returns the stored operations that `operation` directly waits for. */
  getDependencies(operation) {
    return operation.dependsOnOperationIds
      .map(id => this.getOperation(id))
      .filter(Boolean);
  }

  /** Returns the operations that wait for operation `id`, directly or through others. */
  getDependents(id) {
    const blockingIds = new Set([id]);
    for (const operation of this.getOperations()) {
      if (
        operation.dependsOnOperationIds.some(dependencyId =>
          blockingIds.has(dependencyId),
        )
      ) {
        blockingIds.add(operation.id);
      }
    }
    return [...blockingIds]
      .slice(1)
      .map(dependentId => this.getOperation(dependentId));
  }

  /** `listener(documentPath)` runs whenever the operations on a document change. */
  subscribeToDocuments(listener) {
    this.#documentListeners.push(listener);
  }

  async saveOperation(operation) {
    try {
      await this.#storage.setItem(
        this.#keyPrefix + operation.id,
        JSON.stringify(operation),
      );
    } catch (error) {
      throw createStorageError(error);
    }
    this.#setOperation(operation);
  }

  /** Needs no storage write, because loadOperations derives the same status. */
  markUnconfirmed(operation) {
    this.#setOperation({ ...operation, status: 'unconfirmed' });
  }

  async removeOperations(removedOperations) {
    try {
      await this.#storage.removeMany(
        removedOperations.map(({ id }) => this.#keyPrefix + id),
      );
    } catch (error) {
      throw createStorageError(error);
    }
    for (const { id, documentPath } of removedOperations) {
      this.#operationsById.delete(id);
      this.#operationIdsByDocumentPath.get(documentPath).delete(id);
    }
    this.#publishChanges([...this.#operationsById.values()], removedOperations);
  }

  #setOperation(operation) {
    const operations = this.getOperation(operation.id)
      ? this.getOperations().map(storedOperation =>
          storedOperation.id === operation.id ? operation : storedOperation,
        )
      : this.getOperations().concat(operation);
    this.#indexOperation(operation);
    this.#publishChanges(operations, [operation]);
  }

  #indexOperation(operation) {
    const operationIds =
      this.#operationIdsByDocumentPath.get(operation.documentPath) ?? new Set();
    this.#operationIdsByDocumentPath.set(
      operation.documentPath,
      operationIds.add(operation.id),
    );
    this.#operationsById.set(operation.id, operation);
  }

  #publishChanges(operations, changedOperations) {
    this.state.setState({ operations });
    for (const { documentPath } of changedOperations) {
      this.#documentListeners.forEach(listener => listener(documentPath));
    }
  }
}

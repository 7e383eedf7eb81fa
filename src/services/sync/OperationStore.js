import { createStore } from 'zustand/vanilla';
import { findStorageKeys, throwStorageError } from './cacheStorage.js';
import { isRefused } from './pendingOperation.js';

function parseOperation(storedValue) {
  const operation = JSON.parse(storedValue);
  // The app stopped before an online-only operation was answered, so it counts as attempted.
  return !operation.isQueueable && operation.status === 'pending'
    ? { ...operation, status: 'unconfirmed', attempts: operation.attempts + 1 }
    : operation;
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
      .map(parseOperation)
      .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
    this.#setOperations(operations);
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

  /** Returns a refused operation that `operation` waits for, directly or through others. */
  findRefusedDependency(operation) {
    const dependencies = new Set(this.getDependencies(operation));
    // A Set's iterator also visits the elements that are added meanwhile.
    for (const dependency of dependencies) {
      this.getDependencies(dependency).forEach(next => dependencies.add(next));
    }
    return [...dependencies].find(isRefused);
  }

  /** Returns the operations that wait for operation `id`, directly or through others. */
  getDependents(id) {
    const operations = this.getOperations();
    const blockedIds = new Set([id]);
    for (const blockedId of blockedIds) {
      operations
        .filter(operation =>
          operation.dependsOnOperationIds.includes(blockedId),
        )
        .forEach(operation => blockedIds.add(operation.id));
    }
    return operations.filter(
      operation => operation.id !== id && blockedIds.has(operation.id),
    );
  }

  /** `listener(documentPath)` runs whenever the operations on a document change. */
  subscribeToDocuments(listener) {
    this.#documentListeners.push(listener);
  }

  /** Adds or replaces `operations` in one storage write. */
  async saveOperations(operations) {
    const entries = operations.map(operation => [
      this.#keyPrefix + operation.id,
      JSON.stringify(operation),
    ]);
    await this.#storage
      .setMany(Object.fromEntries(entries))
      .catch(throwStorageError);
    this.#setOperations(operations);
  }

  /** Is stored only with the operation's next change, so the queue drains on a full disk. */
  countAttempt(operation) {
    this.#setOperations([{ ...operation, attempts: operation.attempts + 1 }]);
  }

  /** Needs no storage write, because parseOperation derives the same status. */
  markUnconfirmed(operation) {
    this.#setOperations([{ ...operation, status: 'unconfirmed' }]);
  }

  async removeOperations(operations) {
    await this.#storage
      .removeMany(operations.map(({ id }) => this.#keyPrefix + id))
      .catch(throwStorageError);
    for (const { id, documentPath } of operations) {
      this.#operationsById.delete(id);
      this.#operationIdsByDocumentPath.get(documentPath).delete(id);
    }
    this.#publishChanges(operations);
  }

  #setOperations(operations) {
    operations.forEach(operation => this.#indexOperation(operation));
    this.#publishChanges(operations);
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

  #publishChanges(changedOperations) {
    this.state.setState({ operations: [...this.#operationsById.values()] });
    for (const { documentPath } of changedOperations) {
      this.#documentListeners.forEach(listener => listener(documentPath));
    }
  }
}

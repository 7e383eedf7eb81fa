import { createPreconditionError } from '#domain/OperationError.js';
import { createMutex } from '../../utils/createMutex.js';
import {
  createConnectionError,
  REQUEST_TIMEOUT_MS,
} from '../../utils/timeout.js';
import { createUnauthenticatedError } from '../firebase/convertFirebaseError.js';
import { OperationReplayer } from './OperationReplayer.js';
import { isRefused, resetOperation } from './pendingOperation.js';
import { prepareOperations } from './prepareOperations.js';
import {
  recordRefusal,
  recordResponse,
  recordTimeout,
} from './recordOutcome.js';

async function waitForOutcome(waiter) {
  const outcome = waiter ? await waiter.promise : { status: 'queued' };
  if (outcome.error) {
    throw outcome.error;
  }
  return outcome;
}

/** The single path of every write: it stores an operation, then waits briefly for the answer. */
export class OperationQueue {
  #store;
  #storeDocuments;
  #replayer;
  #timeoutMs;
  #isOnline = false;
  #isClosed = false;
  #waitersByOperationId = new Map();
  #runExclusively = createMutex();

  /**
   * `sendOperation(operation)` resolves with the server's response or rejects with an
   * OperationError. `storeDocuments(documentsByPath)` caches the documents of a response.
   */
  constructor({
    store,
    sendOperation,
    storeDocuments,
    onFailure,
    timeoutMs = REQUEST_TIMEOUT_MS,
  }) {
    this.#store = store;
    this.#storeDocuments = storeDocuments;
    this.#timeoutMs = timeoutMs;
    this.#replayer = new OperationReplayer({
      store,
      sendOperation,
      onFailure,
      onResponse: (id, response) => this.#handleResponse(id, response),
      onRefusal: (id, error) => this.#handleRefusal(id, error),
    });
  }

  setOnline(isOnline) {
    this.#isOnline = isOnline;
    this.#replayer.setEnabled(isOnline);
    if (!isOnline) {
      this.#runExclusively(() =>
        this.#expireWaiters([...this.#waitersByOperationId.keys()]),
      );
    }
  }

  /** Stops replay. Once it resolves, this instance never writes to storage again. */
  close() {
    this.setOnline(false);
    return this.#runExclusively(() => {
      this.#isClosed = true;
    });
  }

  /**
   * Stores `request` (see createPendingOperation) and resolves with `{ status, result? }`, where
   * `status` is `confirmed`, `queued` or `conflict`. It rejects with an OperationError if the
   * request was not stored, was refused within the timeout, or is online-only and unconfirmed.
   */
  enqueueOperation(request) {
    return this.#runWhileOpen(() => {
      const operations = prepareOperations(request, this.#store);
      const [{ id, isQueueable }] = operations;
      // A corrected operation can hold more than the caller's form does.
      const isInputHeld = !isQueueable || !this.#store.getOperation(id);
      return this.#startOperations(operations, { isInputHeld });
    }).then(waitForOutcome);
  }

  /** Sends a refused or unconfirmed operation again under its id; resolves as enqueueOperation does. */
  retryOperation(id) {
    return this.#runWhileOpen(() => {
      const operation = this.#store.getOperation(id);
      return (
        operation &&
        this.#startOperations([resetOperation(operation)], {
          isInputHeld: false,
        })
      );
    }).then(waitForOutcome);
  }

  /** Removes a refused operation and its dependents. */
  discardOperation(id) {
    return this.#runWhileOpen(async () => {
      const operation = this.#store.getOperation(id);
      if (operation && isRefused(operation)) {
        const dependents = this.#store.getDependents(id);
        await this.#store.removeOperations([operation, ...dependents]);
      }
    });
  }

  #runWhileOpen(task) {
    return this.#runExclusively(() => {
      if (this.#isClosed) {
        throw createUnauthenticatedError('The operation queue is closed.');
      }
      return task();
    });
  }

  /** Stores `operations`, and returns the waiter of the first, or null if it cannot be sent yet. */
  async #startOperations(operations, { isInputHeld }) {
    const [{ id, path, isQueueable }] = operations;
    const isSendable =
      this.#isOnline && !this.#store.findRefusedDependency(operations[0]);
    if (!isSendable && !isQueueable) {
      throw this.#isOnline
        ? createPreconditionError(
            'dependency_refused',
            `A dependency of "${path}" was refused.`,
          )
        : createConnectionError(`Operation "${path}" requires a connection.`);
    }
    await this.#store.saveOperations(operations);
    if (!isSendable) {
      return null;
    }
    this.#replayer.replayOperations();
    return (
      this.#waitersByOperationId.get(id) ?? this.#addWaiter(id, isInputHeld)
    );
  }

  async #handleResponse(id, response) {
    // The cache is written first, so the change stays visible when the operation is removed.
    await this.#storeDocuments(response.documents);
    await this.#runWhileOpen(async () =>
      this.#settleWaiter(id, await recordResponse(this.#store, id, response)),
    );
  }

  #handleRefusal(id, error) {
    return this.#runWhileOpen(async () => {
      const { isInputHeld } = this.#waitersByOperationId.get(id) ?? {};
      this.#settleWaiter(
        id,
        await recordRefusal(this.#store, id, error, { isInputHeld }),
      );
      // Its dependents can no longer be sent, so their callers stop waiting.
      const dependents = this.#store.getDependents(id);
      await this.#expireWaiters(dependents.map(dependent => dependent.id));
    });
  }

  #addWaiter(id, isInputHeld) {
    const expireWaiter = () =>
      this.#runExclusively(() => this.#expireWaiters([id]));
    const waiter = { isInputHeld };
    waiter.timer = setTimeout(expireWaiter, this.#timeoutMs);
    waiter.promise = new Promise(resolve => {
      waiter.resolve = resolve;
    });
    this.#waitersByOperationId.set(id, waiter);
    return waiter;
  }

  #settleWaiter(id, outcome) {
    const waiter = this.#waitersByOperationId.get(id);
    this.#waitersByOperationId.delete(id);
    clearTimeout(waiter?.timer);
    waiter?.resolve(outcome);
  }

  async #expireWaiters(ids) {
    for (const id of ids.filter(key => this.#waitersByOperationId.has(key))) {
      const timeout = recordTimeout(this.#store, id);
      this.#settleWaiter(id, await timeout.catch(error => ({ error })));
    }
  }
}

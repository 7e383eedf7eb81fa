import isDeepEqual from 'fast-deep-equal';
import {
  createPreconditionError,
  OperationError,
} from '#domain/OperationError.js';
import { createMutex } from '../../utils/createMutex.js';
import {
  createConnectionError,
  REQUEST_TIMEOUT_MS,
} from '../../utils/timeout.js';
import { OperationReplayer } from './OperationReplayer.js';
import {
  createPendingOperation,
  isContentEdit,
  isRefused,
} from './pendingOperation.js';

/** The single path of every write: it stores an operation, then waits briefly for the answer. */
export class OperationQueue {
  #store;
  #replayer;
  #timeoutMs;
  #isOnline = false;
  #isClosed = false;
  #waitersByOperationId = new Map();
  #mutex = createMutex();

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
    this.#timeoutMs = timeoutMs;
    this.#replayer = new OperationReplayer({
      store,
      sendOperation,
      storeDocuments,
      onFailure,
      runExclusively: task => this.#runExclusively(task),
      onAnswer: (operationId, answer) =>
        this.#deliverAnswer(operationId, answer),
    });
  }

  setOnline(isOnline) {
    this.#isOnline = isOnline;
    this.#replayer.setEnabled(isOnline);
    if (!isOnline) {
      this.#waitersByOperationId.forEach(waiter => waiter.expire());
    }
  }

  /** Stops replay. Once it resolves, this instance never writes to storage again. */
  close() {
    this.setOnline(false);
    return this.#mutex(() => {
      this.#isClosed = true;
    });
  }

  /**
   * Stores `request` (see createPendingOperation) and resolves with `{ status, result? }`, where
   * `status` is `confirmed`, `queued` or `conflict`. It rejects with an OperationError if the
   * request was not stored, was refused within the timeout, or is online-only and unconfirmed.
   */
  async enqueueOperation(request) {
    const { outcome } = await this.#runExclusively(() =>
      this.#startOperation(this.#prepareOperation(request)),
    );
    return outcome;
  }

  /** Sends a refused or unconfirmed operation again under its id; resolves as enqueueOperation does. */
  async retryOperation(operationId) {
    const { outcome } = await this.#runExclusively(() => {
      const operation = this.#store.getOperation(operationId);
      return operation && operation.status !== 'pending'
        ? this.#startOperation({ ...operation, status: 'pending', error: null })
        : { outcome: { status: 'queued' } };
    });
    return outcome;
  }

  /** Removes a refused operation and its dependents. */
  discardOperation(operationId) {
    return this.#runExclusively(async () => {
      const operation = this.#store.getOperation(operationId);
      if (operation && isRefused(operation)) {
        await this.#store.removeOperations([
          operation,
          ...this.#store.getDependents(operationId),
        ]);
      }
    });
  }

  #runExclusively(task) {
    return this.#mutex(() => {
      if (this.#isClosed) {
        throw new OperationError(
          'unauthenticated',
          'unauthenticated',
          'The operation queue is closed.',
        );
      }
      return task();
    });
  }

  #prepareOperation(request) {
    const operation = createPendingOperation(request, this.#store);
    return operation.isQueueable
      ? this.#mergeWithRefusedEdit(operation)
      : this.#reuseUnconfirmedOperation(operation);
  }

  // Saving a record again corrects its refused edit; queued behind that edit, it would never be sent.
  #mergeWithRefusedEdit(operation) {
    const lastEdit = this.#store
      .getDocumentOperations(operation.documentPath)
      .findLast(({ path }) => path === operation.path);
    if (lastEdit?.status !== 'notSent') {
      return operation;
    }
    const versionFields = isContentEdit(lastEdit)
      ? { baseVersion: lastEdit.body.baseVersion }
      : {};
    return {
      ...lastEdit,
      body: { ...lastEdit.body, ...operation.body, ...versionFields },
      localChanges: { ...lastEdit.localChanges, ...operation.localChanges },
      summary: { ...lastEdit.summary, title: operation.summary.title },
      status: 'pending',
      error: null,
    };
  }

  #reuseUnconfirmedOperation(operation) {
    const earlierOperation = this.#store
      .getOperations()
      .find(
        stored =>
          stored.lockKey === operation.lockKey &&
          !stored.isQueueable &&
          !isRefused(stored),
      );
    if (!earlierOperation) {
      return operation;
    }
    if (
      earlierOperation.status !== 'unconfirmed' ||
      !isDeepEqual(earlierOperation.body, operation.body)
    ) {
      throw createPreconditionError(
        'earlier_operation_unconfirmed',
        `Operation "${earlierOperation.id}" with lockKey "${operation.lockKey}" is unconfirmed.`,
      );
    }
    return { ...earlierOperation, status: 'pending' };
  }

  #isBlocked(operation) {
    return this.#store
      .getDependencies(operation)
      .some(dependency => isRefused(dependency) || this.#isBlocked(dependency));
  }

  // `outcome` is wrapped so that the mutex is released before the answer arrives.
  async #startOperation(operation) {
    const isSendable = this.#isOnline && !this.#isBlocked(operation);
    if (!isSendable && !operation.isQueueable) {
      throw this.#isOnline
        ? createPreconditionError(
            'dependency_refused',
            `A dependency of "${operation.path}" was refused.`,
          )
        : createConnectionError(
            `Operation "${operation.path}" requires a connection.`,
          );
    }
    const isRemovedOnRefusal =
      !operation.isQueueable || !this.#store.getOperation(operation.id);
    await this.#store.saveOperation(operation);
    if (!isSendable) {
      return { outcome: { status: 'queued' } };
    }
    const outcome = this.#waitForAnswer(operation.id, isRemovedOnRefusal);
    this.#replayer.replayOperations();
    return { outcome };
  }

  #waitForAnswer(operationId, isRemovedOnRefusal) {
    return new Promise((resolve, reject) => {
      const expire = () =>
        this.#runExclusively(() => this.#expireWaiter(operationId)).catch(
          reject,
        );
      const timer = setTimeout(expire, this.#timeoutMs);
      this.#waitersByOperationId.set(operationId, {
        resolve,
        reject,
        expire,
        timer,
        isRemovedOnRefusal,
      });
    });
  }

  #removeWaiter(operationId) {
    const waiter = this.#waitersByOperationId.get(operationId);
    this.#waitersByOperationId.delete(operationId);
    clearTimeout(waiter?.timer);
    return waiter;
  }

  async #expireWaiter(operationId) {
    const waiter = this.#removeWaiter(operationId);
    if (!waiter) {
      return;
    }
    const operation = this.#store.getOperation(operationId);
    if (operation.isQueueable) {
      waiter.resolve({ status: 'queued' });
    } else if (operation.attempts === 0) {
      this.#store.markUnconfirmed(operation);
      await this.#store.removeOperations([operation]);
      waiter.reject(
        createConnectionError(
          `Operation "${operationId}" expired before its first attempt.`,
        ),
      );
    } else {
      this.#store.markUnconfirmed(operation);
      waiter.reject(
        new OperationError(
          'deadline-exceeded',
          'not_confirmed',
          `The outcome of operation "${operationId}" is unknown.`,
        ),
      );
    }
  }

  async #deliverAnswer(operationId, { result, error }) {
    const waiter = this.#removeWaiter(operationId);
    const operation = this.#store.getOperation(operationId);
    if (!waiter) {
      return;
    }
    if (!error) {
      waiter.resolve({ status: 'confirmed', result });
    } else if (operation.status === 'conflict') {
      waiter.resolve({ status: 'conflict' });
    } else {
      waiter.reject(error);
      // The caller shows the refusal and still holds the input, so "Not sent" would duplicate it.
      if (
        waiter.isRemovedOnRefusal &&
        this.#store.getDependents(operationId).length === 0
      ) {
        await this.#store.removeOperations([operation]);
      }
    }
  }
}

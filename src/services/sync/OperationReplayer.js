import { getRetryDelayMs } from '../../utils/timeout.js';
import { isContentEdit } from './pendingOperation.js';

const REFUSAL_CODES = [
  'invalid-argument',
  'failed-precondition',
  'permission-denied',
  'aborted',
];
// A handler that keeps throwing must not block the operations behind it.
const MAX_INTERNAL_ERROR_ATTEMPTS = 5;

function isRefusal(error, operation) {
  const isPersistentServerError =
    error.code === 'internal' &&
    operation.isQueueable &&
    operation.attempts >= MAX_INTERNAL_ERROR_ATTEMPTS;
  return REFUSAL_CODES.includes(error.code) || isPersistentServerError;
}

/** Sends pending operations in order, one at a time, and retries failures with backoff. */
export class OperationReplayer {
  #options;
  #isEnabled = false;
  #isRunning = false;
  #failureCount = 0;
  #retryTimer;

  /**
   * `onAnswer(operationId, { result } | { error })` runs inside `runExclusively`, once the
   * server's answer is stored. `onFailure(error)` reports an attempt that will be retried.
   */
  constructor({
    store,
    runExclusively,
    sendOperation,
    storeDocuments,
    onAnswer,
    onFailure,
  }) {
    this.#options = {
      store,
      runExclusively,
      sendOperation,
      storeDocuments,
      onAnswer,
      onFailure,
    };
  }

  setEnabled(isEnabled) {
    this.#isEnabled = isEnabled;
    this.replayOperations();
  }

  async replayOperations() {
    clearTimeout(this.#retryTimer);
    if (this.#isRunning) {
      return;
    }
    this.#isRunning = true;
    try {
      while (this.#isEnabled && this.#findNextOperation()) {
        await this.#sendNextOperation();
        this.#failureCount = 0;
      }
    } catch (error) {
      this.#scheduleRetry(error);
    } finally {
      this.#isRunning = false;
    }
  }

  #scheduleRetry(error) {
    if (this.#isEnabled) {
      this.#retryTimer = setTimeout(
        () => this.replayOperations(),
        getRetryDelayMs(this.#failureCount),
      );
      this.#failureCount += 1;
      this.#options.onFailure(error);
    }
  }

  #findNextOperation() {
    const { store } = this.#options;
    return store
      .getOperations()
      .find(
        operation =>
          operation.status === 'pending' &&
          store.getDependencies(operation).length === 0,
      );
  }

  async #sendNextOperation() {
    const { runExclusively, sendOperation, storeDocuments } = this.#options;
    const operation = await runExclusively(() => this.#recordAttempt());
    if (!operation) {
      return;
    }
    let response;
    try {
      response = await sendOperation(operation);
    } catch (error) {
      if (!isRefusal(error, operation)) {
        throw error;
      }
      await runExclusively(() => this.#recordRefusal(operation.id, error));
      return;
    }
    // The cache is written first, so the change stays visible when the operation is removed.
    const { documents, ...result } = response;
    await storeDocuments(documents);
    await runExclusively(() =>
      this.#recordAcknowledgement(operation.id, result),
    );
  }

  // The attempt is stored before it is made, because the body must never change afterwards.
  async #recordAttempt() {
    const nextOperation = this.#findNextOperation();
    if (!nextOperation) {
      return null;
    }
    const operation = {
      ...nextOperation,
      attempts: nextOperation.attempts + 1,
    };
    await this.#options.store.saveOperation(operation);
    return operation;
  }

  async #recordRefusal(operationId, error) {
    const { store, onAnswer } = this.#options;
    const operation = store.getOperation(operationId);
    await store.saveOperation({
      ...operation,
      // An online-only operation has no local change to compare with the server's version.
      status:
        error.code === 'aborted' && operation.isQueueable
          ? 'conflict'
          : 'notSent',
      error: { code: error.code, details: error.details },
    });
    await onAnswer(operationId, { error });
  }

  async #recordAcknowledgement(operationId, result) {
    const { store, onAnswer } = this.#options;
    const operation = store.getOperation(operationId);
    // The user was told "Not confirmed" and may try again, which must reuse this id.
    if (operation.status === 'unconfirmed') {
      return;
    }
    const nextEdit = store
      .getDocumentOperations(operation.documentPath)
      .find(
        laterOperation =>
          laterOperation.attempts === 0 && isContentEdit(laterOperation),
      );
    if (nextEdit && isContentEdit(operation)) {
      await store.saveOperation({
        ...nextEdit,
        body: { ...nextEdit.body, baseVersion: result.contentVersion },
      });
    }
    await store.removeOperations([operation]);
    await onAnswer(operationId, { result });
  }
}

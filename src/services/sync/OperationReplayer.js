import { getRetryDelayMs } from '../../utils/timeout.js';

const REFUSAL_CODES = [
  'invalid-argument',
  'failed-precondition',
  'permission-denied',
  'aborted',
];
// A handler that keeps throwing must not block the operations behind it.
const MAX_INTERNAL_ERROR_COUNT = 5;

/** Sends pending operations in order, one at a time, and retries failures with backoff. */
export class OperationReplayer {
  #options;
  #isEnabled = false;
  #isRunning = false;
  #consecutiveErrorCodes = [];
  #retryTimer;

  /**
   * `onResponse(operationId, response)` and `onRefusal(operationId, error)` store the server's
   * answer. `onFailure(error)` reports an attempt that will be retried.
   */
  constructor({ store, sendOperation, onResponse, onRefusal, onFailure }) {
    this.#options = { store, sendOperation, onResponse, onRefusal, onFailure };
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
      let operation = this.#findNextOperation();
      while (this.#isEnabled && operation) {
        await this.#attemptOperation(operation);
        this.#consecutiveErrorCodes = [];
        operation = this.#findNextOperation();
      }
    } catch (error) {
      this.#scheduleRetry(error);
    } finally {
      this.#isRunning = false;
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

  async #attemptOperation(operation) {
    const { store, sendOperation, onResponse, onRefusal } = this.#options;
    store.countAttempt(operation);
    try {
      await onResponse(operation.id, await sendOperation(operation));
    } catch (error) {
      if (!this.#isRefusal(error, operation)) {
        throw error;
      }
      await onRefusal(operation.id, error);
    }
  }

  #isRefusal({ code }, { isQueueable }) {
    if (code !== 'internal') {
      return REFUSAL_CODES.includes(code);
    }
    const earlierErrorCount = this.#consecutiveErrorCodes.filter(
      earlierCode => earlierCode === 'internal',
    ).length;
    return isQueueable && earlierErrorCount + 1 >= MAX_INTERNAL_ERROR_COUNT;
  }

  #scheduleRetry(error) {
    if (this.#isEnabled) {
      this.#retryTimer = setTimeout(
        () => this.replayOperations(),
        getRetryDelayMs(this.#consecutiveErrorCodes.length),
      );
      this.#consecutiveErrorCodes.push(error.code);
      this.#options.onFailure(error);
    }
  }
}

import { OperationError } from '#domain/OperationError.js';

export const REQUEST_TIMEOUT_MS = 15_000;
const MAX_RETRY_DELAY_MS = 30_000;

export function createConnectionError(message) {
  return new OperationError('unavailable', 'no_connection', message);
}

/** Rejects after `timeoutMs`. The work is not cancelled, so its outcome is then unknown. */
export function applyTimeout(promise, timeoutMs = REQUEST_TIMEOUT_MS) {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(
      () =>
        reject(
          createConnectionError(`No response within timeoutMs ${timeoutMs}.`),
        ),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

export function getRetryDelayMs(failureCount) {
  return Math.min(500 * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}

/**
 * A refused or failed operation, on the server or in the app.
 * `code` is a callable error code. `details.reason` selects the text that the app shows;
 * `message` is for logs and API clients.
 */
export class OperationError extends Error {
  constructor(code, reason, message, details = {}) {
    super(message);
    this.name = 'OperationError';
    this.code = code;
    this.details = { ...details, reason };
  }
}

export function createPreconditionError(reason, message, details) {
  return new OperationError('failed-precondition', reason, message, details);
}

export function createPermissionError(reason, message) {
  return new OperationError('permission-denied', reason, message);
}

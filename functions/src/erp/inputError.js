import { OperationError } from '../../domain/OperationError.js';

/** Returns the error that refuses a whole request or file. */
export function createInputError(reason, message) {
  return new OperationError('invalid-argument', reason, message);
}

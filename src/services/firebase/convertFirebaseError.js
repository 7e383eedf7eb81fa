import {
  createPermissionError,
  OperationError,
} from '#domain/OperationError.js';
import { createConnectionError } from '../../utils/timeout.js';

// The Functions runtime rejects an expired ID token before the handler can add a reason.
const INVALID_TOKEN_CODES = ['unauthenticated', 'functions/unauthenticated'];

export function createUnauthenticatedError(message) {
  return new OperationError('unauthenticated', 'unauthenticated', message);
}

/** Converts an error of the Firebase SDK to an OperationError. */
export function convertFirebaseError(error) {
  if (error instanceof OperationError) {
    return error;
  }
  // Every error that a callable raises has a reason; the SDK's own errors have none.
  if (error.details?.reason) {
    return new OperationError(
      error.code.replace('functions/', ''),
      error.details.reason,
      error.message,
      error.details,
    );
  }
  if (INVALID_TOKEN_CODES.includes(error.code)) {
    return createUnauthenticatedError(error.message);
  }
  if (error.code === 'permission-denied') {
    return createPermissionError('rules_denied', error.message);
  }
  if (
    error.name !== 'FirebaseError' ||
    ['invalid-argument', 'failed-precondition'].includes(error.code)
  ) {
    return new OperationError('internal', 'internal_error', error.message);
  }
  return createConnectionError(`Request failed with code "${error.code}".`);
}

import { httpsCallable } from 'firebase/functions';
import { applyTimeout, REQUEST_TIMEOUT_MS } from '../../utils/timeout.js';
import { convertFirebaseError } from '../firebase/convertFirebaseError.js';
import { requireIdToken } from '../firebase/idToken.js';
import { writeOwnedDocument } from './writeOwnedDocument.js';

const STALE_TOKEN_CODES = ['unauthenticated', 'permission-denied'];

async function attemptOperation(firebase, userId, operation, tokenOptions) {
  try {
    // When its own token refresh fails, httpsCallable sends no token instead of failing.
    await requireIdToken(firebase.auth, userId, tokenOptions);
    if (operation.method === 'set') {
      return await writeOwnedDocument(firebase.firestore, userId, operation);
    }
    const callFunction = httpsCallable(firebase.functions, operation.path, {
      timeout: REQUEST_TIMEOUT_MS,
    });
    const response = await callFunction({
      ...operation.body,
      operationId: operation.id,
    });
    return response.data;
  } catch (error) {
    throw convertFirebaseError(error);
  }
}

async function sendWithTokenRefresh(firebase, userId, operation) {
  try {
    return await attemptOperation(firebase, userId, operation);
  } catch (error) {
    if (!STALE_TOKEN_CODES.includes(error.code)) {
      throw error;
    }
    // The rules also deny the loser of a version race; the second attempt reports it as a conflict.
    return attemptOperation(firebase, userId, operation, {
      forceRefresh: true,
    });
  }
}

/** Sends one PendingOp as `userId`. Rejects with an OperationError. */
export function sendOperation(firebase, userId, operation) {
  return applyTimeout(sendWithTokenRefresh(firebase, userId, operation));
}

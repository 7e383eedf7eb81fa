import { signInWithEmailAndPassword } from 'firebase/auth';
import { OperationError } from '#domain/OperationError.js';
import { applyTimeout } from '../../utils/timeout.js';
import { convertFirebaseError } from '../firebase/convertFirebaseError.js';

const REASONS_BY_AUTH_CODE = {
  // Production answers invalid-credential; the emulator distinguishes the next two.
  'auth/invalid-credential': 'wrong_password',
  'auth/wrong-password': 'wrong_password',
  'auth/user-not-found': 'wrong_password',
  'auth/invalid-email': 'wrong_password',
  'auth/user-disabled': 'account_locked',
  'auth/too-many-requests': 'too_many_attempts',
};

/** Returns the Authentication user, or rejects with an OperationError. */
export async function signInWithPassword(auth, { email, password }) {
  try {
    const { user } = await applyTimeout(
      signInWithEmailAndPassword(auth, email, password),
    );
    return user;
  } catch (error) {
    const reason = REASONS_BY_AUTH_CODE[error.code];
    throw reason
      ? new OperationError(
          'unauthenticated',
          reason,
          `Sign-in failed with code "${error.code}".`,
        )
      : convertFirebaseError(error);
  }
}

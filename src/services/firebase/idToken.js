import { signOut } from 'firebase/auth';
import { createUnauthenticatedError } from './convertFirebaseError.js';

async function fetchIdToken(auth, forceRefresh) {
  const authUser = auth.currentUser;
  try {
    return await authUser.getIdTokenResult(forceRefresh);
  } catch (error) {
    // The SDK signs out by itself for an expired refresh token, but not for an invalid one.
    if (
      error.code === 'auth/invalid-refresh-token' &&
      auth.currentUser === authUser
    ) {
      await signOut(auth);
    }
    throw error;
  }
}

/**
 * Returns the ID token result of `userId`. It throws for any other login, so one user's work is
 * never sent under another's token.
 */
export async function requireIdToken(
  auth,
  userId,
  { forceRefresh = false } = {},
) {
  await auth.authStateReady();
  const idToken =
    auth.currentUser?.uid === userId &&
    (await fetchIdToken(auth, forceRefresh));
  // The login can change while the token is being refreshed.
  if (!idToken || auth.currentUser?.uid !== userId) {
    throw createUnauthenticatedError(`User "${userId}" is not signed in.`);
  }
  return idToken;
}

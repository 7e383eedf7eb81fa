import { OperationError } from '#domain/OperationError.js';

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
  const authUser = auth.currentUser;
  const idToken =
    authUser?.uid === userId && (await authUser.getIdTokenResult(forceRefresh));
  // The login can change while the token is being refreshed.
  if (!idToken || auth.currentUser?.uid !== userId) {
    throw new OperationError(
      'unauthenticated',
      'unauthenticated',
      `User "${userId}" is not signed in.`,
    );
  }
  return idToken;
}

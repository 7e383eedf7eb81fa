import { decodeSnapshot } from '../../domain/documentFields.js';
import {
  createPermissionError,
  OperationError,
} from '../../domain/OperationError.js';
import { ROLES } from '../../domain/permissions.js';

/** Returns the user document of `caller`, the `{ id, role }` claims of a verified ID token. */
export async function authorizeCaller(database, caller) {
  if (!caller) {
    throw new OperationError(
      'unauthenticated',
      'unauthenticated',
      'The request has no valid ID token.',
    );
  }
  const snapshot = await database.doc(`users/${caller.id}`).get();
  const user = snapshot.exists ? decodeSnapshot(snapshot) : null;
  if (
    !user?.active ||
    !ROLES.includes(caller.role) ||
    user.role !== caller.role
  ) {
    throw createPermissionError(
      'access_revoked',
      `Role claim "${caller.role}" does not match an active document "users/${caller.id}".`,
    );
  }
  return user;
}

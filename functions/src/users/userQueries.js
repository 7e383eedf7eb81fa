import { createCondition } from '../../domain/conditions.js';
import { createPreconditionError } from '../../domain/OperationError.js';
import { idSchema } from '../../domain/schemas/fields.js';

/** Returns the user document whose id or email is `identifier`, even if its account is deleted. */
export async function requireUser(transaction, identifier) {
  const users = idSchema.isValidSync(identifier)
    ? await transaction.getDocuments('users', [identifier])
    : await transaction.queryDocuments('users', [
        createCondition('email', '==', identifier.toLowerCase()),
      ]);
  if (!users[0]) {
    throw createPreconditionError(
      'user_not_found',
      `No user with a role has the email or id "${identifier}".`,
    );
  }
  // An account that was deleted and created again leaves two documents with one email.
  if (users.length > 1) {
    throw createPreconditionError(
      'ambiguous_user',
      `${users.length} users have the email "${identifier}". Pass one of their ids: ${users.map(user => user.id).join(', ')}.`,
    );
  }
  return users[0];
}

export async function assertNotLastAdmin(transaction, user) {
  if (!user.active || user.role !== 'admin') {
    return;
  }
  const admins = await transaction.queryDocuments('users', [
    createCondition('role', '==', 'admin'),
    createCondition('active', '==', true),
  ]);
  if (admins.every(admin => admin.id === user.id)) {
    throw createPreconditionError(
      'last_admin',
      `User "${user.email}" is the last active admin.`,
    );
  }
}

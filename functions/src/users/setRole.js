import { createPreconditionError } from '../../domain/OperationError.js';
import { setRoleSchema } from '../../domain/schemas/users.js';
import { assertNotLastAdmin } from './userQueries.js';

async function fetchAccount(auth, email) {
  const {
    users: [account],
  } = await auth.getUsers([{ email }]);
  if (!account) {
    throw createPreconditionError(
      'account_not_found',
      `No Authentication account has email "${email}".`,
    );
  }
  return account;
}

export const setRole = {
  name: 'setRole',
  action: 'administerSystem',
  schema: setRoleSchema,

  async execute({ transaction, auth }, { email, role, name }) {
    const account = await fetchAccount(auth, email);
    const user = await transaction.getDocument('users', account.uid);
    if (user && role !== 'admin') {
      await assertNotLastAdmin(transaction, user);
    }
    transaction.writeDocument('users', account.uid, {
      email,
      name: name ?? user?.name ?? account.displayName ?? email,
      role,
      active: user?.active ?? true,
      accessVersion: user?.accessVersion ?? 1,
    });
    return { userId: account.uid };
  },

  // The claim follows the stored role, so the replay of an older call cannot restore its role.
  async runAfterCommit({ database, auth }, { userId }) {
    const userSnapshot = await database.doc(`users/${userId}`).get();
    await auth.setCustomUserClaims(userId, { role: userSnapshot.get('role') });
  },
};

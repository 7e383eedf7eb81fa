import { createCondition } from '../../domain/conditions.js';
import { createPreconditionError } from '../../domain/OperationError.js';
import { setRoleSchema } from '../../domain/schemas/users.js';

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

async function assertOtherAdminExists(transaction, user) {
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

export const setRole = {
  name: 'setRole',
  action: 'administerSystem',
  schema: setRoleSchema,

  async execute({ transaction, auth }, { email, role }) {
    const account = await fetchAccount(auth, email);
    const user = await transaction.getDocument('users', account.uid);
    if (user?.active && user.role === 'admin' && role !== 'admin') {
      await assertOtherAdminExists(transaction, user);
    }
    transaction.writeDocument('users', account.uid, {
      email,
      name: account.displayName ?? user?.name ?? email,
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

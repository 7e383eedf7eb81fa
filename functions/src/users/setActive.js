import { setActiveSchema } from '../../domain/schemas/users.js';
import { assertNotLastAdmin, requireUser } from './userQueries.js';

// Run only by the server console; no callable exposes it.
export const setActive = {
  name: 'setActive',
  schema: setActiveSchema,

  async execute({ transaction }, { user: identifier, active }) {
    const user = await requireUser(transaction, identifier);
    if (!active) {
      await assertNotLastAdmin(transaction, user);
    }
    transaction.writeDocument('users', user.id, { active });
    return { userId: user.id };
  },

  async runAfterCommit({ auth }, { userId, documents }) {
    const { active } = documents[`users/${userId}`];
    const { notFound } = await auth.getUsers([{ uid: userId }]);
    // The account can have been deleted in the Firebase console.
    if (notFound.length > 0) {
      return;
    }
    await auth.updateUser(userId, { disabled: !active });
    if (!active) {
      await auth.revokeRefreshTokens(userId);
    }
  },
};

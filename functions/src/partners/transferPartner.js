import { createCondition } from '../../domain/conditions.js';
import { createPreconditionError } from '../../domain/OperationError.js';
import { isActionAllowed } from '../../domain/permissions.js';
import { transferPartnerSchema } from '../../domain/schemas/partners.js';

export const transferPartner = {
  name: 'transferPartner',
  action: 'transferPartner',
  schema: transferPartnerSchema,
  getPrefetchPaths: ({ partnerId, ownerId }) => [
    `partners/${partnerId}`,
    `users/${ownerId}`,
  ],

  async execute({ transaction }, { partnerId, ownerId }) {
    const partner = await transaction.requireDocument('partners', partnerId);
    const newOwner = await transaction.getDocument('users', ownerId);
    if (!newOwner?.active || !isActionAllowed(newOwner, 'writeSalesRecord')) {
      throw createPreconditionError(
        'invalid_owner',
        `ownerId "${ownerId}" is not an active sales user or manager.`,
      );
    }

    // The previous owner's contacts move with the partner; a colleague's contacts do not.
    const contacts = await transaction.queryDocuments('contacts', [
      createCondition('partnerId', '==', partnerId),
      createCondition('ownerId', '==', partner.ownerId),
      createCondition('isDeleted', '==', false),
    ]);
    for (const { id } of contacts) {
      transaction.writeDocument('contacts', id, { ownerId });
    }
    transaction.writeDocument('partners', partnerId, { ownerId });
    return { id: partnerId, contentVersion: partner.contentVersion };
  },
};

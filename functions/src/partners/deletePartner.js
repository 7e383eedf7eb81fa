import { createCondition } from '../../domain/conditions.js';
import { createPreconditionError } from '../../domain/OperationError.js';
import { assertActionAllowed } from '../../domain/permissions.js';
import { partnerIdSchema } from '../../domain/schemas/partners.js';

const LINK_FIELDS_BY_COLLECTION = {
  deliveryRequests: 'customerId',
  exports: 'customerId',
  visitPlans: 'partnerId',
  marketEntities: 'partnerId',
};

function getLinkConditions(linkField, partnerId) {
  return [
    createCondition(linkField, '==', partnerId),
    createCondition('isDeleted', '==', false),
  ];
}

async function findLinkedCollections(transaction, partnerId) {
  const linkedCollections = await Promise.all(
    Object.entries(LINK_FIELDS_BY_COLLECTION).map(
      async ([collection, linkField]) => {
        const documents = await transaction.queryDocuments(
          collection,
          getLinkConditions(linkField, partnerId),
          { limit: 1 },
        );
        return documents.length > 0 ? [collection] : [];
      },
    ),
  );
  return linkedCollections.flat();
}

export const deletePartner = {
  name: 'deletePartner',
  action: 'writeSalesRecord',
  schema: partnerIdSchema,
  getPrefetchPaths: ({ partnerId }) => [`partners/${partnerId}`],

  async execute({ transaction, user }, { partnerId }) {
    assertActionAllowed(
      user,
      'writeSalesRecord',
      await transaction.requireDocument('partners', partnerId),
    );
    const [linkedCollections, contacts] = await Promise.all([
      findLinkedCollections(transaction, partnerId),
      transaction.queryDocuments(
        'contacts',
        getLinkConditions('partnerId', partnerId),
      ),
    ]);
    if (contacts.some(contact => contact.ownerId !== user.id)) {
      linkedCollections.push('contacts');
    }
    if (linkedCollections.length > 0) {
      throw createPreconditionError(
        'partner_has_links',
        `partnerId "${partnerId}" is referenced from ${linkedCollections.join(', ')}.`,
        { linkedCollections },
      );
    }

    for (const { id } of contacts) {
      transaction.writeContent('contacts', id, { isDeleted: true });
    }
    const { contentVersion } = transaction.writeContent('partners', partnerId, {
      isDeleted: true,
    });
    return { id: partnerId, contentVersion };
  },
};

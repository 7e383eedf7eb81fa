import { ERP_USER_ID, isActionAllowed } from '../../../domain/permissions.js';
import { createFieldError } from '../../../domain/validation.js';
import { applyContact, getContactId } from './applyContact.js';
import {
  assertRowComplete,
  getImportedDocumentId,
} from './importedDocuments.js';
import { queryByValues } from './queryByValues.js';
import { partnerRowSchema } from './rowSchemas.js';
import { upsertOwnedDocument } from './upsertOwnedDocument.js';

// Stored digests depend on this order; append a new field.
const PARTNER_FIELDS = ['name', 'country', 'paymentTerms'];
const CONTACT_DETAIL_FIELDS = [
  'contactPhone',
  'contactEmail',
  'contactDesignation',
];

function getPartnerId({ type, externalId }) {
  return getImportedDocumentId(type, externalId);
}

function getOwnerId(ownerEmail, users) {
  if (!ownerEmail) {
    return ERP_USER_ID;
  }
  const owner = users.find(user => user.email === ownerEmail && user.active);
  if (!owner || !isActionAllowed(owner, 'writeSalesRecord')) {
    throw createFieldError('ownerEmail', {
      code: 'invalidOwner',
      email: ownerEmail,
    });
  }
  return owner.id;
}

function getPartnerCreationFields(values, users) {
  assertRowComplete(partnerRowSchema, values);
  return {
    type: values.type,
    externalId: values.externalId,
    ownerId: getOwnerId(values.ownerEmail, users),
    createdBy: ERP_USER_ID,
  };
}

export const partnerImporter = {
  schema: partnerRowSchema,
  requiredFields: ['externalId', 'type'],
  numberFields: [],
  maxRowCount: 1000,

  getRecords(values) {
    const partnerId = getPartnerId(values);
    const records = [{ key: partnerId, fields: PARTNER_FIELDS }];
    if (values.contactName) {
      records.push({
        key: getContactId(partnerId, values.contactName),
        fields: ['contactName', ...CONTACT_DETAIL_FIELDS],
      });
    }
    return records;
  },

  async loadBatch(transaction, valuesOfRows) {
    const partnerIds = valuesOfRows.map(getPartnerId);
    const [partners, users] = await Promise.all([
      transaction.getDocuments('partners', partnerIds),
      queryByValues(
        transaction,
        'users',
        'email',
        valuesOfRows.map(values => values.ownerEmail),
      ),
    ]);
    const contacts = await queryByValues(
      transaction,
      'contacts',
      'partnerId',
      partners.map(partner => partner?.id),
    );
    // applyContact reads the id of a new contact, so all are read here in one round trip.
    await transaction.getDocuments(
      'contacts',
      valuesOfRows
        .filter(values => values.contactName)
        .map(values => getContactId(getPartnerId(values), values.contactName)),
    );

    const contactsByPartnerId = new Map(partnerIds.map(id => [id, []]));
    contacts.forEach(contact =>
      contactsByPartnerId.get(contact.partnerId).push(contact),
    );
    return { users, contactsByPartnerId };
  },

  async applyRow({ transaction }, values, { users, contactsByPartnerId }) {
    const id = getPartnerId(values);
    const storedPartner = await transaction.getDocument('partners', id);
    if (storedPartner?.isDeleted) {
      throw createFieldError('externalId', {
        code: 'partnerDeleted',
        name: storedPartner.name,
      });
    }
    if (
      !values.contactName &&
      CONTACT_DETAIL_FIELDS.some(field => values[field])
    ) {
      throw createFieldError('contactName', { code: 'required' });
    }

    const outcome = await upsertOwnedDocument(transaction, 'partners', id, {
      fields: PARTNER_FIELDS,
      values,
      creationFields: storedPartner
        ? null
        : getPartnerCreationFields(values, users),
    });
    if (!values.contactName) {
      return { outcome };
    }

    const contactResult = await applyContact(
      transaction,
      await transaction.getDocument('partners', id),
      values,
      contactsByPartnerId.get(id),
    );
    const isOnlyContactChanged =
      outcome === 'unchanged' && contactResult.outcome !== 'unchanged';
    return {
      outcome: isOnlyContactChanged ? 'updated' : outcome,
      warnings: contactResult.warnings,
    };
  },
};

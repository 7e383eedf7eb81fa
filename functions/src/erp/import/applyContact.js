import { createContactContentSchema } from '../../../domain/schemas/contacts.js';
import { normalizeText } from '../../../domain/text.js';
import { validateValues } from '../../../domain/validation.js';
import { getImportedDocumentId } from './importedDocuments.js';
import { upsertOwnedDocument } from './upsertOwnedDocument.js';

// Stored digests depend on this order; append a new field.
const CONTACT_FIELDS = ['name', 'phone', 'email', 'designation'];

export function getContactId(partnerId, contactName) {
  return getImportedDocumentId(partnerId, normalizeText(contactName));
}

/**
 * Old systems hold many outdated numbers. One must not fail the partner's row, nor be stored where
 * the contact form would refuse it, so it is treated as omitted and reported as a warning.
 */
function parsePhone(text, country) {
  if (!text) {
    return { phone: text, warnings: [] };
  }
  const { values: phone } = validateValues(
    createContactContentSchema(country).fields.phone,
    text,
  );
  const issue = { code: 'phoneSkipped', phone: text, country };
  return phone
    ? { phone, warnings: [] }
    : { warnings: [{ field: 'contactPhone', issue }] };
}

/** The derived id comes first, because it still matches after a rename or deletion in the app. */
function findContactId(partner, contactName, storedContacts) {
  const derivedId = getContactId(partner.id, contactName);
  const contactsWithSameName = storedContacts.filter(
    contact => normalizeText(contact.name) === normalizeText(contactName),
  );
  const storedContact =
    storedContacts.find(contact => contact.id === derivedId) ??
    contactsWithSameName.find(contact => !contact.isDeleted) ??
    contactsWithSameName.find(contact => contact.importDigest);
  return storedContact?.id ?? derivedId;
}

/** Upserts the contact of a partner row, and returns `{ outcome, warnings }`. */
export async function applyContact(
  transaction,
  partner,
  values,
  storedContacts,
) {
  const id = findContactId(partner, values.contactName, storedContacts);
  const storedContact = await transaction.getDocument('contacts', id);
  if (storedContact?.isDeleted) {
    return { outcome: 'unchanged', warnings: [] };
  }
  const { phone, warnings } = parsePhone(
    values.contactPhone,
    values.country ?? partner.country,
  );
  const outcome = await upsertOwnedDocument(transaction, 'contacts', id, {
    fields: CONTACT_FIELDS,
    values: {
      name: values.contactName,
      phone,
      email: values.contactEmail,
      designation: values.contactDesignation,
    },
    creationFields: { partnerId: partner.id, ownerId: partner.ownerId },
  });
  return { outcome, warnings };
}

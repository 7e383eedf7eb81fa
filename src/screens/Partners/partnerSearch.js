import { convertToAsciiDigits } from '#domain/text.js';
import { createGroupIndex } from '../../utils/createGroupIndex.js';
import { createSearchIndex } from '../../utils/createSearchIndex.js';
import { joinDetails } from '../../utils/joinDetails.js';

// Digits and separators that start like a phone number, or are too many for a name such as "7-11".
const PHONE_QUERY_PATTERN = /^(?:[+(0][\d\s().-]+|[\d\s().-]{6,})$/;

const getPartnerContacts = createGroupIndex('partnerId');

function getContactSearchText({ name, phone }) {
  return joinDetails(name, phone);
}

const searchContacts = createSearchIndex(getContactSearchText);

/** Stored numbers are in E.164 form, which has no separators and no `0` or `00` prefix. */
function normalizePhoneQuery(query) {
  const text = convertToAsciiDigits(query).trim();
  return PHONE_QUERY_PATTERN.test(text)
    ? text.replace(/\(0\)|\D/g, '').replace(/^0{1,2}/, '')
    : text;
}

/** Returns a search function for useSearch that covers partner names, contact names and phones. */
export function createPartnerSearch(contacts) {
  const searchPartners = createSearchIndex(partner =>
    joinDetails(
      partner.name,
      ...getPartnerContacts(contacts, partner.id).map(getContactSearchText),
    ),
  );
  return (partners, query) =>
    searchPartners(partners, normalizePhoneQuery(query));
}

/** Returns the contact of `partnerId` that `query` matches, if any. */
export function findMatchingContact(contacts, partnerId, query) {
  const normalizedQuery = normalizePhoneQuery(query);
  return normalizedQuery
    ? searchContacts(
        getPartnerContacts(contacts, partnerId),
        normalizedQuery,
      )[0]
    : undefined;
}

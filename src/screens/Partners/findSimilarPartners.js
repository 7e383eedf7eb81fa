import { normalizeText } from '#domain/text.js';

const IGNORED_WORD_PATTERN =
  /\b(?:m\/s|the|and|co|company|corp|group|inc|limited|llc|ltd|plc|private|pvt)\b/g;
const MIN_PREFIX_LENGTH = 5;

const keysByPartner = new WeakMap();

/** Drops what varies between spellings: legal forms, plurals, punctuation, inner vowels, doubled letters. */
function createNameKey(name) {
  return normalizeText(name)
    .replace(IGNORED_WORD_PATTERN, '')
    .replace(/s\b|[\s.,&()'’/-]/g, '')
    .replace(/\B[aeiou]/g, '')
    .replace(/([a-z])\1+/g, '$1');
}

function getPartnerKey(partner) {
  if (!keysByPartner.has(partner)) {
    keysByPartner.set(partner, createNameKey(partner.name));
  }
  return keysByPartner.get(partner);
}

function hasPrefix(key, prefix) {
  return prefix.length >= MIN_PREFIX_LENGTH && key.startsWith(prefix);
}

/** Returns the partners that `name` may duplicate. */
export function findSimilarPartners(partners, name) {
  const key = createNameKey(name);
  if (key === '') {
    return [];
  }
  return partners.filter(partner => {
    const partnerKey = getPartnerKey(partner);
    return (
      partnerKey === key ||
      hasPrefix(partnerKey, key) ||
      hasPrefix(key, partnerKey)
    );
  });
}

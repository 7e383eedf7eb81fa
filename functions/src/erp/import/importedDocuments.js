import { createHash } from 'node:crypto';
import { createFieldError } from '../../../domain/validation.js';

const DOCUMENT_ID_HASH_LENGTH = 22;
// 36 bits a field. Every phone caches the digest, so it is short.
const FIELD_HASH_LENGTH = 6;
const FIELD_HASH_SEPARATOR = '.';

function hashValue(value, length) {
  return createHash('sha256')
    .update(JSON.stringify(value))
    .digest('base64url')
    .slice(0, length);
}

/** Derives a document id from the ERP's key, so that a repeated row addresses the same document. */
export function getImportedDocumentId(...keyParts) {
  return `erp-${hashValue(keyParts, DOCUMENT_ID_HASH_LENGTH)}`;
}

/** Refuses the row of a new record if it omits a field for which `schema` has no default. */
export function assertRowComplete(schema, values) {
  const missingField = Object.keys(schema.fields).find(
    field =>
      !(field in values) && schema.fields[field].getDefault() === undefined,
  );
  if (missingField) {
    throw createFieldError(missingField, { code: 'required' });
  }
}

/**
 * Merges the imported `values` of `fields` into `document`, which is null when new. A value applies
 * only if it differs from that field's last import, so an edit made in the app stands until the ERP
 * changes the same field. `importDigest` holds a hash of each last import, in the order of `fields`.
 *
 * Returns `{ outcome, content, importDigest, isWriteNeeded }`.
 */
export function mergeImportedValues(document, fields, values) {
  const previousHashes = document?.importDigest?.split(FIELD_HASH_SEPARATOR);
  const content = {};
  const hashes = fields.map((field, fieldIndex) => {
    const value = values[field];
    // An empty value hashes like a field that was never imported, so it clears only an imported one.
    const previousHash = previousHashes?.[fieldIndex] ?? '';
    let hash = previousHash;
    if (value !== undefined) {
      hash = value === null ? '' : hashValue(value, FIELD_HASH_LENGTH);
    }
    content[field] =
      hash === previousHash ? (document?.[field] ?? null) : value;
    return hash;
  });

  const importDigest = hashes.join(FIELD_HASH_SEPARATOR);
  const isChanged = fields.some(field => content[field] !== document?.[field]);
  const editOutcome = isChanged ? 'updated' : 'unchanged';
  return {
    outcome: document ? editOutcome : 'created',
    content,
    importDigest,
    isWriteNeeded: importDigest !== document?.importDigest,
  };
}

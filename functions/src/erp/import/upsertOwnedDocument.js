import { mergeImportedValues } from './importedDocuments.js';

// Directly written documents have a `lastOperationId`. No operation of a phone has this one.
const IMPORT_OPERATION_ID = 'import';

/**
 * Merges the imported `values` of `fields` into a partner or contact, and returns the outcome.
 * `creationFields` are written only to a new document.
 */
export async function upsertOwnedDocument(
  transaction,
  collection,
  id,
  { fields, values, creationFields },
) {
  const storedDocument = await transaction.getDocument(collection, id);
  const { outcome, content, importDigest, isWriteNeeded } = mergeImportedValues(
    storedDocument,
    fields,
    values,
  );
  if (!storedDocument) {
    transaction.writeDocument(collection, id, {
      ...creationFields,
      lastOperationId: IMPORT_OPERATION_ID,
    });
  }
  if (isWriteNeeded) {
    transaction.writeContent(collection, id, content);
    transaction.writeDocument(collection, id, { importDigest });
  }
  return outcome;
}

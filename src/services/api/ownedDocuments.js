import { useMemo } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useCollection } from './documents.js';
import { createSetRequest, useOperation } from './operations.js';

/** Returns the cached documents whose `linkField` is `id`. */
export function useLinkedDocuments(collectionName, linkField, id) {
  const { documents } = useCollection(collectionName);
  return useMemo(
    () => documents.filter(document => document[linkField] === id),
    [documents, linkField, id],
  );
}

/**
 * Saves `parent`, and creates `child` unless it is null. Both are stored on the phone before either
 * is answered. The child is sent after its parent, so its outcome covers both.
 */
export async function saveWithChild({ saveParent, parent, saveChild, child }) {
  const [parentOutcome, childOutcome] = await Promise.all([
    saveParent(parent),
    child && saveChild({ ...child, id: generateUuid(), baseVersion: 0 }),
  ]);
  return childOutcome ?? parentOutcome;
}

/** Returns a function that writes the tombstone of a contact, market entity, price or visit. */
export function useDeleteOwnedDocument(collectionName) {
  return useOperation(({ document, summary }, { user }) =>
    createSetRequest({
      collectionName,
      values: {
        id: document.id,
        baseVersion: document.contentVersion,
        isDeleted: true,
      },
      user,
      summary,
    }),
  );
}

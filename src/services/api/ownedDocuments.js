import { useMemo } from 'react';
import { useDocumentIdentity } from '../../hooks/useDocumentIdentity.js';
import { useCollection, useDocumentReader } from './documents.js';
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
 * Returns a function that saves `parent`, and creates `child` unless it is null. Both are stored on
 * the phone before either is answered. The child is sent after its parent, so its outcome covers both.
 */
export function useSaveWithChild(saveParent, saveChild, childCollectionName) {
  // One id for the life of the form, so that saving again after a refusal adds no second child.
  const { id } = useDocumentIdentity();
  const getCachedDocument = useDocumentReader();
  return async (parent, child) => {
    const baseVersion =
      getCachedDocument(childCollectionName, id)?.contentVersion ?? 0;
    const [parentOutcome, childOutcome] = await Promise.all([
      saveParent(parent),
      child && saveChild({ ...child, id, baseVersion }),
    ]);
    return childOutcome ?? parentOutcome;
  };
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

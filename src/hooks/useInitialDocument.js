import { useState } from 'react';
import { useDocumentReader } from '../services/api/documents.js';

/** Returns the cached document as it was at mount, so that a form outlives its deletion. */
export function useInitialDocument(collectionName, id) {
  const getCachedDocument = useDocumentReader();
  const [document] = useState(() => getCachedDocument(collectionName, id));
  return document;
}

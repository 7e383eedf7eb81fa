import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

/**
 * Returns the `id` and `baseVersion` of a form that edits `document`, or creates one without it.
 * They are fixed when the form opens, so a later change by someone else is a conflict.
 */
export function useDocumentIdentity(document) {
  const [identity] = useState(() => ({
    id: document?.id ?? generateUuid(),
    baseVersion: document?.contentVersion ?? 0,
  }));
  return identity;
}

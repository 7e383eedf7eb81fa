import { useCollection } from '../../services/api/documents.js';
import { useDrafts } from '../../services/api/drafts.js';

/** The unsaved QC forms, at most one for each export: `setDraft(exportId, values)`. */
export function useQcDrafts() {
  const { draftsById, isLoading, storageError, setDraft } =
    useDrafts('qcForms');
  const { getDocument: getQcRecord } = useCollection('qcRecords');
  // The app can stop between saving a record and deleting its draft.
  const drafts = Object.values(draftsById).filter(
    draft => !getQcRecord(draft.id),
  );
  return { drafts, isLoading, storageError, setDraft };
}

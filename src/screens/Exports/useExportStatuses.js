import { useUnsentQcOperation } from '../../services/api/qcRecords.js';

/** Returns the statuses of an export's badges. The last is the one that a list row shows. */
export function useExportStatuses({ id, status, isArchived, syncStatus }) {
  const qcOperation = useUnsentQcOperation(id);
  return [
    isArchived ? 'archived' : status,
    syncStatus ?? qcOperation?.status,
  ].filter(Boolean);
}

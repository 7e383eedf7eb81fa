import { isExportTransitionAllowed } from '#domain/exports.js';
import { useAuthorization } from '../../hooks/useAuthorization.js';

/** Returns `isTransitionAllowed(transition)`: whether the status allows it and the user may perform it. */
export function useExportTransitions(exportOrder) {
  const isAllowed = useAuthorization();
  const permissionsByTransition = {
    edit: isAllowed('writeExport', exportOrder),
    submit: isAllowed('writeExport', exportOrder),
    archive: isAllowed('archiveExport', exportOrder),
    inspect: isAllowed('writeQcRecord'),
    ship: isAllowed('shipExport'),
  };
  return transition =>
    permissionsByTransition[transition] &&
    isExportTransitionAllowed(exportOrder, transition);
}

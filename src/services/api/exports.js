import {
  EXPORT_SOURCE_STATUSES,
  getNewExportFields,
  isInspectionVoided,
  VOIDED_INSPECTION_FIELDS,
} from '#domain/exports.js';
import { getOrderTitle } from './deliveryRequests.js';
import { useOperation } from './operations.js';

/** Returns the online-only request that calls `callableName` about export `exportId`. */
export function createExportRequest(
  { callableName, exportId, payload },
  context,
) {
  const exportOrder = context.getCachedDocument('exports', exportId);
  return {
    method: 'call',
    path: callableName,
    body: payload,
    documentPath: `exports/${exportId}`,
    summary: {
      title: getOrderTitle({ ...exportOrder, ...payload }, context),
      description: context.t(`exports.operations.${callableName}`),
    },
    isQueueable: false,
  };
}

export function useSaveExport() {
  return useOperation((payload, context) => {
    const { id: exportId, baseVersion, ...content } = payload;
    const exportOrder = context.getCachedDocument('exports', exportId);
    const itemPaths = content.lines.map(line => `stockItems/${line.itemId}`);
    return {
      ...createExportRequest(
        { callableName: 'saveExport', exportId, payload },
        context,
      ),
      referencedPaths: [`partners/${content.customerId}`, ...itemPaths],
      localChanges: {
        ...(baseVersion === 0 && getNewExportFields(context)),
        ...(isInspectionVoided(exportOrder, content.lines) &&
          VOIDED_INSPECTION_FIELDS),
        ...content,
      },
      sourceStatuses: EXPORT_SOURCE_STATUSES.edit,
      isQueueable: true,
    };
  });
}

/** An operation with `localChanges` is queueable; one without them needs a connection. */
function useExportOperation(callableName, localChanges = null) {
  return useOperation((payload, context) => ({
    ...createExportRequest(
      { callableName, exportId: payload.exportId, payload },
      context,
    ),
    localChanges,
    isQueueable: localChanges !== null,
  }));
}

export function useSubmitExport() {
  return useExportOperation('submitExport', { status: 'qc_pending' });
}

export function useArchiveExport() {
  return useExportOperation('archiveExport', { isArchived: true });
}

export function useShipExport() {
  return useExportOperation('shipExport');
}

import { useMemo } from 'react';
import { getNewQcRecordFields } from '#domain/qc.js';
import { useCollection } from './documents.js';
import { createExportRequest } from './exports.js';
import { useOperation, usePendingOperations } from './operations.js';

/** Returns the ids of an export's QC records, queued and uncached ones included, newest first. */
export function useQcRecordIds({ id: exportId, qcRecordIds }) {
  const { documents } = useCollection('qcRecords');
  return useMemo(() => {
    const cachedIds = documents
      .filter(qcRecord => qcRecord.exportId === exportId)
      .map(qcRecord => qcRecord.id)
      .reverse();
    return [...new Set([...qcRecordIds, ...cachedIds])].reverse();
  }, [documents, exportId, qcRecordIds]);
}

/** Returns the newest queued or refused `createQcRecord` operation of an export, if any. */
export function useUnsentQcOperation(exportId) {
  return usePendingOperations(
    operation => operation.lockKey === getQcLockKey(exportId),
  ).at(-1);
}

/** The `lockKey` of an export's `createQcRecord` operations. */
export function getQcLockKey(exportId) {
  return `createQcRecord:exports/${exportId}`;
}

export function useCreateQcRecord() {
  return useOperation((payload, context) => {
    const { id, exportId, checks } = payload;
    return {
      ...createExportRequest(
        { callableName: 'createQcRecord', exportId, payload },
        context,
      ),
      documentPath: `qcRecords/${id}`,
      lockKey: getQcLockKey(exportId),
      localChanges: { ...getNewQcRecordFields(context, checks), ...payload },
      isCreation: true,
      isQueueable: true,
    };
  });
}

function createQcRequest(callableName, payload, context) {
  const { exportId } = context.getCachedDocument(
    'qcRecords',
    payload.qcRecordId,
  );
  return createExportRequest({ callableName, exportId, payload }, context);
}

export function useAttachQcPhotos() {
  return useOperation((payload, context) => ({
    ...createQcRequest('attachQcPhotos', payload, context),
    documentPath: `qcRecords/${payload.qcRecordId}`,
  }));
}

export function useApproveQc() {
  return useOperation((payload, context) =>
    createQcRequest('approveQc', payload, context),
  );
}

export function useRejectQc() {
  return useOperation((payload, context) =>
    createQcRequest('rejectQc', payload, context),
  );
}

import { createPreconditionError } from '../../domain/OperationError.js';
import { qcRecordIdSchema, rejectQcSchema } from '../../domain/schemas/qc.js';
import {
  assertExportTransition,
  writeExport,
} from '../exports/exportDocument.js';
import { assertUnreviewed } from './assertUnreviewed.js';

async function reviewQcRecord(context, qcRecordId, reviewFields) {
  const { transaction, now } = context;
  const qcRecord = await transaction.requireDocument('qcRecords', qcRecordId);
  assertUnreviewed(qcRecord);
  const exportOrder = await transaction.requireDocument(
    'exports',
    qcRecord.exportId,
  );
  assertExportTransition(exportOrder, 'inspect');
  if (exportOrder.latestQcRecordId !== qcRecordId) {
    throw createPreconditionError(
      'qc_record_superseded',
      `qcRecordId "${qcRecordId}" is not the latest record for the current lines of export "${exportOrder.id}".`,
    );
  }

  const { result, approvedBy } = transaction.writeDocument(
    'qcRecords',
    qcRecordId,
    { ...reviewFields, reviewedAt: now },
  );
  const isPass = result === 'pass';
  const approvalEventType = isPass ? 'qc_approved' : 'qc_acknowledged';
  const { status } = writeExport(
    context,
    exportOrder,
    {
      status: approvedBy && isPass ? 'qc_passed' : 'qc_failed',
      isAwaitingReview: false,
    },
    approvedBy ? approvalEventType : 'qc_rejected',
  );
  return { id: qcRecordId, exportStatus: status };
}

export const approveQc = {
  name: 'approveQc',
  action: 'reviewQc',
  schema: qcRecordIdSchema,

  execute(context, { qcRecordId }) {
    return reviewQcRecord(context, qcRecordId, { approvedBy: context.user.id });
  },
};

export const rejectQc = {
  name: 'rejectQc',
  action: 'reviewQc',
  schema: rejectQcSchema,

  execute(context, { qcRecordId, reason }) {
    return reviewQcRecord(context, qcRecordId, {
      rejectedBy: context.user.id,
      rejectReason: reason,
    });
  },
};

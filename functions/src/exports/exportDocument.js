import { createEvent } from '../../domain/events.js';
import {
  EXPORT_SOURCE_STATUSES,
  getDerivedExportFields,
} from '../../domain/exports.js';
import { createPreconditionError } from '../../domain/OperationError.js';
import { assertStatus } from '../operations/assertions.js';

export function getExportPaths({ exportId }) {
  return [`exports/${exportId}`];
}

export function assertExportTransition(exportOrder, transition) {
  if (exportOrder.isArchived) {
    throw createPreconditionError(
      'export_archived',
      `Export "${exportOrder.id}" is archived.`,
    );
  }
  assertStatus(exportOrder, EXPORT_SOURCE_STATUSES[transition]);
}

/** Writes `changes` with the derived fields and, if `eventType` is given, a timeline event. */
export function writeExport(context, exportOrder, changes, eventType) {
  return context.transaction.writeDocument('exports', exportOrder.id, {
    ...changes,
    ...getDerivedExportFields({ ...exportOrder, ...changes }),
    events: eventType
      ? [...exportOrder.events, createEvent(eventType, context)]
      : exportOrder.events,
  });
}

/** Lets the QC records of a shipped or archived export age out of the phones' caches. */
export async function closeQcRecords(transaction, { qcRecordIds }) {
  const qcRecords = await transaction.getDocuments('qcRecords', qcRecordIds);
  for (const { id } of qcRecords) {
    transaction.writeDocument('qcRecords', id, { isOpen: false });
  }
}

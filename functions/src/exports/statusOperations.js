import { createPreconditionError } from '../../domain/OperationError.js';
import { assertActionAllowed } from '../../domain/permissions.js';
import { exportIdSchema } from '../../domain/schemas/exports.js';
import { allocateNumber } from '../operations/allocateNumber.js';
import { getDocumentResult } from '../operations/documentResult.js';
import { assertOrderReferences } from '../operations/references.js';
import { applyLineMovements } from '../stock/applyMovement.js';
import {
  assertExportTransition,
  closeQcRecords,
  getExportPaths,
  writeExport,
} from './exportDocument.js';

export const submitExport = {
  name: 'submitExport',
  action: 'writeExport',
  schema: exportIdSchema,
  getPrefetchPaths: getExportPaths,

  async execute(context, { exportId }) {
    const exportOrder = await context.transaction.requireDocument(
      'exports',
      exportId,
    );
    assertActionAllowed(context.user, 'writeExport', exportOrder);
    assertExportTransition(exportOrder, 'submit');
    await assertOrderReferences(context.transaction, exportOrder);
    const changes = {
      status: 'qc_pending',
      number: await allocateNumber(context, 'EX'),
    };
    return getDocumentResult(
      writeExport(context, exportOrder, changes, 'sent_to_qc'),
    );
  },
};

export const archiveExport = {
  name: 'archiveExport',
  action: 'archiveExport',
  schema: exportIdSchema,
  getPrefetchPaths: getExportPaths,

  async execute(context, { exportId }) {
    const exportOrder = await context.transaction.requireDocument(
      'exports',
      exportId,
    );
    assertActionAllowed(context.user, 'archiveExport', exportOrder);
    assertExportTransition(exportOrder, 'archive');
    await closeQcRecords(context.transaction, exportOrder);
    return getDocumentResult(
      writeExport(context, exportOrder, { isArchived: true }, 'archived'),
    );
  },
};

export const shipExport = {
  name: 'shipExport',
  action: 'shipExport',
  schema: exportIdSchema,
  getPrefetchPaths: getExportPaths,

  async execute(context, { exportId }) {
    const { transaction, now } = context;
    const exportOrder = await transaction.requireDocument('exports', exportId);
    if (!['qc_passed', 'shipped'].includes(exportOrder.status)) {
      throw createPreconditionError(
        'qc_pass_required',
        `exportId "${exportId}" has status "${exportOrder.status}"; shipping requires an approved QC pass.`,
      );
    }
    assertExportTransition(exportOrder, 'ship');

    const customer = await transaction.requireDocument(
      'partners',
      exportOrder.customerId,
    );
    await applyLineMovements(context, exportOrder.lines, {
      type: 'out',
      reason: `Exported to ${customer.name}`,
      reference: exportOrder.number,
      refType: 'export',
      refId: exportId,
    });
    await closeQcRecords(transaction, exportOrder);
    return getDocumentResult(
      writeExport(
        context,
        exportOrder,
        { status: 'shipped', shippedAt: now },
        'shipped',
      ),
    );
  },
};

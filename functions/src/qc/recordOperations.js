import { MAX_PHOTO_COUNT } from '../../domain/limits.js';
import { areLinesEqual } from '../../domain/lines.js';
import { createPreconditionError } from '../../domain/OperationError.js';
import { assertActionAllowed } from '../../domain/permissions.js';
import { getNewQcRecordFields } from '../../domain/qc.js';
import {
  attachQcPhotosSchema,
  createQcRecordSchema,
} from '../../domain/schemas/qc.js';
import { createFieldError } from '../../domain/validation.js';
import {
  assertExportTransition,
  writeExport,
} from '../exports/exportDocument.js';
import { attachMediaFiles } from '../media/mediaFiles.js';
import { assertUnreviewed } from './assertUnreviewed.js';

export const createQcRecord = {
  name: 'createQcRecord',
  action: 'writeQcRecord',
  schema: createQcRecordSchema,
  getPrefetchPaths: ({ id, exportId }) => [
    `qcRecords/${id}`,
    `exports/${exportId}`,
  ],

  async execute(context, { id, ...content }) {
    const { transaction, now } = context;
    if (await transaction.getDocument('qcRecords', id)) {
      throw createPreconditionError(
        'qc_record_exists',
        `QC record "${id}" exists and is immutable.`,
      );
    }
    const exportOrder = await transaction.requireDocument(
      'exports',
      content.exportId,
    );
    assertExportTransition(exportOrder, 'inspect');
    if (!areLinesEqual(content.inspectedLines, exportOrder.lines)) {
      throw createPreconditionError(
        'export_lines_changed',
        `inspectedLines differ from the lines of exportId "${exportOrder.id}".`,
      );
    }

    await attachMediaFiles(context, content.photoUrls);
    const { result } = transaction.writeDocument('qcRecords', id, {
      ...getNewQcRecordFields(context, content.checks),
      ...content,
      photoUrls: [...new Set(content.photoUrls)],
    });
    const isPass = result === 'pass';
    const { status } = writeExport(
      context,
      exportOrder,
      {
        status: isPass ? 'qc_pending' : 'qc_failed',
        isAwaitingReview: isPass,
        qcRecordIds: [...exportOrder.qcRecordIds, id],
        latestQcRecordId: id,
        latestQcAt: now,
      },
      isPass ? 'qc_pass_recorded' : 'qc_fail_recorded',
    );
    return { id, result, exportStatus: status };
  },
};

export const attachQcPhotos = {
  name: 'attachQcPhotos',
  action: 'writeQcRecord',
  schema: attachQcPhotosSchema,
  getPrefetchPaths: ({ qcRecordId }) => [`qcRecords/${qcRecordId}`],

  async execute(context, { qcRecordId, photoUrls: addedPhotoUrls }) {
    const qcRecord = await context.transaction.requireDocument(
      'qcRecords',
      qcRecordId,
    );
    assertActionAllowed(context.user, 'writeQcRecord', qcRecord);
    assertUnreviewed(qcRecord);
    const photoUrls = [...new Set([...qcRecord.photoUrls, ...addedPhotoUrls])];
    if (photoUrls.length > MAX_PHOTO_COUNT) {
      throw createFieldError('photoUrls', {
        code: 'tooManyPhotos',
        maxCount: MAX_PHOTO_COUNT,
      });
    }
    await attachMediaFiles(context, addedPhotoUrls);
    context.transaction.writeDocument('qcRecords', qcRecordId, { photoUrls });
    return { id: qcRecordId };
  },
};

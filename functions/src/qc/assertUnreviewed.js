import { createPreconditionError } from '../../domain/OperationError.js';

export function assertUnreviewed(qcRecord) {
  if (qcRecord.reviewedAt) {
    throw createPreconditionError(
      'qc_already_reviewed',
      `QC record "${qcRecord.id}" has reviewedAt ${qcRecord.reviewedAt}.`,
    );
  }
}

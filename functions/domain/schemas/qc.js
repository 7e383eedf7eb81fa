import { array, boolean, object } from 'yup';
import { MAX_PHOTO_COUNT, MAX_TEXT_LENGTHS } from '../limits.js';
import { QC_CHECK_NAMES } from '../qc.js';
import {
  createEnumSchema,
  createOptionalTextSchema,
  idSchema,
  linesSchema,
  photoUrlSchema,
  reasonSchema,
} from './fields.js';

const INCOMPLETE_ISSUE = { code: 'checksIncomplete' };

const checkSchema = object({
  name: createEnumSchema(QC_CHECK_NAMES),
  pass: boolean().strict().required(INCOMPLETE_ISSUE),
  value: createOptionalTextSchema(MAX_TEXT_LENGTHS.shortText),
});

const checksSchema = array(checkSchema).test(
  'checksIncomplete',
  INCOMPLETE_ISSUE,
  checks =>
    checks?.length === QC_CHECK_NAMES.length &&
    QC_CHECK_NAMES.every(name => checks.some(check => check?.name === name)),
);

const photoUrlsSchema = array(photoUrlSchema)
  .default([])
  .max(MAX_PHOTO_COUNT, { code: 'tooManyPhotos', maxCount: MAX_PHOTO_COUNT });

export const createQcRecordSchema = object({
  id: idSchema,
  exportId: idSchema,
  inspectedLines: linesSchema,
  checks: checksSchema,
  photoUrls: photoUrlsSchema,
});

export const qcRecordIdSchema = object({ qcRecordId: idSchema });

export const attachQcPhotosSchema = qcRecordIdSchema.shape({
  photoUrls: photoUrlsSchema,
});

export const rejectQcSchema = qcRecordIdSchema.shape({ reason: reasonSchema });

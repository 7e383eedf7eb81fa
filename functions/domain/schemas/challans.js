import { object, string } from 'yup';
import { MAX_TEXT_LENGTHS } from '../limits.js';
import {
  baseVersionSchema,
  createTextSchema,
  idSchema,
  linesSchema,
  photoUrlSchema,
  reasonSchema,
} from './fields.js';

export const saveChallanSchema = object({
  id: idSchema,
  baseVersion: baseVersionSchema,
  requestId: idSchema,
  lines: linesSchema,
  vehicle: createTextSchema(MAX_TEXT_LENGTHS.shortText),
  driver: createTextSchema(MAX_TEXT_LENGTHS.name),
});

export const dispatchChallanSchema = object({
  challanId: idSchema,
  baseVersion: baseVersionSchema,
});

export const confirmDeliverySchema = object({
  challanId: idSchema,
  receiverName: createTextSchema(MAX_TEXT_LENGTHS.name),
  proofPhotoUrl: photoUrlSchema,
});

export const recordReturnSchema = object({
  challanId: idSchema,
  lines: linesSchema,
  reason: reasonSchema,
});

// The form holds the photo's local URI, and uploads it on submission.
export const deliveryFormSchema = confirmDeliverySchema
  .omit(['proofPhotoUrl'])
  .shape({ photoUri: string().required({ code: 'photoRequired' }) });

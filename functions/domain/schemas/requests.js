import { object } from 'yup';
import { MAX_TEXT_LENGTHS } from '../limits.js';
import {
  baseVersionSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  linesSchema,
  reasonSchema,
} from './fields.js';

export const saveRequestSchema = object({
  id: idSchema,
  baseVersion: baseVersionSchema,
  customerId: idSchema,
  lines: linesSchema,
  requestedDate: dateSchema,
  address: createTextSchema(MAX_TEXT_LENGTHS.address),
  customerReference: createOptionalTextSchema(MAX_TEXT_LENGTHS.shortText),
});

export const requestIdSchema = object({ requestId: idSchema });

export const rejectRequestSchema = requestIdSchema.shape({
  reason: reasonSchema,
});

export const unscheduleRequestSchema = requestIdSchema.shape({
  baseVersion: baseVersionSchema,
});

export const scheduleRequestSchema = unscheduleRequestSchema.shape({
  slotStart: instantSchema,
  vehicle: createTextSchema(MAX_TEXT_LENGTHS.shortText),
});

import { number, object } from 'yup';
import { MAX_TEXT_LENGTHS } from '../limits.js';
import {
  baseVersionSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from './fields.js';

const COORDINATES_ISSUE = { code: 'invalidCoordinates' };

/** A latitude or longitude that is null exactly when its `pairedField` is. */
function createCoordinateSchema(maxDegrees, pairedField) {
  return number()
    .nullable()
    .default(null)
    .min(-maxDegrees, COORDINATES_ISSUE)
    .max(maxDegrees, COORDINATES_ISSUE)
    .test(
      'paired',
      COORDINATES_ISSUE,
      (degrees, { parent }) =>
        (degrees === null) === (parent[pairedField] === null),
    );
}

function createUpcomingDateSchema(today) {
  return dateSchema.test(
    'pastDate',
    { code: 'pastDate' },
    date => !date || date >= today,
  );
}

const outcomeSchema = createOptionalTextSchema(MAX_TEXT_LENGTHS.notes);

export function createSaveVisitSchema(today) {
  return object({
    id: idSchema,
    baseVersion: baseVersionSchema,
    partnerId: idSchema,
    date: createUpcomingDateSchema(today),
    purpose: createTextSchema(MAX_TEXT_LENGTHS.reason),
    plannedLat: createCoordinateSchema(90, 'plannedLng'),
    plannedLng: createCoordinateSchema(180, 'plannedLat'),
  });
}

export const saveOutcomeSchema = object({
  id: idSchema,
  baseVersion: baseVersionSchema,
  outcome: outcomeSchema,
});

export const checkInVisitSchema = object({
  visitId: idSchema,
  checkInAt: instantSchema,
  checkInLat: createCoordinateSchema(90, 'checkInLng'),
  checkInLng: createCoordinateSchema(180, 'checkInLat'),
  outcome: outcomeSchema,
});

export const checkInFormSchema = checkInVisitSchema.pick([
  'visitId',
  'outcome',
]);

export const replanVisitSchema = object({
  visitId: idSchema,
  newVisitId: idSchema,
  date: dateSchema,
});

export function createReplanFormSchema(today) {
  return replanVisitSchema.shape({ date: createUpcomingDateSchema(today) });
}

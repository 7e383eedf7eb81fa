import { number, object } from 'yup';
import { MAX_TEXT_LENGTHS } from '../limits.js';
import {
  createOptionalTextSchema,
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

export const checkInVisitSchema = object({
  visitId: idSchema,
  checkInAt: instantSchema,
  checkInLat: createCoordinateSchema(90, 'checkInLng'),
  checkInLng: createCoordinateSchema(180, 'checkInLat'),
  outcome: createOptionalTextSchema(MAX_TEXT_LENGTHS.notes),
});

export const replanVisitSchema = object({
  visitId: idSchema,
  newVisitId: idSchema,
  date: dateSchema,
});

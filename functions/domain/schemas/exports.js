import { object } from 'yup';
import {
  baseVersionSchema,
  countrySchema,
  dateSchema,
  idSchema,
  linesSchema,
} from './fields.js';

export const saveExportSchema = object({
  id: idSchema,
  baseVersion: baseVersionSchema,
  customerId: idSchema,
  destination: countrySchema,
  lines: linesSchema,
  shipDate: dateSchema,
});

export const exportIdSchema = object({ exportId: idSchema });

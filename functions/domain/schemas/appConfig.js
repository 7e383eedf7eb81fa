import { validateStrict } from 'compare-versions';
import { object } from 'yup';
import { MAX_TEXT_LENGTHS } from '../limits.js';
import { isValidTimeZone } from '../time.js';
import { createFormattedTextSchema, createTextSchema } from './fields.js';

const versionSchema = createFormattedTextSchema(
  validateStrict,
  'invalidVersion',
);

export const setMinVersionSchema = object({
  minVersion: versionSchema,
  latestVersion: versionSchema,
});

export const setCompanySchema = object({
  name: createTextSchema(MAX_TEXT_LENGTHS.name),
  address: createTextSchema(MAX_TEXT_LENGTHS.address),
  timeZone: createFormattedTextSchema(isValidTimeZone, 'invalidTimeZone'),
});

import { array, boolean, number, object, string } from 'yup';
import { isCountryCode } from '../countries.js';
import { MAX_LINE_COUNT, MAX_TEXT_LENGTHS } from '../limits.js';
import { convertToAsciiDigits } from '../text.js';
import { isValidDate, isValidInstant } from '../time.js';
import { createQuantitySchema } from './decimalFields.js';

// Field schemas accept a value as typed and return its stored form, so one schema serves a
// form and its callable. Each message is a validation issue.

const REQUIRED_ISSUE = { code: 'required' };

// yup's own trim and case transforms throw a TypeError for a value that is not a string.
export function createTextTransform(transformText) {
  return value => (typeof value === 'string' ? transformText(value) : value);
}

export function createTextSchema(maxLength) {
  return string()
    .transform(createTextTransform(text => text.trim()))
    .required(REQUIRED_ISSUE)
    .max(maxLength, { code: 'textTooLong', maxLength });
}

/** Makes `schema` accept a missing or blank value, which becomes null. */
export function makeOptional(schema) {
  return schema
    .transform(value => (value === '' ? null : value))
    .notRequired()
    .default(null);
}

export function createOptionalTextSchema(maxLength) {
  return makeOptional(createTextSchema(maxLength));
}

/** A text field whose non-empty value must satisfy `isValid`; otherwise the issue is `code`. */
export function createFormattedTextSchema(
  isValid,
  code,
  maxLength = MAX_TEXT_LENGTHS.shortText,
) {
  return createTextSchema(maxLength).test(
    code,
    { code },
    text => !text || text.length > maxLength || isValid(text),
  );
}

export function createEnumSchema(options) {
  return string()
    .transform(value => value || undefined)
    .required(REQUIRED_ISSUE)
    .oneOf(options, { code: 'invalidOption', options: options.join(', ') });
}

export function createIntegerSchema(minValue, maxValue) {
  const issue = { code: 'invalidInteger', minValue, maxValue };
  return number()
    .transform((_, input) => {
      const text = convertToAsciiDigits(String(input)).trim();
      return /^\d+(\.0*)?$/.test(text) ? Number(text) : NaN;
    })
    .typeError(issue)
    .required(issue)
    .min(minValue, issue)
    .max(maxValue, issue);
}

// Firestore reserves ids that start with two underscores.
export const idSchema = createFormattedTextSchema(
  text => /^(?!__)[\w-]+$/.test(text),
  'invalidValue',
  MAX_TEXT_LENGTHS.id,
);

export const baseVersionSchema = createIntegerSchema(
  0,
  Number.MAX_SAFE_INTEGER,
);

export const optionalBooleanSchema = boolean().strict();

export const reasonSchema = createTextSchema(MAX_TEXT_LENGTHS.reason);

export const dateSchema = createFormattedTextSchema(isValidDate, 'invalidDate');

export const instantSchema = createFormattedTextSchema(
  isValidInstant,
  'invalidInstant',
).transform(
  createTextTransform(text =>
    isValidInstant(text) ? new Date(text).toJSON() : text,
  ),
);

export const countrySchema = createFormattedTextSchema(
  isCountryCode,
  'invalidCountry',
).transform(createTextTransform(text => text.toUpperCase()));

export const emailSchema = createFormattedTextSchema(
  text => /^[^@\s]+@[^@\s]+\.[^@\s]+$/.test(text),
  'invalidEmail',
  MAX_TEXT_LENGTHS.email,
).transform(createTextTransform(text => text.toLowerCase()));

export const photoUrlSchema = string()
  .required({ code: 'photoRequired' })
  .max(MAX_TEXT_LENGTHS.id);

export const linesSchema = array(
  object({ itemId: idSchema, qty: createQuantitySchema() }),
)
  .required({ code: 'noLines' })
  .min(1, { code: 'noLines' })
  .max(MAX_LINE_COUNT, { code: 'tooManyLines', maxCount: MAX_LINE_COUNT })
  .test(
    'duplicateLine',
    { code: 'duplicateLine' },
    lines =>
      !lines || new Set(lines.map(line => line?.itemId)).size === lines.length,
  );

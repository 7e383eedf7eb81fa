import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { object } from 'yup';
import { MAX_TEXT_LENGTHS } from '../limits.js';
import { convertToAsciiDigits } from '../text.js';
import {
  baseVersionSchema,
  createFormattedTextSchema,
  createOptionalTextSchema,
  createTextSchema,
  createTextTransform,
  emailSchema,
  idSchema,
  makeOptional,
} from './fields.js';

/** Returns `text` in E.164 form, followed by ` ext. N` if it has an extension, or null. */
function normalizePhoneNumber(text, country) {
  const phoneNumber = parsePhoneNumberFromString(convertToAsciiDigits(text), {
    defaultCountry: country,
  });
  if (!phoneNumber?.isValid()) {
    return null;
  }
  return phoneNumber.ext
    ? `${phoneNumber.number} ext. ${phoneNumber.ext}`
    : phoneNumber.number;
}

/** `country` is the partner's, and applies to a phone number without a calling code. */
export function createContactContentSchema(country) {
  const phoneSchema = createFormattedTextSchema(
    text => normalizePhoneNumber(text, country) !== null,
    'invalidPhone',
    MAX_TEXT_LENGTHS.phone,
  ).transform(
    createTextTransform(text => normalizePhoneNumber(text, country) ?? text),
  );

  return object({
    name: createTextSchema(MAX_TEXT_LENGTHS.name),
    phone: makeOptional(phoneSchema),
    email: makeOptional(emailSchema),
    designation: createOptionalTextSchema(MAX_TEXT_LENGTHS.name),
  });
}

export function createSaveContactSchema(country) {
  return createContactContentSchema(country).shape({
    id: idSchema,
    baseVersion: baseVersionSchema,
    partnerId: idSchema,
  });
}

import countries from 'i18n-iso-countries';
import { object } from 'yup';
import { isCountryCode } from '../../../domain/countries.js';
import { MAX_TEXT_LENGTHS } from '../../../domain/limits.js';
import {
  createOptionalTextSchema,
  createTextSchema,
  createTextTransform,
  emailSchema,
  makeOptional,
} from '../../../domain/schemas/fields.js';
import { partnerContentSchema } from '../../../domain/schemas/partners.js';
import {
  movementContentSchema,
  stockItemContentSchema,
} from '../../../domain/schemas/stock.js';
import { normalizeText } from '../../../domain/text.js';

// The app's own schemas, extended by the spellings that other systems use.

const UNIT_PATTERNS = {
  m: /^(m|mtrs?|metres?|meters?)\.?$/i,
  yd: /^(yds?|yards?)\.?$/i,
  kg: /^(kgs?|kilos?|kilograms?)\.?$/i,
};

const COUNTRY_NAMES = Object.entries(
  countries.getNames('en', { select: 'all' }),
).map(([code, names]) => ({
  code,
  nameKeys: [code, countries.alpha2ToAlpha3(code), ...names].map(normalizeText),
}));

function normalizeUnit(text) {
  const trimmedText = text.trim();
  return (
    Object.keys(UNIT_PATTERNS).find(unit =>
      UNIT_PATTERNS[unit].test(trimmedText),
    ) ?? trimmedText
  );
}

// The library's own lookup returns the first of two countries that share a name, such as Congo.
function normalizeCountry(text) {
  const nameKey = normalizeText(text);
  const matches = COUNTRY_NAMES.filter(({ nameKeys }) =>
    nameKeys.includes(nameKey),
  );
  return matches.length === 1 ? matches[0].code : text;
}

function makeCaseInsensitive(enumSchema) {
  return enumSchema.transform(createTextTransform(normalizeText));
}

// An export that takes an id for a number writes 1001 as `1001.0`, which must not be a new record.
const removeZeroFraction = createTextTransform(text =>
  text.replace(/^(\d+)\.0$/, '$1'),
);

const externalIdSchema = createTextSchema(MAX_TEXT_LENGTHS.id).transform(
  removeZeroFraction,
);

const itemCodeSchema =
  stockItemContentSchema.fields.code.transform(removeZeroFraction);

const unitSchema = stockItemContentSchema.fields.unit.transform(
  createTextTransform(normalizeUnit),
);

const countryNameSchema = createTextSchema(MAX_TEXT_LENGTHS.name)
  .transform(createTextTransform(normalizeCountry))
  .test(
    'unknownCountry',
    ({ value }) => ({ code: 'unknownCountry', country: value }),
    country => !country || isCountryCode(country),
  );

export const itemRowSchema = stockItemContentSchema.shape({
  code: itemCodeSchema,
  barcode: stockItemContentSchema.fields.barcode.transform(removeZeroFraction),
  unit: unitSchema,
});

export const partnerRowSchema = object({
  externalId: externalIdSchema,
  ...partnerContentSchema.fields,
  type: makeCaseInsensitive(partnerContentSchema.fields.type),
  country: countryNameSchema,
  ownerEmail: makeOptional(emailSchema),
  contactName: createOptionalTextSchema(MAX_TEXT_LENGTHS.name),
  // Checked as a phone number once the partner's country is known.
  contactPhone: createOptionalTextSchema(MAX_TEXT_LENGTHS.name),
  contactEmail: makeOptional(emailSchema),
  contactDesignation: createOptionalTextSchema(MAX_TEXT_LENGTHS.name),
});

export const movementRowSchema = object({
  externalId: externalIdSchema,
  itemCode: itemCodeSchema,
  ...movementContentSchema.omit(['itemId']).fields,
  type: makeCaseInsensitive(movementContentSchema.fields.type),
  unit: makeOptional(unitSchema),
});

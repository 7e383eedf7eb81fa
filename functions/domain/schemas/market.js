import { object } from 'yup';
import { MAX_TEXT_LENGTHS } from '../limits.js';
import { CURRENCIES, MAX_PRICE, PRICE_DECIMAL_COUNT } from '../prices.js';
import { createDecimalSchema } from './decimalFields.js';
import {
  baseVersionSchema,
  createEnumSchema,
  createFormattedTextSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  makeOptional,
} from './fields.js';

export const MARKET_ENTITY_KINDS = ['brand', 'competitor'];

function createPriceContentSchema(today) {
  return object({
    pricePerMetre: createDecimalSchema({
      decimalCount: PRICE_DECIMAL_COUNT,
      maxValue: MAX_PRICE,
      sign: 'positive',
    }),
    currency: createFormattedTextSchema(
      code => CURRENCIES.includes(code),
      'invalidCurrency',
    ),
    observedOn: dateSchema.test(
      'futureDate',
      { code: 'futureDate' },
      date => !date || date <= today,
    ),
  });
}

export function createSavePriceSchema(today) {
  return createPriceContentSchema(today).shape({
    id: idSchema,
    baseVersion: baseVersionSchema,
    marketEntityId: idSchema,
  });
}

/** A brand or competitor and its optional first `price`. */
export function createMarketEntityFormSchema(today) {
  return object({
    id: idSchema,
    baseVersion: baseVersionSchema,
    kind: createEnumSchema(MARKET_ENTITY_KINDS),
    name: createTextSchema(MAX_TEXT_LENGTHS.name),
    partnerId: makeOptional(idSchema),
    notes: createOptionalTextSchema(MAX_TEXT_LENGTHS.notes),
    price: createPriceContentSchema(today).nullable(),
  });
}

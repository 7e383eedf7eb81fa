import { lazy, mixed, object } from 'yup';
import { MAX_TEXT_LENGTHS, MAX_WIDTH_CM } from '../limits.js';
import { QUANTITY_DECIMAL_COUNT, UNITS } from '../quantity.js';
import { MOVEMENT_TYPES } from '../stock.js';
import { createDecimalSchema, createQuantitySchema } from './decimalFields.js';
import {
  baseVersionSchema,
  createEnumSchema,
  createIntegerSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  optionalBooleanSchema,
  reasonSchema,
} from './fields.js';

export const stockItemContentSchema = object({
  code: createTextSchema(MAX_TEXT_LENGTHS.code),
  barcode: createOptionalTextSchema(MAX_TEXT_LENGTHS.barcode),
  description: createTextSchema(MAX_TEXT_LENGTHS.name),
  widthCm: createIntegerSchema(1, MAX_WIDTH_CM),
  colour: createTextSchema(MAX_TEXT_LENGTHS.shortText),
  unit: createEnumSchema(UNITS),
  reorderLevel: createQuantitySchema('nonNegative'),
});

export const saveStockItemSchema = stockItemContentSchema.shape({
  id: idSchema,
  baseVersion: baseVersionSchema,
  isArchived: optionalBooleanSchema,
});

const positiveQuantitySchema = createQuantitySchema('positive');
const signedQuantitySchema = createQuantitySchema('nonZero');

export const movementContentSchema = object({
  itemId: idSchema,
  type: createEnumSchema(MOVEMENT_TYPES),
  qty: mixed().when('type', ([type]) =>
    type === 'adjust' ? signedQuantitySchema : positiveQuantitySchema,
  ),
  unit: createEnumSchema(UNITS),
  reason: reasonSchema,
  reference: createOptionalTextSchema(MAX_TEXT_LENGTHS.shortText),
});

// A balance is a sum of movements, so MAX_QUANTITY does not limit it.
const balanceSchema = createDecimalSchema({
  decimalCount: QUANTITY_DECIMAL_COUNT,
  maxValue: Number.MAX_SAFE_INTEGER,
  sign: 'nonNegative',
});

export const postMovementSchema = movementContentSchema.shape({
  expectedAvailableQty: lazy(value =>
    value === undefined || value === null
      ? mixed().nullable().default(null)
      : balanceSchema,
  ),
});

export const stockCountFormSchema = object({
  countedQty: createQuantitySchema('nonNegative'),
});

export const scannedTextSchema = object({
  text: createTextSchema(MAX_TEXT_LENGTHS.barcode),
});

export const ADJUSTMENT_DIRECTIONS = ['increase', 'decrease'];

// A decimal keypad has no minus key, so the form takes an adjustment's sign as `direction`.
export const movementFormSchema = movementContentSchema.shape({
  qty: positiveQuantitySchema,
  direction: createEnumSchema(ADJUSTMENT_DIRECTIONS),
});

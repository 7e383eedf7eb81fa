import { formatDecimalForInput, formatQuantity } from '#domain/numberFormat.js';
import { convertQuantity } from '#domain/quantity.js';
import { createQuantitySchema } from '#domain/schemas/decimalFields.js';
import { formatValidationIssue, validateValues } from '#domain/validation.js';

const quantitySchema = createQuantitySchema();

test.each([
  ['12.5', '12.500'],
  ['12,5', '12.500'],
  ['১২.৫', '12.500'],
  [' 12.50 ', '12.500'],
  ['1,250.5', '1250.500'],
  ['1,25,000', '125000.000'],
  ['1.250,5', '1250.500'],
  ['1 250,5', '1250.500'],
  ['0,250', '0.250'],
  ['.5', '0.500'],
  ['1.250', '1.250'],
  ['12.50000', '12.500'],
  ['1,000,000', '1000000.000'],
])('reads the typed quantity %p as %p', (text, expectedQty) => {
  expect(validateValues(quantitySchema, text).values).toBe(expectedQty);
});

test.each([
  ['1,250', 'Enter 1250 or 1.25, without the comma.'],
  ['0', 'Enter more than 0.'],
  ['-5', 'Enter more than 0.'],
  ['0.0004', 'Use at most 3 decimal places.'],
  ['1e3', 'Enter a number in digits, such as 1250.5.'],
  ['1,2,3', 'Enter a number in digits, such as 1250.5.'],
  ['.', 'Enter a number in digits, such as 1250.5.'],
  ['1000000.001', 'Enter at most 1,000,000.'],
  [' ', 'This is required.'],
])('refuses the typed quantity %p with %p', (text, expectedMessage) => {
  const [{ issue }] = validateValues(quantitySchema, text).fieldIssues;

  expect(formatValidationIssue(issue)).toBe(expectedMessage);
});

test.each([
  ['1000.000', 'yd', 'm', '914.400'],
  ['100.000', 'm', 'yd', '109.361'],
  ['0.625', 'yd', 'm', '0.572'],
])(
  'converts %s %s to %s as %s, rounded half up',
  (qty, sourceUnit, targetUnit, expectedQty) => {
    expect(convertQuantity(qty, sourceUnit, targetUnit)).toBe(expectedQty);
  },
);

test('does not convert kilograms', () => {
  expect(() => convertQuantity('1.000', 'kg', 'm')).toThrow(RangeError);
});

test.each([
  ['1250.500', '1,250.5 m'],
  ['0.000', '0 m'],
  ['-149.500', '−149.5 m'],
  ['999999.999', '999,999.999 m'],
])('displays %s as %s', (qty, expectedText) => {
  expect(formatQuantity(qty, 'm')).toBe(expectedText);
});

test('fills an input without the ambiguous group separator', () => {
  expect(formatDecimalForInput('1250.000')).toBe('1250');
});

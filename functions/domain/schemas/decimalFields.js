import { string } from 'yup';
import { parseDecimalText } from '../decimalText.js';
import { MAX_QUANTITY } from '../limits.js';
import { formatDecimal } from '../numberFormat.js';
import { QUANTITY_DECIMAL_COUNT } from '../quantity.js';

function findDecimalIssue(text, { decimalCount, maxValue, sign }) {
  if (!text?.trim()) {
    return { code: 'required' };
  }
  const { value, issue } = parseDecimalText(text);
  if (issue) {
    return issue;
  }
  if (value.decimalPlaces() > decimalCount) {
    return { code: 'tooManyDecimals', decimalCount };
  }
  if (sign === 'positive' && value.lte(0)) {
    return { code: 'notPositive' };
  }
  if (sign === 'nonNegative' && value.lt(0)) {
    return { code: 'negativeNumber' };
  }
  if (sign === 'nonZero' && value.isZero()) {
    return { code: 'zeroNumber' };
  }
  if (value.abs().gt(maxValue)) {
    return {
      code: 'numberTooLarge',
      maxValue: formatDecimal(String(maxValue)),
    };
  }
  return null;
}

/**
 * A decimal as typed, normalized to a string with exactly `decimalCount` decimals.
 * `sign` is `positive`, `nonNegative` or `nonZero`; `maxValue` limits the magnitude.
 */
export function createDecimalSchema(constraints) {
  return string()
    .nullable()
    .transform(text =>
      typeof text === 'string' && !findDecimalIssue(text, constraints)
        ? parseDecimalText(text).value.toFixed(constraints.decimalCount)
        : text,
    )
    .test('decimal', (text, context) => {
      const issue = findDecimalIssue(text, constraints);
      return issue ? context.createError({ message: issue }) : true;
    });
}

export function createQuantitySchema(sign = 'positive') {
  return createDecimalSchema({
    decimalCount: QUANTITY_DECIMAL_COUNT,
    maxValue: MAX_QUANTITY,
    sign,
  });
}

const nonNegativeQuantitySchema = createQuantitySchema('nonNegative');

/** Returns the quantity that `text` denotes, zero included, or null. For previews while typing. */
export function parseQuantityText(text) {
  return nonNegativeQuantitySchema.isValidSync(text)
    ? nonNegativeQuantitySchema.cast(text)
    : null;
}

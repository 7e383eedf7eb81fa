import Decimal from 'decimal.js';

// A quantity is a decimal string with exactly three decimals, such as `1250.500`.
export const QUANTITY_DECIMAL_COUNT = 3;
export const ZERO_QUANTITY = '0.000';
export const UNITS = ['m', 'yd', 'kg'];

const METRES_PER_YARD = '0.9144';

export function roundQuantity(value) {
  return new Decimal(value)
    .toDecimalPlaces(QUANTITY_DECIMAL_COUNT, Decimal.ROUND_HALF_UP)
    .toFixed(QUANTITY_DECIMAL_COUNT);
}

export function addQuantities(left, right) {
  return roundQuantity(Decimal.add(left, right));
}

export function subtractQuantities(left, right) {
  return roundQuantity(Decimal.sub(left, right));
}

export function sumQuantities(quantities) {
  return quantities.reduce(
    (total, qty) => addQuantities(total, qty),
    ZERO_QUANTITY,
  );
}

export function negateQuantity(qty) {
  return subtractQuantities(ZERO_QUANTITY, qty);
}

/** Returns -1, 0 or 1 as `left` is below, equal to or above `right`. */
export function compareQuantities(left, right) {
  return new Decimal(left).comparedTo(right);
}

export function isPositiveQuantity(qty) {
  return compareQuantities(qty, ZERO_QUANTITY) > 0;
}

export function isNegativeQuantity(qty) {
  return compareQuantities(qty, ZERO_QUANTITY) < 0;
}

export function getConvertibleUnits(unit) {
  return unit === 'kg' ? ['kg'] : ['m', 'yd'];
}

/** `sourceUnit` must be one of `getConvertibleUnits(targetUnit)`. */
export function convertQuantity(qty, sourceUnit, targetUnit) {
  if (!getConvertibleUnits(targetUnit).includes(sourceUnit)) {
    throw new RangeError(
      `Cannot convert sourceUnit "${sourceUnit}" to targetUnit "${targetUnit}".`,
    );
  }
  if (sourceUnit === targetUnit) {
    return roundQuantity(qty);
  }
  return roundQuantity(
    targetUnit === 'm'
      ? Decimal.mul(qty, METRES_PER_YARD)
      : Decimal.div(qty, METRES_PER_YARD),
  );
}

/** Formats a decimal string with grouped digits and no trailing zeros: `-1250.500` is `−1,250.5`. */
export function formatDecimal(decimalText) {
  const [integer, fraction = ''] = decimalText.split('.');
  const groupedInteger = integer
    .replace(/\B(?=(\d{3})+$)/g, ',')
    .replace('-', '−');
  const trimmedFraction = fraction.replace(/0+$/, '');
  return trimmedFraction
    ? `${groupedInteger}.${trimmedFraction}`
    : groupedInteger;
}

/** Formats a decimal string for a text input, where a group separator would be ambiguous. */
export function formatDecimalForInput(decimalText) {
  return formatDecimal(decimalText).replaceAll(',', '');
}

export function formatQuantity(qty, unit) {
  return `${formatDecimal(qty)} ${unit}`;
}

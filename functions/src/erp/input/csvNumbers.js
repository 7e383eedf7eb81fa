import { parseDecimalText } from '../../../domain/decimalText.js';
import { convertToAsciiDigits } from '../../../domain/text.js';

export const DECIMAL_SEPARATOR_NAMES = ['point', 'comma'];

// `1.250` and `1,250` are 1250 with a group separator and 1.25 with a decimal separator.
const AMBIGUOUS_NUMBER_PATTERN = /^[-−+]?[1-9]\d{0,2}[.,]\d{3}$/;

function isAmbiguousNumber(text) {
  return AMBIGUOUS_NUMBER_PATTERN.test(convertToAsciiDigits(text));
}

/** Returns the name of the decimal separator that `text` implies, or null. */
function getImpliedSeparator(text) {
  const separators = text.match(/[.,]/g);
  if (!separators || isAmbiguousNumber(text) || parseDecimalText(text).issue) {
    return null;
  }
  const lastSeparator = separators.pop();
  // A separator that occurs twice groups digits.
  if (separators.includes(lastSeparator)) {
    return lastSeparator === '.' ? 'comma' : 'point';
  }
  return lastSeparator === '.' ? 'point' : 'comma';
}

/** Returns the name of the decimal separator on which `numberTexts` and `delimiter` agree, or null. */
export function inferDecimalSeparator(numberTexts, delimiter) {
  // A spreadsheet that writes decimal commas delimits its CSV with semicolons.
  const delimiterSeparator = delimiter === ',' ? 'point' : null;
  const separators = [
    ...new Set([delimiterSeparator, ...numberTexts.map(getImpliedSeparator)]),
  ].filter(Boolean);
  return separators.length === 1 ? separators[0] : null;
}

/**
 * Returns `{ text }` with a decimal point and no grouping, or `{ issue }` if the number is
 * ambiguous and `decimalSeparator` is null. Text that is no number is left to the row's schema.
 */
export function normalizeNumberText(text, decimalSeparator) {
  if (!isAmbiguousNumber(text)) {
    return { text: parseDecimalText(text).value?.toFixed() ?? text };
  }
  const [groupedValue, decimalValue] = ['', '.'].map(replacement =>
    parseDecimalText(text.replace(/[.,]/, replacement)).value.toFixed(),
  );
  if (!decimalSeparator) {
    return {
      issue: { code: 'ambiguousSeparator', text, groupedValue, decimalValue },
    };
  }
  const separator = text.includes('.') ? 'point' : 'comma';
  return { text: separator === decimalSeparator ? decimalValue : groupedValue };
}

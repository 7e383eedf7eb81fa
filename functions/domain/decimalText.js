import Decimal from 'decimal.js';
import { convertToAsciiDigits } from './text.js';

// `1,250` is 1250 with a group separator and 1.25 with a decimal comma.
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

const NUMBER_FORMATS = [
  // 1250.5 or 1250,5
  /^(?<integer>\d*)(?:[.,](?<fraction>\d*))?$/,
  // 1,250.5 or 1,25,000
  /^(?<integer>[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(?<fraction>\d*))?$/,
  // 1.250,5
  /^(?<integer>[1-9]\d{0,2}(?:\.\d{3})+)(?:,(?<fraction>\d*))?$/,
  // 1 250,5 or 1'250.5
  /^(?<integer>[1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](?<fraction>\d*))?$/,
];

/**
 * Parses a number as typed, with an optional sign, group separators and Bengali digits.
 * Returns `{ value }` with a Decimal, or `{ issue }` with a validation issue.
 */
export function parseDecimalText(text) {
  const signedText = convertToAsciiDigits(text).trim();
  const sign = /^[-−]/.test(signedText) ? '-' : '';
  const unsignedText = signedText.replace(/^[-−+]/, '');

  if (AMBIGUOUS_COMMA_PATTERN.test(unsignedText)) {
    const groupedValue = sign + unsignedText.replace(',', '');
    const decimalValue = new Decimal(
      sign + unsignedText.replace(',', '.'),
    ).toFixed();
    return { issue: { code: 'ambiguousNumber', groupedValue, decimalValue } };
  }

  const format = NUMBER_FORMATS.find(pattern => pattern.test(unsignedText));
  if (!format || !/\d/.test(unsignedText)) {
    return { issue: { code: 'invalidNumber' } };
  }
  const { integer, fraction } = format.exec(unsignedText).groups;
  const integerDigits = integer.replace(/\D/g, '');
  return {
    value: new Decimal(`${sign}${integerDigits || 0}.${fraction || 0}`),
  };
}

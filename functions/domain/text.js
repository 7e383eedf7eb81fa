const BENGALI_DIGITS = '০১২৩৪৫৬৭৮৯';
const NON_ASCII_OR_REPEATED_SPACE = /[^ -~]| {2}/;

export function convertToAsciiDigits(text) {
  return text.replace(/[০-৯]/g, digit => BENGALI_DIGITS.indexOf(digit));
}

/** Returns a comparison key without case, Latin diacritics or repeated whitespace. */
export function normalizeText(text) {
  // Most text is ASCII, and sorting or searching a collection normalizes every record.
  if (!NON_ASCII_OR_REPEATED_SPACE.test(text)) {
    return text.trim().toLowerCase();
  }
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

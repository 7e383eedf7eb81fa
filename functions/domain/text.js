const BENGALI_DIGITS = '০১২৩৪৫৬৭৮৯';

export function convertToAsciiDigits(text) {
  return text.replace(/[০-৯]/g, digit => BENGALI_DIGITS.indexOf(digit));
}

/** Returns a comparison key without case, Latin diacritics or repeated whitespace. */
export function normalizeText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

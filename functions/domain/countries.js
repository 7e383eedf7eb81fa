// The package's index module has no locale data; its Node entry point loads every locale.
import countries from 'i18n-iso-countries/index.js';

const COUNTRY_CODES = new Set(Object.keys(countries.getAlpha2Codes()));

export function isCountryCode(text) {
  return COUNTRY_CODES.has(text);
}

import englishLocale from 'i18n-iso-countries/langs/en.json';

export const DEFAULT_COUNTRY = 'BD';

export function getCountryName(countryCode) {
  return [englishLocale.countries[countryCode] ?? countryCode].flat()[0];
}

export function getCountryOptions() {
  return Object.entries(englishLocale.countries)
    .map(([id, names]) => ({
      id,
      name: getCountryName(id),
      searchText: [id, names].flat().join(' '),
    }))
    .sort((left, right) => (left.name < right.name ? -1 : 1));
}

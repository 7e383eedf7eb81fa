import { normalizeText } from '#domain/text.js';

test.each([
  [' Delta Garments ', 'delta garments'],
  ['Delta  Garments', 'delta garments'],
  ['Delta\tGarments', 'delta garments'],
  ['Société Textile', 'societe textile'],
])('normalizes %j to %j', (text, expectedKey) => {
  expect(normalizeText(text)).toBe(expectedKey);
});

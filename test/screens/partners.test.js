import {
  getCallUrl,
  getEmailUrl,
} from '../../src/screens/Partners/contactAddresses.js';
import { findSimilarPartners } from '../../src/screens/Partners/findSimilarPartners.js';
import {
  createPartnerSearch,
  findMatchingContact,
} from '../../src/screens/Partners/partnerSearch.js';

const PARTNERS = [
  { id: 'delta', name: 'Delta Garments' },
  { id: 'saigon', name: 'Sài Gòn Tailoring' },
  { id: 'seven', name: '7-11 Fashions' },
  { id: 'meghna', name: 'মেঘনা অ্যাপারেলস' },
];
const CONTACTS = [
  { partnerId: 'delta', name: 'Imran Hossain', phone: null },
  { partnerId: 'delta', name: 'Nusrat Jahan', phone: '+8801711234567' },
  { partnerId: 'saigon', name: 'Lê Minh Châu', phone: '+442079460958' },
];

function getIds(partners) {
  return partners.map(partner => partner.id);
}

test.each([
  ['SAI GON', ['saigon']],
  ['chau', ['saigon']],
  ['delta nusrat', ['delta']],
  ['01711-234567', ['delta']],
  ['+88 01711 234567', ['delta']],
  ['008801711', ['delta']],
  ['০১৭১১', ['delta']],
  ['4567', ['delta']],
  ['+44 (0)20 7946', ['saigon']],
  ['7-11', ['seven']],
  ['01811', []],
])('a search for %j finds %j', (query, expectedIds) => {
  expect(getIds(createPartnerSearch(CONTACTS)(PARTNERS, query))).toEqual(
    expectedIds,
  );
});

test('a search result names the contact that matched', () => {
  expect(findMatchingContact(CONTACTS, 'delta', '01711').name).toBe(
    'Nusrat Jahan',
  );
});

test.each([
  ['delta garment ltd.', ['delta']],
  ['M/S Delta Garmnets', ['delta']],
  ['Delta Garments Unit 2', ['delta']],
  ['Saigon Tailoring', ['saigon']],
  ['মেঘনা অ্যাপারেলস', ['meghna']],
  ['Delta Spinning', []],
  ['De', []],
  ['Ltd', []],
])('the name %j is similar to %j', (name, expectedIds) => {
  expect(getIds(findSimilarPartners(PARTNERS, name))).toEqual(expectedIds);
});

test('an extension is dialled after a pause', () => {
  expect(getCallUrl('+88029887766 ext. 12')).toBe('tel:+88029887766,12');
});

test('an email address cannot add a mail header', () => {
  expect(getEmailUrl('nusrat@delta.example?subject=x')).toBe(
    'mailto:nusrat@delta.example%3Fsubject%3Dx',
  );
});

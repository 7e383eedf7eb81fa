import { readFileSync } from 'node:fs';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { CURRENCIES } from '#domain/prices.js';
import { getDateInZone } from '#domain/time.js';
import { getCountryOptions } from '../../src/utils/countryNames.js';
import {
  createRecord,
  seedRecord,
  setUpRules,
  updateRecord,
} from './rulesEnvironment.js';

setUpRules();

test.each([
  ['partners', { type: 'agent' }],
  ['partners', { name: '  ' }],
  ['partners', { country: 'ZZ' }],
  ['partners', { createdBy: 'colleague' }],
  ['contacts', { name: '' }],
  ['contacts', { phone: '01711-234567' }],
  ['contacts', { email: 'nusrat at delta.example' }],
  ['contacts', { partnerId: 'deleted' }],
  ['contacts', { partnerId: 'missing' }],
  ['marketEntities', { kind: 'agent' }],
  ['marketEntities', { name: 7 }],
  ['marketEntities', { partnerId: 'deleted' }],
  ['priceObservations', { pricePerMetre: 48.5 }],
  ['priceObservations', { pricePerMetre: '48.5' }],
  ['priceObservations', { pricePerMetre: '0.0000' }],
  ['priceObservations', { pricePerMetre: '-1.0000' }],
  ['priceObservations', { pricePerMetre: '1000000.0001' }],
  ['priceObservations', { currency: 'XYZ' }],
  ['priceObservations', { observedOn: '2999-01-01' }],
  ['priceObservations', { marketEntityId: 'deleted' }],
  ['visitPlans', { date: '10/03/2025' }],
  ['visitPlans', { date: '2025-02-29' }],
  ['visitPlans', { purpose: '' }],
  ['visitPlans', { plannedLat: 90.1 }],
  ['visitPlans', { plannedLng: null }],
  ['visitPlans', { partnerId: 'deleted' }],
])(
  '%s refuses %j at creation and in an edit',
  async (collectionName, fields) => {
    await assertFails(createRecord('owner', collectionName, fields));
    await seedRecord('owner', collectionName);
    await assertFails(updateRecord('owner', collectionName, fields));
  },
);

test.each([
  ['contacts', { phone: '+88029887766 ext. 12', email: null }],
  ['priceObservations', { pricePerMetre: '0.0001' }],
  ['priceObservations', { pricePerMetre: '1000000.0000' }],
  ['visitPlans', { date: '2028-02-29' }],
  ['visitPlans', { date: '2028-08-09' }],
  ['visitPlans', { plannedLat: null, plannedLng: null }],
  ['visitPlans', { plannedLat: 0, plannedLng: -180 }],
])('%s accepts %j', (collectionName, fields) =>
  assertSucceeds(createRecord('owner', collectionName, fields)),
);

test.each([
  ['partners', 'name', 120],
  ['partners', 'paymentTerms', 120],
  ['contacts', 'name', 120],
  ['contacts', 'designation', 120],
  ['marketEntities', 'name', 120],
  ['marketEntities', 'notes', 2000],
  ['visitPlans', 'purpose', 200],
])(
  '%s limits %s to %i characters, not bytes',
  async (collectionName, field, maxLength) => {
    const createWithLength = length =>
      createRecord('owner', collectionName, { [field]: 'ক'.repeat(length) });
    await assertFails(createWithLength(maxLength + 1));
    await assertSucceeds(createWithLength(maxLength));
  },
);

test.each(CURRENCIES)('accepts the form’s currency %s', currency =>
  assertSucceeds(createRecord('owner', 'priceObservations', { currency })),
);

test('accepts a price dated today in the easternmost time zone', () =>
  assertSucceeds(
    createRecord('owner', 'priceObservations', {
      observedOn: getDateInZone(Date.now(), 'Pacific/Kiritimati'),
    }),
  ));

test('lists the same countries as the form', () => {
  const [codeList] = readFileSync('firestore.rules', 'utf8').match(
    /let codes = [^;]+/,
  );

  expect(codeList.match(/[A-Z]{2}/g)).toEqual(
    getCountryOptions()
      .map(({ id }) => id)
      .sort(),
  );
});

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc } from 'firebase/firestore';
import {
  createRecord,
  getRecordReference,
  seedRecord,
  setUpRules,
  updateRecord,
} from './rulesEnvironment.js';

setUpRules();

describe.each([
  ['partners', { name: 'Delta Knitwear' }],
  ['contacts', { phone: null }],
  ['marketEntities', { partnerId: 'parent' }],
  ['priceObservations', { pricePerMetre: '0.4125' }],
  ['visitPlans', { date: '2025-03-12' }],
])('%s', (collectionName, edit) => {
  test.each(['owner', 'manager'])('%s can create an own record', userId =>
    assertSucceeds(createRecord(userId, collectionName)),
  );

  test.each(['owner', 'manager'])('%s can edit an own record', async userId => {
    await seedRecord(userId, collectionName);
    await assertSucceeds(updateRecord(userId, collectionName, edit));
  });

  test.each(['warehouse', 'withoutRole', 'deactivated'])(
    '%s cannot create a record',
    userId => assertFails(createRecord(userId, collectionName)),
  );

  test.each(['warehouse', 'withoutRole', 'deactivated'])(
    '%s cannot edit even an own record',
    async userId => {
      await seedRecord(userId, collectionName);
      await assertFails(updateRecord(userId, collectionName, edit));
    },
  );

  test.each(['colleague', 'manager'])(
    '%s cannot edit or delete the record of another owner',
    async userId => {
      await seedRecord('owner', collectionName);
      await assertFails(updateRecord(userId, collectionName, edit));
      await assertFails(
        updateRecord(userId, collectionName, { isDeleted: true }),
      );
    },
  );

  describe.each([
    ['a forged ownerId', { ownerId: 'colleague' }],
    ['an unknown field', { discount: 5 }],
    ['a skipped version', { version: 9 }],
    ['a skipped contentVersion', { contentVersion: 9 }],
    ['a client updatedAt', { updatedAt: new Date(0) }],
  ])('%s', (_, fields) => {
    test('is refused at creation', () =>
      assertFails(createRecord('manager', collectionName, fields)));

    test('is refused in an edit', async () => {
      await seedRecord('manager', collectionName);
      await assertFails(
        updateRecord('manager', collectionName, { ...edit, ...fields }),
      );
    });
  });

  test('the owner cannot remove the document without a tombstone', async () => {
    await seedRecord('owner', collectionName);
    await assertFails(deleteDoc(getRecordReference('owner', collectionName)));
  });

  test('the owner cannot restore a tombstone', async () => {
    await seedRecord('owner', collectionName, { isDeleted: true });
    await assertFails(
      updateRecord('owner', collectionName, { isDeleted: false }),
    );
  });
});

test.each(['contacts', 'marketEntities', 'priceObservations', 'visitPlans'])(
  'the owner can write a tombstone in %s',
  async collectionName => {
    await seedRecord('owner', collectionName);
    await assertSucceeds(
      updateRecord('owner', collectionName, { isDeleted: true }),
    );
  },
);

test('the owner cannot write the tombstone of a partner', async () => {
  await seedRecord('owner', 'partners');
  await assertFails(updateRecord('owner', 'partners', { isDeleted: true }));
});

test('refuses a document id with the prefix of the ERP link', () =>
  assertFails(createRecord('owner', 'partners', {}, 'erp-1')));

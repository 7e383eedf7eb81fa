import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, getDoc, getDocs, query, where } from 'firebase/firestore';
import {
  createRecord,
  getClient,
  getRecordReference,
  seedRecord,
  setUpRules,
  updateRecord,
} from './rulesEnvironment.js';

setUpRules();

function listVisits(userId, ...constraints) {
  return getDocs(
    query(collection(getClient(userId), 'visitPlans'), ...constraints),
  );
}

describe('reading', () => {
  beforeEach(() => seedRecord('owner', 'visitPlans'));

  test.each(['owner', 'manager'])(
    '%s can get and list the visit',
    async userId => {
      await assertSucceeds(getDoc(getRecordReference(userId, 'visitPlans')));
      await assertSucceeds(listVisits(userId, where('ownerId', '==', 'owner')));
    },
  );

  test.each(['colleague', 'warehouse'])(
    '%s cannot get or list the visit',
    async userId => {
      await assertFails(getDoc(getRecordReference(userId, 'visitPlans')));
      await assertFails(listVisits(userId, where('ownerId', '==', 'owner')));
    },
  );

  test('only a manager can list all visits', async () => {
    await assertSucceeds(listVisits('manager'));
    await assertFails(listVisits('owner'));
  });
});

describe.each([
  { status: 'done' },
  { status: 'missed' },
  { checkInAt: new Date('2025-03-10T09:00:00Z') },
  { checkInLat: 23.99, checkInLng: 90.38 },
  { replannedVisitId: 'other' },
])('the server fields %j', fields => {
  test('cannot be set at creation', () =>
    assertFails(createRecord('owner', 'visitPlans', fields)));

  test('cannot be set in an edit', async () => {
    await seedRecord('owner', 'visitPlans');
    await assertFails(
      updateRecord('owner', 'visitPlans', {
        purpose: 'Agree prices',
        ...fields,
      }),
    );
  });
});

test.each([
  ['missed', { date: '2025-03-12' }],
  ['missed', { isDeleted: true }],
  ['done', { date: '2025-03-12' }],
  ['done', { isDeleted: true }],
  ['done', { plannedLat: 24 }],
])('a %s visit refuses %j', async (status, changes) => {
  await seedRecord('owner', 'visitPlans', { status });
  await assertFails(updateRecord('owner', 'visitPlans', changes));
});

test.each([
  ['missed', { purpose: 'Agree prices' }],
  ['done', { outcome: 'Trial approved' }],
])('a %s visit accepts %j', async (status, changes) => {
  await seedRecord('owner', 'visitPlans', { status });
  await assertSucceeds(updateRecord('owner', 'visitPlans', changes));
});

import { inMemoryPersistence } from 'firebase/auth';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import { getClientSettings } from '../../dev/emulatorSettings.js';
import { signInClient } from '../../dev/signInClient.js';
import { createFirebaseClient } from '../../src/services/firebase/createFirebaseClient.js';
import { createUser, setUpBackend, writeDocument } from '../support/backend.js';

// Every document here belongs to nobody who is tested. test/rules covers the writes of owners.

setUpBackend({ isShared: true });

const STAFF = ['sales', 'warehouse', 'manager', 'admin'];

// [document path, callers who may get it, callers who may list its whole collection]
const READ_ACCESS = [
  ['users/document-1', STAFF, STAFF],
  ['partners/document-1', STAFF, STAFF],
  ['contacts/document-1', STAFF, STAFF],
  [
    'marketEntities/document-1',
    ['sales', 'manager', 'admin'],
    ['sales', 'manager', 'admin'],
  ],
  [
    'priceObservations/document-1',
    ['sales', 'manager', 'admin'],
    ['sales', 'manager', 'admin'],
  ],
  ['visitPlans/document-1', ['manager', 'admin'], ['manager', 'admin']],
  ['stockItems/document-1', STAFF, STAFF],
  ['stockMovements/document-1', STAFF, STAFF],
  ['deliveryRequests/document-1', STAFF, STAFF],
  ['challans/document-1', STAFF, STAFF],
  ['exports/document-1', STAFF, STAFF],
  ['qcRecords/document-1', STAFF, STAFF],
  ['decisionPoints/all', STAFF, []],
  ['decisionPoints/managers', ['manager', 'admin'], []],
  ['decisionPoints/personal', ['sales'], []],
  ['appConfig/company', STAFF, STAFF],
  [
    'appConfig/version',
    [...STAFF, 'deactivated', 'demoted', 'no role', 'logged out'],
    STAFF,
  ],
  ['operationReceipts/document-1', [], []],
  ['numberSequences/document-1', [], []],
  ['apiKeys/document-1', [], []],
  ['mediaFiles/document-1', [], []],
];

const users = {};
const clients = {};

beforeAll(async () => {
  // The SDK logs each expected denial.
  setLogLevel('silent');
  const rolesByCaller = {
    sales: 'sales',
    warehouse: 'warehouse',
    manager: 'manager',
    admin: 'admin',
    deactivated: 'admin',
    demoted: 'admin',
    'no role': null,
  };
  for (const [callerName, role] of Object.entries(rolesByCaller)) {
    users[callerName] = await createUser(role);
    clients[callerName] = await signInClient(users[callerName]);
  }
  clients['logged out'] = createFirebaseClient(getClientSettings(), {
    persistence: inMemoryPersistence,
  });
  await writeDocument(`users/${users.deactivated.id}`, { active: false });
  await writeDocument(`users/${users.demoted.id}`, { role: 'sales' });

  for (const [path] of READ_ACCESS) {
    await writeDocument(path, { ownerId: 'another-user' });
  }
  await writeDocument('decisionPoints/all', { audience: 'all' });
  await writeDocument('decisionPoints/managers', { audience: 'managers' });
  await writeDocument('decisionPoints/personal', { audience: users.sales.id });
});

afterAll(() =>
  Promise.all(Object.values(clients).map(client => client.closeConnections())),
);

async function findAllowedCallers(sendRequest) {
  const allowedCallerNames = [];
  for (const [callerName, { firestore }] of Object.entries(clients)) {
    try {
      await sendRequest(firestore, users[callerName]);
      allowedCallerNames.push(callerName);
    } catch (error) {
      if (error.code !== 'permission-denied') {
        throw error;
      }
    }
  }
  return allowedCallerNames;
}

describe.each(READ_ACCESS)(
  '%s',
  (path, expectedGetCallers, expectedListCallers) => {
    const [collectionName] = path.split('/');

    test(`allows get only for [${expectedGetCallers}]`, async () => {
      expect(
        await findAllowedCallers(firestore =>
          getDocFromServer(doc(firestore, path)),
        ),
      ).toEqual(expectedGetCallers);
    });

    test(`allows list only for [${expectedListCallers}]`, async () => {
      expect(
        await findAllowedCallers(firestore =>
          getDocsFromServer(collection(firestore, collectionName)),
        ),
      ).toEqual(expectedListCallers);
    });

    test.each([
      [
        'create',
        firestore => setDoc(doc(firestore, `${path}-new`), { name: 'Forged' }),
      ],
      [
        'update',
        firestore => updateDoc(doc(firestore, path), { name: 'Forged' }),
      ],
      ['delete', firestore => deleteDoc(doc(firestore, path))],
    ])('denies %s for everyone', async (_, sendRequest) => {
      expect(await findAllowedCallers(sendRequest)).toEqual([]);
    });
  },
);

test('lets every logged-in user get their own user document', async () => {
  const allowedCallerNames = await findAllowedCallers((firestore, user) =>
    getDocFromServer(doc(firestore, `users/${user?.id}`)),
  );

  expect(allowedCallerNames).toEqual([
    ...STAFF,
    'deactivated',
    'demoted',
    'no role',
  ]);
});

test('lets nobody set their own role', async () => {
  const allowedCallerNames = await findAllowedCallers((firestore, user) =>
    setDoc(
      doc(firestore, `users/${user?.id}`),
      { role: 'admin', active: true },
      { merge: true },
    ),
  );

  expect(allowedCallerNames).toEqual([]);
});

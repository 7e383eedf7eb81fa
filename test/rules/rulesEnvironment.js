import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  doc,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import {
  BRAND_CONTENT,
  CONTACT_CONTENT,
  PRICE_CONTENT,
  VISIT_CONTENT,
} from '../support/salesFixtures.js';

const USERS = {
  owner: { role: 'sales', active: true },
  colleague: { role: 'sales', active: true },
  manager: { role: 'manager', active: true },
  warehouse: { role: 'warehouse', active: true },
  deactivated: { role: 'sales', active: false },
};

const CONTENT_BY_COLLECTION = {
  partners: {
    type: 'customer',
    name: 'Delta Garments',
    country: 'BD',
    paymentTerms: null,
  },
  contacts: { ...CONTACT_CONTENT, partnerId: 'parent' },
  marketEntities: BRAND_CONTENT,
  priceObservations: { ...PRICE_CONTENT, marketEntityId: 'parent' },
  visitPlans: { ...VISIT_CONTENT, partnerId: 'parent' },
};

const INITIAL_DOCUMENTS = [
  ...Object.entries(USERS).map(([id, user]) => [`users/${id}`, user]),
  ['partners/parent', { isDeleted: false }],
  ['partners/deleted', { isDeleted: true }],
  ['marketEntities/parent', { isDeleted: false }],
  ['marketEntities/deleted', { isDeleted: true }],
];

let environment;
const clientsByUserId = {};

/** `userId` is a key of USERS. Any other id is an account without a role. */
export function getClient(userId) {
  const claims = USERS[userId] ? { role: USERS[userId].role } : {};
  clientsByUserId[userId] ??= environment
    .authenticatedContext(userId, claims)
    .firestore();
  return clientsByUserId[userId];
}

function writeWithoutRules(entries) {
  return environment.withSecurityRulesDisabled(context => {
    const firestore = context.firestore();
    const batch = writeBatch(firestore);
    entries.forEach(([path, fields]) =>
      batch.set(doc(firestore, path), fields),
    );
    return batch.commit();
  });
}

/** Loads firestore.rules into a project of its own, which each test gets with only INITIAL_DOCUMENTS. */
export function setUpRules() {
  beforeAll(async () => {
    // The SDK logs each denied write as a warning.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: 'demo-buckram-rules',
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await writeWithoutRules(INITIAL_DOCUMENTS);
  });
  afterAll(() => environment.cleanup());
}

function getNewRecordFields(ownerId, collectionName, overrides) {
  return {
    ...CONTENT_BY_COLLECTION[collectionName],
    ...(collectionName === 'partners' && { createdBy: ownerId }),
    ownerId,
    version: 1,
    contentVersion: 1,
    isDeleted: false,
    updatedAt: serverTimestamp(),
    lastOperationId: 'operation-1',
    ...overrides,
  };
}

/** Returns the reference through which `userId` reaches the one record under test. */
export function getRecordReference(userId, collectionName, id = 'record') {
  return doc(getClient(userId), `${collectionName}/${id}`);
}

export function seedRecord(ownerId, collectionName, overrides) {
  return writeWithoutRules([
    [
      `${collectionName}/record`,
      getNewRecordFields(ownerId, collectionName, overrides),
    ],
  ]);
}

export function createRecord(userId, collectionName, overrides, id) {
  return setDoc(
    getRecordReference(userId, collectionName, id),
    getNewRecordFields(userId, collectionName, overrides),
  );
}

export function updateRecord(userId, collectionName, changes) {
  return updateDoc(getRecordReference(userId, collectionName), {
    version: 2,
    contentVersion: 2,
    updatedAt: serverTimestamp(),
    lastOperationId: 'operation-2',
    ...changes,
  });
}

import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { createFirebaseClient } from '../../src/services/firebase/createFirebaseClient.js';
import { signInWithPassword } from '../../src/services/session/signInWithPassword.js';
import { getCollectionQueryKey } from '../../src/services/sync/CollectionCache.js';
import { openUserData } from '../../src/services/sync/openUserData.js';
import { createConnectivityStore } from '../../src/store/connectivityStore.js';
import { createMemoryStorage } from '../fakes/createMemoryStorage.js';
import { adminServices } from '../support/backend.js';
import { startFaultProxy } from '../support/startFaultProxy.js';

const WAIT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 20;
const DAY_MS = 86_400_000;

// The SDK logs each failed connection and denied write.
setLogLevel('silent');

let closeClient = null;

export async function stopSync() {
  await closeClient?.();
  closeClient = null;
}

afterEach(stopSync);

export async function waitUntil(isSatisfied) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!isSatisfied()) {
    if (Date.now() > deadline) {
      throw new Error(
        `Condition was not met in ${WAIT_TIMEOUT_MS} ms: ${isSatisfied}`,
      );
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Opens the data layer of `user` behind a fault proxy, with no screens, after stopping any other. */
export async function startSync(user, storage = createMemoryStorage()) {
  await stopSync();
  const proxy = await startFaultProxy();
  const firebase = createFirebaseClient(proxy.settings, {
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  await signInWithPassword(firebase.auth, {
    email: user.email,
    password: TEST_PASSWORD,
  });
  const connectivity = createConnectivityStore();
  const userData = await openUserData(
    {
      firebase,
      storage,
      connectivity,
      crashReporter: { reportError: jest.fn() },
    },
    { ...user, accessVersion: 1 },
  );
  closeClient = async () => {
    await userData.close();
    await firebase.closeConnections();
  };

  const { queryClient, syncState, operationStore, cacheKey } = userData;
  const getDocuments = name =>
    queryClient.getQueryData(getCollectionQueryKey(name))?.documents ?? [];
  return {
    ...userData,
    firebase,
    storage,
    proxy,
    getDocuments,
    getIds: name =>
      getDocuments(name)
        .map(({ id }) => id)
        .sort(),
    readCheckpoint: () =>
      JSON.parse(storage.valuesByKey.get(`${cacheKey}checkpoint`) ?? '{}'),
    setHasNetwork(hasNetwork) {
      proxy.setFault(hasNetwork ? 'none' : 'disconnected');
      connectivity.updateState({ hasNetwork });
    },
    waitUntilSynced: () =>
      waitUntil(
        () => !syncState.getState().isSyncing && !syncState.getState().error,
      ),
    waitUntilSent: () =>
      waitUntil(() => operationStore.getOperations().length === 0),
  };
}

export async function completeSync(user, storage) {
  const client = await startSync(user, storage);
  await client.waitUntilSynced();
  return client;
}

export function getDateDaysAgo(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS);
}

export function createIds(count) {
  return Array.from({ length: count }, (_, index) => `id-${1000 + index}`);
}

/** Writes one document for each id, all with the same `updatedAt`: a day ago, unless `fields` has one. */
export async function writeRawDocuments(collectionName, ids, fields) {
  const { database } = adminServices;
  const batch = database.batch();
  const updatedAt = getDateDaysAgo(1);
  ids.forEach((id, index) =>
    batch.set(database.doc(`${collectionName}/${id}`), {
      name: id,
      sequenceNumber: index + 1,
      version: 1,
      isDeleted: false,
      updatedAt,
      ...fields,
    }),
  );
  await batch.commit();
}

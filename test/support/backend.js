import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { decodeSnapshot } from '#domain/documentFields.js';
import { callHandler } from '../../dev/callHandler.js';
import { getClientSettings, PROJECT_ID } from '../../dev/emulatorSettings.js';
import { seedUser } from '../../dev/seed/seedUsers.js';
import { signInClient } from '../../dev/signInClient.js';
import { runDocumentTransaction } from '../../functions/src/operations/DocumentTransaction.js';
import { createAdminServices } from '../../functions/src/platform/adminServices.js';
import { getFunctionUrl } from '../../src/services/firebase/functionUrl.js';

const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = process.env;
if (!FIRESTORE_EMULATOR_HOST || !FIREBASE_AUTH_EMULATOR_HOST) {
  throw new Error(
    'FIRESTORE_EMULATOR_HOST or FIREBASE_AUTH_EMULATOR_HOST is not set. Run this test with `npm test`.',
  );
}

export const adminServices = createAdminServices({ projectId: PROJECT_ID });

const MAX_ERASE_ATTEMPT_COUNT = 30;

// Not fetch: its pool outlives a test file, and holds sockets that the emulator closed while the
// next file was loading.
async function sendDeleteRequest(url) {
  const request = createHttpRequest(url, { method: 'DELETE', agent: false });
  const [response] = await once(request.end(), 'response');
  await once(response.resume(), 'end');
  return response.statusCode;
}

// An erase fails while a transaction that the previous test abandoned still holds its locks.
async function eraseResource(url, attemptNumber = 1) {
  const statusCode = await sendDeleteRequest(url);
  if (statusCode === 200) {
    return;
  }
  if (attemptNumber === MAX_ERASE_ATTEMPT_COUNT) {
    throw new Error(`DELETE ${url} answered HTTP status ${statusCode}.`);
  }
  await eraseResource(url, attemptNumber + 1);
}

export async function eraseEmulators() {
  const urls = [
    `http://${FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`,
    `http://${FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}/accounts`,
  ];
  await Promise.all(urls.map(url => eraseResource(url)));
}

/** Gives each test an empty database. With `isShared`, it is erased once for the whole file. */
export function setUpBackend({ isShared = false } = {}) {
  (isShared ? beforeAll : beforeEach)(eraseEmulators);
  afterAll(() => adminServices.closeConnections());
}

/** Creates an account with TEST_PASSWORD. A null `role` gives one without a user document. */
export function createUser(role, name = `Test ${role}`) {
  return seedUser(adminServices, {
    role,
    name,
    email: `${randomUUID()}@buckram.example`,
  });
}

/** Runs callable `name` in this process, through the deployed wrapper. `now` is an ISO instant. */
export function callAs(user, name, payload, now) {
  return callHandler(adminServices, user, name, payload, now);
}

export async function fetchIdToken(user) {
  const firebase = await signInClient(user);
  const idToken = await firebase.auth.currentUser.getIdToken();
  await firebase.closeConnections();
  return idToken;
}

/** Sends an HTTP request to the Functions emulator. `path` starts with the function's name. */
export function fetchFunction(
  path,
  { bearerToken, headers, ...requestOptions },
) {
  return fetch(getFunctionUrl(getClientSettings(), path), {
    ...requestOptions,
    headers: {
      ...headers,
      ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
    },
  });
}

/** Calls callable `name` over HTTP, logged out if `user` is null. Returns `{ status, body }`. */
export async function callOverHttp(user, name, payload) {
  const response = await fetchFunction(name, {
    method: 'POST',
    bearerToken: user && (await fetchIdToken(user)),
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: { operationId: randomUUID(), ...payload } }),
  });
  return { status: response.status, body: await response.json() };
}

export async function readDocument(path) {
  const snapshot = await adminServices.database.doc(path).get();
  return snapshot.exists ? decodeSnapshot(snapshot) : null;
}

export async function readCollection(collectionName) {
  const { docs } = await adminServices.database
    .collection(collectionName)
    .get();
  return docs.map(decodeSnapshot);
}

/** Creates or edits a document as the server, bypassing the rules and the handlers. */
export async function writeDocument(path, fields) {
  const [collectionName, id] = path.split('/');
  const { result } = await runDocumentTransaction(
    { ...adminServices, now: new Date().toISOString() },
    async transaction => {
      await transaction.getDocument(collectionName, id);
      return transaction.writeContent(collectionName, id, fields);
    },
  );
  return result;
}

/** Asserts that `promise` rejects with an OperationError whose `details` include `expectedDetails`. */
export async function expectRefusal(promise, expectedDetails) {
  await expect(promise).rejects.toMatchObject({ details: expectedDetails });
}

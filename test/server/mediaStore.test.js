import { Buffer } from 'node:buffer';
import { randomBytes } from 'node:crypto';
import { signInClient } from '../../dev/signInClient.js';
import { createMediaStore } from '../../src/services/api/createMediaStore.js';
import {
  callAs,
  createUser,
  expectRefusal,
  setUpBackend,
} from '../support/backend.js';
import {
  createDispatchedChallan,
  createRequestScenario,
  PHOTO_BYTES,
  uploadPhoto,
} from '../support/fixtures.js';

setUpBackend();

const clients = [];

afterEach(() =>
  Promise.all(clients.splice(0).map(client => client.closeConnections())),
);

async function openMediaStore(user) {
  clients.push(await signInClient(user));
  return createMediaStore(clients.at(-1));
}

async function fetchPhoto(mediaStore, url) {
  const { uri, headers } = await mediaStore.getImageSource(url);
  return fetch(uri, { headers });
}

test('returns a photo of several chunks to a colleague byte for byte', async () => {
  const bytes = Buffer.concat([PHOTO_BYTES, randomBytes(4_500_000)]);
  const uploaderStore = await openMediaStore(await createUser('warehouse'));
  const { url } = await uploaderStore.upload(
    `data:image/png;base64,${bytes.toString('base64')}`,
    'proof',
  );

  const response = await fetchPhoto(
    await openMediaStore(await createUser('manager')),
    url,
  );

  expect(Buffer.from(await response.arrayBuffer()).equals(bytes)).toBe(true);
});

test('answers 404 for a removed photo', async () => {
  const user = await createUser('warehouse');
  const mediaStore = await openMediaStore(user);
  const url = await uploadPhoto(user);

  await mediaStore.remove(url);

  expect((await fetchPhoto(mediaStore, url)).status).toBe(404);
});

test('refuses removal by anyone but the uploader', async () => {
  const url = await uploadPhoto(await createUser('warehouse'));
  const mediaStore = await openMediaStore(await createUser('manager'));

  await expectRefusal(mediaStore.remove(url), { reason: 'not_owner' });
});

test('refuses removal of a photo that a challan refers to', async () => {
  const { warehouse, request } = await createRequestScenario('scheduled');
  const challan = await createDispatchedChallan(warehouse, request);
  const proofPhotoUrl = await uploadPhoto(warehouse);
  await callAs(warehouse, 'confirmDelivery', {
    challanId: challan.id,
    receiverName: 'Imran',
    proofPhotoUrl,
  });
  const mediaStore = await openMediaStore(warehouse);

  await expectRefusal(mediaStore.remove(proofPhotoUrl), {
    reason: 'photo_in_use',
  });
});

test('gives no image source, and so no token, for a URL of another scheme', async () => {
  const mediaStore = await openMediaStore(await createUser('manager'));

  await expectRefusal(mediaStore.getImageSource('fake://1'), {
    reason: 'photo_not_found',
  });
});

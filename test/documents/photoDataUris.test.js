import { signInClient } from '../../dev/signInClient.js';
import { createMediaStore } from '../../src/services/api/createMediaStore.js';
import { fetchPhotoDataUris } from '../../src/services/api/photoDataUris.js';
import { createUser, setUpBackend } from '../support/backend.js';
import { PHOTO_BYTES, uploadPhoto } from '../support/fixtures.js';

setUpBackend();

test('gives the bytes of a stored photo as a data URI, and null for a missing one', async () => {
  const user = await createUser('warehouse');
  const photoUrls = [await uploadPhoto(user, 'qc'), 'media://missing'];
  const client = await signInClient(user);

  const dataUris = await fetchPhotoDataUris(
    createMediaStore(client),
    photoUrls,
  );
  await client.closeConnections();

  expect(dataUris).toEqual([
    `data:image/png;base64,${PHOTO_BYTES.toString('base64')}`,
    null,
  ]);
});

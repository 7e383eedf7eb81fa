import { requireIdToken } from '../../src/services/firebase/idToken.js';
import { sendOperation } from '../../src/services/sync/sendOperation.js';
import { createMemoryStorage } from '../fakes/createMemoryStorage.js';
import {
  adminServices,
  createUser,
  readCollection,
  readDocument,
  setUpBackend,
  writeDocument,
} from '../support/backend.js';
import { createItem, createPartner } from '../support/fixtures.js';
import { createEdit, createMovement } from './queueFixtures.js';
import { completeSync, startSync, waitUntil } from './syncFixtures.js';

setUpBackend();

async function syncPartner() {
  const sales = await createUser('sales');
  const path = `partners/${(await createPartner(sales, { paymentTerms: 'Cash' })).id}`;
  const client = await completeSync(sales);
  return {
    ...client,
    sales,
    path,
    renaming: createEdit('renaming', path, 1, { name: 'Delta Ltd' }),
    sendAsOwner: operation =>
      sendOperation(client.firebase, sales.id, operation),
  };
}

// Installed phones hold operations in exactly this form, so these literals must never change.
test('replays operations stored in format version 1', async () => {
  const manager = await createUser('manager');
  const item = await createItem({ warehouse: manager });
  const storage = createMemoryStorage();
  await storage.setMany({
    [`queue/${manager.id}/op-1`]: `{"formatVersion":1,"id":"op-1","localChanges":null,"isCreation":false,"lockKey":"postMovement:stockItems/${item.id}","method":"call","path":"postMovement","body":{"itemId":"${item.id}","type":"in","qty":"50.000","unit":"m","reason":"Purchase","reference":null},"documentPath":"stockMovements/op-1","summary":{"title":"Woven fusible","description":"Stock in, 50 m"},"isQueueable":true,"createdAt":"2027-01-09T04:00:00.000Z","sequenceNumber":1,"dependsOnOperationIds":[],"attempts":0,"status":"pending","error":null}`,
    [`queue/${manager.id}/op-2`]: `{"formatVersion":1,"id":"op-2","localChanges":{"ownerId":"${manager.id}","createdBy":"${manager.id}","type":"customer","name":"Delta Garments","country":"BD","paymentTerms":null},"isCreation":true,"lockKey":"partners/delta:partners/delta","method":"set","path":"partners/delta","documentPath":"partners/delta","body":{"baseVersion":0,"createdBy":"${manager.id}","type":"customer","name":"Delta Garments","country":"BD","paymentTerms":null},"isQueueable":true,"summary":{"title":"Delta Garments","description":"New customer"},"createdAt":"2027-01-09T04:01:00.000Z","sequenceNumber":2,"dependsOnOperationIds":[],"attempts":0,"status":"pending","error":null}`,
  });

  const client = await startSync(manager, storage);
  await client.waitUntilSent();

  expect(await readDocument(`stockItems/${item.id}`)).toMatchObject({
    availableQty: '150.000',
  });
  expect(await readDocument('partners/delta')).toMatchObject({
    name: 'Delta Garments',
  });
});

test('posts an in of 50 once when its response is lost and it replays', async () => {
  const warehouse = await createUser('warehouse');
  const item = await createItem({ warehouse }, { availableQty: '0' });
  const { queue, proxy, operationStore, waitUntilSent } =
    await completeSync(warehouse);
  proxy.setFault('lostResponse', ['functions']);

  queue.enqueueOperation({
    ...createMovement('receipt', 'in'),
    body: {
      itemId: item.id,
      type: 'in',
      qty: '50',
      unit: 'm',
      reason: 'Purchase',
    },
  });
  await waitUntil(() => operationStore.getOperation('receipt')?.attempts > 1);
  proxy.setFault('none', ['functions']);
  await waitUntilSent();

  expect(await readCollection('stockMovements')).toMatchObject([
    { balanceAfter: '50.000' },
  ]);
});

test('leaves paymentTerms empty after it was cleared offline', async () => {
  const { queue, path, setHasNetwork, waitUntilSent } = await syncPartner();
  setHasNetwork(false);
  await queue.enqueueOperation(
    createEdit('edit', path, 1, { paymentTerms: null }),
  );

  setHasNetwork(true);
  await waitUntilSent();

  expect((await readDocument(path)).paymentTerms).toBeNull();
});

describe('the replay of a direct write', () => {
  test('writes nothing', async () => {
    const { path, renaming, sendAsOwner } = await syncPartner();
    await sendAsOwner(renaming);

    await sendAsOwner(renaming);

    expect((await readDocument(path)).version).toBe(2);
  });

  test("does not claim the server's later edit as its own version", async () => {
    const { path, renaming, sendAsOwner } = await syncPartner();
    await sendAsOwner(renaming);
    await writeDocument(path, { paymentTerms: 'LC at sight' });

    const { contentVersion } = await sendAsOwner(renaming);

    expect(contentVersion).toBe(2);
  });

  test('is a conflict, not a success, once its body has been corrected', async () => {
    const { renaming, sendAsOwner } = await syncPartner();
    await sendAsOwner(renaming);

    const correction = sendAsOwner({
      ...renaming,
      correctionId: 'correction',
      body: { baseVersion: 1, name: 'Delta Group' },
    });

    await expect(correction).rejects.toMatchObject({ code: 'aborted' });
  });
});

describe('tokens', () => {
  test("never carry another user's operation", async () => {
    const { firebase, renaming } = await syncPartner();

    const attempt = sendOperation(firebase, 'previous-user', renaming);

    await expect(attempt).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('that cannot be refreshed offline leave the login and both operations', async () => {
    const client = await syncPartner();
    client.setHasNetwork(false);
    await client.queue.enqueueOperation(client.renaming);
    await client.queue.enqueueOperation(
      createEdit('edit', client.path, 2, { paymentTerms: null }),
    );

    const refresh = requireIdToken(client.firebase.auth, client.sales.id, {
      forceRefresh: true,
    });

    await expect(refresh).rejects.toMatchObject({
      code: 'auth/network-request-failed',
    });
    expect(client.firebase.auth.currentUser.uid).toBe(client.sales.id);
    expect(client.operationStore.getOperations()).toHaveLength(2);
  });

  test('that the server no longer knows end the login', async () => {
    const { firebase, sales } = await syncPartner();
    await adminServices.auth.deleteUser(sales.id);

    const refresh = requireIdToken(firebase.auth, sales.id, {
      forceRefresh: true,
    });

    await expect(refresh).rejects.toMatchObject({
      code: 'auth/invalid-refresh-token',
    });
    expect(firebase.auth.currentUser).toBeNull();
  });
});

import { doc, updateDoc } from 'firebase/firestore';
import { signInClient } from '../../dev/signInClient.js';
import {
  callAs,
  expectRefusal,
  readCollection,
  readDocument,
  setUpBackend,
} from '../support/backend.js';
import {
  createDispatchedChallan,
  createDraftChallan,
  createRequestScenario,
  uploadPhoto,
} from '../support/fixtures.js';

setUpBackend();

/** Creates a challan for 30 m of an item with 100 m, against an overdue request for 40 m. */
async function createReturnScenario(createChallan = createDispatchedChallan) {
  const scenario = await createRequestScenario('scheduled', {
    qty: '40',
    slotStart: '2025-03-10T04:00:00.000Z',
  });
  const { warehouse, request, item } = scenario;
  const challan = await createChallan(warehouse, request, [
    { itemId: item.id, qty: '30' },
  ]);
  return {
    ...scenario,
    challan,
    readBalance: async () =>
      (await readDocument(`stockItems/${item.id}`)).availableQty,
    recordReturn: (qty, { user = warehouse, ...payload } = {}) =>
      callAs(user, 'recordReturn', {
        challanId: challan.id,
        lines: [{ itemId: item.id, qty }],
        reason: 'Wrong shade',
        ...payload,
      }),
  };
}

test('a return posts an in movement that refers to its challan', async () => {
  const { challan, recordReturn } = await createReturnScenario();

  await recordReturn('12.5');

  expect(await readCollection('stockMovements')).toContainEqual(
    expect.objectContaining({
      type: 'in',
      qty: '12.500',
      balanceAfter: '82.500',
      reason: 'Returned: Wrong shade',
      refType: 'challan',
      refId: challan.id,
    }),
  );
});

test('a return leaves the challan unchanged', async () => {
  const { challan, recordReturn } = await createReturnScenario();

  await recordReturn('30');

  expect(await readDocument(`challans/${challan.id}`)).toEqual(challan);
});

test('refuses returns that total more than was dispatched', async () => {
  const { recordReturn, readBalance } = await createReturnScenario();
  await recordReturn('20');

  await expectRefusal(recordReturn('10.001'), {
    field: 'lines[0].qty',
    issue: { code: 'exceedsReturnableQty', maxQty: '10' },
  });
  expect(await readBalance()).toBe('90.000');
});

test('accepts one of two simultaneous returns of 20 against 30', async () => {
  const { recordReturn, readBalance } = await createReturnScenario();

  await Promise.allSettled([recordReturn('20'), recordReturn('20')]);

  expect(await readBalance()).toBe('90.000');
});

test('a replayed return posts once', async () => {
  const { recordReturn, readBalance } = await createReturnScenario();

  await recordReturn('10', { operationId: 'return-1' });
  await recordReturn('10', { operationId: 'return-1' });

  expect(await readBalance()).toBe('80.000');
});

test('a full return restores the stock and clears the overdue delivery', async () => {
  const { recordReturn, readBalance } = await createReturnScenario();
  expect(await readDocument('decisionPoints/overdue_delivery')).toMatchObject({
    count: 1,
  });

  await recordReturn('30');

  expect(await readBalance()).toBe('100.000');
  expect(await readDocument('decisionPoints/overdue_delivery')).toMatchObject({
    count: 0,
  });
});

test('a partial return leaves the delivery overdue', async () => {
  const { recordReturn } = await createReturnScenario();

  await recordReturn('29');

  expect(await readDocument('decisionPoints/overdue_delivery')).toMatchObject({
    count: 1,
  });
});

test('refuses to mark a fully returned challan delivered', async () => {
  const { warehouse, challan, recordReturn } = await createReturnScenario();
  await recordReturn('30');

  await expectRefusal(
    callAs(warehouse, 'confirmDelivery', {
      challanId: challan.id,
      receiverName: 'Imran Hossain',
      proofPhotoUrl: await uploadPhoto(warehouse),
    }),
    { reason: 'fully_returned' },
  );
});

test('refuses a return against a draft challan', async () => {
  const { recordReturn } = await createReturnScenario(createDraftChallan);

  await expectRefusal(recordReturn('1'), { reason: 'invalid_status' });
});

test('refuses a return without a reason', async () => {
  const { recordReturn } = await createReturnScenario();

  await expectRefusal(recordReturn('1', { reason: ' ' }), { field: 'reason' });
});

test('refuses a return by sales', async () => {
  const { sales, recordReturn } = await createReturnScenario();

  await expectRefusal(recordReturn('1', { user: sales }), {
    reason: 'role_not_allowed',
  });
});

test('the rules refuse the owner of a request a direct write of isFullyReturned', async () => {
  const { sales, request } = await createReturnScenario();
  const client = await signInClient(sales);

  const write = updateDoc(
    doc(client.firestore, `deliveryRequests/${request.id}`),
    { isFullyReturned: true },
  ).finally(() => client.closeConnections());

  await expect(write).rejects.toMatchObject({ code: 'permission-denied' });
});

import {
  callAs,
  createUser,
  expectRefusal,
  readCollection,
  readDocument,
  setUpBackend,
} from '../support/backend.js';
import {
  createDispatchedChallan,
  createItem,
  createRequest,
  createStaff,
} from '../support/fixtures.js';

setUpBackend();

/** Dispatches `sentQty` of a request for 3,000 m that is dated 10 March 2027. */
async function createDispatchScenario(sentQty) {
  const staff = await createStaff();
  const { id: itemId } = await createItem(staff, { availableQty: '5000' });
  const request = await createRequest(staff, {
    status: 'scheduled',
    lines: [{ itemId, qty: '3000' }],
  });
  await createDispatchedChallan(staff.warehouse, request, [
    { itemId, qty: sentQty },
  ]);
  const requestId = request.id;
  return {
    itemId,
    requestId,
    requestBalance: ({ user = staff.sales, now } = {}) =>
      callAs(user, 'createBackorderRequest', { requestId }, now),
  };
}

test('2,400 dispatched of 3,000 gives one draft of 600, however often it is requested', async () => {
  const { itemId, requestId, requestBalance } =
    await createDispatchScenario('2400');

  const concurrentResults = await Promise.all([
    requestBalance(),
    requestBalance(),
  ]);
  const { id } = await requestBalance();

  const requests = await readCollection('deliveryRequests');
  expect(concurrentResults).toMatchObject([{ id }, { id }]);
  expect(requests.filter(request => request.id !== requestId)).toMatchObject([
    {
      id,
      status: 'draft',
      parentRequestId: requestId,
      lines: [{ itemId, qty: '600.000' }],
    },
  ]);
});

test('a balance is due until it is requested', async () => {
  const { requestId, requestBalance } = await createDispatchScenario('2400');
  const path = `deliveryRequests/${requestId}`;
  expect(await readDocument(path)).toMatchObject({ hasBalanceDue: true });

  const { id } = await requestBalance();

  expect(await readDocument(path)).toMatchObject({
    hasBalanceDue: false,
    backorderRequestId: id,
  });
});

test.each([
  ['2027-03-08T04:00:00.000Z', '2027-03-10'],
  ['2027-03-14T18:30:00.000Z', '2027-03-15'],
])(
  'a balance requested at %s has requestedDate %s',
  async (now, expectedDate) => {
    const { requestBalance } = await createDispatchScenario('2400');

    const { id } = await requestBalance({ now });

    expect(await readDocument(`deliveryRequests/${id}`)).toMatchObject({
      requestedDate: expectedDate,
    });
  },
);

test('refuses the balance of a complete dispatch', async () => {
  const { requestBalance } = await createDispatchScenario('3000');

  await expectRefusal(requestBalance(), { reason: 'no_balance_due' });
});

test.each([
  ['sales', 'not_owner'],
  ['warehouse', 'role_not_allowed'],
  ['manager', 'role_not_allowed'],
])('refuses a %s user who does not own the request', async (role, reason) => {
  const { requestBalance } = await createDispatchScenario('2400');

  await expectRefusal(requestBalance({ user: await createUser(role) }), {
    reason,
  });
});

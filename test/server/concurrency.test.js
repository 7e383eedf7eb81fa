import { randomUUID } from 'node:crypto';
import { callAs, readDocument, setUpBackend } from '../support/backend.js';
import {
  createDraftChallan,
  createItem,
  createRequest,
  createStaff,
} from '../support/fixtures.js';
import { retryOnContention } from '../support/retryOnContention.js';

// The emulator resolves lock contention by timeouts, so these tests are slow.
jest.setTimeout(600_000);

setUpBackend();

function callWithRetries(user, callableName, payload) {
  const operationId = randomUUID();
  return retryOnContention(() =>
    callAs(
      user,
      callableName,
      { ...payload, operationId },
      '2027-03-10T05:00:00.000Z',
    ),
  );
}

test.each([
  {
    outCount: 2,
    qty: '60',
    openingQty: '100',
    expectedRefusalCount: 1,
    expectedQty: '40.000',
  },
  {
    outCount: 20,
    qty: '1',
    openingQty: '12',
    expectedRefusalCount: 8,
    expectedQty: '0.000',
  },
])(
  'refuses $expectedRefusalCount of $outCount simultaneous outs of $qty from $openingQty',
  async ({ outCount, qty, openingQty, expectedRefusalCount, expectedQty }) => {
    const staff = await createStaff();
    const item = await createItem(staff, { availableQty: openingQty });
    const movement = {
      itemId: item.id,
      type: 'out',
      qty,
      unit: 'm',
      reason: 'Test',
    };

    const results = await Promise.allSettled(
      Array.from({ length: outCount }, () =>
        callWithRetries(staff.warehouse, 'postMovement', movement),
      ),
    );

    const refusalMessages = results
      .filter(result => result.status === 'rejected')
      .map(result => result.reason.message);
    expect(refusalMessages).toEqual(
      Array(expectedRefusalCount).fill('Insufficient stock'),
    );
    expect(await readDocument(`stockItems/${item.id}`)).toMatchObject({
      availableQty: expectedQty,
    });
  },
);

test('gives 10 simultaneous dispatches 10 consecutive numbers', async () => {
  const staff = await createStaff();
  const item = await createItem(staff);
  const challans = [];
  while (challans.length < 10) {
    const request = await createRequest(staff, {
      status: 'scheduled',
      lines: [{ itemId: item.id, qty: '1' }],
    });
    challans.push(await createDraftChallan(staff.warehouse, request));
  }

  const responses = await Promise.all(
    challans.map(({ id }) =>
      callWithRetries(staff.warehouse, 'dispatchChallan', {
        challanId: id,
        baseVersion: 1,
      }),
    ),
  );

  expect(responses.map(response => response.number).sort()).toEqual([
    'CH-2027-00001',
    'CH-2027-00002',
    'CH-2027-00003',
    'CH-2027-00004',
    'CH-2027-00005',
    'CH-2027-00006',
    'CH-2027-00007',
    'CH-2027-00008',
    'CH-2027-00009',
    'CH-2027-00010',
  ]);
});

import {
  callAs,
  expectRefusal,
  readCollection,
  readDocument,
  setUpBackend,
} from '../support/backend.js';
import { createItem, createStaff } from '../support/fixtures.js';

setUpBackend();

async function createLedger(availableQty) {
  const staff = await createStaff();
  const item = await createItem(staff, { availableQty });
  return {
    postMovement: movement =>
      callAs(staff.warehouse, 'postMovement', {
        itemId: item.id,
        unit: 'm',
        reason: 'Test',
        ...movement,
      }),
    readBalance: async () =>
      (await readDocument(`stockItems/${item.id}`)).availableQty,
  };
}

test('keeps decimal balances exact', async () => {
  const { postMovement, readBalance } = await createLedger('0.3');

  await postMovement({ type: 'out', qty: '0.1' });
  await postMovement({ type: 'out', qty: '0.2' });

  expect(await readBalance()).toBe('0.000');
});

test('stores a movement in the item unit and as entered', async () => {
  const { postMovement } = await createLedger('0');

  await postMovement({ type: 'in', qty: '1000', unit: 'yd' });

  expect(await readCollection('stockMovements')).toMatchObject([
    {
      qty: '914.400',
      unit: 'm',
      enteredQty: '1000.000',
      enteredUnit: 'yd',
      balanceAfter: '914.400',
    },
  ]);
});

test('refuses kilograms for an item kept in metres', async () => {
  const { postMovement } = await createLedger('100');

  await expectRefusal(postMovement({ type: 'in', qty: '5', unit: 'kg' }), {
    field: 'unit',
  });
});

test('refuses an out movement above availableQty', async () => {
  const { postMovement } = await createLedger('100');

  await expect(postMovement({ type: 'out', qty: '120' })).rejects.toMatchObject(
    {
      code: 'failed-precondition',
      message: 'Insufficient stock',
      details: { requestedQty: '120.000', availableQty: '100.000' },
    },
  );
});

test('applies a negative adjustment', async () => {
  const { postMovement, readBalance } = await createLedger('100');

  await postMovement({ type: 'adjust', qty: '-12.5' });

  expect(await readBalance()).toBe('87.500');
});

test('refuses an adjustment below zero', async () => {
  const { postMovement } = await createLedger('10');

  await expectRefusal(postMovement({ type: 'adjust', qty: '-10.001' }), {
    reason: 'insufficient_stock',
  });
});

test('refuses a negative qty for an out movement', async () => {
  const { postMovement } = await createLedger('10');

  await expectRefusal(postMovement({ type: 'out', qty: '-5' }), {
    field: 'qty',
  });
});

test('posts a replayed operationId once', async () => {
  const { postMovement } = await createLedger('0');
  const movement = { operationId: 'operation-1', type: 'in', qty: '50' };

  await postMovement(movement);
  const replayResponse = await postMovement(movement);

  expect(replayResponse.availableQty).toBe('50.000');
  expect(await readCollection('stockMovements')).toHaveLength(1);
});

test('refuses a used operationId with another payload', async () => {
  const { postMovement } = await createLedger('0');
  await postMovement({ operationId: 'operation-1', type: 'in', qty: '50' });

  await expectRefusal(
    postMovement({ operationId: 'operation-1', type: 'in', qty: '51' }),
    { reason: 'operation_id_reused' },
  );
});

test('refuses a call without operationId', async () => {
  const { postMovement } = await createLedger('0');

  await expectRefusal(
    postMovement({ operationId: undefined, type: 'in', qty: '1' }),
    { field: 'operationId' },
  );
});

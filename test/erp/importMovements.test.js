import { readCollection, setUpBackend } from '../support/backend.js';
import { ITEM_ROW, MOVEMENT_ROW, runImport } from '../support/erp.js';

setUpBackend();
beforeEach(() => runImport('items', [ITEM_ROW]));

async function readBalance() {
  const [item] = await readCollection('stockItems');
  return item.availableQty;
}

/** Returns an in of 100 and 250 outs of 0.4, which is more than one transaction holds. */
function createLongLedger() {
  const outRows = Array.from({ length: 250 }, (_, index) => ({
    ...MOVEMENT_ROW,
    externalId: `ISS-${index}`,
    type: 'out',
    qty: '0.4',
  }));
  return [MOVEMENT_ROW, ...outRows];
}

test('marks a movement as posted by the ERP', async () => {
  await runImport('movements', [MOVEMENT_ROW]);
  expect(await readCollection('stockMovements')).toMatchObject([
    {
      externalId: 'GRN-1',
      sourceSystem: 'erp',
      byUser: 'erp',
      balanceAfter: '100.000',
    },
  ]);
});

test("converts yards to the item's metres", async () => {
  await runImport('movements', [{ ...MOVEMENT_ROW, qty: 1000, unit: 'Yds' }]);
  expect(await readBalance()).toBe('914.400');
});

test('applies a negative adjustment', async () => {
  await runImport('movements', [
    MOVEMENT_ROW,
    { ...MOVEMENT_ROW, externalId: 'ADJ/1', type: 'Adjust', qty: -2.5 },
  ]);
  expect(await readBalance()).toBe('97.500');
});

test('posts a repeated externalId once', async () => {
  await runImport('movements', [MOVEMENT_ROW, MOVEMENT_ROW]);

  const summary = await runImport('movements', [
    { ...MOVEMENT_ROW, qty: '100.0', unit: 'Mtr' },
  ]);
  expect(summary).toMatchObject({ unchangedCount: 1, errors: [] });
  expect(await readBalance()).toBe('100.000');
});

test('refuses a repeated externalId with other values', async () => {
  await runImport('movements', [MOVEMENT_ROW]);

  const { errors } = await runImport('movements', [
    { ...MOVEMENT_ROW, qty: '120' },
  ]);
  expect(errors).toEqual([
    {
      rowNumber: 1,
      field: 'externalId',
      message:
        'Movement "GRN-1" was already posted with qty "100.000". Post a correction under a new externalId.',
    },
  ]);
});

test.each([
  [
    { type: 'out', qty: '120' },
    'qty',
    'Insufficient stock: 120 m requested, 100 m available.',
  ],
  [{ qty: '-5' }, 'qty', 'Enter more than 0.'],
  [{ itemCode: 'NW-1' }, 'itemCode', 'No item has the code "NW-1".'],
  [
    { unit: 'kg' },
    'unit',
    'This item is kept in m, and kg does not convert to it.',
  ],
])(
  'refuses a row with %p and applies the other row',
  async (changes, field, message) => {
    const { errors } = await runImport('movements', [
      MOVEMENT_ROW,
      { ...MOVEMENT_ROW, externalId: 'GRN-2', ...changes },
    ]);

    expect(errors).toEqual([{ rowNumber: 2, field, message }]);
    expect(await readBalance()).toBe('100.000');
  },
);

test('carries the balance across transactions', async () => {
  expect(await runImport('movements', createLongLedger())).toMatchObject({
    createdCount: 251,
  });
  expect(await readBalance()).toBe('0.000');
});

test('carries the balance through a dry run of any length', async () => {
  const summary = await runImport('movements', createLongLedger(), {
    isDryRun: true,
  });
  expect(summary).toMatchObject({ createdCount: 251, errors: [] });
});

test('refuses a numeric externalId that JSON cannot hold exactly', async () => {
  const { errors } = await runImport('movements', [
    { ...MOVEMENT_ROW, externalId: 2 ** 60 },
  ]);

  expect(errors).toEqual([
    {
      rowNumber: 1,
      field: 'externalId',
      message: 'A JSON number this long loses digits. Send it as a string.',
    },
  ]);
});

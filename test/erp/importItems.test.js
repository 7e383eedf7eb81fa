import {
  callAs,
  createUser,
  readCollection,
  readDocument,
  setUpBackend,
} from '../support/backend.js';
import {
  ITEM_ROW,
  MOVEMENT_ROW,
  readDatabase,
  runImport,
} from '../support/erp.js';
import { createItem } from '../support/fixtures.js';

setUpBackend();

async function editItemInApp(changes) {
  const [item] = await readCollection('stockItems');
  await callAs(await createUser('warehouse'), 'saveStockItem', {
    ...item,
    ...changes,
    baseVersion: item.contentVersion,
  });
}

test('creates an item with no stock, whatever availableQty the row has', async () => {
  const summary = await runImport('items', [
    { ...ITEM_ROW, availableQty: '500' },
  ]);

  expect(summary).toEqual({
    createdCount: 1,
    updatedCount: 0,
    unchangedCount: 0,
    errors: [],
  });
  expect(await readCollection('stockItems')).toMatchObject([
    {
      code: 'WV-100',
      barcode: null,
      reorderLevel: '50.000',
      availableQty: '0.000',
      version: 1,
      contentVersion: 1,
    },
  ]);
});

test('recounts low stock after an import', async () => {
  await runImport('items', [ITEM_ROW, { ...ITEM_ROW, code: 'WV-200' }]);
  expect(await readDocument('decisionPoints/low_stock')).toMatchObject({
    count: 2,
  });
});

test('writes no item when the same rows are sent again', async () => {
  const rows = Array.from({ length: 70 }, (_, index) => ({
    ...ITEM_ROW,
    code: `WV-${index}`,
    barcode: `B${index}`,
  }));
  await runImport('items', rows);
  const items = await readCollection('stockItems');

  expect(await runImport('items', rows)).toMatchObject({
    unchangedCount: 70,
    errors: [],
  });
  expect(await readCollection('stockItems')).toEqual(items);
});

test('matches rows that are scattered among many other items', async () => {
  const rows = Array.from({ length: 400 }, (_, index) => ({
    ...ITEM_ROW,
    code: `WV-${index}`,
  }));
  await runImport('items', rows);

  const summary = await runImport(
    'items',
    rows.filter((_, index) => index % 10 === 0),
  );
  expect(summary).toMatchObject({ createdCount: 0, unchangedCount: 40 });
});

test('matches a code in any case and keeps the omitted columns', async () => {
  await runImport('items', [{ ...ITEM_ROW, barcode: '0123' }]);

  expect(
    await runImport('items', [{ code: 'wv-100', reorderLevel: 75 }]),
  ).toMatchObject({ updatedCount: 1 });
  expect(await readCollection('stockItems')).toMatchObject([
    {
      code: 'WV-100',
      barcode: '0123',
      colour: 'White',
      reorderLevel: '75.000',
    },
  ]);
});

test('keeps an edit made in the app when the ERP changes another field', async () => {
  await runImport('items', [ITEM_ROW]);
  await editItemInApp({ reorderLevel: '80' });

  await runImport('items', [{ ...ITEM_ROW, colour: 'Ivory' }]);
  expect(await readCollection('stockItems')).toMatchObject([
    { colour: 'Ivory', reorderLevel: '80.000' },
  ]);
});

test('replaces an edit made in the app when the ERP changes that field', async () => {
  await runImport('items', [ITEM_ROW]);
  await editItemInApp({ reorderLevel: '80' });

  await runImport('items', [{ ...ITEM_ROW, reorderLevel: '60' }]);
  expect(await readCollection('stockItems')).toMatchObject([
    { reorderLevel: '60.000' },
  ]);
});

test('keeps a barcode entered in the app when the cell is empty', async () => {
  await createItem(
    { warehouse: await createUser('warehouse') },
    { barcode: '0123' },
  );

  await runImport('items', [{ ...ITEM_ROW, barcode: '' }]);
  expect(await readCollection('stockItems')).toMatchObject([
    { barcode: '0123', reorderLevel: '50.000' },
  ]);
});

test('frees an imported barcode for a later row when its cell is emptied', async () => {
  await runImport('items', [{ ...ITEM_ROW, barcode: '0123' }]);

  const summary = await runImport('items', [
    { ...ITEM_ROW, barcode: '' },
    { ...ITEM_ROW, code: 'WV-200', barcode: '0123' },
  ]);
  expect(summary).toMatchObject({
    createdCount: 1,
    updatedCount: 1,
    errors: [],
  });
});

test.each([
  [{ widthCm: 'wide' }, 'widthCm', 'Enter a whole number from 1 to 1000.'],
  [{ unit: 'rolls' }, 'unit', 'Choose one of: m, yd, kg.'],
  [{ colour: undefined }, 'colour', 'This is required.'],
  [{ reorderLevel: undefined }, 'reorderLevel', 'This is required.'],
  [
    { description: { text: 'Canvas' } },
    'description',
    'This value is not valid.',
  ],
])(
  'refuses a row with %p and applies the next row',
  async (changes, field, message) => {
    const summary = await runImport('items', [
      { ...ITEM_ROW, code: 'WV-200', ...changes },
      ITEM_ROW,
    ]);

    expect(summary.errors).toEqual([{ rowNumber: 1, field, message }]);
    expect(await readCollection('stockItems')).toMatchObject([
      { code: 'WV-100' },
    ]);
  },
);

test("refuses another item's barcode", async () => {
  await runImport('items', [{ ...ITEM_ROW, barcode: '036000291452' }]);

  const { errors } = await runImport('items', [
    { ...ITEM_ROW, code: 'WV-200', barcode: '0036000291452' },
  ]);
  expect(errors).toEqual([
    {
      rowNumber: 1,
      field: 'barcode',
      message: 'Item WV-100 already has this barcode.',
    },
  ]);
});

test('refuses a row that contradicts an earlier row of the same code', async () => {
  const { errors } = await runImport('items', [
    ITEM_ROW,
    { ...ITEM_ROW, colour: 'Black' },
  ]);
  expect(errors).toEqual([
    {
      rowNumber: 2,
      field: 'colour',
      message: 'Row 1 gives the same record another value.',
    },
  ]);
});

test('refuses a new unit for an item with movements', async () => {
  await runImport('items', [ITEM_ROW]);
  await runImport('movements', [MOVEMENT_ROW]);

  const { errors } = await runImport('items', [{ ...ITEM_ROW, unit: 'kg' }]);
  expect(errors).toEqual([
    {
      rowNumber: 1,
      field: 'unit',
      message: 'The unit stays m, because this item has movements.',
    },
  ]);
});

test('creates one item when two imports of it run at once', async () => {
  await Promise.all([
    runImport('items', [ITEM_ROW]),
    runImport('items', [ITEM_ROW]),
  ]);
  expect(await readCollection('stockItems')).toHaveLength(1);
});

test('writes nothing in a dry run', async () => {
  expect(
    await runImport('items', [ITEM_ROW], { isDryRun: true }),
  ).toMatchObject({ createdCount: 1 });
  expect(await readDatabase()).toEqual({});
});

test('refuses a change in the app to the code of an imported item', async () => {
  await runImport('items', [ITEM_ROW]);

  await expect(editItemInApp({ code: 'WV-101' })).rejects.toMatchObject({
    details: { issue: { code: 'codeLocked' } },
  });
});

import {
  callAs,
  callOverHttp,
  expectRefusal,
  readDocument,
  setUpBackend,
} from '../support/backend.js';
import {
  createItem,
  createRequest,
  createStaff,
  ITEM_CONTENT,
} from '../support/fixtures.js';

setUpBackend();

let staff;

beforeEach(async () => {
  staff = await createStaff();
});

function editItem(item, changes) {
  return callAs(staff.warehouse, 'saveStockItem', {
    ...ITEM_CONTENT,
    id: item.id,
    baseVersion: 1,
    ...changes,
  });
}

test('refuses a code that differs from another only in case', async () => {
  await createItem(staff, { code: 'WV-100' });

  await expectRefusal(createItem(staff, { code: 'wv-100' }), { field: 'code' });
});

test('refuses the EAN form of a UPC barcode that another item has', async () => {
  await createItem(staff, { code: 'A', barcode: '036000291452' });

  await expectRefusal(
    createItem(staff, { code: 'B', barcode: '0036000291452' }),
    { field: 'barcode' },
  );
});

test('keeps the leading zeros of a code', async () => {
  expect(await createItem(staff, { code: '007' })).toMatchObject({
    code: '007',
  });
});

test('locks the unit after the first movement', async () => {
  const item = await createItem(staff);

  await expectRefusal(editItem(item, { unit: 'yd' }), {
    issue: { code: 'unitLocked' },
  });
});

test('ignores availableQty in the payload', async () => {
  const item = await createItem(staff, { availableQty: '100' });

  await editItem(item, { availableQty: '999.000' });

  expect(await readDocument(`stockItems/${item.id}`)).toMatchObject({
    availableQty: '100.000',
  });
});

test('accepts an edit that began before a movement', async () => {
  const item = await createItem(staff);
  await callAs(staff.warehouse, 'postMovement', {
    itemId: item.id,
    type: 'out',
    qty: '1',
    unit: 'm',
    reason: 'Sample',
  });

  expect(await editItem(item, { colour: 'Black' })).toMatchObject({
    contentVersion: 2,
  });
});

test('answers a stale baseVersion with HTTP 409 and the server version', async () => {
  const item = await createItem(staff);
  await editItem(item, { colour: 'Black' });

  const response = await callOverHttp(staff.warehouse, 'saveStockItem', {
    ...ITEM_CONTENT,
    id: item.id,
    baseVersion: 1,
  });

  expect(response).toMatchObject({
    status: 409,
    body: { error: { details: { serverDocument: { colour: 'Black' } } } },
  });
});

test('marks an item low when reorderLevel rises to its balance', async () => {
  const item = await createItem(staff, { availableQty: '100' });

  await editItem(item, { reorderLevel: '100' });

  expect(await readDocument(`stockItems/${item.id}`)).toMatchObject({
    isLowStock: true,
  });
});

test('takes an archived item out of low stock', async () => {
  const item = await createItem(staff, { availableQty: '0' });

  await editItem(item, { isArchived: true });

  expect(await readDocument('decisionPoints/low_stock')).toMatchObject({
    count: 0,
  });
});

test('refuses to archive an item with stock', async () => {
  const item = await createItem(staff, { availableQty: '1' });

  await expectRefusal(editItem(item, { isArchived: true }), {
    reason: 'item_has_stock',
  });
});

test('refuses to archive an item on an open request', async () => {
  const item = await createItem(staff, { availableQty: '0' });
  await createRequest(staff, {
    status: 'draft',
    lines: [{ itemId: item.id, qty: '5' }],
  });

  await expectRefusal(editItem(item, { isArchived: true }), {
    reason: 'item_has_open_lines',
  });
});

test('refuses a request for an archived item', async () => {
  const item = await createItem(staff, { availableQty: '0', isArchived: true });

  await expectRefusal(
    createRequest(staff, {
      status: 'draft',
      lines: [{ itemId: item.id, qty: '5' }],
    }),
    { reason: 'item_archived' },
  );
});

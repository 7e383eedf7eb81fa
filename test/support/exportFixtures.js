import { randomUUID } from 'node:crypto';
import { callAs, readDocument } from './backend.js';
import { createItem, createPartner, createStaff } from './fixtures.js';

/** Returns four checks, of which bonding strength decides `result`. */
export function createChecks(result) {
  return [
    { name: 'shade', pass: true, value: '4-5' },
    { name: 'width', pass: true, value: '112' },
    { name: 'bonding_strength', pass: result === 'pass', value: '9.5' },
    { name: 'shrinkage', pass: true, value: null },
  ];
}

export function readExport({ id }) {
  return readDocument(`exports/${id}`);
}

/** Saves `exportOrder` with `changes`, based on its `contentVersion`. */
export function saveExport(user, exportOrder, changes) {
  const { id, contentVersion = 0, customerId, lines } = exportOrder;
  return callAs(user, 'saveExport', {
    id,
    baseVersion: contentVersion,
    customerId,
    lines,
    destination: 'LK',
    shipDate: '2027-03-10',
    ...changes,
  });
}

/** Records a QC `result` for the lines of `exportOrder`, and returns the record's id. */
export async function recordQc(user, exportOrder, result, overrides) {
  const { id } = await callAs(user, 'createQcRecord', {
    id: randomUUID(),
    exportId: exportOrder.id,
    inspectedLines: exportOrder.lines,
    checks: createChecks(result),
    photoUrls: [],
    ...overrides,
  });
  return id;
}

/** Creates an export of `staff.sales` in `stage`: a status, or `awaiting_review`. */
export async function createExport(staff, { lines, stage }) {
  const customer = await createPartner(staff.sales, {
    name: 'Lanka Shirtmakers',
    country: 'LK',
  });
  const exportOrder = { id: randomUUID(), customerId: customer.id, lines };
  const exportId = exportOrder.id;
  await saveExport(staff.sales, exportOrder);
  if (stage !== 'draft') {
    await callAs(staff.sales, 'submitExport', { exportId });
  }
  if (stage === 'qc_failed') {
    await recordQc(staff.warehouse, exportOrder, 'fail');
  }
  if (stage === 'awaiting_review') {
    await recordQc(staff.warehouse, exportOrder, 'pass');
  }
  if (stage === 'qc_passed' || stage === 'shipped') {
    const qcRecordId = await recordQc(staff.warehouse, exportOrder, 'pass');
    await callAs(staff.manager, 'approveQc', { qcRecordId });
  }
  if (stage === 'shipped') {
    await callAs(staff.warehouse, 'shipExport', { exportId });
  }
  return readExport(exportOrder);
}

/** Creates staff, an item with 100 m, and an export in `stage` for `qty` of it. */
export async function createExportScenario(stage, { qty = '30' } = {}) {
  const staff = await createStaff();
  const item = await createItem(staff);
  const lines = [{ itemId: item.id, qty }];
  const exportOrder = await createExport(staff, { stage, lines });
  return {
    ...staff,
    staff,
    item,
    exportOrder,
    exportId: exportOrder.id,
    qcRecordId: exportOrder.latestQcRecordId,
  };
}

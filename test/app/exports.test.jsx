import { screen } from '@testing-library/react-native';
import {
  adminServices,
  callOverHttp,
  readCollection,
  readDocument,
  setUpBackend,
} from '../support/backend.js';
import {
  openExport,
  openExportList,
  passChecks,
} from '../support/exportActions.js';
import { createExportScenario, readExport } from '../support/exportFixtures.js';
import { createItem, createPartner, createStaff } from '../support/fixtures.js';
import { expectText, fillField, pressButton } from '../support/userActions.js';

setUpBackend();

test('acceptance check 7: a failed export ships only after a pass is approved', async () => {
  const { warehouse, manager, item, exportOrder, exportId } =
    await createExportScenario('qc_failed');
  await openExport(warehouse);
  await expectText('QC failed. Can’t ship without a new pass.');
  expect(screen.getByRole('button', { name: 'Ship' })).toBeDisabled();
  const { body } = await callOverHttp(warehouse, 'shipExport', { exportId });
  expect(body.error.details.reason).toBe('qc_pass_required');

  await pressButton('Record QC');
  await passChecks();
  await pressButton('Submit QC result');
  await expectText('Can’t ship until the QC pass is approved.');
  await openExport(manager);
  await pressButton('Approve');
  await pressButton('Ship');
  await pressButton('Ship now');

  await expectText('Shipped');
  expect((await readExport(exportOrder)).status).toBe('shipped');
  expect((await readDocument(`stockItems/${item.id}`)).availableQty).toBe(
    '70.000',
  );
});

test('syncs an export that was created and sent to QC offline', async () => {
  const staff = await createStaff();
  await createItem(staff);
  await createPartner(staff.sales, {
    name: 'Lanka Shirtmakers',
    country: 'LK',
  });
  const phone = await openExportList(staff.sales);
  phone.setHasNetwork(false);

  await pressButton('New export');
  await pressButton('Customer');
  await pressButton(/Lanka Shirtmakers/);
  await pressButton('Add item');
  await pressButton(/Woven fusible/);
  await fillField('Quantity of WV-100', '12,5');
  await pressButton('Save export');
  await pressButton('Send to QC');
  await expectText('QC pending');
  phone.setHasNetwork(true);

  await expectText(/^Export EX-\d{4}-00001$/);
  expect(await readCollection('exports')).toMatchObject([
    { status: 'qc_pending', destination: 'LK', lines: [{ qty: '12.500' }] },
  ]);
});

test('rejects a QC pass with a reason', async () => {
  const { manager } = await createExportScenario('awaiting_review');
  await openExport(manager);

  await pressButton('Reject');
  await fillField('Reason', 'Only one roll was tested');
  await pressButton('Reject QC result');

  await expectText('Rejected by Test manager');
  await expectText('Only one roll was tested');
});

test('shows the shortfall when stock does not cover a shipment', async () => {
  const { warehouse } = await createExportScenario('qc_passed', { qty: '130' });
  await openExport(warehouse);

  await pressButton('Ship');
  await pressButton('Ship now');

  await expectText('Insufficient stock');
  await expectText('30 m');
});

test('disables shipping offline and says why', async () => {
  const { warehouse } = await createExportScenario('qc_passed');
  const phone = await openExport(warehouse);

  phone.setHasNetwork(false);

  await expectText('Shipping needs a connection.');
  expect(screen.getByRole('button', { name: 'Ship' })).toBeDisabled();
});

test('archives an export after confirmation', async () => {
  const { sales, exportOrder } = await createExportScenario('qc_failed');
  await openExport(sales);

  await pressButton('Archive export');
  await pressButton('Archive');

  await expectText('Archived by Test sales');
  expect((await readExport(exportOrder)).isArchived).toBe(true);
});

test('shows a QC record that is older than the cache window', async () => {
  const { sales, qcRecordId } = await createExportScenario('shipped');
  await adminServices.database
    .doc(`qcRecords/${qcRecordId}`)
    .update({ updatedAt: new Date('2020-01-01') });

  await openExport(sales);

  await expectText('Grade 4-5');
});

import { fireEvent, screen } from '@testing-library/react-native';
import { createFakePhone } from '../fakes/createFakePhone.jsx';
import {
  callAs,
  readCollection,
  readDocument,
  setUpBackend,
} from '../support/backend.js';
import { createItem, createStaff } from '../support/fixtures.js';
import { launchAppAs } from '../support/renderApp.jsx';
import {
  expectText,
  fillField,
  pressButton,
  selectTab,
} from '../support/userActions.js';

setUpBackend();

async function openStockTab({
  role = 'warehouse',
  phone = createFakePhone(),
} = {}) {
  const staff = await createStaff();
  const item = await createItem(staff, {
    availableQty: '100',
    barcode: '036000291452',
  });
  await launchAppAs(staff[role], phone);
  await selectTab('Stock');
  return { staff, item, phone };
}

async function fillMovementForm(type, qty) {
  await pressButton(/Woven fusible/);
  await pressButton('Record movement');
  await selectTab(type);
  await fillField('Quantity', qty);
  await fillField('Reason', 'Test reason');
}

test('acceptance check 2: an out of 120 m from 100 m is refused', async () => {
  const { item } = await openStockTab();
  await fillMovementForm('Out', '120');

  await pressButton('Save movement');

  await expectText('Insufficient stock');
  expect(await readDocument(`stockItems/${item.id}`)).toMatchObject({
    availableQty: '100.000',
  });
});

test('posts a decrease as a negative adjustment', async () => {
  await openStockTab();
  await fillMovementForm('Adjust', '12,5');
  await selectTab('Decrease');

  await pressButton('Save movement');

  await expectText('87.5 m left');
});

test('posts one movement when Save is tapped twice', async () => {
  await openStockTab();
  await fillMovementForm('In', '50');
  const saveButton = screen.getByRole('button', { name: 'Save movement' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await expectText('150 m left');
  expect(await readCollection('stockMovements')).toHaveLength(2);
});

test('asks before discarding a changed form', async () => {
  await openStockTab();
  await fillMovementForm('In', '50');

  await pressButton('Cancel');

  await expectText('Discard your changes?');
});

test('shows a movement from another phone without a refresh', async () => {
  const { staff, item } = await openStockTab();

  await callAs(staff.manager, 'postMovement', {
    itemId: item.id,
    type: 'out',
    qty: '25',
    unit: 'm',
    reason: 'Sample',
  });

  await expectText('75 m');
});

test('shows a duplicate code at its field', async () => {
  await openStockTab();
  await pressButton('Add item');
  await fillField('Code', 'wv-100');
  await fillField('Description', 'Another fusible');
  await fillField('Width', '90');
  await fillField('Colour', 'Black');

  await pressButton('Save item');

  await expectText('Another item already has this code.');
});

test('opens a scanned item once, offline', async () => {
  const { phone } = await openStockTab();
  phone.setHasNetwork(false);
  await pressButton('Scan roll');
  const { onScan } = (await screen.findByLabelText('Barcode camera')).props;

  onScan('0036000291452\n');
  onScan('0036000291452\n');

  await expectText('Scan next');
  await pressButton('Back');
  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
});

test('offers to add an item for an unknown barcode', async () => {
  await openStockTab();
  await pressButton('Scan roll');

  fireEvent(
    await screen.findByLabelText('Barcode camera'),
    'scan',
    '4006381333931',
  );
  await pressButton('Add as a new item');

  expect(await screen.findByDisplayValue('4006381333931')).toBeOnTheScreen();
});

test('finds an item by its typed code when the camera is denied', async () => {
  const phone = createFakePhone();
  phone.services.camera.requestPermission.mockResolvedValue('denied');
  await openStockTab({ phone });
  await pressButton('Scan roll');
  await expectText('Camera access is off');

  await fillField('Or type the code', 'wv-100');
  await pressButton('Find');

  await expectText('Scan next');
});

test('gives sales no way to record a movement', async () => {
  await openStockTab({ role: 'sales' });

  await pressButton(/Woven fusible/);

  await expectText('Scan next');
  expect(screen.queryByRole('button', { name: 'Record movement' })).toBeNull();
});

import { fireEvent, screen } from '@testing-library/react-native';
import {
  DEFAULT_TIME_ZONE,
  getDateInZone,
  getInstantInZone,
} from '#domain/time.js';
import { createFakeMediaStore } from '../fakes/createFakeMediaStore.js';
import { createFakePhone } from '../fakes/createFakePhone.jsx';
import {
  callOverHttp,
  readDocument,
  setUpBackend,
} from '../support/backend.js';
import {
  createDispatchedChallan,
  createRequest,
  createRequestScenario,
} from '../support/fixtures.js';
import { launchAppAs } from '../support/renderApp.jsx';
import {
  expectText,
  fillField,
  pressButton,
  selectTab,
} from '../support/userActions.js';

setUpBackend();

function getTodaySlot(hour) {
  return getInstantInZone(
    getDateInZone(Date.now(), DEFAULT_TIME_ZONE),
    hour,
    DEFAULT_TIME_ZONE,
  );
}

async function openRequest(user) {
  await launchAppAs(user);
  await selectTab('Logistics');
  await pressButton(/Delta Garments/);
}

async function openDeliveryForm(phone) {
  const { warehouse, request } = await createRequestScenario('scheduled');
  const challan = await createDispatchedChallan(warehouse, request);
  await launchAppAs(warehouse, phone);
  await selectTab('Logistics');
  await selectTab('Challans');
  await pressButton(/Delta Garments/);
  await pressButton('Mark delivered');
  await fillField('Received by', 'Imran Hossain');
  return challan;
}

test('acceptance check 4: a rejection is blocked until it has a reason', async () => {
  const { manager, request } = await createRequestScenario('submitted');
  await openRequest(manager);
  await pressButton('Reject');

  await pressButton('Reject request');
  await expectText('This is required.');
  expect(await readDocument(`deliveryRequests/${request.id}`)).toMatchObject({
    status: 'submitted',
  });

  await fillField('Reason', 'Credit limit reached');
  await pressButton('Reject request');
  await expectText('Rejected');
  expect(await readDocument(`deliveryRequests/${request.id}`)).toMatchObject({
    status: 'rejected',
    rejectReason: 'Credit limit reached',
  });
});

test('acceptance check 5: sales has no Approve button, and the API answers 403', async () => {
  const { sales, request } = await createRequestScenario('submitted');
  await openRequest(sales);
  await expectText('Waiting for a manager’s approval');

  const { status } = await callOverHttp(sales, 'approveRequest', {
    requestId: request.id,
  });

  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  expect(status).toBe(403);
});

test('acceptance check 6: dispatch lowers the stock and marks the request dispatched', async () => {
  const { warehouse } = await createRequestScenario('scheduled', {
    qty: '30',
    slotStart: getTodaySlot(10),
  });
  await openRequest(warehouse);
  await pressButton('Create challan');
  await fillField('Driver', 'Jamal Uddin');
  await pressButton('Save challan');

  await pressButton('Dispatch');
  await pressButton('Dispatch now');

  await expectText(/^Challan CH-\d{4}-00001$/);
  await pressButton('Back');
  await expectText(/^Request DR-/);
  await expectText('Dispatched');
  await pressButton('Back');
  await selectTab('Stock');
  await expectText('70 m');
});

test('shows a challan quantity above the requested one at its field', async () => {
  const { warehouse } = await createRequestScenario('scheduled', { qty: '30' });
  await openRequest(warehouse);
  await pressButton('Create challan');
  await fillField('Driver', 'Jamal Uddin');

  await fillField('Quantity of WV-100', '31');
  await pressButton('Save challan');

  await expectText('Only 30 was requested.');
});

test('changes a slot with the time picker', async () => {
  const { warehouse, request } = await createRequestScenario('scheduled', {
    slotStart: getTodaySlot(10),
  });
  await launchAppAs(warehouse);
  await selectTab('Logistics');
  await selectTab('Schedule');
  await pressButton(/^Change the slot/);

  await pressButton('Time');
  fireEvent(await screen.findByLabelText('Hour picker'), 'confirm', 14);
  await pressButton('Save slot');

  await expectText('Delivery scheduled');
  expect(await readDocument(`deliveryRequests/${request.id}`)).toMatchObject({
    slotStart: getTodaySlot(14),
  });
});

test('shows the fourth delivery of a slot on demand', async () => {
  const slotStart = getTodaySlot(10);
  const { staff, request } = await createRequestScenario('scheduled', {
    slotStart,
  });
  for (let requestCount = 1; requestCount < 4; requestCount += 1) {
    await createRequest(staff, request);
  }
  await launchAppAs(staff.warehouse);
  await selectTab('Logistics');
  await selectTab('Schedule');

  await pressButton('Show 1 more');

  expect(
    screen.getAllByRole('button', { name: /^Change the slot/ }),
  ).toHaveLength(4);
});

test('marks a challan delivered with the receiver and an uploaded photo', async () => {
  const challan = await openDeliveryForm();

  await pressButton('Take photo');
  await screen.findByLabelText('Proof of delivery photo');
  await pressButton('Confirm delivery');

  await expectText('Delivered');
  expect(await readDocument(`challans/${challan.id}`)).toMatchObject({
    receiverName: 'Imran Hossain',
    proofPhotoUrl: expect.stringMatching(/^media:\/\//),
  });
});

test('requires a photo as proof of delivery', async () => {
  await openDeliveryForm();

  await pressButton('Confirm delivery');

  await expectText('Add a photo.');
});

test('keeps the delivery form open with its input when the upload fails', async () => {
  const mediaStore = createFakeMediaStore();
  mediaStore.isFailing = true;
  await openDeliveryForm(createFakePhone({ mediaStore }));
  await pressButton('Take photo');
  await screen.findByLabelText('Proof of delivery photo');

  await pressButton('Confirm delivery');

  await expectText('No connection. Check your signal and try again.');
  expect(screen.getByLabelText('Received by')).toHaveDisplayValue(
    'Imran Hossain',
  );
});

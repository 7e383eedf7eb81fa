import { addHours } from '#domain/time.js';
import { callAs, setUpBackend } from '../support/backend.js';
import { createItem, createStaff } from '../support/fixtures.js';
import { launchApp, launchAppAs } from '../support/renderApp.jsx';
import { expectText, pressButton, selectTab } from '../support/userActions.js';

setUpBackend();

/** Receives 160 m 40 days ago, then issues `outCount` times 1 m 10 days ago. */
async function createLedger(outCount) {
  const staff = await createStaff();
  const { id: itemId } = await createItem(staff, { availableQty: '0' });
  const postMovement = (type, qty, ageDays) =>
    callAs(
      staff.warehouse,
      'postMovement',
      { itemId, type, qty, unit: 'm', reason: 'Production' },
      addHours(Date.now(), -24 * ageDays),
    );
  await postMovement('in', '160', 40);
  for (let outIndex = 0; outIndex < outCount; outIndex += 1) {
    await postMovement('out', '1', 10);
  }
  return staff;
}

async function openItem() {
  await selectTab('Stock');
  await pressButton(/WV-100/);
}

test('computes the trend from more than one page of movements', async () => {
  const { warehouse } = await createLedger(60);
  await launchAppAs(warehouse);

  await openItem();

  await expectText('50 days at 2 m a day');
});

test('shows a viewed trend after an offline restart', async () => {
  const { warehouse } = await createLedger(3);
  const phone = await launchAppAs(warehouse);
  await openItem();
  await expectText('Days of cover');

  phone.setHasNetwork(false);
  await launchApp(phone);
  await openItem();

  await expectText('1,570 days at 0.1 m a day');
});

test('shows an unviewed trend only once the connection returns', async () => {
  const { warehouse } = await createLedger(0);
  const phone = await launchAppAs(warehouse);
  await selectTab('Stock');
  await expectText('160 m');
  phone.setHasNetwork(false);

  await openItem();
  await expectText(/^The chart needs a connection/);

  phone.setHasNetwork(true);
  await expectText('No recent usage');
});

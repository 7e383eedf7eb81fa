import { screen } from '@testing-library/react-native';
import {
  readDocument,
  setUpBackend,
  writeDocument,
} from '../support/backend.js';
import {
  launchWarehouseApp,
  openItem,
  queueMovement,
  saveMovement,
} from '../support/faultScenarios.js';
import { createItem } from '../support/fixtures.js';
import { closeApp } from '../support/renderApp.jsx';
import {
  expectNoText,
  expectText,
  fillField,
  pressButton,
  selectTab,
} from '../support/userActions.js';

const FIVE_DAYS_MS = 5 * 86_400_000;

setUpBackend();

async function editItem(label, text) {
  await pressButton('Edit item');
  await fillField(label, text);
  await pressButton('Save item');
  await expectNoText('Save item');
}

/** Queues a decrease of 80 m, which the server refuses because only 50 m are left by then. */
async function showRefusedAdjustment() {
  const app = await launchWarehouseApp();
  await queueMovement(app, 'Decrease', '80');
  await writeDocument(app.itemPath, { availableQty: '50.000' });
  app.setHasNetwork(true);
  await selectTab('More');
  await expectText(
    'Insufficient stock of WV-100: 80 m needed, 50 m available.',
  );
  await expectText('Not sent');
  return app;
}

describe('five days later', () => {
  const getRealTime = Date.now;
  afterEach(() => {
    Date.now = getRealTime;
  });

  test('opens a list and a detail from the cache after a cold start offline', async () => {
    const app = await launchWarehouseApp();
    await closeApp();
    app.setHasNetwork(false);
    Date.now = () => getRealTime() + FIVE_DAYS_MS;

    await app.restartApp();
    await openItem();

    await expectText('Record movement');
    await expectText(/^Offline – last synced .+, \d\d:\d\d$/);
  });
});

test('opens on a hanging connection before it gives up, and then counts as offline', async () => {
  const app = await launchWarehouseApp();
  await closeApp();
  app.proxy.setFault('hanging');

  await app.restartApp();
  await expectText('Needs attention');

  expect(screen.queryAllByText(/^Offline/)).toHaveLength(0);
  await openItem();
  await pressButton('Record movement');
  await selectTab('Out');
  await expectText('Stock out needs a connection.');
});

test('posts a stock out once when its response is lost and it is entered again after a restart', async () => {
  const app = await launchWarehouseApp();
  app.proxy.setFault('lostResponse', ['functions']);
  await saveMovement('Out', '30');
  // The preview deducts 30 m from the new balance, so the server has posted the first try.
  await expectText('40 m');
  await closeApp();
  app.proxy.setFault('none');
  await app.restartApp();
  await selectTab('More');
  await expectText('Not confirmed');

  await saveMovement('Out', '30');

  await expectText('Movement recorded');
  expect((await readDocument(app.itemPath)).availableQty).toBe('70.000');
});

test('shows a conflict across a restart, until it is acknowledged', async () => {
  const app = await launchWarehouseApp();
  app.setHasNetwork(false);
  await openItem();
  await editItem('Colour', 'Ivory');
  await writeDocument(app.itemPath, { colour: 'Charcoal' });
  app.setHasNetwork(true);
  await expectText('This record has changed');

  app.setHasNetwork(false);
  await app.restartApp();
  await expectText('Ivory');
  await expectText('Charcoal');
  await pressButton('OK, keep server version');

  await expectNoText('This record has changed');
  expect(app.getStorageKeys('queue/')).toEqual([]);
});

test('sends a change that was not sent when Retry is pressed', async () => {
  const { itemPath } = await showRefusedAdjustment();
  await writeDocument(itemPath, { availableQty: '90.000' });

  await pressButton('Retry');

  await expectText('Saved on the server');
  expect((await readDocument(itemPath)).availableQty).toBe('10.000');
});

test('removes a change that was not sent when Discard is confirmed', async () => {
  const app = await showRefusedAdjustment();
  await pressButton('See all');

  await pressButton('Discard');
  await pressButton('Discard change');

  await expectText('Everything is sent');
  expect(app.getStorageKeys('queue/')).toEqual([]);
});

test('says which change a waiting one is behind', async () => {
  const app = await launchWarehouseApp();
  app.setHasNetwork(false);
  await openItem();
  await editItem('Code', 'WV-200');
  await editItem('Colour', 'Ivory');
  await pressButton('Back');
  await createItem(app, { code: 'WV-200' });

  app.setHasNetwork(true);
  await selectTab('More');

  await expectText(
    'Waiting for “Item edited: Woven fusible”, which was not sent.',
  );
});

test('reports a full disk in the form, and keeps what was typed', async () => {
  const app = await launchWarehouseApp();
  app.setHasNetwork(false);
  app.phone.services.storage.isFull = true;

  await saveMovement('In', '50');

  await expectText(/^Not saved: this phone’s storage is full/);
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('50');
});

import { setLogLevel } from 'firebase/firestore';
import { createFakePhone } from '../fakes/createFakePhone.jsx';
import { createUser } from './backend.js';
import { createItem } from './fixtures.js';
import { launchApp, launchAppAs } from './renderApp.jsx';
import { startFaultProxy } from './startFaultProxy.js';
import {
  expectNoText,
  expectText,
  fillField,
  pressButton,
  selectTab,
} from './userActions.js';

// The SDK logs each failed connection.
setLogLevel('silent');

/** Logs a warehouse user in behind a fault proxy, in a company with one item of 100 m. */
export async function launchWarehouseApp() {
  const warehouse = await createUser('warehouse');
  const item = await createItem({ warehouse });
  const proxy = await startFaultProxy();
  const phone = await launchAppAs(warehouse, createFakePhone(), proxy.settings);
  return {
    warehouse,
    item,
    itemPath: `stockItems/${item.id}`,
    proxy,
    phone,
    restartApp: () => launchApp(phone, proxy.settings),
    setHasNetwork(hasNetwork) {
      proxy.setFault(hasNetwork ? 'none' : 'disconnected');
      phone.setHasNetwork(hasNetwork);
    },
    getStorageKeys: prefix =>
      [...phone.services.storage.valuesByKey.keys()].filter(key =>
        key.startsWith(prefix),
      ),
  };
}

export async function openItem() {
  await selectTab('Stock');
  await pressButton(/Woven fusible/);
}

/** Saves a movement of the item. `type` is In, Out, or Decrease for an adjustment. */
export async function saveMovement(type, quantity) {
  await openItem();
  await pressButton('Record movement');
  if (type === 'Decrease') {
    await selectTab('Adjust');
  }
  await selectTab(type);
  await fillField('Quantity', quantity);
  await fillField('Reason', 'Counted');
  await pressButton('Save movement');
}

/** Takes `app` offline, queues a movement, and returns to the tabs. */
export async function queueMovement(app, type, quantity) {
  app.setHasNetwork(false);
  await saveMovement(type, quantity);
  await expectText('Pending');
  await expectNoText('Stock movement');
  await pressButton('Back');
}

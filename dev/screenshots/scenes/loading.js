import {
  interceptEmulators,
  readProfile,
  restartWithDocuments,
  restartWithStorage,
} from '../phoneStorage.js';

/** A scene that selects `tabNames` in turn, with an empty cache and a server that does not answer. */
function createFirstLoadScene(name, tabNames, deviceState = {}) {
  return {
    name: `loading-${name}`,
    login: 'sales',
    async showScreen(phone) {
      const profile = await readProfile(phone);
      await interceptEmulators(phone);
      await phone.setDeviceState({ isOffline: true });
      await restartWithStorage(phone, {
        'session/profile': JSON.stringify({ ...profile, accessVersion: 0 }),
      });
      for (const tabName of tabNames) {
        await phone.selectTab(tabName);
      }
      await phone.setDeviceState(deviceState);
    },
  };
}

/** A scene that follows a link to a request that does not exist, after `prepare(phone)`. */
function createMissingRecordScene(name, expectedText, prepare) {
  return {
    name: `loading-${name}`,
    login: 'sales',
    async showScreen(phone) {
      await restartWithDocuments(phone, {
        deliveryRequests: requests =>
          requests.map(request => ({ ...request, parentRequestId: 'deleted' })),
      });
      await phone.selectTab('Logistics');
      await phone.openRow(/Delta Garments Submitted/);
      await prepare?.(phone);
      await phone.pressButton('Open request');
      await phone.waitForText(expectedText);
    },
  };
}

export default [
  createFirstLoadScene('stock', ['Stock']),
  createFirstLoadScene('stock-offline', ['Stock'], { isOffline: true }),
  createFirstLoadScene('schedule', ['Logistics', 'Schedule']),
  createMissingRecordScene('record', 'Request', interceptEmulators),
  createMissingRecordScene('record-deleted', 'This record was deleted'),
  createMissingRecordScene('record-offline', 'Couldn’t load this', phone =>
    phone.setDeviceState({ isOffline: true }),
  ),
];

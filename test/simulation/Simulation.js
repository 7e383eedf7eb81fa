import { callAs, createUser } from '../support/backend.js';
import { createItem, ITEM_CONTENT } from '../support/fixtures.js';
import { createRandom } from './createRandom.js';
import { RESERVED_ITEM_CODE } from './entries.js';
import { SimulatedPhone } from './SimulatedPhone.js';
import { SimulatedServer } from './SimulatedServer.js';

const PHONE_COUNT = 2;
const ACTION_WEIGHTS = {
  submitEntry: 24,
  submitEntryOnFullDisk: 1,
  transmitRequest: 48,
  receiveSnapshot: 6,
  resolveOperation: 10,
  repeatUnconfirmedEntry: 3,
  changeConnection: 4,
  restartApp: 2,
  switchUser: 2,
};
const FAULT_WEIGHTS = {
  none: 7,
  droppedRequest: 1,
  lostResponse: 1,
  timeout: 1,
};

/** Drives shared phones through random entries and faults. A seed always gives the same run. */
export class Simulation {
  server = new SimulatedServer();
  phones = [];
  userIdsByEntryId = new Map();
  // The entries that a user saw refused and then gave up, discarded or corrected.
  refusalReasonsByEntryId = new Map();
  eventCounts = {};
  #stepCount = 0;

  constructor(seed) {
    this.random = createRandom(seed);
  }

  countEvent(name) {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1;
  }

  /** Submits `entryCount` entries, then lets every user empty their queue over a sound network. */
  async runEntries(entryCount) {
    await this.#createCompany();
    while (this.userIdsByEntryId.size < entryCount) {
      await this.#runStep(this.random.chooseElement(this.phones));
    }
    for (const phone of this.phones) {
      for (const user of phone.users) {
        await phone.launchApp({ user });
        await phone.drainQueue();
      }
    }
  }

  async closeConnections() {
    await Promise.all(this.phones.map(phone => phone.closeApp()));
    await this.server.closeConnections();
  }

  async #createCompany() {
    const warehouse = await createUser('warehouse');
    await createItem(
      { warehouse },
      { code: RESERVED_ITEM_CODE, availableQty: '0' },
    );
    const { documents } = await callAs(warehouse, 'saveStockItem', {
      ...ITEM_CONTENT,
      id: 'base-item',
      baseVersion: 0,
    });
    this.server.documentsByPath = new Map(Object.entries(documents));

    while (this.phones.length < PHONE_COUNT) {
      const users = [await createUser('manager'), await createUser('manager')];
      await Promise.all(users.map(user => this.server.connectUser(user)));
      const phone = new SimulatedPhone(this, users);
      this.phones.push(phone);
      await phone.launchApp({ user: users[0] });
    }
  }

  async #runStep(phone) {
    const { random } = this;
    this.#stepCount += 1;
    const stepId = `step-${String(this.#stepCount).padStart(7, '0')}`;
    const actions = {
      submitEntry: () => phone.submitEntry(stepId),
      async submitEntryOnFullDisk() {
        phone.storage.isFull = true;
        await phone.submitEntry(stepId);
        phone.storage.isFull = false;
      },
      transmitRequest: () =>
        phone.transmitRequest(random.chooseWeightedKey(FAULT_WEIGHTS)),
      receiveSnapshot: () => phone.receiveSnapshot(),
      resolveOperation: () =>
        phone.resolveOperation({ isRetryPreferred: random.drawBoolean(0.4) }),
      repeatUnconfirmedEntry: () => phone.repeatUnconfirmedEntry(stepId),
      changeConnection: () => phone.setOnline(random.drawBoolean(0.6)),
      restartApp: () => phone.launchApp({ isSlow: random.drawBoolean(0.4) }),
      switchUser: () => phone.switchUser(),
    };
    const actionName = random.chooseWeightedKey(ACTION_WEIGHTS);
    this.countEvent(actionName);
    await actions[actionName]();
    await phone.waitUntilIdle();
  }
}

import { setImmediate, setTimeout } from 'node:timers/promises';
import { isRefused } from '../../src/services/sync/pendingOperation.js';
import { createConnectionError } from '../../src/utils/timeout.js';
import { createMemoryStorage } from '../fakes/createMemoryStorage.js';
import { openLocalData } from '../support/openLocalData.js';
import {
  createMovementRequest,
  createRandomEntry,
  getEntryId,
} from './entries.js';

// A wait ends at once or never, so the machine's speed does not change a run.
const IMMEDIATE_TIMEOUT_MS = 1;
const UNREACHED_TIMEOUT_MS = 3_600_000;
// Entries go to the newest documents only, so that edits collide.
const ACTIVE_DOCUMENT_COUNT = 3;

/** A shared phone and its users. A request stays in transit until `transmitRequest` is called. */
export class SimulatedPhone {
  storage = createMemoryStorage();
  #simulation;
  #user;
  #data;
  #isOnline;
  #timeoutMs;
  #request = null;
  #lateRequests = [];
  // The stock out in a form that is still open under "Not confirmed".
  #openFormBody = null;

  constructor(simulation, users) {
    this.#simulation = simulation;
    this.users = users;
  }

  /** Ends the running app, whose request may still reach the server, and starts it as `user`. */
  async launchApp({ user = this.#user, isSlow = false }) {
    await this.closeApp();
    await setImmediate();
    await this.transmitRequest('timeout');
    this.#user = user;
    this.#openFormBody = null;
    this.#timeoutMs = isSlow ? IMMEDIATE_TIMEOUT_MS : UNREACHED_TIMEOUT_MS;
    this.#data = await openLocalData({
      storage: this.storage,
      user,
      timeoutMs: this.#timeoutMs,
      sendOperation: operation =>
        new Promise((resolve, reject) => {
          this.#request = { user, operation, resolve, reject };
        }),
    });
    await this.receiveSnapshot();
    this.setOnline(true);
  }

  switchUser() {
    return this.launchApp({
      user: this.users.find(user => user !== this.#user),
    });
  }

  closeApp() {
    return this.#data?.queue.close();
  }

  setOnline(isOnline) {
    this.#isOnline = isOnline;
    this.#data.queue.setOnline(isOnline);
  }

  receiveSnapshot() {
    return this.#data.storeDocuments(
      Object.fromEntries(this.#simulation.server.documentsByPath),
    );
  }

  /** Lets the queue finish its work, and skips its backoff. */
  async waitUntilIdle() {
    await setImmediate();
    this.setOnline(this.#isOnline);
    if (this.#timeoutMs === IMMEDIATE_TIMEOUT_MS) {
      await setTimeout(IMMEDIATE_TIMEOUT_MS);
    }
    await setImmediate();
  }

  /** `fault` is none, droppedRequest, lostResponse, or timeout, after which the request arrives late. */
  async transmitRequest(fault) {
    const request = this.#request;
    if (!request) {
      return;
    }
    this.#request = null;
    this.#simulation.countEvent(`request.${fault}`);
    let answer = { error: createConnectionError(`Simulated ${fault}.`) };
    if (fault === 'timeout') {
      this.#lateRequests.push(request);
    } else if (fault === 'lostResponse') {
      await this.#executeRequest(request);
    } else if (fault === 'none') {
      answer = await this.#executeRequest(request);
    }
    if (answer.error) {
      request.reject(answer.error);
    } else {
      request.resolve(answer.response);
    }
  }

  async submitEntry(entryId) {
    const { store, getDocuments } = this.#data;
    const request = createRandomEntry({
      entryId,
      random: this.#simulation.random,
      user: this.#user,
      items: getDocuments('stockItems').slice(-ACTIVE_DOCUMENT_COUNT),
      partners: getDocuments('partners')
        .filter(partner => partner.ownerId === this.#user.id)
        .slice(-ACTIVE_DOCUMENT_COUNT),
    });
    this.#simulation.userIdsByEntryId.set(entryId, this.#user.id);
    const earlierEdits = store.getDocumentOperations(request.documentPath);
    this.#enqueueRequest(request);
    if (earlierEdits[0]?.status === 'notSent' && !this.storage.isFull) {
      this.#recordRefusals(earlierEdits, 'corrected');
    }
    await setImmediate();
  }

  /** Saves the open form again, or types a listed unconfirmed stock out into a new one. */
  repeatUnconfirmedEntry(operationId) {
    const body =
      this.#openFormBody ??
      this.#data.store
        .getOperations()
        .find(({ status }) => status === 'unconfirmed')?.body;
    this.#openFormBody = null;
    if (body) {
      this.#simulation.countEvent('secondTry');
      this.#enqueueRequest(createMovementRequest(operationId, body));
    }
  }

  /** Taps Confirm now, Retry or Discard on the first operation that offers one. */
  async resolveOperation({ isRetryPreferred }) {
    const { store, queue } = this.#data;
    const operation = store
      .getOperations()
      .find(({ status }) => status !== 'pending');
    if (!operation) {
      return;
    }
    const { id, status, method } = operation;
    this.#openFormBody = null;
    this.#simulation.countEvent(`${status}.${method}`);
    if (!isRefused(operation) || (status === 'notSent' && isRetryPreferred)) {
      queue
        .retryOperation(id)
        .catch(() => this.#simulation.countEvent('failedRetry'));
    } else {
      this.#recordRefusals(
        [operation, ...store.getDependents(id)],
        'discarded',
      );
      await queue.discardOperation(id);
    }
  }

  async drainQueue() {
    await this.waitUntilIdle();
    while (this.#data.store.getOperations().length > 0) {
      if (this.#request) {
        await this.transmitRequest('none');
      } else {
        await this.resolveOperation({ isRetryPreferred: false });
      }
      await this.waitUntilIdle();
    }
  }

  async #executeRequest({ user, operation }) {
    const { server } = this.#simulation;
    for (const lateRequest of this.#lateRequests.splice(0)) {
      await server.executeOperation(lateRequest.user, lateRequest.operation);
    }
    return server.executeOperation(user, operation);
  }

  #enqueueRequest(request) {
    const { store, queue } = this.#data;
    const entryId = getEntryId(request.body);
    queue.enqueueOperation(request).catch(error => {
      const isStillListed = store
        .getOperations()
        .some(({ body }) => getEntryId(body) === entryId);
      if (!isStillListed) {
        this.#recordRefusals([request], error.details.reason);
      } else if (error.details.reason === 'not_confirmed') {
        this.#openFormBody = request.body;
      }
    });
  }

  #recordRefusals(operations, reason) {
    for (const { body } of operations) {
      this.#simulation.refusalReasonsByEntryId.set(getEntryId(body), reason);
    }
  }
}

import { signInClient } from '../../dev/signInClient.js';
import { sendOperation } from '../../src/services/sync/sendOperation.js';
import { callAs, readDocument } from '../support/backend.js';
import { getEntryId } from './entries.js';

/** Runs operations through the real handlers and rules, and records which edits took effect. */
export class SimulatedServer {
  documentsByPath = new Map();
  appliedEditIds = [];
  #clientsByUserId = new Map();

  async connectUser(user) {
    this.#clientsByUserId.set(user.id, await signInClient(user));
  }

  async closeConnections() {
    for (const firebase of this.#clientsByUserId.values()) {
      await firebase.closeConnections();
    }
  }

  /** Resolves with `{ response }` or `{ error }`. */
  async executeOperation(user, operation) {
    const { id, method, path, body, documentPath } = operation;
    const request =
      method === 'set'
        ? sendOperation(this.#clientsByUserId.get(user.id), user.id, operation)
        : callAs(user, path, { ...body, operationId: id });
    const answer = await request.then(
      response => ({ response }),
      error => ({ error }),
    );
    if (path !== 'postMovement') {
      await this.observeDocument(documentPath);
    }
    return answer;
  }

  // An edit leaves no ledger row, so the database is read after every request that could apply one.
  async observeDocument(path) {
    const previousDocument = this.documentsByPath.get(path);
    const document = await readDocument(path);
    if (!document) {
      return;
    }
    this.documentsByPath.set(path, document);
    if (document.contentVersion !== previousDocument?.contentVersion) {
      this.appliedEditIds.push(getEntryId(document));
    }
  }
}

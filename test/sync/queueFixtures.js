import { setImmediate } from 'node:timers/promises';
import {
  createPreconditionError,
  OperationError,
} from '#domain/OperationError.js';
import { createMemoryStorage } from '../fakes/createMemoryStorage.js';
import { openLocalData } from '../support/openLocalData.js';

export const USER = { id: 'farhana', role: 'manager', accessVersion: 1 };
export const REFUSAL = createPreconditionError('item_archived', 'Refused.');
export const CONFLICT = new OperationError(
  'aborted',
  'version_conflict',
  'Stale.',
);
export const SERVER_ERROR = new OperationError(
  'internal',
  'internal_error',
  'Threw.',
);
const SUMMARY = { title: 'Delta Garments', description: 'Edited' };

/** Opens a queue whose server acknowledges everything unless `sendOperation` is told otherwise. */
export async function openQueue({
  isOnline = false,
  storage = createMemoryStorage(),
  user = USER,
  cursor,
} = {}) {
  const sendOperation = jest.fn().mockResolvedValue({ documents: {} });
  const data = await openLocalData({ storage, user, sendOperation, cursor });
  data.queue.setOnline(isOnline);
  return {
    ...data,
    storage,
    sendOperation,
    getSentOperations: () => sendOperation.mock.calls.flat(),
    getSentIds: () => sendOperation.mock.calls.map(([{ id }]) => id),
    getStatuses: () =>
      Object.fromEntries(
        data.store.getOperations().map(({ id, status }) => [id, status]),
      ),
    async enqueueAll(...requests) {
      for (const request of requests) {
        await data.queue.enqueueOperation(request);
      }
    },
    /** Goes online, and waits for every attempt that needs no backoff. */
    async replayQueue() {
      data.queue.setOnline(true);
      await setImmediate();
    },
  };
}

export function createEdit(id, documentPath, baseVersion, content, options) {
  return {
    id,
    method: 'set',
    path: documentPath,
    documentPath,
    body: { baseVersion, ...content },
    localChanges: content,
    summary: SUMMARY,
    isQueueable: true,
    ...options,
  };
}

export function createPartnerEdit(id, baseVersion, content = { name: id }) {
  return createEdit(id, 'partners/delta', baseVersion, content);
}

export function createRequestCall(id, path, body, localChanges, options) {
  return {
    id,
    method: 'call',
    path,
    documentPath: 'deliveryRequests/first',
    body,
    localChanges,
    summary: SUMMARY,
    isQueueable: true,
    ...options,
  };
}

export function createSubmission(id) {
  return createRequestCall(id, 'submitRequest', {}, { status: 'submitted' });
}

export function createRequestEdit(id, baseVersion, options) {
  const content = { address: id, status: 'draft' };
  const body = { baseVersion, address: id };
  return createRequestCall(id, 'saveRequest', body, content, options);
}

export function createMovement(id, type, qty = '10.000') {
  return {
    id,
    method: 'call',
    path: 'postMovement',
    documentPath: `stockMovements/${id}`,
    lockKey: 'postMovement:woven',
    body: { itemId: 'woven', type, qty },
    summary: SUMMARY,
    isQueueable: type !== 'out',
  };
}

/** Returns the server's `partners/delta` at `contentVersion`, keyed by path as in a response. */
export function createPartnerDocuments(contentVersion, content) {
  return {
    'partners/delta': {
      id: 'delta',
      name: 'Delta Garments',
      version: contentVersion,
      contentVersion,
      ...content,
    },
  };
}

/** Leaves the next request unanswered, and returns the function that answers it. */
export function holdNextRequest(sendOperation) {
  let answerRequest;
  sendOperation.mockReturnValueOnce(
    new Promise(resolve => {
      answerRequest = resolve;
    }),
  );
  return async (answer = { documents: {} }) => {
    answerRequest(answer instanceof Error ? Promise.reject(answer) : answer);
    await setImmediate();
  };
}

/** Lets the 15 s timeout pass, and returns the outcome's status or the error's reason. */
export async function expireRequest(promise) {
  const result = promise.then(
    outcome => outcome.status,
    error => error.details.reason,
  );
  await jest.advanceTimersByTimeAsync(15_000);
  return result;
}

import { createConnectionError } from '../../src/utils/timeout.js';
import {
  CONFLICT,
  createEdit,
  createMovement,
  createPartnerEdit,
  createRequestCall,
  createRequestEdit,
  createSubmission,
  expireRequest,
  holdNextRequest,
  openQueue,
  REFUSAL,
  SERVER_ERROR,
} from './queueFixtures.js';

jest.useFakeTimers();

const PARTNER = createPartnerEdit('partner', 0);
const CONTACT = createEdit(
  'contact',
  'contacts/imran',
  0,
  { name: 'Imran' },
  { referencedPaths: ['partners/delta'] },
);
const BRAND = createEdit('brand', 'marketEntities/fusetex', 0, {
  name: 'Fusetex',
});

/** Queues `requests` offline, and replays them to a server that refuses the first. */
async function refuseFirstRequest(requests) {
  const phone = await openQueue();
  await phone.enqueueAll(...requests);
  phone.sendOperation.mockRejectedValueOnce(REFUSAL);
  await phone.replayQueue();
  return phone;
}

describe('a refusal', () => {
  test('goes to the form that is waiting, and not to "Not sent"', async () => {
    const phone = await openQueue({ isOnline: true });
    phone.sendOperation.mockRejectedValue(REFUSAL);

    await expect(phone.enqueueAll(PARTNER)).rejects.toBe(REFUSAL);

    expect(phone.getStatuses()).toEqual({});
  });

  test('leaves a partner not sent, its contact waiting and an unrelated brand synced', async () => {
    const phone = await refuseFirstRequest([PARTNER, CONTACT, BRAND]);

    expect(phone.getStatuses()).toEqual({
      partner: 'notSent',
      contact: 'pending',
    });
    expect(phone.getSentIds()).toEqual(['partner', 'brand']);
  });

  test('keeps its reason across a restart', async () => {
    const { storage } = await refuseFirstRequest([PARTNER]);

    const { store } = await openQueue({ storage });

    expect(store.getOperation('partner')).toMatchObject({
      status: 'notSent',
      error: { details: { reason: 'item_archived' } },
    });
  });

  test('is named as the cause for a change that waits for it indirectly', async () => {
    const contactEdit = createEdit('edit', 'contacts/imran', 1, {
      name: 'Imran Ali',
    });
    const { store } = await refuseFirstRequest([PARTNER, CONTACT, contactEdit]);

    const dependency = store.findRefusedDependency(store.getOperation('edit'));

    expect(dependency.id).toBe('partner');
  });

  test('ends the wait of a form whose change depends on it', async () => {
    const phone = await openQueue();
    await phone.enqueueAll(PARTNER);
    const answerRequest = holdNextRequest(phone.sendOperation);
    await phone.replayQueue();
    const outcome = phone.queue.enqueueOperation(CONTACT);

    await answerRequest(REFUSAL);

    expect(await outcome).toEqual({ status: 'queued' });
  });

  test('releases its dependents when Retry succeeds', async () => {
    const phone = await refuseFirstRequest([PARTNER, CONTACT]);

    await phone.queue.retryOperation('partner');
    await phone.replayQueue();

    expect(phone.getSentIds()).toEqual(['partner', 'partner', 'contact']);
  });

  test('stays listed when Retry is refused too', async () => {
    const phone = await refuseFirstRequest([PARTNER]);
    phone.sendOperation.mockRejectedValue(REFUSAL);

    await expect(phone.queue.retryOperation('partner')).rejects.toBe(REFUSAL);

    expect(phone.getStatuses()).toEqual({ partner: 'notSent' });
  });

  test('is discarded with its dependents', async () => {
    const { queue, storage } = await refuseFirstRequest([PARTNER, CONTACT]);

    await queue.discardOperation('partner');

    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('is the only kind of operation that can be discarded', async () => {
    const phone = await openQueue();
    await phone.enqueueAll(PARTNER);

    await phone.queue.discardOperation('partner');

    expect(phone.getStatuses()).toEqual({ partner: 'pending' });
  });
});

test('keeps a conflict for acknowledgement even when a form is waiting', async () => {
  const phone = await openQueue({ isOnline: true });
  phone.sendOperation.mockRejectedValue(CONFLICT);

  const outcome = await phone.queue.enqueueOperation(createPartnerEdit('a', 1));

  expect(outcome).toEqual({ status: 'conflict' });
  expect(phone.getStatuses()).toEqual({ a: 'conflict' });
});

describe('a handler that throws', () => {
  test('ends as "Not sent" after five tries, because it may have committed', async () => {
    const phone = await openQueue({ isOnline: true });
    phone.sendOperation.mockRejectedValue(SERVER_ERROR);

    const status = await expireRequest(
      phone.queue.enqueueOperation(createMovement('a', 'in')),
    );

    expect(status).toBe('queued');
    expect(phone.getSentIds()).toHaveLength(5);
    expect(phone.getStatuses()).toEqual({ a: 'notSent' });
  });

  test('is retried however many network failures came before', async () => {
    const phone = await openQueue();
    await phone.enqueueAll(createMovement('a', 'in'));
    [...Array(5).fill(createConnectionError('Failed.')), SERVER_ERROR].forEach(
      error => phone.sendOperation.mockRejectedValueOnce(error),
    );

    await phone.replayQueue();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(phone.getStatuses()).toEqual({});
  });
});

describe('saving a refused record again', () => {
  test('corrects the refused creation and releases its dependents', async () => {
    const phone = await refuseFirstRequest([PARTNER, CONTACT]);

    await phone.enqueueAll(
      createPartnerEdit('correction', 1, { name: 'Delta' }),
    );
    await phone.replayQueue();

    expect(phone.getSentOperations().slice(1)).toMatchObject([
      { id: 'partner', body: { baseVersion: 0, name: 'Delta' } },
      { id: 'contact' },
    ]);
  });

  test('also corrects the edits that wait behind it', async () => {
    const phone = await refuseFirstRequest([
      PARTNER,
      createPartnerEdit('edit', 1),
    ]);

    await phone.enqueueAll(
      createPartnerEdit('correction', 2, { name: 'Delta' }),
    );
    await phone.replayQueue();

    expect(phone.getSentOperations().slice(1)).toMatchObject([
      { id: 'partner', body: { name: 'Delta' } },
      { id: 'edit', body: { name: 'Delta' } },
    ]);
  });

  test('waits for a queued record that the correction refers to', async () => {
    const phone = await refuseFirstRequest([createRequestEdit('request', 0)]);
    phone.queue.setOnline(false);

    await phone.enqueueAll(
      PARTNER,
      createRequestEdit('correction', 1, {
        referencedPaths: ['partners/delta'],
      }),
    );
    await phone.replayQueue();

    expect(phone.getSentIds()).toEqual(['request', 'partner', 'request']);
  });

  test('sends an edit after a refused submission, and then the submission', async () => {
    const phone = await refuseFirstRequest([createSubmission('submit')]);
    phone.queue.setOnline(false);

    await phone.enqueueAll(
      createRequestEdit('edit', 1),
      createSubmission('resubmit'),
    );
    await phone.replayQueue();

    expect(phone.getSentIds()).toEqual(['submit', 'edit', 'submit']);
  });

  test('does not move a new slot ahead of a waiting removal from the schedule', async () => {
    const createSlotChange = (id, path, baseVersion) =>
      createRequestCall(id, path, { baseVersion }, {});
    const phone = await refuseFirstRequest([
      createSlotChange('slot', 'scheduleRequest', 1),
      createSlotChange('removal', 'unscheduleRequest', 2),
    ]);

    await phone.enqueueAll(createSlotChange('newSlot', 'scheduleRequest', 3));
    await phone.queue.retryOperation('slot');
    await phone.replayQueue();

    expect(phone.getSentIds()).toEqual(['slot', 'slot', 'removal', 'newSlot']);
  });
});

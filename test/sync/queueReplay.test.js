import { createConnectionError } from '../../src/utils/timeout.js';
import {
  createMovement,
  createPartnerDocuments,
  createPartnerEdit,
  expireRequest,
  holdNextRequest,
  openQueue,
  USER,
} from './queueFixtures.js';

jest.useFakeTimers();

const NETWORK_FAILURE = createConnectionError('Simulated failure.');

describe('replay', () => {
  test('keeps an offline change without sending it', async () => {
    const { queue, getSentIds } = await openQueue();

    const outcome = await queue.enqueueOperation(createMovement('a', 'in'));

    expect(outcome).toEqual({ status: 'queued' });
    expect(getSentIds()).toEqual([]);
  });

  test('returns the result and empties storage once the server answers', async () => {
    const { queue, sendOperation, storage } = await openQueue({
      isOnline: true,
    });
    sendOperation.mockResolvedValue({ availableQty: '5.000', documents: {} });

    const outcome = await queue.enqueueOperation(createMovement('a', 'in'));

    expect(outcome).toEqual({
      status: 'confirmed',
      result: { availableQty: '5.000' },
    });
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('replays in entry order after a restart, whatever the order of the keys', async () => {
    const { enqueueAll, storage } = await openQueue();
    await enqueueAll(...['c', 'a', 'b'].map(id => createMovement(id, 'in')));
    storage.getAllKeys = async () => [...storage.valuesByKey.keys()].sort();

    const restarted = await openQueue({ storage });
    await restarted.replayQueue();

    expect(restarted.getSentIds()).toEqual(['c', 'a', 'b']);
  });

  test('has one operation in flight at a time', async () => {
    const phone = await openQueue();
    await phone.enqueueAll(
      createMovement('a', 'in'),
      createMovement('b', 'in'),
    );
    holdNextRequest(phone.sendOperation);

    await phone.replayQueue();
    await phone.replayQueue();

    expect(phone.getSentIds()).toEqual(['a']);
  });

  test('leaves a change queued when the server does not answer in time', async () => {
    const { queue, sendOperation, getStatuses } = await openQueue({
      isOnline: true,
    });
    holdNextRequest(sendOperation);

    const status = await expireRequest(
      queue.enqueueOperation(createMovement('a', 'in')),
    );

    expect(status).toBe('queued');
    expect(getStatuses()).toEqual({ a: 'pending' });
  });

  test('retries under the same id with a growing delay', async () => {
    const phone = await openQueue();
    await phone.enqueueAll(createMovement('a', 'in'));
    phone.sendOperation.mockRejectedValue(NETWORK_FAILURE);

    await phone.replayQueue();
    await jest.advanceTimersByTimeAsync(500 + 1000 + 2000);

    expect(phone.getSentIds()).toEqual(['a', 'a', 'a', 'a']);
  });

  test('never turns network failures into "Not sent"', async () => {
    const phone = await openQueue();
    await phone.enqueueAll(createMovement('a', 'in'));
    phone.sendOperation.mockRejectedValue(NETWORK_FAILURE);

    await phone.replayQueue();
    await jest.advanceTimersByTimeAsync(600_000);

    expect(phone.getStatuses()).toEqual({ a: 'pending' });
  });

  test('does not replay the queue of another user of the phone', async () => {
    const { enqueueAll, storage } = await openQueue();
    await enqueueAll(createMovement('a', 'in'));

    const colleague = await openQueue({
      storage,
      user: { ...USER, id: 'rafiq' },
    });
    await colleague.replayQueue();

    expect(colleague.getSentIds()).toEqual([]);
    expect(await storage.getAllKeys()).toEqual(['queue/farhana/a']);
  });

  test('keeps an operation whose answer arrives after the queue has closed', async () => {
    const phone = await openQueue();
    await phone.enqueueAll(createMovement('a', 'in'));
    const answerRequest = holdNextRequest(phone.sendOperation);
    await phone.replayQueue();

    await phone.queue.close();
    await answerRequest();

    expect(await phone.storage.getAllKeys()).toEqual(['queue/farhana/a']);
  });

  test('queues an edit once when it is saved twice', async () => {
    const { enqueueAll, getStatuses } = await openQueue();

    await enqueueAll(
      createPartnerEdit('first', 1, { name: 'Delta' }),
      createPartnerEdit('second', 1, { name: 'Delta' }),
    );

    expect(getStatuses()).toEqual({ first: 'pending' });
  });
});

describe('the baseVersion of a second edit', () => {
  async function getSentBaseVersion({
    seenVersion,
    producedVersion,
    serverVersion,
  }) {
    const phone = await openQueue();
    await phone.enqueueAll(
      createPartnerEdit('first', 1),
      createPartnerEdit('second', seenVersion),
    );
    phone.sendOperation.mockResolvedValueOnce({
      contentVersion: producedVersion,
      documents: createPartnerDocuments(serverVersion),
    });
    await phone.replayQueue();
    return phone.getSentOperations()[1].body.baseVersion;
  }

  test('is the version that the first edit produced', async () => {
    expect(
      await getSentBaseVersion({
        seenVersion: 2,
        producedVersion: 1,
        serverVersion: 1,
      }),
    ).toBe(1);
  });

  test("stays a colleague's later version that the user saw", async () => {
    expect(
      await getSentBaseVersion({
        seenVersion: 3,
        producedVersion: 2,
        serverVersion: 3,
      }),
    ).toBe(3);
  });

  test("never becomes a colleague's later version that the user did not see", async () => {
    expect(
      await getSentBaseVersion({
        seenVersion: 2,
        producedVersion: 2,
        serverVersion: 3,
      }),
    ).toBe(2);
  });
});

describe('a full disk', () => {
  test('refuses a change, and neither shows nor sends it', async () => {
    const phone = await openQueue({ isOnline: true });
    phone.storage.isFull = true;

    await expect(
      phone.enqueueAll(createPartnerEdit('a', 0)),
    ).rejects.toMatchObject({ details: { reason: 'storage_failed' } });

    expect(phone.getDocuments('partners')).toEqual([]);
    expect(phone.getSentIds()).toEqual([]);
  });

  test('does not keep stored changes from being sent', async () => {
    const phone = await openQueue();
    await phone.enqueueAll(
      createPartnerEdit('a', 1),
      createPartnerEdit('b', 2),
    );
    phone.sendOperation.mockResolvedValueOnce({
      contentVersion: 2,
      documents: createPartnerDocuments(2),
    });
    phone.storage.isFull = true;

    await phone.replayQueue();

    expect(phone.getSentIds()).toEqual(['a', 'b']);
    expect(phone.getStatuses()).toEqual({});
  });
});

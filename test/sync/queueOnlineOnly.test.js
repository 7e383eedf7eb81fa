import {
  createMovement,
  expireRequest,
  holdNextRequest,
  openQueue,
  REFUSAL,
} from './queueFixtures.js';

jest.useFakeTimers();

async function createUnconfirmedStockOut() {
  const phone = await openQueue({ isOnline: true });
  const answerRequest = holdNextRequest(phone.sendOperation);
  const reason = await expireRequest(
    phone.queue.enqueueOperation(createMovement('first', 'out')),
  );
  return { ...phone, answerRequest, reason };
}

test('refuses a stock out offline, and stores nothing', async () => {
  const { enqueueAll, getStatuses } = await openQueue();

  await expect(
    enqueueAll(createMovement('first', 'out')),
  ).rejects.toMatchObject({ details: { reason: 'no_connection' } });

  expect(getStatuses()).toEqual({});
});

test('marks a stock out "Not confirmed" after the timeout', async () => {
  const { reason, getStatuses } = await createUnconfirmedStockOut();

  expect(reason).toBe('not_confirmed');
  expect(getStatuses()).toEqual({ first: 'unconfirmed' });
});

test('withdraws a stock out that was still behind another operation at the timeout', async () => {
  const phone = await openQueue();
  await phone.enqueueAll(createMovement('earlier', 'in'));
  const answerRequest = holdNextRequest(phone.sendOperation);
  await phone.replayQueue();

  const reason = await expireRequest(
    phone.queue.enqueueOperation(createMovement('first', 'out')),
  );
  await answerRequest();

  expect(reason).toBe('no_connection');
  expect(phone.getSentIds()).toEqual(['earlier']);
});

test('does not resend by itself a stock out that was in flight when the app was killed', async () => {
  const phone = await openQueue({ isOnline: true });
  holdNextRequest(phone.sendOperation);
  phone.queue.enqueueOperation(createMovement('first', 'out'));
  await phone.replayQueue();
  jest.clearAllTimers();

  const restarted = await openQueue({ storage: phone.storage });
  await restarted.replayQueue();

  expect(restarted.getStatuses()).toEqual({ first: 'unconfirmed' });
  expect(restarted.getSentIds()).toEqual([]);
});

test('sends a second try under the first id, even after a late acknowledgement', async () => {
  const phone = await createUnconfirmedStockOut();
  await phone.answerRequest();

  await phone.enqueueAll(createMovement('second', 'out'));

  expect(phone.getSentIds()).toEqual(['first', 'first']);
  expect(phone.getStatuses()).toEqual({});
});

test('leaves no copy to retry when a second try follows a late refusal', async () => {
  const phone = await createUnconfirmedStockOut();
  await phone.answerRequest(REFUSAL);

  await phone.enqueueAll(createMovement('second', 'out'));

  expect(phone.getStatuses()).toEqual({});
});

test('refuses a different stock out of the item while one is unconfirmed', async () => {
  const { enqueueAll } = await createUnconfirmedStockOut();

  await expect(
    enqueueAll(createMovement('second', 'out', '11.000')),
  ).rejects.toMatchObject({
    details: { reason: 'earlier_operation_unconfirmed' },
  });
});

test('posts an equal stock out as a new one once the first is confirmed', async () => {
  const phone = await createUnconfirmedStockOut();
  await phone.answerRequest();
  await phone.queue.retryOperation('first');

  await phone.enqueueAll(createMovement('second', 'out'));

  expect(phone.getSentIds()).toEqual(['first', 'first', 'second']);
});

test('lists a stock out as "Not sent" when Confirm now is refused', async () => {
  const phone = await createUnconfirmedStockOut();
  const restarted = await openQueue({ storage: phone.storage, isOnline: true });
  restarted.sendOperation.mockRejectedValue(REFUSAL);

  await expect(restarted.queue.retryOperation('first')).rejects.toBe(REFUSAL);

  expect(restarted.getStatuses()).toEqual({ first: 'notSent' });
});

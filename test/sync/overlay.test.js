import {
  CONFLICT,
  createMovement,
  createPartnerDocuments,
  createPartnerEdit,
  createRequestEdit,
  createSubmission,
  openQueue,
  REFUSAL,
} from './queueFixtures.js';

async function queuePartnerEdit(content) {
  const phone = await openQueue();
  await phone.storeDocuments(
    createPartnerDocuments(1, { paymentTerms: 'Cash' }),
  );
  await phone.enqueueAll(createPartnerEdit('edit', 1, content));
  return phone;
}

test('shows a queued creation as pending after a restart', async () => {
  const { enqueueAll, storage } = await openQueue();
  await enqueueAll(createPartnerEdit('creation', 0, { name: 'Delta' }));

  const { getDocuments } = await openQueue({ storage });

  expect(getDocuments('partners')).toEqual([
    { id: 'delta', name: 'Delta', contentVersion: 1, syncStatus: 'pending' },
  ]);
});

test("lays an edit over the server's other fields", async () => {
  const { getDocuments } = await queuePartnerEdit({ paymentTerms: null });

  expect(getDocuments('partners')).toMatchObject([
    { name: 'Delta Garments', paymentTerms: null, contentVersion: 2 },
  ]);
});

test('does not raise contentVersion for an edit that changes nothing', async () => {
  const { getDocuments } = await queuePartnerEdit({ paymentTerms: 'Cash' });

  expect(getDocuments('partners')).toMatchObject([{ contentVersion: 1 }]);
});

test('hides a record whose deletion is queued', async () => {
  const { getDocuments } = await queuePartnerEdit({ isDeleted: true });

  expect(getDocuments('partners')).toEqual([]);
});

test('never shows the old value between an acknowledgement and its snapshot', async () => {
  const phone = await queuePartnerEdit({ name: 'Delta Ltd' });
  const shownNames = new Set();
  phone.queryClient
    .getQueryCache()
    .subscribe(() => shownNames.add(phone.getDocuments('partners')[0].name));
  phone.sendOperation.mockResolvedValue({
    contentVersion: 2,
    documents: createPartnerDocuments(2, { name: 'Delta Ltd' }),
  });

  await phone.replayQueue();

  expect([...shownNames]).toEqual(['Delta Ltd']);
  expect(phone.getDocuments('partners')[0].syncStatus).toBeUndefined();
});

test('shows a newer server version instead of an edit of an older one', async () => {
  const phone = await queuePartnerEdit({ name: 'Delta Ltd' });

  await phone.storeDocuments(
    createPartnerDocuments(2, { name: 'Delta Group' }),
  );

  expect(phone.getDocuments('partners')).toMatchObject([
    { name: 'Delta Group' },
  ]);
});

test.each([
  ['keeps a refused edit visible for correction', REFUSAL, 'Delta Ltd'],
  ["shows the server's version after a conflict", CONFLICT, 'Delta Garments'],
])('%s', async (_, error, expectedName) => {
  const phone = await queuePartnerEdit({ name: 'Delta Ltd' });
  phone.sendOperation.mockRejectedValue(error);

  await phone.replayQueue();

  expect(phone.getDocuments('partners')).toMatchObject([
    { name: expectedName, syncStatus: 'notSent' },
  ]);
});

test('returns a submitted request to an editable draft when its creation is refused', async () => {
  const phone = await openQueue();
  await phone.enqueueAll(
    createRequestEdit('creation', 0),
    createSubmission('submit'),
  );
  phone.sendOperation.mockRejectedValue(REFUSAL);

  await phone.replayQueue();

  expect(phone.getDocuments('deliveryRequests')).toMatchObject([
    { status: 'draft', syncStatus: 'notSent' },
  ]);
});

test('removes a record when its refused creation is discarded', async () => {
  const phone = await openQueue();
  await phone.enqueueAll(createPartnerEdit('creation', 0));
  phone.sendOperation.mockRejectedValue(REFUSAL);
  await phone.replayQueue();

  await phone.queue.discardOperation('creation');

  expect(phone.getDocuments('partners')).toEqual([]);
});

test('does not change the confirmed balance for a pending movement', async () => {
  const phone = await openQueue();
  const item = { id: 'woven', version: 1, availableQty: '100.000' };
  await phone.storeDocuments({ 'stockItems/woven': item });

  await phone.enqueueAll(createMovement('receipt', 'in'));

  expect(phone.getDocuments('stockItems')[0].availableQty).toBe('100.000');
});

test('does not lay an edit over a document whose status has frozen it', async () => {
  const phone = await openQueue();
  const documentPath = 'deliveryRequests/request-1';
  await phone.enqueueAll({
    ...createRequestEdit('edit', 1),
    documentPath,
    localChanges: { address: 'Edited offline' },
    sourceStatuses: ['draft'],
  });

  await phone.storeDocuments({
    [documentPath]: {
      id: 'request-1',
      version: 2,
      contentVersion: 1,
      status: 'cancelled',
      address: 'Konabari',
    },
  });

  expect(phone.getDocuments('deliveryRequests')).toMatchObject([
    { address: 'Konabari' },
  ]);
});

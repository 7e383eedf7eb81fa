import {
  clearCaches,
  createCacheStorage,
} from '../../src/services/sync/cacheStorage.js';
import { SyncCheckpoint } from '../../src/services/sync/SyncCheckpoint.js';
import { createMovement, openQueue, USER } from './queueFixtures.js';

function createPartner(id, version = 1, fields) {
  return { id, name: id, version, isDeleted: false, ...fields };
}

async function storeCollection(collectionName, documents) {
  const phone = await openQueue();
  await phone.cache.mergeDocuments(collectionName, documents);
  await phone.cache.persistChanges();
  return phone;
}

async function readIdsAfterRestart(collectionName, options) {
  const { getDocuments } = await openQueue(options);
  return getDocuments(collectionName).map(({ id }) => id);
}

describe('shards', () => {
  const partners = Array.from({ length: 1000 }, (_, index) =>
    createPartner(`partner-${index}`),
  );

  test('restore every document after a restart', async () => {
    const { storage } = await storeCollection('partners', partners);

    expect(await readIdsAfterRestart('partners', { storage })).toHaveLength(
      1000,
    );
  });

  test('let one change rewrite one small value', async () => {
    const { cache, storage } = await storeCollection('partners', partners);
    const setMany = jest.spyOn(storage, 'setMany');

    await cache.mergeDocuments('partners', [createPartner('partner-7', 2)]);
    await cache.persistChanges();

    const values = setMany.mock.calls.flatMap(([entries]) =>
      Object.values(entries),
    );
    expect(values).toHaveLength(1);
    expect(JSON.parse(values[0]).length).toBeLessThan(100);
  });
});

describe('merging', () => {
  test('ignores an older version that arrives later', async () => {
    const phone = await storeCollection('partners', [createPartner('a', 3)]);

    await phone.cache.mergeDocuments('partners', [createPartner('a', 2)]);

    expect(phone.getDocuments('partners')).toMatchObject([{ version: 3 }]);
  });

  test('does not revive a deleted document, even after a restart', async () => {
    const { storage } = await storeCollection('partners', [
      createPartner('a', 2, { isDeleted: true }),
    ]);
    const restarted = await openQueue({ storage });

    await restarted.cache.mergeDocuments('partners', [createPartner('a', 1)]);

    expect(restarted.getDocuments('partners')).toEqual([]);
  });
});

describe('a full disk', () => {
  async function failCheckpoint() {
    const { cache, storage } = await openQueue();
    const checkpoint = new SyncCheckpoint(
      createCacheStorage(storage, USER),
      cache,
    );
    await cache.mergeDocuments('partners', [createPartner('a')]);
    jest
      .spyOn(storage, 'setMany')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(
      checkpoint.saveValues({ cursor: '2027-03-10T00:00:00.000Z' }),
    ).rejects.toMatchObject({ details: { reason: 'storage_failed' } });
    return { cache, storage };
  }

  test('leaves no cursor ahead of the stored documents', async () => {
    const { storage } = await failCheckpoint();

    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('postpones the documents to the next write', async () => {
    const { cache, storage } = await failCheckpoint();

    await cache.persistChanges();

    expect(await readIdsAfterRestart('partners', { storage })).toEqual(['a']);
  });
});

test('drops at launch only the requests that are closed, old and not viewed lately', async () => {
  const oldRequest = {
    version: 1,
    isOpen: false,
    updatedAt: '2026-12-31T00:00:00.000Z',
  };
  const { storage } = await storeCollection('deliveryRequests', [
    { ...oldRequest, id: 'old' },
    { ...oldRequest, id: 'open', isOpen: true },
    { ...oldRequest, id: 'recent', updatedAt: '2027-01-01T00:00:00.000Z' },
    { ...oldRequest, id: 'viewed', fetchedAt: '2027-03-01T00:00:00.000Z' },
  ]);

  const ids = await readIdsAfterRestart('deliveryRequests', {
    storage,
    cursor: '2027-04-01T00:00:00.000Z',
  });

  expect(ids.sort()).toEqual(['open', 'recent', 'viewed']);
});

test.each([{ id: 'rafiq' }, { role: 'sales' }, { accessVersion: 2 }])(
  'starts empty for a user with %o',
  async changes => {
    const { storage } = await storeCollection('partners', [createPartner('a')]);

    const ids = await readIdsAfterRestart('partners', {
      storage,
      user: { ...USER, ...changes },
    });

    expect(ids).toEqual([]);
  },
);

test('clears cached documents and keeps the queue', async () => {
  const phone = await storeCollection('partners', [createPartner('a')]);
  await phone.enqueueAll(createMovement('receipt', 'in'));

  await clearCaches(phone.storage);

  expect(await phone.storage.getAllKeys()).toEqual(['queue/farhana/receipt']);
});

test('stores nothing that arrives after logout', async () => {
  const { storage } = await openQueue();
  const cacheStorage = createCacheStorage(storage, USER);

  cacheStorage.close();
  await cacheStorage.writeEntries([['partners/0', [createPartner('a')]]]);

  expect(await storage.getAllKeys()).toEqual([]);
});

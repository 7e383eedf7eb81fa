import { ALL_ITEMS } from '../../src/services/sync/MovementHistory.js';
import { createMemoryStorage } from '../fakes/createMemoryStorage.js';
import {
  createUser,
  readDocument,
  setUpBackend,
  writeDocument,
} from '../support/backend.js';
import { createPartner } from '../support/fixtures.js';
import {
  completeSync,
  createIds,
  getDateDaysAgo,
  startSync,
  stopSync,
  waitUntil,
  writeRawDocuments,
} from './syncFixtures.js';

setUpBackend();

let sales;
beforeEach(async () => {
  sales = await createUser('sales');
});

describe('the first sync', () => {
  test('pages through 600 documents with equal timestamps', async () => {
    await writeRawDocuments('partners', createIds(600));

    const client = await completeSync(sales);

    expect(client.getIds('partners')).toEqual(createIds(600));
  });

  test('resumes after the last stored page', async () => {
    await writeRawDocuments('partners', createIds(600));
    const storage = createMemoryStorage();
    const { setMany } = storage;
    storage.setMany = async entries => {
      await setMany(entries);
      storage.isFull = Object.values(entries)[0].includes('"pageCursor":{');
    };
    const interrupted = await startSync(sales, storage);
    await waitUntil(() => interrupted.syncState.getState().error);
    await stopSync();
    Object.assign(storage, { setMany, isFull: false });
    // Only a sync that starts again from the first page would find this.
    await writeRawDocuments('partners', ['first-page'], {
      updatedAt: getDateDaysAgo(2),
    });

    const resumed = await completeSync(sales, storage);

    expect(resumed.getIds('partners')).toEqual(createIds(600));
  });

  test("caches only a sales user's own visits", async () => {
    await writeRawDocuments('visitPlans', ['own'], { ownerId: sales.id });
    await writeRawDocuments('visitPlans', ['other'], { ownerId: 'colleague' });

    const client = await completeSync(sales);

    expect(client.getIds('visitPlans')).toEqual(['own']);
  });
});

describe('the cursor', () => {
  test('advances to the server timestamp of the newest change', async () => {
    const client = await completeSync(sales);
    const firstCursor = client.readCheckpoint().cursor;

    const { id } = await createPartner(sales);
    await waitUntil(() => client.readCheckpoint().cursor !== firstCursor);

    const { updatedAt } = await readDocument(`partners/${id}`);
    expect(client.readCheckpoint().cursor).toBe(updatedAt);
  });

  test('limits the next launch to changes from five minutes before it', async () => {
    const { storage, readCheckpoint } = await completeSync(sales);
    await stopSync();
    const cursorTime = Date.parse(readCheckpoint().cursor);
    await writeRawDocuments('partners', ['late-commit'], {
      updatedAt: new Date(cursorTime - 299_000),
    });
    await writeRawDocuments('partners', ['covered'], {
      updatedAt: new Date(cursorTime - 301_000),
    });

    const restarted = await completeSync(sales, storage);

    expect(restarted.getIds('partners')).toEqual(['late-commit']);
  });
});

test('removes a document that was deleted while the app was closed', async () => {
  await writeRawDocuments('partners', ['deleted', 'kept']);
  const { storage } = await completeSync(sales);
  await stopSync();
  await writeDocument('partners/deleted', { isDeleted: true });

  const restarted = await completeSync(sales, storage);

  expect(restarted.getIds('partners')).toEqual(['kept']);
});

describe('the 90-day window', () => {
  function writeRequests(ids, dayCount, isOpen = false) {
    return writeRawDocuments('deliveryRequests', ids, {
      isOpen,
      updatedAt: getDateDaysAgo(dayCount),
    });
  }

  test('holds recent requests and open ones of any age', async () => {
    await writeRequests(['recent'], 89);
    await writeRequests(['old'], 91);
    await writeRequests(['open'], 400, true);

    const client = await completeSync(sales);

    expect(client.getIds('deliveryRequests')).toEqual(['open', 'recent']);
  });

  test('pages older requests in on demand', async () => {
    await writeRequests(createIds(70), 91);
    const { onDemandLoader, getIds } = await completeSync(sales);
    const loadPage = pageCursor =>
      onDemandLoader.loadOlderPage('deliveryRequests', [], pageCursor);

    const firstPage = await loadPage(null);
    const lastPage = await loadPage(firstPage.nextPageCursor);

    expect(getIds('deliveryRequests')).toEqual(createIds(70));
    expect(lastPage.nextPageCursor).toBeNull();
  });

  test('keeps an older request that was opened, across a restart', async () => {
    await writeRequests(['opened', 'unopened'], 91);
    const { onDemandLoader, storage } = await completeSync(sales);
    await onDemandLoader.loadDocument('deliveryRequests', 'opened');

    const restarted = await completeSync(sales, storage);

    expect(restarted.getIds('deliveryRequests')).toEqual(['opened']);
  });
});

describe('movement history', () => {
  async function fetchNewestMovements(itemId) {
    await writeRawDocuments('stockMovements', createIds(70), {
      itemId: 'woven',
      at: getDateDaysAgo(1),
    });
    const client = await completeSync(sales);
    await client.movementHistory.fetchNewestPage(itemId);
    return client;
  }

  function readHistory({ queryClient, movementHistory }, itemId) {
    return queryClient.ensureQueryData(movementHistory.getQueryOptions(itemId));
  }

  test.each(['woven', ALL_ITEMS])(
    'pages "%s" newest first through equal timestamps',
    async itemId => {
      const client = await fetchNewestMovements(itemId);
      const { nextPageCursor } = await readHistory(client, itemId);

      await client.movementHistory.fetchNextPage(itemId, nextPageCursor);

      const { movements } = await readHistory(client, itemId);
      expect(movements.map(({ id }) => id)).toEqual(createIds(70).reverse());
    },
  );

  test('keeps the viewed page for an offline launch', async () => {
    const { storage } = await fetchNewestMovements('woven');

    const restarted = await startSync(sales, storage);
    restarted.setHasNetwork(false);

    expect((await readHistory(restarted, 'woven')).movements).toHaveLength(50);
  });
});

describe('after an outage', () => {
  test('catches up when the phone reports a network again', async () => {
    const client = await completeSync(sales);
    client.setHasNetwork(false);
    const { id } = await createPartner(sales);

    client.setHasNetwork(true);
    await client.waitUntilSynced();

    expect(client.getIds('partners')).toEqual([id]);
  });

  test('recovers by itself when the phone never noticed it', async () => {
    const client = await completeSync(sales);
    client.proxy.setFault('disconnected');
    await waitUntil(() => !client.syncState.getState().isOnline);
    const { id } = await createPartner(sales);

    client.proxy.setFault('none');
    await client.waitUntilSynced();

    expect(client.getIds('partners')).toEqual([id]);
  });

  test('does not count a failed attempt as the last sync', async () => {
    const { syncState, proxy, restartSync } = await completeSync(sales);
    const { lastSyncedAt } = syncState.getState();

    proxy.setFault('disconnected');
    restartSync();
    await waitUntil(() => !syncState.getState().isOnline);

    expect(syncState.getState().lastSyncedAt).toBe(lastSyncedAt);
  });
});

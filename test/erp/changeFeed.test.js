import { addHours } from '#domain/time.js';
import { readChanges } from '../../functions/src/erp/readChanges.js';
import {
  adminServices,
  createUser,
  expectRefusal,
  readCollection,
  readDocument,
  setUpBackend,
  writeDocument,
} from '../support/backend.js';
import {
  createContext,
  ITEM_ROW,
  MOVEMENT_ROW,
  runImport,
} from '../support/erp.js';
import { createItem } from '../support/fixtures.js';

setUpBackend();

const FEED_DELAY_SECONDS = 300;

/** By default the page is read at a time when every write so far is older than the delay. */
function readPage(feedQuery, now = addHours(new Date().toISOString(), 1)) {
  return readChanges(
    { ...createContext(now), feedDelaySeconds: FEED_DELAY_SECONDS },
    { collection: 'partners', ...feedQuery },
  );
}

/** Returns a feed consumer that keeps its cursor and its copy of the partners between pages. */
function createConsumer(limit) {
  const recordsById = new Map();
  let cursor;
  return {
    async consumePages(now) {
      let page;
      do {
        page = await readPage({ cursor, limit }, now);
        page.records.forEach(record => recordsById.set(record.id, record));
        cursor = page.nextCursor;
      } while (page.hasMore);
    },
    recordsById,
  };
}

function storePartnerAt(id, updatedAt) {
  return adminServices.database
    .doc(`partners/${id}`)
    .set({ updatedAt: new Date(updatedAt) });
}

test('ends with exactly the contents of the database after paging during writes', async () => {
  const consumer = createConsumer(3);
  for (let roundIndex = 0; roundIndex < 12; roundIndex += 1) {
    // At this time the earlier rounds have passed the delay, and this round's writes have not.
    const now = new Date(Date.now() + FEED_DELAY_SECONDS * 1000).toISOString();
    const writes = Array.from({ length: 5 }, (_, writeIndex) =>
      writeDocument(`partners/p${(roundIndex * 5 + writeIndex) % 23}`, {
        name: `Round ${roundIndex}`,
        isDeleted: writeIndex === 0,
      }),
    );
    await Promise.all([consumer.consumePages(now), ...writes]);
  }
  await consumer.consumePages();

  const partners = await readCollection('partners');
  expect(partners).toHaveLength(23);
  expect(consumer.recordsById).toEqual(
    new Map(partners.map(partner => [partner.id, partner])),
  );
});

test('skips none of the documents that share a timestamp', async () => {
  await Promise.all(
    ['a', 'b', 'c', 'd', 'e'].map(id =>
      storePartnerAt(id, '2026-03-10T04:00:00Z'),
    ),
  );

  const consumer = createConsumer(2);
  await consumer.consumePages('2026-03-10T05:00:00.000Z');
  expect([...consumer.recordsById.keys()]).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('delivers a write that commits after one with a later timestamp', async () => {
  await storePartnerAt('first-commit', '2026-03-10T04:01:00Z');
  const { nextCursor } = await readPage({}, '2026-03-10T04:02:00.000Z');
  await storePartnerAt('late-commit', '2026-03-10T04:00:00Z');

  const { records } = await readPage(
    { cursor: nextCursor },
    '2026-03-10T04:07:00.000Z',
  );
  expect(records.map(record => record.id)).toEqual([
    'late-commit',
    'first-commit',
  ]);
});

test('keeps the cursor when nothing has changed', async () => {
  await writeDocument('partners/a', { name: 'Delta Garments' });
  const { nextCursor } = await readPage({});

  expect(await readPage({ cursor: nextCursor })).toEqual({
    records: [],
    nextCursor,
    hasMore: false,
  });
});

test('says which system posted each movement', async () => {
  await createItem({ warehouse: await createUser('warehouse') });
  await runImport('movements', [MOVEMENT_ROW]);

  const { records } = await readPage({ collection: 'stockMovements' });
  expect(records.map(record => record.sourceSystem)).toEqual(['app', 'erp']);
});

test("refuses another collection's cursor", async () => {
  const { nextCursor } = await readPage({ collection: 'contacts' });
  await expectRefusal(readPage({ cursor: nextCursor }), {
    reason: 'invalid_cursor',
  });
});

test.each(['apiKeys', 'users', 'operationReceipts', 'mediaFiles'])(
  'has no feed of %s',
  async collection => {
    await expectRefusal(readPage({ collection }), { field: 'collection' });
  },
);

describe('last exchange time', () => {
  test.each([
    [
      'is not rewritten by a poll within 15 minutes',
      '2026-03-10T04:14:00.000Z',
      '2026-03-10T04:00:00.000Z',
      1,
    ],
    [
      'is rewritten by a poll after 15 minutes',
      '2026-03-10T04:15:00.000Z',
      '2026-03-10T04:15:00.000Z',
      2,
    ],
  ])('%s', async (_, secondPollAt, lastExchangeAt, version) => {
    await readPage({}, '2026-03-10T04:00:00.000Z');
    await readPage({}, secondPollAt);
    expect(await readDocument('appConfig/erp')).toMatchObject({
      lastExchangeAt,
      version,
    });
  });

  test('is rewritten after a minute by an import that changes data', async () => {
    await readPage({}, '2026-03-10T04:00:00.000Z');
    await runImport('items', [ITEM_ROW], { now: '2026-03-10T04:01:00.000Z' });
    expect(await readDocument('appConfig/erp')).toMatchObject({
      lastExchangeAt: '2026-03-10T04:01:00.000Z',
    });
  });
});

import { Buffer } from 'node:buffer';
import {
  generateApiKey,
  registerApiKey,
  revokeApiKey,
} from '../../functions/src/erp/apiKeys.js';
import { runTrustedOperation } from '../../functions/src/operations/runOperation.js';
import {
  fetchFunction,
  readCollection,
  setUpBackend,
} from '../support/backend.js';
import { createContext, ITEM_ROW, readDatabase } from '../support/erp.js';

setUpBackend();

const ITEMS_JSON = JSON.stringify({ rows: [ITEM_ROW] });

async function createKey({ isRevoked = false } = {}) {
  const key = generateApiKey();
  const { keyId } = await registerApiKey(createContext(), { key, name: 'ERP' });
  if (isRevoked) {
    await runTrustedOperation(revokeApiKey, createContext(), { keyId });
  }
  return key;
}

async function sendRequest(key, path, body, contentType = 'application/json') {
  const response = await fetchFunction(`handleErpRequest${path}`, {
    method: body ? 'POST' : 'GET',
    bearerToken: key,
    headers: { 'Content-Type': contentType },
    body,
  });
  return { status: response.status, body: await response.json() };
}

describe.each([
  ['missing', () => null],
  ['wrong', generateApiKey],
  ['revoked', () => createKey({ isRevoked: true })],
])('a %s key', (_, createInvalidKey) => {
  test.each([
    ['/v1/items', ITEMS_JSON],
    ['/v1/changes/partners', null],
  ])('gets 401 at %s and writes nothing', async (path, body) => {
    await createKey();
    const key = await createInvalidKey();
    const documents = await readDatabase();

    expect(await sendRequest(key, path, body)).toMatchObject({ status: 401 });
    expect(await readDatabase()).toEqual(documents);
  });
});

test('imports JSON rows', async () => {
  expect(await sendRequest(await createKey(), '/v1/items', ITEMS_JSON)).toEqual(
    {
      status: 200,
      body: { createdCount: 1, updatedCount: 0, unchangedCount: 0, errors: [] },
    },
  );
});

test('reads CSV with the stated charset and decimalSeparator', async () => {
  const csv =
    'code;description;widthCm;colour;unit;reorderLevel\nA;Canvas;90;Écru;Mtr;1.250';
  await sendRequest(
    await createKey(),
    '/v1/items?decimalSeparator=comma',
    Buffer.from(csv, 'latin1'),
    'text/csv; charset=windows-1252',
  );

  expect(await readCollection('stockItems')).toMatchObject([
    { colour: 'Écru', reorderLevel: '1250.000' },
  ]);
});

test('writes nothing with dryRun=true', async () => {
  const key = await createKey();
  const documents = await readDatabase();

  expect(
    await sendRequest(key, '/v1/items?dryRun=true', ITEMS_JSON),
  ).toMatchObject({ body: { createdCount: 1 } });
  expect(await readDatabase()).toEqual(documents);
});

test('serves the feed with empty cursor and limit parameters', async () => {
  expect(
    await sendRequest(await createKey(), '/v1/changes/challans?cursor=&limit='),
  ).toEqual({
    status: 200,
    body: { records: [], nextCursor: expect.any(String), hasMore: false },
  });
});

test.each([
  [
    '1,001 items',
    'too_many_rows',
    '/v1/items',
    `code\n${'A\n'.repeat(1001)}`,
    'text/csv',
  ],
  [
    '201 movements',
    'too_many_rows',
    '/v1/movements',
    JSON.stringify({ rows: Array(201).fill({}) }),
    'application/json',
  ],
  [
    'a body above 5 MB',
    'payload_too_large',
    '/v1/items',
    'x'.repeat(5_000_001),
    'text/csv',
  ],
  ['JSON without rows', 'invalid_json', '/v1/items', '[]', 'application/json'],
  [
    'another content type',
    'unsupported_content_type',
    '/v1/items',
    ITEMS_JSON,
    'text/plain',
  ],
  [
    'a misspelled dryRun',
    'unknown_parameter',
    '/v1/items?dryrun=true',
    ITEMS_JSON,
    'application/json',
  ],
  [
    'dryRun=yes',
    'invalid_field',
    '/v1/items?dryRun=yes',
    ITEMS_JSON,
    'application/json',
  ],
  [
    'a limit of 1,001',
    'invalid_field',
    '/v1/changes/partners?limit=1001',
    null,
    'application/json',
  ],
])(
  'refuses %s with 400 and reason %s',
  async (_, reason, path, body, contentType) => {
    expect(
      await sendRequest(await createKey(), path, body, contentType),
    ).toMatchObject({
      status: 400,
      body: { error: { details: { reason } } },
    });
  },
);

test('answers 404 for an unknown endpoint', async () => {
  expect(
    await sendRequest(await createKey(), '/v1/orders', ITEMS_JSON),
  ).toMatchObject({ status: 404 });
});

test('matches JSON keys in any case', async () => {
  const body = JSON.stringify({ rows: [{ ...ITEM_ROW, BARCODE: '0042' }] });

  await sendRequest(await createKey(), '/v1/items', body);

  expect(await readCollection('stockItems')).toMatchObject([
    { barcode: '0042' },
  ]);
});

test('lists the JSON keys that it ignored', async () => {
  const body = JSON.stringify({ rows: [{ ...ITEM_ROW, price: 12 }] });

  const response = await sendRequest(await createKey(), '/v1/items', body);

  expect(response.body.ignoredColumns).toEqual(['price']);
});

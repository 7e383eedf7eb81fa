import { Buffer } from 'node:buffer';
import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import { object } from 'yup';
import { decodeSnapshot } from '../../domain/documentFields.js';
import {
  createEnumSchema,
  createIntegerSchema,
  createOptionalTextSchema,
} from '../../domain/schemas/fields.js';
import { parseValues } from '../../domain/validation.js';
import { createInputError } from './inputError.js';
import { recordExchange } from './recordExchange.js';

const FEED_COLLECTIONS = [
  'partners',
  'contacts',
  'marketEntities',
  'priceObservations',
  'stockItems',
  'stockMovements',
  'deliveryRequests',
  'challans',
  'exports',
  'qcRecords',
  'visitPlans',
];

const DEFAULT_PAGE_SIZE = 200;
const MAX_PAGE_SIZE = 1000;
const MAX_CURSOR_LENGTH = 300;

// collection:seconds:nanoseconds:id
const CURSOR_PATTERN = /^(\w+):(\d{1,11}):(\d{1,9}):([^/]+)$/;
const START_POSITION = { updatedAt: new Timestamp(0, 0), id: '0' };

const feedQuerySchema = object({
  collection: createEnumSchema(FEED_COLLECTIONS),
  cursor: createOptionalTextSchema(MAX_CURSOR_LENGTH),
  limit: createIntegerSchema(1, MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

// A cursor keeps the Timestamp's full precision; an ISO string would truncate it to milliseconds.
function encodeCursor(collection, { updatedAt, id }) {
  const parts = [collection, updatedAt.seconds, updatedAt.nanoseconds, id];
  return Buffer.from(parts.join(':')).toString('base64url');
}

function decodeCursor(collection, cursor) {
  const [, cursorCollection, seconds, nanoseconds, id] =
    CURSOR_PATTERN.exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  if (cursorCollection !== collection) {
    throw createInputError(
      'invalid_cursor',
      `cursor "${cursor}" is not a nextCursor of collection "${collection}".`,
    );
  }
  return { updatedAt: new Timestamp(Number(seconds), Number(nanoseconds)), id };
}

/**
 * Returns the page of changed documents after `feedQuery.cursor`, tombstones included.
 * A write can commit after a later one, so documents newer than `feedDelaySeconds` are withheld;
 * otherwise the cursor could pass a write that has not committed yet.
 */
export async function readChanges(context, feedQuery) {
  const { database, now, feedDelaySeconds } = context;
  const { collection, cursor, limit } = parseValues(feedQuerySchema, feedQuery);
  const position = cursor ? decodeCursor(collection, cursor) : START_POSITION;

  const { docs } = await database
    .collection(collection)
    .where(
      'updatedAt',
      '<',
      new Date(Date.parse(now) - feedDelaySeconds * 1000),
    )
    .orderBy('updatedAt')
    .orderBy(FieldPath.documentId())
    .startAfter(position.updatedAt, position.id)
    .limit(limit + 1)
    .get();
  await recordExchange(context, { hasChanges: false });

  const snapshots = docs.slice(0, limit);
  const lastSnapshot = snapshots.at(-1);
  const nextPosition = lastSnapshot
    ? { updatedAt: lastSnapshot.get('updatedAt'), id: lastSnapshot.id }
    : position;
  return {
    records: snapshots.map(decodeSnapshot),
    nextCursor: encodeCursor(collection, nextPosition),
    hasMore: docs.length > limit,
  };
}

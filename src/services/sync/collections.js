import { createCondition } from '#domain/conditions.js';
import { getAudiences } from '#domain/decisionPoints.js';
import { isActionAllowed, isManagerRole } from '#domain/permissions.js';
import { normalizeText } from '#domain/text.js';
import { addHours } from '#domain/time.js';

const CACHE_WINDOW_DAYS = 90;
const IS_OPEN = createCondition('isOpen', '==', true);

const BY_ID = { getSortKey: document => document.id };
const BY_NAME = { getSortKey: document => normalizeText(document.name) };
const NEWEST_FIRST = {
  getSortKey: document => document.createdAt,
  isDescending: true,
};

/**
 * The cached collections, in loading order.
 * - `shardCount` keeps each stored value under 256 KB at ten times the company's size. A change
 *   requires a new CACHE_FORMAT_VERSION.
 * - With `openCondition`, only open documents and those changed in the cache window are cached.
 * - `readAction` and `getAccessConditions` mirror the read rules in firestore.rules.
 */
const COLLECTIONS = [
  { name: 'appConfig', shardCount: 1, ...BY_ID },
  {
    name: 'decisionPoints',
    shardCount: 1,
    ...BY_ID,
    getAccessConditions: user => [
      createCondition('audience', 'in', getAudiences(user)),
    ],
  },
  { name: 'users', shardCount: 8, ...BY_NAME },
  { name: 'partners', shardCount: 64, ...BY_NAME },
  {
    name: 'deliveryRequests',
    shardCount: 512,
    ...NEWEST_FIRST,
    openCondition: IS_OPEN,
  },
  {
    name: 'visitPlans',
    shardCount: 256,
    getSortKey: visit => visit.date,
    openCondition: createCondition('status', '==', 'planned'),
    readAction: 'readVisit',
    getAccessConditions: user =>
      isManagerRole(user.role)
        ? []
        : [createCondition('ownerId', '==', user.id)],
  },
  {
    name: 'stockItems',
    shardCount: 512,
    getSortKey: item => normalizeText(`${item.description} ${item.code}`),
  },
  {
    name: 'challans',
    shardCount: 512,
    ...NEWEST_FIRST,
    openCondition: IS_OPEN,
  },
  { name: 'exports', shardCount: 64, ...NEWEST_FIRST, openCondition: IS_OPEN },
  {
    name: 'qcRecords',
    shardCount: 64,
    getSortKey: qcRecord => qcRecord.at,
    isDescending: true,
    openCondition: IS_OPEN,
  },
  { name: 'contacts', shardCount: 128, ...BY_NAME },
  {
    name: 'marketEntities',
    shardCount: 32,
    ...BY_NAME,
    readAction: 'readMarket',
  },
  {
    name: 'priceObservations',
    shardCount: 64,
    getSortKey: observation => observation.observedOn,
    isDescending: true,
    readAction: 'readMarket',
  },
];

export function getReadableCollections(user) {
  return COLLECTIONS.filter(
    ({ readAction }) => !readAction || isActionAllowed(user, readAction),
  ).map(collection => ({
    ...collection,
    accessConditions: collection.getAccessConditions?.(user) ?? [],
  }));
}

export function getCacheWindowStart(cursor) {
  return addHours(cursor, -CACHE_WINDOW_DAYS * 24);
}

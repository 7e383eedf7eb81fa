import { createCondition } from '../../domain/conditions.js';
import { createPreconditionError } from '../../domain/OperationError.js';
import { isActionAllowed } from '../../domain/permissions.js';
import { transferRecordsSchema } from '../../domain/schemas/users.js';
import { runTrustedOperation } from '../operations/runOperation.js';
import { requireUser } from './userQueries.js';

const BATCH_SIZE = 200;
const IS_OPEN = createCondition('isOpen', '==', true);

// `action` is the permission that the new owner needs. Closed requests, exports and visits keep
// their owner, because they record who did the work.
const TRANSFERRED_RECORDS = [
  { collection: 'partners' },
  { collection: 'contacts' },
  { collection: 'marketEntities' },
  { collection: 'priceObservations' },
  {
    collection: 'visitPlans',
    conditions: [
      createCondition('status', 'in', ['planned', 'missed']),
      createCondition('replannedVisitId', '==', null),
    ],
  },
  {
    collection: 'deliveryRequests',
    conditions: [IS_OPEN],
    action: 'writeRequest',
  },
  { collection: 'exports', conditions: [IS_OPEN], action: 'writeExport' },
];

function createOwnerError(targetUser, cause) {
  return createPreconditionError(
    'invalid_owner',
    `Target user "${targetUser.email}" ${cause}.`,
  );
}

/** Moves at most BATCH_SIZE documents of one collection, and returns their count. */
async function transferDocuments(
  transaction,
  { collection, conditions = [], action = 'writeSalesRecord' },
  { sourceUser, targetUser },
) {
  const documents = await transaction.queryDocuments(
    collection,
    [
      createCondition('ownerId', '==', sourceUser.id),
      createCondition('isDeleted', '==', false),
      ...conditions,
    ],
    { limit: BATCH_SIZE },
  );
  if (documents.length > 0 && !isActionAllowed(targetUser, action)) {
    throw createOwnerError(
      targetUser,
      `has role "${targetUser.role}", which cannot own ${collection}`,
    );
  }
  for (const { id } of documents) {
    transaction.writeDocument(collection, id, { ownerId: targetUser.id });
  }
  return documents.length;
}

const transferRecordBatch = {
  name: 'transferRecordBatch',
  schema: transferRecordsSchema,

  async execute({ transaction }, identifiers) {
    const sourceUser = await requireUser(transaction, identifiers.sourceUser);
    const targetUser = await requireUser(transaction, identifiers.targetUser);
    if (targetUser.id === sourceUser.id) {
      throw createOwnerError(targetUser, 'is also the source user');
    }
    if (!targetUser.active) {
      throw createOwnerError(targetUser, 'is not active');
    }

    const counts = {};
    for (const records of TRANSFERRED_RECORDS) {
      counts[records.collection] = await transferDocuments(
        transaction,
        records,
        {
          sourceUser,
          targetUser,
        },
      );
    }
    // A sales phone listens only to its own visits, so a transferred one stays in its cache.
    if (counts.visitPlans > 0) {
      for (const { id, accessVersion } of [sourceUser, targetUser]) {
        transaction.writeDocument('users', id, {
          accessVersion: accessVersion + 1,
        });
      }
    }
    return { counts };
  },
};

/**
 * Gives the records of `sourceUser` to `targetUser`, and returns their count by collection.
 * Each batch is one transaction, so running it again completes an interrupted transfer.
 */
export async function transferRecords(context, { sourceUser, targetUser }) {
  const totalCounts = {};
  let hasFullBatch = true;
  while (hasFullBatch) {
    const { counts } = await runTrustedOperation(transferRecordBatch, context, {
      sourceUser,
      targetUser,
    });
    for (const [collection, count] of Object.entries(counts)) {
      totalCounts[collection] = (totalCounts[collection] ?? 0) + count;
    }
    hasFullBatch = Object.values(counts).includes(BATCH_SIZE);
  }
  return totalCounts;
}

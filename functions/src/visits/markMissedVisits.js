import { createCondition } from '../../domain/conditions.js';
import { getDateInZone } from '../../domain/time.js';
import { recountAffectedDecisionPoints } from '../decisionPoints/recountDecisionPoints.js';
import { runDocumentTransaction } from '../operations/DocumentTransaction.js';
import { fetchTimeZone } from '../platform/queries.js';

const BATCH_SIZE = 200;

export async function markMissedVisits({ database, now }) {
  const context = { database, now, timeZone: await fetchTimeZone(database) };
  const conditions = [
    createCondition('status', '==', 'planned'),
    createCondition('isDeleted', '==', false),
    createCondition('date', '<', getDateInZone(now, context.timeZone)),
  ];

  let hasMore = true;
  while (hasMore) {
    const { writes } = await runDocumentTransaction(
      context,
      async transaction => {
        const visits = await transaction.queryDocuments(
          'visitPlans',
          conditions,
          { limit: BATCH_SIZE },
        );
        for (const { id } of visits) {
          transaction.writeDocument('visitPlans', id, { status: 'missed' });
        }
      },
    );
    await recountAffectedDecisionPoints(context, writes);
    hasMore = writes.length === BATCH_SIZE;
  }
}

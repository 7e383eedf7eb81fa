import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { matchesConditions } from '../../domain/conditions.js';
import { getDecisionPointDefinitions } from '../../domain/decisionPoints.js';
import { buildQuery, fetchTimeZone } from '../platform/queries.js';

async function measureDecisionPoint(
  database,
  { filter, severity, criticalCondition, ageField },
) {
  const query = buildQuery(database, filter.collection, filter.conditions);
  const [countSnapshot, criticalSnapshot, oldestSnapshot] = await Promise.all([
    query.count().get(),
    criticalCondition &&
      buildQuery(database, filter.collection, [
        ...filter.conditions,
        criticalCondition,
      ])
        .limit(1)
        .get(),
    ageField && query.orderBy(ageField).limit(1).get(),
  ]);
  return {
    count: countSnapshot.data().count,
    severity: criticalSnapshot?.size ? 'critical' : severity,
    oldestAt: oldestSnapshot?.docs[0]?.get(ageField) ?? null,
    // Every commit before the earliest read is reflected in all three results.
    countedAt: [countSnapshot, criticalSnapshot, oldestSnapshot]
      .filter(Boolean)
      .map(snapshot => snapshot.readTime)
      .reduce((earliest, readTime) =>
        readTime < earliest ? readTime : earliest,
      ),
  };
}

async function recountDecisionPoint(database, definition) {
  const { id, kind, audience, filter } = definition;
  const measurement = await measureDecisionPoint(database, definition);
  const reference = database.doc(`decisionPoints/${id}`);

  await database.runTransaction(async transaction => {
    const storedCard = (await transaction.get(reference)).data();
    // A slower recount must not overwrite a newer one.
    if (storedCard && storedCard.countedAt > measurement.countedAt) {
      return;
    }
    transaction.set(reference, {
      ...measurement,
      kind,
      audience,
      filter,
      version: (storedCard?.version ?? 0) + 1,
      updatedAt: FieldValue.serverTimestamp(),
      isDeleted: false,
    });
  });
}

/** Returns a value that differs between two documents if they affect the card differently. */
function getContribution(document, { filter, criticalCondition, ageField }) {
  if (!document || !matchesConditions(document, filter.conditions)) {
    return 'uncounted';
  }
  if (ageField) {
    return document[ageField];
  }
  return criticalCondition && matchesConditions(document, [criticalCondition])
    ? 'critical'
    : 'counted';
}

function isAffectedByWrite(
  definition,
  { collection, previousDocument, document },
) {
  return (
    collection === definition.filter.collection &&
    getContribution(previousDocument, definition) !==
      getContribution(document, definition)
  );
}

/**
 * Recounts the cards that committed `writes` changed. A failure is logged and not thrown,
 * because the writes stand and the scheduled recount repairs the card.
 */
export async function recountAffectedDecisionPoints(
  { database, now, timeZone },
  writes,
) {
  const visitOwnerIds = writes
    .filter(write => write.collection === 'visitPlans')
    .flatMap(({ previousDocument, document }) => [
      document.ownerId,
      (previousDocument ?? document).ownerId,
    ]);
  const definitions = getDecisionPointDefinitions({
    now,
    timeZone,
    visitOwnerIds: [...new Set(visitOwnerIds)],
  }).filter(definition =>
    writes.some(write => isAffectedByWrite(definition, write)),
  );
  try {
    await Promise.all(
      definitions.map(definition => recountDecisionPoint(database, definition)),
    );
  } catch (error) {
    logger.error('Decision point recount failed after commit.', error);
  }
}

export async function recountAllDecisionPoints({ database, now }) {
  const [timeZone, salesUsers] = await Promise.all([
    fetchTimeZone(database),
    database
      .collection('users')
      .where('role', '==', 'sales')
      .where('active', '==', true)
      .get(),
  ]);
  const visitOwnerIds = salesUsers.docs.map(snapshot => snapshot.id);
  const definitions = getDecisionPointDefinitions({
    now,
    timeZone,
    visitOwnerIds,
  });
  await Promise.all(
    definitions.map(definition => recountDecisionPoint(database, definition)),
  );
}

import { createPreconditionError } from '../../domain/OperationError.js';
import { assertActionAllowed } from '../../domain/permissions.js';
import {
  checkInVisitSchema,
  replanVisitSchema,
} from '../../domain/schemas/visits.js';
import { getDateInZone } from '../../domain/time.js';
import { createFieldError } from '../../domain/validation.js';
import {
  getReplannedVisitFields,
  getVisitStatus,
} from '../../domain/visits.js';
import { assertStatus } from '../operations/assertions.js';

async function requireOwnVisit({ transaction, user }, visitId) {
  const visit = await transaction.requireDocument('visitPlans', visitId);
  assertActionAllowed(user, 'writeSalesRecord', visit);
  return visit;
}

export const checkInVisit = {
  name: 'checkInVisit',
  action: 'writeSalesRecord',
  schema: checkInVisitSchema,
  getPrefetchPaths: ({ visitId }) => [`visitPlans/${visitId}`],

  async execute(
    context,
    { visitId, outcome, checkInLat, checkInLng, checkInAt: deviceTime },
  ) {
    const { transaction, now, timeZone } = context;
    const visit = await requireOwnVisit(context, visitId);
    // A queued check-in can arrive after the scheduled job has marked the visit missed.
    assertStatus(visit, ['planned', 'missed']);
    // A device clock can be ahead of the server's.
    const checkInAt = deviceTime < now ? deviceTime : now;
    if (getDateInZone(checkInAt, timeZone) > visit.date) {
      throw createPreconditionError(
        'visit_date_passed',
        `checkInAt ${checkInAt} is after the visit date ${visit.date}.`,
      );
    }

    const { contentVersion } = transaction.writeDocument(
      'visitPlans',
      visitId,
      {
        status: 'done',
        checkInAt,
        checkInLat,
        checkInLng,
        outcome: outcome ?? visit.outcome,
      },
    );
    return { id: visitId, contentVersion };
  },
};

export const replanVisit = {
  name: 'replanVisit',
  action: 'writeSalesRecord',
  schema: replanVisitSchema,
  getPrefetchPaths: ({ visitId, newVisitId }) => [
    `visitPlans/${visitId}`,
    `visitPlans/${newVisitId}`,
  ],

  async execute(context, { visitId, newVisitId, date }) {
    const { transaction, operationId, now, timeZone } = context;
    const visit = await requireOwnVisit(context, visitId);
    const status = getVisitStatus(visit, getDateInZone(now, timeZone));
    assertStatus({ ...visit, status }, ['missed']);
    if (visit.replannedVisitId) {
      throw createPreconditionError(
        'visit_already_replanned',
        `visitId "${visitId}" has replannedVisitId "${visit.replannedVisitId}".`,
      );
    }
    // The limit is not today, because a queued operation can arrive after `date`.
    if (date <= visit.date) {
      throw createFieldError('date', { code: 'pastDate' });
    }
    if (await transaction.getDocument('visitPlans', newVisitId)) {
      throw createFieldError('newVisitId', { code: 'invalidValue' });
    }

    transaction.writeDocument('visitPlans', visitId, {
      status,
      replannedVisitId: newVisitId,
    });
    const { contentVersion } = transaction.writeContent(
      'visitPlans',
      newVisitId,
      { ...getReplannedVisitFields(visit, date), lastOperationId: operationId },
    );
    return { id: newVisitId, contentVersion };
  },
};

import { randomUUID } from 'node:crypto';
import { matchesConditions } from '#domain/conditions.js';
import {
  addDays,
  DEFAULT_TIME_ZONE,
  getDateInZone,
  getInstantInZone,
} from '#domain/time.js';
import { NEW_VISIT_FIELDS } from '#domain/visits.js';
import { markMissedVisits } from '../../functions/src/scheduledJobs.js';
import {
  adminServices,
  callAs,
  createUser,
  readCollection,
  readDocument,
} from './backend.js';
import { createExport, recordQc } from './exportFixtures.js';
import {
  createItem,
  createOwnedDocument,
  createPartner,
  createRequest,
  createStaff,
} from './fixtures.js';

function getDate(dayOffset) {
  return addDays(getDateInZone(Date.now(), DEFAULT_TIME_ZONE), dayOffset);
}

function getSlotStart(dayOffset) {
  return getInstantInZone(getDate(dayOffset), 10, DEFAULT_TIME_ZONE);
}

async function createMissedVisit(owner, dayOffset = -3) {
  await createOwnedDocument(owner, 'visitPlans', {
    ...NEW_VISIT_FIELDS,
    partnerId: (await createPartner(owner)).id,
    date: getDate(dayOffset),
    purpose: 'Collar fusing trial',
    plannedLat: null,
    plannedLng: null,
  });
  await markMissedVisits({ ...adminServices, now: new Date().toISOString() });
}

/**
 * Creates one counted record for each card, beside records that it must not count, and one more
 * missed visit of a second sales user. Returns the users by role.
 */
export async function createCountedRecords() {
  const staff = { ...(await createStaff()), admin: await createUser('admin') };
  const item = await createItem(staff);
  const lines = [{ itemId: item.id, qty: '1' }];
  await createItem(staff, { code: 'WV-200', reorderLevel: '100' });
  await createRequest(staff, { lines, status: 'submitted' });
  for (const dayOffset of [-3, 3]) {
    await createRequest(staff, {
      lines,
      status: 'scheduled',
      slotStart: getSlotStart(dayOffset),
    });
  }
  for (const stage of ['qc_pending', 'awaiting_review', 'qc_failed']) {
    await createExport(staff, { lines, stage });
  }
  await createMissedVisit(staff.sales);
  await createMissedVisit(staff.sales, -40);
  await createMissedVisit(await createUser('sales'));
  return staff;
}

// For each card that a manager sees, the action that takes a record off it.
const RESOLVERS_BY_CARD_ID = {
  low_stock: ({ warehouse }, item) =>
    callAs(warehouse, 'postMovement', {
      itemId: item.id,
      type: 'in',
      qty: '1',
      unit: 'm',
      reason: 'From production',
    }),
  pending_approval_requests: ({ manager }, request) =>
    callAs(manager, 'approveRequest', { requestId: request.id }),
  // The new pass awaits approval, so this card precedes pending_approval_qc.
  qc_failed: ({ warehouse }, exportOrder) =>
    recordQc(warehouse, exportOrder, 'pass'),
  pending_approval_qc: ({ manager }, exportOrder) =>
    callAs(manager, 'approveQc', { qcRecordId: exportOrder.latestQcRecordId }),
  overdue_delivery: ({ warehouse }, request) =>
    callAs(warehouse, 'unscheduleRequest', {
      requestId: request.id,
      baseVersion: request.contentVersion,
    }),
  missed_visit_managers: (_, visit) =>
    callAs({ id: visit.ownerId, role: 'sales' }, 'replanVisit', {
      visitId: visit.id,
      newVisitId: randomUUID(),
      date: getDate(2),
    }),
};

/** Acts on each record that matches the filter of card `cardId`, and returns their count. */
export async function resolveCard(staff, cardId) {
  const { filter } = await readDocument(`decisionPoints/${cardId}`);
  const records = (await readCollection(filter.collection)).filter(record =>
    matchesConditions(record, filter.conditions),
  );
  for (const record of records) {
    await RESOLVERS_BY_CARD_ID[cardId](staff, record);
  }
  return records.length;
}

export async function resolveAllCards(staff) {
  for (const cardId of Object.keys(RESOLVERS_BY_CARD_ID)) {
    await resolveCard(staff, cardId);
  }
}

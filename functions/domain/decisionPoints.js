import { createCondition } from './conditions.js';
import { isManagerRole } from './permissions.js';
import { ZERO_QUANTITY } from './quantity.js';
import { addDays, addHours, getDateInZone } from './time.js';

const OVERDUE_AFTER_HOURS = 24;
const APPROVAL_CRITICAL_AFTER_HOURS = 24;
const MISSED_VISIT_WINDOW_DAYS = 30;

export function getOverdueConditions(now) {
  return [
    createCondition('status', 'in', ['scheduled', 'dispatched']),
    createCondition('isFullyReturned', '==', false),
    createCondition('slotStart', '<', addHours(now, -OVERDUE_AFTER_HOURS)),
  ];
}

export function getAudiences(user) {
  return ['all', isManagerRole(user.role) ? 'managers' : user.id];
}

function createApprovalDefinition(id, filter, ageField, now) {
  return {
    id,
    kind: 'pending_approval',
    audience: 'managers',
    severity: 'warn',
    filter,
    ageField,
    criticalCondition: createCondition(
      ageField,
      '<',
      addHours(now, -APPROVAL_CRITICAL_AFTER_HOURS),
    ),
  };
}

function createMissedVisitDefinition(audience, ownerConditions, today) {
  return {
    id: `missed_visit_${audience}`,
    kind: 'missed_visit',
    audience,
    severity: 'info',
    filter: {
      collection: 'visitPlans',
      conditions: [
        ...ownerConditions,
        createCondition('status', '==', 'missed'),
        createCondition('replannedVisitId', '==', null),
        createCondition(
          'date',
          '>=',
          addDays(today, -MISSED_VISIT_WINDOW_DAYS),
        ),
      ],
    },
  };
}

/**
 * Returns the definition of every card, with one missed-visit card for each of `visitOwnerIds`.
 * A card counts the documents that match `filter`. Its severity rises to critical when one of
 * them also matches `criticalCondition`. The minimum of `ageField` is stored as `oldestAt`.
 */
export function getDecisionPointDefinitions({ now, timeZone, visitOwnerIds }) {
  const today = getDateInZone(now, timeZone);
  const isUnarchived = createCondition('isArchived', '==', false);
  return [
    {
      id: 'low_stock',
      kind: 'low_stock',
      audience: 'all',
      severity: 'warn',
      filter: {
        collection: 'stockItems',
        conditions: [createCondition('isLowStock', '==', true)],
      },
      criticalCondition: createCondition('availableQty', '==', ZERO_QUANTITY),
    },
    createApprovalDefinition(
      'pending_approval_requests',
      {
        collection: 'deliveryRequests',
        conditions: [createCondition('status', '==', 'submitted')],
      },
      'submittedAt',
      now,
    ),
    createApprovalDefinition(
      'pending_approval_qc',
      {
        collection: 'exports',
        conditions: [
          isUnarchived,
          createCondition('isAwaitingReview', '==', true),
        ],
      },
      'latestQcAt',
      now,
    ),
    {
      id: 'overdue_delivery',
      kind: 'overdue_delivery',
      audience: 'all',
      severity: 'critical',
      filter: {
        collection: 'deliveryRequests',
        conditions: getOverdueConditions(now),
      },
    },
    {
      id: 'qc_failed',
      kind: 'qc_failed',
      audience: 'all',
      severity: 'critical',
      filter: {
        collection: 'exports',
        conditions: [
          isUnarchived,
          createCondition('status', '==', 'qc_failed'),
        ],
      },
    },
    createMissedVisitDefinition('managers', [], today),
    ...visitOwnerIds.map(ownerId =>
      createMissedVisitDefinition(
        ownerId,
        [createCondition('ownerId', '==', ownerId)],
        today,
      ),
    ),
  ];
}

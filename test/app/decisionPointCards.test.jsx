import { getOrderedCards } from '../../src/screens/Dashboard/decisionPointCards.js';

function createDecisionPoint(kind, severity, count = 1) {
  return { id: kind, kind, severity, count, filter: {} };
}

function getOrderedKinds(decisionPoints, role) {
  return getOrderedCards(decisionPoints, role).map(card => card.kind);
}

test.each([
  ['manager', ['pending_approval', 'qc_failed', 'low_stock', 'missed_visit']],
  ['warehouse', ['low_stock', 'qc_failed', 'pending_approval', 'missed_visit']],
  ['sales', ['missed_visit', 'qc_failed', 'low_stock', 'pending_approval']],
])(
  'puts the own work of a %s user first, then the rest by severity',
  (role, expectedKinds) => {
    const decisionPoints = [
      createDecisionPoint('missed_visit', 'info'),
      createDecisionPoint('pending_approval', 'warn'),
      createDecisionPoint('low_stock', 'warn', 3),
      createDecisionPoint('qc_failed', 'critical'),
    ];

    expect(getOrderedKinds(decisionPoints, role)).toEqual(expectedKinds);
  },
);

test('leads with the most severe card when the own work has a count of 0', () => {
  const decisionPoints = [
    createDecisionPoint('pending_approval', 'warn', 0),
    createDecisionPoint('low_stock', 'warn'),
    createDecisionPoint('qc_failed', 'critical'),
  ];

  expect(getOrderedKinds(decisionPoints, 'manager')).toEqual([
    'qc_failed',
    'low_stock',
  ]);
});

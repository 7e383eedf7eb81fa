import {
  getItemAvailability,
  getShortfall,
  indexCommitments,
} from '#domain/commitments.js';

const ITEM = { id: 'item-1', availableQty: '100.000' };

function createOrder(id, status, qty, fields) {
  return { id, status, lines: [{ itemId: 'item-1', qty }], ...fields };
}

function getAvailability(orders, excludedOrderId) {
  return getItemAvailability(ITEM, [indexCommitments(orders)], excludedOrderId);
}

test.each(['approved', 'scheduled', 'qc_pending', 'qc_passed', 'qc_failed'])(
  'an order in status %s commits its lines',
  status => {
    expect(getAvailability([createOrder('a', status, '30.000')])).toEqual({
      availableQty: '100.000',
      committedQty: '30.000',
      freeQty: '70.000',
    });
  },
);

test.each([
  'draft',
  'submitted',
  'rejected',
  'cancelled',
  'dispatched',
  'delivered',
  'shipped',
])('an order in status %s commits nothing', status => {
  expect(getAvailability([createOrder('a', status, '30.000')]).freeQty).toBe(
    '100.000',
  );
});

test('an archived export commits nothing', () => {
  const exportOrder = createOrder('a', 'qc_failed', '30.000', {
    isArchived: true,
  });

  expect(getAvailability([exportOrder]).committedQty).toBe('0.000');
});

test('adds the commitments of requests and exports', () => {
  const requests = [
    createOrder('a', 'approved', '60.100'),
    createOrder('b', 'scheduled', '0.200'),
  ];
  const exportOrders = [createOrder('c', 'qc_pending', '50.000')];

  expect(
    getItemAvailability(ITEM, [requests, exportOrders].map(indexCommitments)),
  ).toMatchObject({
    committedQty: '110.300',
    freeQty: '-10.300',
  });
});

test('does not count the line of excludedOrderId', () => {
  const orders = [
    createOrder('a', 'approved', '60.000'),
    createOrder('b', 'approved', '30.000'),
  ];

  expect(getAvailability(orders, 'a').freeQty).toBe('70.000');
});

test.each([
  ['900.000', '450.500', '449.500'],
  ['450.500', '450.500', null],
  ['20.000', '-10.000', '20.000'],
])(
  'the shortfall of qty %s against freeQty %s is %s',
  (qty, freeQty, expectedShortfall) => {
    expect(getShortfall(qty, freeQty)).toBe(expectedShortfall);
  },
);

import { getBalanceTrend } from '#domain/balanceTrend.js';

/** A row is `[sequenceNumber, at, type, qty, balanceAfter, refType?]`. The period is 1 to 30 March. */
function getTrend(rows, movementCount = rows[0][0]) {
  const movements = rows.map(
    ([sequenceNumber, at, type, qty, balanceAfter, refType]) => ({
      sequenceNumber,
      at: new Date(at).toISOString(),
      type,
      qty,
      balanceAfter,
      refType,
    }),
  );
  return getBalanceTrend({
    movements,
    movementCount,
    today: '2027-03-30',
    timeZone: 'Asia/Dhaka',
  });
}

test('carries a balance from before the period through all 30 days', () => {
  const { points } = getTrend([[7, '2027-01-05', 'in', '5.000', '80.000']]);

  expect(points.map(point => point.balance)).toEqual(Array(30).fill('80.000'));
});

test('gives each day its closing balance in the company time zone', () => {
  const { points } = getTrend([
    [3, '2027-03-29T18:00Z', 'out', '20.000', '70.000'],
    [2, '2027-03-29T17:59Z', 'out', '10.000', '90.000'],
    [1, '2027-03-29T04:00Z', 'in', '100.000', '100.000'],
  ]);

  expect(points.slice(-3)).toEqual([
    { date: '2027-03-28', balance: '0.000' },
    { date: '2027-03-29', balance: '90.000' },
    { date: '2027-03-30', balance: '70.000' },
  ]);
});

test('omits the days and the cover that an unloaded page determines', () => {
  expect(getTrend([[51, '2027-03-29', 'out', '10.000', '90.000']])).toEqual({
    points: [
      { date: '2027-03-29', balance: '90.000' },
      { date: '2027-03-30', balance: '90.000' },
    ],
    isComplete: false,
    needsOlderMovements: true,
    cover: null,
  });
});

test('has no points when the latest movement is not loaded', () => {
  expect(
    getTrend([[1, '2027-01-05', 'in', '100.000', '100.000']], 2).points,
  ).toEqual([]);
});

test('ignores the movements before a gap in sequenceNumber', () => {
  expect(
    getTrend([
      [3, '2027-03-30', 'out', '10.000', '50.000'],
      [1, '2027-01-05', 'in', '100.000', '100.000'],
    ]),
  ).toMatchObject({
    points: [{ date: '2027-03-30', balance: '50.000' }],
    isComplete: false,
    needsOlderMovements: false,
  });
});

test('ignores a queued movement', () => {
  const { points } = getTrend(
    [
      [undefined, '2027-03-30', 'in', '50.000'],
      [1, '2027-01-05', 'in', '100.000', '100.000'],
    ],
    1,
  );

  expect(points.at(-1).balance).toBe('100.000');
});

describe('cover', () => {
  test('divides the balance by the daily usage within the period', () => {
    const { cover } = getTrend([
      [3, '2027-03-10', 'out', '300.000', '105.000'],
      [2, '2027-02-28', 'out', '595.000', '405.000'],
    ]);

    expect(cover).toEqual({ dailyUsageQty: '10.000', dayCount: 10 });
  });

  test('averages a new item over the days since its first movement', () => {
    const { cover } = getTrend([
      [2, '2027-03-28', 'out', '50.000', '50.000'],
      [1, '2027-03-26', 'in', '100.000', '100.000'],
    ]);

    expect(cover).toEqual({ dailyUsageQty: '10.000', dayCount: 5 });
  });

  test('subtracts returns from the usage', () => {
    const { cover } = getTrend([
      [3, '2027-03-11', 'in', '30.000', '40.000', 'challan'],
      [2, '2027-03-10', 'out', '90.000', '10.000', 'challan'],
      [1, '2027-01-05', 'in', '100.000', '100.000'],
    ]);

    expect(cover).toEqual({ dailyUsageQty: '2.000', dayCount: 20 });
  });

  test('does not count an adjustment as usage', () => {
    const { cover } = getTrend([
      [2, '2027-03-10', 'adjust', '-10.000', '90.000'],
      [1, '2027-01-05', 'in', '100.000', '100.000'],
    ]);

    expect(cover).toBeNull();
  });
});

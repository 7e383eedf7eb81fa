import { addHours } from '#domain/time.js';
import { recountAllDecisionPoints } from '../../functions/src/scheduledJobs.js';
import {
  adminServices,
  callAs,
  readCollection,
  readDocument,
  setUpBackend,
} from '../support/backend.js';
import {
  createCountedRecords,
  resolveCard,
} from '../support/decisionPointFixtures.js';
import { createExportScenario } from '../support/exportFixtures.js';
import {
  createItem,
  createRequestScenario,
  createStaff,
} from '../support/fixtures.js';

setUpBackend();
afterEach(() => jest.restoreAllMocks());

const countQueryPrototype = Object.getPrototypeOf(
  adminServices.database.collection('stockItems').count(),
);

function readCard(id) {
  return readDocument(`decisionPoints/${id}`);
}

function recountAt(now) {
  return recountAllDecisionPoints({ ...adminServices, now });
}

/** Creates an item with 100 m and a reorder level of 50. Returns `postMovement(type, qty)` for it. */
async function createMovementPoster() {
  const staff = await createStaff();
  const { id: itemId } = await createItem(staff, { reorderLevel: '50' });
  return (type, qty) =>
    callAs(staff.warehouse, 'postMovement', {
      itemId,
      type,
      qty,
      unit: 'm',
      reason: 'Sample',
    });
}

test.each([
  ['low_stock', 1],
  ['pending_approval_requests', 1],
  ['pending_approval_qc', 1],
  ['overdue_delivery', 1],
  ['qc_failed', 1],
  ['missed_visit_managers', 2],
])(
  'acting on the records that match the filter of %s clears it',
  async (cardId, expectedCount) => {
    const staff = await createCountedRecords();
    expect((await readCard(cardId)).count).toBe(expectedCount);

    const resolvedCount = await resolveCard(staff, cardId);

    expect(resolvedCount).toBe(expectedCount);
    expect((await readCard(cardId)).count).toBe(0);
  },
);

test.each([
  ['qc_failed', 'qc_failed'],
  ['awaiting_review', 'pending_approval_qc'],
])('archiving an export in stage %s clears %s', async (stage, cardId) => {
  const { manager, exportId } = await createExportScenario(stage);

  await callAs(manager, 'archiveExport', { exportId });

  expect((await readCard(cardId)).count).toBe(0);
});

test.each([
  ['2027-03-11T04:00:00.000Z', 0],
  ['2027-03-11T04:00:01.000Z', 1],
])(
  'at %s the overdue count of a slot at 2027-03-10T04:00Z is %i',
  async (now, expectedCount) => {
    await createRequestScenario('scheduled', {
      slotStart: '2027-03-10T04:00:00.000Z',
    });

    await recountAt(now);

    expect((await readCard('overdue_delivery')).count).toBe(expectedCount);
  },
);

describe('severity', () => {
  test('low_stock is warn at the reorder level', async () => {
    const postMovement = await createMovementPoster();

    await postMovement('out', '50');

    expect(await readCard('low_stock')).toMatchObject({
      count: 1,
      severity: 'warn',
    });
  });

  test('low_stock becomes critical when a counted item reaches 0', async () => {
    const postMovement = await createMovementPoster();
    await postMovement('out', '50');

    await postMovement('out', '50');

    expect(await readCard('low_stock')).toMatchObject({
      count: 1,
      severity: 'critical',
    });
  });

  describe.each([
    [24, 'warn'],
    [24.01, 'critical'],
  ])('after %d hours', (hourCount, severity) => {
    test(`a submitted request is ${severity}`, async () => {
      const { request } = await createRequestScenario('submitted');

      await recountAt(addHours(request.submittedAt, hourCount));

      expect(await readCard('pending_approval_requests')).toMatchObject({
        severity,
        oldestAt: request.submittedAt,
      });
    });

    test(`an unreviewed QC pass is ${severity}`, async () => {
      const { exportOrder } = await createExportScenario('awaiting_review');

      await recountAt(addHours(exportOrder.latestQcAt, hourCount));

      expect((await readCard('pending_approval_qc')).severity).toBe(severity);
    });
  });
});

describe('recount after a commit', () => {
  function failNextCount() {
    jest
      .spyOn(countQueryPrototype, 'get')
      .mockRejectedValueOnce(new Error('Simulated count failure.'));
  }

  test('a slower recount does not overwrite a newer one', async () => {
    const postMovement = await createMovementPoster();
    const getCount = countQueryPrototype.get;
    // The out's recount reads 1. The in then commits and recounts before that 1 is written.
    jest
      .spyOn(countQueryPrototype, 'get')
      .mockImplementationOnce(async function getStaleCount() {
        const staleSnapshot = await getCount.call(this);
        await postMovement('in', '55');
        return staleSnapshot;
      });

    await postMovement('out', '55');

    expect((await readCard('low_stock')).count).toBe(0);
  });

  test('a failed recount does not fail the call', async () => {
    const postMovement = await createMovementPoster();
    failNextCount();

    await postMovement('out', '55');

    expect(await readCollection('stockItems')).toMatchObject([
      { availableQty: '45.000' },
    ]);
  });

  test('the scheduled recount repairs a card whose recount failed', async () => {
    const postMovement = await createMovementPoster();
    failNextCount();
    await postMovement('out', '55');
    expect((await readCard('low_stock')).count).toBe(0);

    await recountAt('2027-03-10T04:00:00.000Z');

    expect((await readCard('low_stock')).count).toBe(1);
  });
});

import { setLogLevel } from 'firebase/firestore';
import { readCollection, setUpBackend } from '../support/backend.js';
import { Simulation } from './Simulation.js';

// A longer run: SIMULATION_OPERATION_COUNT=5000 SIMULATION_SEED=2 npm test -- simulation
const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATION_COUNT ?? 150);
const SEED = process.env.SIMULATION_SEED ?? '1';
const TIMEOUT_MS = 120_000 + OPERATION_COUNT * 1000;

const simulation = new Simulation(SEED);
let movements;
let appliedEntryIds;

setUpBackend({ isShared: true });

beforeAll(async () => {
  // The SDK logs each write that the rules deny.
  setLogLevel('silent');
  await simulation.runEntries(OPERATION_COUNT);
  movements = await readCollection('stockMovements');
  appliedEntryIds = [
    ...movements.map(movement => movement.reference),
    ...simulation.server.appliedEditIds,
  ];
  console.info({
    seed: SEED,
    operationCount: OPERATION_COUNT,
    appliedCount: appliedEntryIds.length,
    refusedCount: simulation.refusalReasonsByEntryId.size,
    eventCounts: simulation.eventCounts,
  });
}, TIMEOUT_MS);

afterAll(() => simulation.closeConnections());

function convertToThousandths(qty) {
  return Number(qty.replace('.', ''));
}

test('applies each entry exactly once unless its user saw it refused', () => {
  const expectedEntryIds = [...simulation.userIdsByEntryId.keys()].filter(
    entryId => !simulation.refusalReasonsByEntryId.has(entryId),
  );

  expect(appliedEntryIds.toSorted()).toEqual(expectedEntryIds);
});

test('leaves every balance equal to the sum of its movements', async () => {
  const items = await readCollection('stockItems');
  const sumMovements = item =>
    movements
      .filter(movement => movement.itemId === item.id)
      .reduce(
        (sum, { type, qty }) =>
          sum + convertToThousandths(qty) * (type === 'out' ? -1 : 1),
        0,
      );

  expect(items.map(item => convertToThousandths(item.availableQty))).toEqual(
    items.map(sumMovements),
  );
});

test('posts each movement as the user who entered it', () => {
  const misattributedMovements = movements.filter(
    ({ byUser, reference }) =>
      byUser !== simulation.userIdsByEntryId.get(reference),
  );

  expect(misattributedMovements).toEqual([]);
});

test('reports no conflict on a record that only one phone edits', () => {
  expect(simulation.eventCounts['conflict.set']).toBeUndefined();
});

test('injects every kind of fault', () => {
  expect(Object.keys(simulation.eventCounts)).toEqual(
    expect.arrayContaining([
      'request.droppedRequest',
      'request.lostResponse',
      'request.timeout',
      'restartApp',
      'switchUser',
      'submitEntryOnFullDisk',
    ]),
  );
});

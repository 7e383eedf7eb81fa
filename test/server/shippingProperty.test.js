import fc from 'fast-check';
import { OperationError } from '#domain/OperationError.js';
import { callAs, createUser, setUpBackend } from '../support/backend.js';
import {
  createExport,
  readExport,
  recordQc,
  saveExport,
} from '../support/exportFixtures.js';
import { createItem, createStaff } from '../support/fixtures.js';

setUpBackend();

const SEED = 20270109;
const RUN_COUNT = 100;

// The usual role is weighted, so that sequences reach shipping as well as refusals.
function createCallArbitrary(name, usualRole, weight) {
  const arbitrary = fc.record({
    name: fc.constant(name),
    role: fc.oneof(
      { arbitrary: fc.constant(usualRole), weight: 3 },
      {
        arbitrary: fc.constantFrom('sales', 'warehouse', 'manager', 'admin'),
        weight: 1,
      },
    ),
    // Undefined stands for the export's current quantity.
    qty: fc.constantFrom(undefined, '1.000', '2.000'),
    result: fc.constantFrom('pass', 'pass', 'fail'),
    recordIndex: fc.constantFrom(-1, -1, -1, -2, 0),
  });
  return { arbitrary, weight };
}

const callsArbitrary = fc.array(
  fc.oneof(
    createCallArbitrary('createQcRecord', 'warehouse', 12),
    createCallArbitrary('approveQc', 'manager', 14),
    createCallArbitrary('shipExport', 'warehouse', 12),
    createCallArbitrary('saveExport', 'sales', 8),
    createCallArbitrary('rejectQc', 'manager', 3),
    createCallArbitrary('submitExport', 'sales', 3),
    createCallArbitrary('archiveExport', 'manager', 1),
  ),
  { minLength: 12, maxLength: 20 },
);

/** Returns the calls by name. Each one that the server accepts is noted in `model`. */
function createCallers(exportOrder, model) {
  const exportId = exportOrder.id;
  const createLines = qty => [{ ...exportOrder.lines[0], qty }];

  async function reviewRecord(user, { name, recordIndex }) {
    const record = model.records.at(recordIndex) ?? { id: 'missing' };
    await callAs(user, name, { qcRecordId: record.id, reason: 'Test again' });
    record.reviews.push(`${name} by ${user.role}`);
  }

  return {
    async saveExport(user, { qty = model.qty }) {
      await saveExport(user, await readExport(exportOrder), {
        lines: createLines(qty),
      });
      if (qty !== model.qty) {
        model.records.forEach(record => (record.isVoided = true));
      }
      model.qty = qty;
    },
    async createQcRecord(user, { qty = model.qty, result }) {
      const id = await recordQc(user, exportOrder, result, {
        inspectedLines: createLines(qty),
      });
      model.records.push({ id, qty, result, isVoided: false, reviews: [] });
    },
    approveQc: reviewRecord,
    rejectQc: reviewRecord,
    submitExport: user => callAs(user, 'submitExport', { exportId }),
    archiveExport: user => callAs(user, 'archiveExport', { exportId }),
    shipExport: user => callAs(user, 'shipExport', { exportId }),
  };
}

async function isCallAccepted(callPromise) {
  try {
    await callPromise;
    return true;
  } catch (error) {
    if (error instanceof OperationError) {
      return false;
    }
    throw error;
  }
}

function expectApprovedPass({ qty, records }) {
  expect(records.at(-1)).toMatchObject({
    qty,
    result: 'pass',
    isVoided: false,
    reviews: [expect.stringMatching(/^approveQc by (manager|admin)$/)],
  });
}

test('no sequence of calls ships an export whose current lines lack a latest, approved pass', async () => {
  const staff = { ...(await createStaff()), admin: await createUser('admin') };
  const item = await createItem(staff, { availableQty: '100000' });
  const lines = [{ itemId: item.id, qty: '1.000' }];
  const stageArbitrary = fc.oneof(
    { arbitrary: fc.constant('qc_pending'), weight: 5 },
    { arbitrary: fc.constant('draft'), weight: 1 },
  );
  let shipmentCount = 0;

  async function runCalls(stage, calls) {
    const model = { qty: '1.000', records: [] };
    const callers = createCallers(
      await createExport(staff, { stage, lines }),
      model,
    );
    for (const call of [...calls, { name: 'shipExport', role: 'warehouse' }]) {
      const isAccepted = await isCallAccepted(
        callers[call.name](staff[call.role], call),
      );
      if (isAccepted && call.name === 'shipExport') {
        shipmentCount += 1;
        expectApprovedPass(model);
        return;
      }
    }
  }

  await fc.assert(fc.asyncProperty(stageArbitrary, callsArbitrary, runCalls), {
    seed: SEED,
    numRuns: RUN_COUNT,
    // Shrinking against the emulator takes minutes.
    endOnFailure: true,
  });

  // Without shipments the property would hold vacuously.
  expect(shipmentCount).toBeGreaterThanOrEqual(10);
}, 300_000);

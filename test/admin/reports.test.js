import { NEW_VISIT_FIELDS } from '#domain/visits.js';
import { createReportCsv } from '../../functions/admin/reports/createReportCsv.js';
import {
  callAs,
  createUser,
  expectRefusal,
  setUpBackend,
} from '../support/backend.js';
import {
  createContext,
  ITEM_ROW,
  MOVEMENT_ROW,
  runImport,
} from '../support/erp.js';
import {
  createDraftChallan,
  createOwnedDocument,
  createPartner,
  createRequestScenario,
} from '../support/fixtures.js';

setUpBackend();

const MARCH_10 = { from: '2027-03-10', to: '2027-03-10' };

async function exportDataLines(kind, dateRange = {}) {
  const { csv } = await createReportCsv(createContext(), kind, dateRange);
  return csv.trimEnd().split('\n').slice(1);
}

/** Posts one movement just before, one at the start of, and one just after 10 March in Dhaka. */
async function postMovementsAroundMarch10() {
  await runImport('items', [ITEM_ROW]);
  for (const [now, externalId, type, qty] of [
    ['2027-03-09T17:59:59.000Z', 'M-1', 'in', '100'],
    ['2027-03-09T18:00:00.000Z', 'M-2', 'adjust', '-2.5'],
    ['2027-03-10T18:00:00.000Z', 'M-3', 'out', '30'],
  ]) {
    await runImport(
      'movements',
      [{ ...MOVEMENT_ROW, externalId, type, qty, reason: 'Count' }],
      { now },
    );
  }
}

test("exports the movements of the company's days, with a negative quantity as a number", async () => {
  await postMovementsAroundMarch10();
  expect(await exportDataLines('movements', MARCH_10)).toEqual([
    '2027-03-10 00:00:00,WV-100,Woven fusible,adjust,-2.5,m,97.5,Count,,,erp,M-2',
  ]);
});

test.each([
  [MARCH_10, '100,97.5'],
  [{ to: '2027-03-09' }, '0,100'],
  [{ from: '2027-03-11' }, '97.5,67.5'],
  [{}, '0,67.5'],
])(
  'exports stock for %j with opening and closing balances %s',
  async (dateRange, expectedBalances) => {
    await postMovementsAroundMarch10();
    expect(await exportDataLines('stock', dateRange)).toEqual([
      `WV-100,,Woven fusible,112,White,m,50,${expectedBalances},false`,
    ]);
  },
);

test('exports each line of a dispatched challan', async () => {
  const { warehouse, request } = await createRequestScenario('scheduled');
  const { id: challanId } = await createDraftChallan(warehouse, request);
  await callAs(
    warehouse,
    'dispatchChallan',
    { challanId, baseVersion: 1 },
    '2027-03-10T04:00:00.000Z',
  );

  expect(await exportDataLines('challans', MARCH_10)).toEqual([
    `CH-2027-00001,dispatched,2027-03-10 10:00:00,${request.number},Delta Garments,,"Plot 14, Konabari",WV-100,Woven fusible,30,m,DM 11-4821,Jamal Uddin,,`,
  ]);
});

test('leaves draft challans out', async () => {
  const { warehouse, request } = await createRequestScenario('scheduled');
  await createDraftChallan(warehouse, request);
  expect(await exportDataLines('challans')).toEqual([]);
});

test('exports the undeleted visits in the range, with names for ids', async () => {
  const sales = await createUser('sales', 'Tanvir Ahmed');
  const { id: partnerId } = await createPartner(sales);
  for (const fields of [
    { date: '2027-03-10' },
    { date: '2027-03-10', isDeleted: true },
    { date: '2027-03-11' },
  ]) {
    await createOwnedDocument(sales, 'visitPlans', {
      ...NEW_VISIT_FIELDS,
      partnerId,
      purpose: 'Samples',
      ...fields,
    });
  }

  expect(await exportDataLines('visits', MARCH_10)).toEqual([
    '2027-03-10,Delta Garments,Tanvir Ahmed,Samples,planned,,,,',
  ]);
});

test.each([
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['Canvas;=1+1', '"Canvas;=1+1"'],
])('exports the text %s as %s', async (description, expectedCell) => {
  await runImport('items', [{ ...ITEM_ROW, description }]);
  expect(await exportDataLines('stock')).toEqual([
    `WV-100,,${expectedCell},112,White,m,50,0,0,false`,
  ]);
});

test('refuses a range that ends before it starts', async () => {
  await expectRefusal(
    exportDataLines('visits', { from: '2027-03-11', to: '2027-03-10' }),
    { reason: 'invalid_date_range' },
  );
});

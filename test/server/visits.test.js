import { markMissedVisits } from '../../functions/src/visits/markMissedVisits.js';
import {
  adminServices,
  callAs,
  expectRefusal,
  readDocument,
  setUpBackend,
  writeDocument,
} from '../support/backend.js';
import { createVisit, createVisitScenario } from '../support/salesFixtures.js';

// The visit is on 10 March in Asia/Dhaka, which is UTC+6.
const AFTERNOON = '2025-03-10T09:00:00.000Z';
const MIDNIGHT = '2025-03-10T18:00:00.000Z';
const NEXT_MORNING = '2025-03-11T03:00:00.000Z';

setUpBackend();

function runMissedVisitJob(now) {
  return markMissedVisits({ ...adminServices, now });
}

function checkIn({ sales, visit }, now, payload) {
  return callAs(
    sales,
    'checkInVisit',
    {
      visitId: visit.id,
      checkInAt: AFTERNOON,
      checkInLat: 23.9905,
      checkInLng: 90.3877,
      ...payload,
    },
    now,
  );
}

function replanVisit({ sales, visit }, now, payload) {
  return callAs(
    sales,
    'replanVisit',
    {
      visitId: visit.id,
      newVisitId: 'newVisit',
      date: '2025-03-12',
      ...payload,
    },
    now,
  );
}

describe('markMissedVisits', () => {
  test.each([
    ['2025-03-10T17:59:59.999Z', 'planned'],
    [MIDNIGHT, 'missed'],
  ])('at %s a visit of 10 March is %s', async (now, status) => {
    const { readVisit } = await createVisitScenario();

    await runMissedVisitJob(now);

    expect(await readVisit()).toMatchObject({ status, contentVersion: 1 });
  });

  test('follows the time zone of the company', async () => {
    const { readVisit } = await createVisitScenario();
    await writeDocument('appConfig/company', { timeZone: 'America/Bogota' });

    await runMissedVisitJob(NEXT_MORNING);

    expect(await readVisit()).toMatchObject({ status: 'planned' });
  });

  test.each([{ status: 'done' }, { isDeleted: true }])(
    'leaves a visit with %j unchanged',
    async fields => {
      const { readVisit } = await createVisitScenario(fields);

      await runMissedVisitJob(MIDNIGHT);

      expect(await readVisit()).toMatchObject({ version: 1 });
    },
  );
});

describe('checkInVisit', () => {
  test('stores the position, time and outcome', async () => {
    const scenario = await createVisitScenario();

    await checkIn(scenario, AFTERNOON, { outcome: 'Trial approved' });

    expect(await scenario.readVisit()).toMatchObject({
      status: 'done',
      checkInAt: AFTERNOON,
      checkInLat: 23.9905,
      checkInLng: 90.3877,
      outcome: 'Trial approved',
    });
  });

  test('turns missed into done for a check-in made on the visit date', async () => {
    const scenario = await createVisitScenario();
    await runMissedVisitJob(MIDNIGHT);

    await checkIn(scenario, NEXT_MORNING);

    expect(await scenario.readVisit()).toMatchObject({
      status: 'done',
      checkInAt: AFTERNOON,
    });
    expect(
      await readDocument('decisionPoints/missed_visit_managers'),
    ).toMatchObject({ count: 0 });
  });

  test('refuses a check-in made after the visit date', async () => {
    await expectRefusal(
      checkIn(await createVisitScenario(), NEXT_MORNING, {
        checkInAt: MIDNIGHT,
      }),
      { reason: 'visit_date_passed' },
    );
  });

  test('replaces a future checkInAt with the server time', async () => {
    const scenario = await createVisitScenario();

    await checkIn(scenario, AFTERNOON, { checkInAt: NEXT_MORNING });

    expect(await scenario.readVisit()).toMatchObject({ checkInAt: AFTERNOON });
  });

  test('refuses a second check-in', async () => {
    const scenario = await createVisitScenario();
    await checkIn(scenario, AFTERNOON);

    await expectRefusal(checkIn(scenario, AFTERNOON), {
      reason: 'invalid_status',
      status: 'done',
    });
  });

  test.each([{ checkInLat: 91 }, { checkInLng: null }])(
    'refuses the coordinates %j',
    async coordinates => {
      await expectRefusal(
        checkIn(await createVisitScenario(), AFTERNOON, coordinates),
        { issue: { code: 'invalidCoordinates' } },
      );
    },
  );
});

describe('replanVisit', () => {
  test('creates a planned copy on the new date', async () => {
    const scenario = await createVisitScenario({ status: 'missed' });

    await replanVisit(scenario, NEXT_MORNING);

    expect(await readDocument('visitPlans/newVisit')).toMatchObject({
      status: 'planned',
      date: '2025-03-12',
      purpose: 'Collar fusing trial',
      plannedLat: 23.99,
      partnerId: scenario.partner.id,
      ownerId: scenario.sales.id,
    });
  });

  test('takes the visit off the missed-visit card', async () => {
    const scenario = await createVisitScenario();
    const cardPath = `decisionPoints/missed_visit_${scenario.sales.id}`;
    await runMissedVisitJob(MIDNIGHT);
    expect(await readDocument(cardPath)).toMatchObject({ count: 1 });

    await replanVisit(scenario, NEXT_MORNING);

    expect(await readDocument(cardPath)).toMatchObject({ count: 0 });
  });

  test.each(['missed', 'planned'])(
    'leaves a past visit that was stored as %s missed',
    async status => {
      const scenario = await createVisitScenario({ status });

      await replanVisit(scenario, MIDNIGHT);

      expect(await scenario.readVisit()).toMatchObject({
        status: 'missed',
        replannedVisitId: 'newVisit',
      });
    },
  );

  test('refuses a visit whose date has not passed', async () => {
    await expectRefusal(replanVisit(await createVisitScenario(), AFTERNOON), {
      reason: 'invalid_status',
    });
  });

  test('refuses a second follow-up', async () => {
    const scenario = await createVisitScenario({ status: 'missed' });
    await replanVisit(scenario, NEXT_MORNING);

    await expectRefusal(
      replanVisit(scenario, NEXT_MORNING, { newVisitId: 'secondVisit' }),
      { reason: 'visit_already_replanned' },
    );
  });

  test('refuses a date that is not after the missed one', async () => {
    await expectRefusal(
      replanVisit(await createVisitScenario(), NEXT_MORNING, {
        date: '2025-03-10',
      }),
      { field: 'date' },
    );
  });

  test('refuses a newVisitId that exists', async () => {
    const scenario = await createVisitScenario();
    const { id } = await createVisit({ id: 'colleague' }, scenario.partner);

    await expectRefusal(
      replanVisit(scenario, NEXT_MORNING, { newVisitId: id }),
      { field: 'newVisitId' },
    );
  });
});

test.each([
  ['checkInVisit', checkIn],
  ['replanVisit', replanVisit],
])('%s refuses the visit of a colleague', async (_, callOperation) => {
  const scenario = await createVisitScenario({ ownerId: 'colleague' });

  await expectRefusal(callOperation(scenario, NEXT_MORNING), {
    reason: 'not_owner',
  });
});

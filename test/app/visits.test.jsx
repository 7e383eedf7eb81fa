import { fireEvent, screen } from '@testing-library/react-native';
import { markMissedVisits } from '../../functions/src/visits/markMissedVisits.js';
import { createFakePhone } from '../fakes/createFakePhone.jsx';
import {
  adminServices,
  createUser,
  readCollection,
  setUpBackend,
} from '../support/backend.js';
import { launchAppAs } from '../support/renderApp.jsx';
import {
  createPartnerScenario,
  createVisit,
  createVisitScenario,
} from '../support/salesFixtures.js';
import {
  expectNoText,
  expectText,
  fillField,
  pressButton,
  selectTab,
} from '../support/userActions.js';

setUpBackend();

// The phone's date starts at 15:00 on the visit's day in Asia/Dhaka. Its timers stay real.
beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2025-03-10T09:00:00Z'),
    advanceTimers: true,
    doNotFake: [
      'cancelAnimationFrame',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
});
afterEach(() => jest.useRealTimers());

async function openVisits(user, phone = createFakePhone()) {
  await launchAppAs(user, phone);
  await selectTab('Partners');
  await selectTab('Visits');
  return phone;
}

async function openVisitForm(phone) {
  const { sales } = await createPartnerScenario();
  await openVisits(sales, phone);
  await pressButton('Plan visit');
}

test('acceptance check 11: a check-in without permission is done and flagged', async () => {
  const { sales, readVisit } = await createVisitScenario();
  const phone = await openVisits(sales);
  phone.services.location.getCurrentPosition.mockResolvedValue({
    status: 'denied',
  });

  await pressButton('Check in');
  await expectText('Location access is off');
  await pressButton('Check in now');

  await expectText('Done');
  await expectText('No location');
  expect(await readVisit()).toMatchObject({
    status: 'done',
    checkInLat: null,
    checkInLng: null,
  });
});

test('a check-in made offline at 15:00 is done at 15:00 after the midnight job', async () => {
  const { sales, readVisit } = await createVisitScenario();
  const phone = await openVisits(sales);
  phone.setHasNetwork(false);
  jest.setSystemTime(new Date('2025-03-10T09:00:00Z'));
  await pressButton('Check in');
  await expectText('56 m from the planned location');
  await pressButton('Check in now');
  await expectText('Pending');
  await pressButton(/Delta Garments/);
  await pressButton('Add outcome');
  await fillField('Outcome', 'Trial approved');
  await pressButton('Save');
  await expectText('Edit outcome');
  await markMissedVisits({ ...adminServices, now: '2025-03-10T18:00:00.000Z' });

  phone.setHasNetwork(true);

  await expectNoText('Pending');
  await expectText('Today, 15:00');
  expect(await readVisit()).toMatchObject({
    status: 'done',
    checkInAt: expect.stringMatching(/^2025-03-10T09:00/),
    checkInLat: 23.9905,
    outcome: 'Trial approved',
  });
});

test('plans a visit at a location picked on the map', async () => {
  await openVisitForm();
  await pressButton('Partner');
  await pressButton(/Delta Garments/);
  await pressButton('Show samples');

  fireEvent(screen.getByLabelText('Map'), 'pick', {
    latitude: 24.01,
    longitude: 90.32,
  });
  await pressButton('Save visit');

  await expectText('Visit saved');
  expect(await readCollection('visitPlans')).toMatchObject([
    {
      date: '2025-03-10',
      purpose: 'Show samples',
      plannedLat: 24.01,
      plannedLng: 90.32,
    },
  ]);
});

test('shows the user’s location as coordinates in a build without a map', async () => {
  await openVisitForm(createFakePhone({ LocationMap: null }));

  await pressButton('Use my location');

  await expectText('23.99050, 90.38770');
});

test('plans a missed visit again while offline', async () => {
  const { sales } = await createVisitScenario({
    date: '2025-03-09',
    status: 'missed',
  });
  const phone = await openVisits(sales);
  phone.setHasNetwork(false);

  await pressButton('Plan again');
  await pressButton('Save visit');
  await expectText('Planned again');
  await expectText('Pending');
  phone.setHasNetwork(true);

  await expectText('Planned');
  expect(await readCollection('visitPlans')).toContainEqual(
    expect.objectContaining({ date: '2025-03-11', status: 'planned' }),
  );
});

test('a manager filters the week by person', async () => {
  const { partner } = await createVisitScenario();
  await createVisit(await createUser('sales', 'Sadia Karim'), partner, {
    purpose: 'Agree prices',
  });
  await openVisits(await createUser('manager'));
  await expectText('Test sales · Collar fusing trial');

  await pressButton('Choose a person');
  await pressButton('Sadia Karim');

  await expectText('Sadia Karim · Agree prices');
  await expectNoText('Test sales · Collar fusing trial');
});

test('the missed-visit card opens exactly the counted visits, across weeks', async () => {
  const { sales, partner } = await createVisitScenario({ purpose: 'Excluded' });
  for (const content of [
    { date: '2025-03-09', purpose: 'Counted' },
    { date: '2025-02-20', purpose: 'Counted' },
    { date: '2025-01-20', purpose: 'Excluded' },
    { date: '2025-03-09', purpose: 'Excluded', replannedVisitId: 'other' },
  ]) {
    await createVisit(sales, partner, content);
  }
  await markMissedVisits({ ...adminServices, now: '2025-03-10T09:00:00.000Z' });
  await launchAppAs(sales);

  await pressButton(/Missed visits/);

  await screen.findByRole('button', { name: 'Remove filter: Missed visits' });
  expect(await screen.findAllByText('Counted')).toHaveLength(2);
  await expectNoText('Excluded');
});

test('loads a week from before the cache window on demand', async () => {
  const { sales, visit } = await createVisitScenario({
    date: '2024-06-04',
    status: 'missed',
  });
  await adminServices.database
    .doc(`visitPlans/${visit.id}`)
    .update({ updatedAt: new Date('2024-06-05') });
  await openVisits(sales);

  await pressButton('Choose a week');
  fireEvent(
    await screen.findByLabelText('Date picker'),
    'confirm',
    '2024-06-04',
  );

  await expectText('Collar fusing trial');
});

import { addDays, DEFAULT_TIME_ZONE, getDateInZone } from '#domain/time.js';

/** Shows the week that contains the day `dayOffset` days from today. */
async function selectWeek(phone, dayOffset) {
  const today = getDateInZone(Date.now(), DEFAULT_TIME_ZONE);
  await phone.pressButton('Choose a week');
  await phone.page.getByLabel('Date picker').fill(addDays(today, dayOffset));
  await phone.pressButton('OK');
}

/** A scene that runs `showScreen` from the Visits segment. */
function createVisitScene(name, showScreen, login = 'sales') {
  return {
    name,
    login,
    async showScreen(phone) {
      await phone.selectTab('Partners');
      await phone.selectTab('Visits');
      await showScreen?.(phone);
    },
  };
}

export default [
  createVisitScene('visit-week', phone => phone.waitForText('Check in')),
  { ...createVisitScene('visit-week-empty'), isEmptyCompany: true },
  createVisitScene('visit-week-past', phone => selectWeek(phone, -2)),
  createVisitScene(
    'visit-week-manager',
    phone => selectWeek(phone, -2),
    'manager',
  ),
  createVisitScene(
    'visit-person-filter',
    phone => phone.pressButton('Choose a person'),
    'manager',
  ),
  createVisitScene('visit-week-old-offline', async phone => {
    await phone.setDeviceState({ isOffline: true });
    await selectWeek(phone, -120);
  }),
  {
    name: 'visit-missed-filter',
    login: 'sales',
    showScreen: phone => phone.openRow(/Missed visits/),
  },
  createVisitScene('visit-form', async phone => {
    await phone.pressButton('Plan visit');
    await phone.pressButton('Partner');
    await phone.pressButton(/Jamuna Fashions/);
    await phone.pressButton('Fusing trial');
    await phone.getByRole('img', 'Map').click({ position: { x: 220, y: 90 } });
  }),
  createVisitScene('visit-form-invalid', async phone => {
    await phone.setDeviceState({ isLocationDenied: true });
    await phone.pressButton('Plan visit');
    await phone.pressButton('Use my location');
    await phone.pressButton('Save visit');
  }),
  createVisitScene('visit-planned', phone => phone.pressButton(/Agree summer/)),
  createVisitScene('visit-check-in', async phone => {
    await phone.pressButton(/Agree summer/);
    await phone.pressButton('Check in');
  }),
  createVisitScene('visit-check-in-denied', async phone => {
    await phone.setDeviceState({ isLocationDenied: true });
    await phone.pressButton('Check in');
  }),
  createVisitScene('visit-check-in-pending', async phone => {
    await phone.setDeviceState({ isLocationDenied: true, isOffline: true });
    await phone.pressButton(/Agree summer/);
    await phone.pressButton('Check in');
    await phone.pressButton('Check in now');
  }),
  createVisitScene('visit-done', async phone => {
    await selectWeek(phone, -3);
    await phone.pressButton(/Collar fusing trial/);
  }),
  createVisitScene('visit-outcome', async phone => {
    await selectWeek(phone, -2);
    await phone.pressButton(/stretch tricot/);
    await phone.pressButton('Add outcome');
  }),
  createVisitScene('visit-plan-again', async phone => {
    await selectWeek(phone, -1);
    await phone.pressButton(/last month’s payment/);
    await phone.pressButton('Plan again');
  }),
];

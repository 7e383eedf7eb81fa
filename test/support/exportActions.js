import { screen, userEvent } from '@testing-library/react-native';
import { launchAppAs } from './renderApp.jsx';
import { pressButton, selectTab } from './userActions.js';

/** Logs `user` in and opens the export list. Returns the phone. */
export async function openExportList(user, phone) {
  const launchedPhone = await launchAppAs(user, phone);
  await selectTab('Logistics');
  await selectTab('Exports');
  return launchedPhone;
}

/** Logs `user` in and opens the export of createExportScenario. Returns the phone. */
export async function openExport(user, phone) {
  const launchedPhone = await openExportList(user, phone);
  await pressButton(/Lanka Shirtmakers/);
  return launchedPhone;
}

export async function passChecks(
  labels = ['Shade', 'Width', 'Bonding strength', 'Shrinkage'],
) {
  for (const label of labels) {
    await userEvent.press(
      await screen.findByRole('radio', { name: `${label}: Pass` }),
    );
  }
}

import { TEST_LOGINS } from '../../testLogins.js';
import {
  interceptEmulators,
  readProfile,
  restartWithStorage,
} from '../phoneStorage.js';

/** A scene of the screen that a launch without a server shows for `getValuesByKey(profile)`. */
function createLaunchScene(name, expectedText, getValuesByKey) {
  return {
    name,
    login: 'sales',
    async showScreen(phone) {
      await interceptEmulators(phone);
      await phone.page.reload();
      await restartWithStorage(phone, getValuesByKey(await readProfile(phone)));
      await phone.waitForText(expectedText);
    },
  };
}

function changeProfile(changes) {
  return profile => ({
    'session/profile': JSON.stringify({ ...profile, ...changes }),
  });
}

export default [
  {
    name: 'session-sign-in',
    login: null,
    showScreen: phone => phone.waitForText('Log in'),
  },
  {
    name: 'session-sign-in-invalid',
    login: null,
    showScreen: phone => phone.signIn({ email: 'farhana' }, ''),
  },
  {
    name: 'session-sign-in-busy',
    login: null,
    async showScreen(phone) {
      await interceptEmulators(phone);
      await phone.signIn(TEST_LOGINS.manager);
    },
  },
  {
    name: 'session-wrong-password',
    login: null,
    async showScreen(phone) {
      await phone.signIn(TEST_LOGINS.manager, 'incorrect');
      await phone.waitForText('Wrong email or password.');
    },
  },
  {
    name: 'session-locked',
    login: null,
    async showScreen(phone) {
      await phone.page.route(/signInWithPassword\?/, route =>
        route.fulfill({
          status: 400,
          json: { error: { message: 'USER_DISABLED' } },
        }),
      );
      await phone.signIn(TEST_LOGINS.manager);
      await phone.waitForText(
        'This account is locked. Ask your administrator.',
      );
    },
  },
  {
    name: 'session-sign-in-offline',
    login: null,
    async showScreen(phone) {
      await phone.waitForText('Log in');
      await phone.setDeviceState({ isOffline: true });
      await phone.signIn(TEST_LOGINS.manager);
    },
  },
  {
    name: 'session-expired',
    login: 'sales',
    async showScreen(phone) {
      await phone.waitUntilSynced();
      // The preview keeps the tokens in localStorage.
      await phone.page.evaluate(() => globalThis.localStorage.clear());
      await phone.page.reload();
      await phone.waitForText('Your login has expired');
    },
  },
  createLaunchScene('session-update-gate', 'Open the store', () => ({
    'updateGate/minVersion': '12.0.0',
  })),
  createLaunchScene('session-no-role', 'Logout', changeProfile({ role: null })),
  createLaunchScene(
    'session-deactivated',
    'Logout',
    changeProfile({ active: false }),
  ),
  createLaunchScene('session-recovery', 'Reopen Buckram', () => ({
    'session/profile': 'unreadable',
  })),
  createLaunchScene(
    'session-first-sync',
    'Downloading your company’s records…',
    changeProfile({ accessVersion: 0 }),
  ),
  {
    name: 'session-more',
    login: 'manager',
    showScreen: phone => phone.selectTab('More'),
  },
];

import { render, screen } from '@testing-library/react-native';
import { App } from '../../App.jsx';
import { getClientSettings } from '../../dev/emulatorSettings.js';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { createMediaStore } from '../../src/services/api/createMediaStore.js';
import { createFirebaseClient } from '../../src/services/firebase/createFirebaseClient.js';
import { createFakePhone } from '../fakes/createFakePhone.jsx';
import { expectNoText, fillField, pressButton } from './userActions.js';

let runningApp = null;

/** Stops the app as if its process had ended. The phone keeps its storage and keychain. */
export async function closeApp() {
  const app = runningApp;
  runningApp = null;
  app?.unmount();
  await app?.firebase.closeConnections();
}

afterEach(closeApp);

/** Starts the real app on `phone` against the emulators, after closing any running app. */
export async function launchApp(
  phone = createFakePhone(),
  firebaseSettings = getClientSettings(),
) {
  await closeApp();
  const firebase = createFirebaseClient(firebaseSettings, {
    persistence: phone.authPersistence,
    appName: phone.appName,
  });
  const { unmount } = render(
    <App
      services={{
        firebase,
        mediaStore: createMediaStore(firebase),
        ...phone.services,
      }}
    />,
  );
  runningApp = { firebase, unmount };
  return phone;
}

export async function signIn({ email }, password = TEST_PASSWORD) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Log in');
}

/** Starts the app, logs `user` in, and waits for the first sync. Returns the phone. */
export async function launchAppAs(
  user,
  phone = createFakePhone(),
  firebaseSettings,
) {
  await launchApp(phone, firebaseSettings);
  await signIn(user);
  await screen.findByText('Needs attention');
  await expectNoText(/^(Downloading your|Offline|Couldn’t sync)/);
  return phone;
}

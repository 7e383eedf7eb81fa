import { randomUUID } from 'node:crypto';
import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';
import { passwordsByService } from 'react-native-keychain';
import { PHOTO_URI } from '../fakes/createFakePhone.jsx';
import { createUser, setUpBackend } from '../support/backend.js';
import { PHOTO_BYTES } from '../support/fixtures.js';
import { signIn } from '../support/renderApp.jsx';

jest.mock('../../src/config/index.js', () => ({
  settings: {
    firebase: require('../../dev/emulatorSettings.js').getClientSettings(),
    storeUrl: 'market://details?id=com.buckram.app',
    isMapAvailable: false,
    sentryDsn: null,
  },
}));
// The build that Metro resolves. Jest would resolve the Node build, which has no getReactNativePersistence.
jest.mock('firebase/auth', () =>
  require('../../node_modules/@firebase/auth/dist/rn/index.js'),
);
jest.mock('react-native-keychain', () =>
  require('../fakes/createFakeKeychain.js').createFakeKeychain(),
);
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: require('../fakes/createMemoryStorage.js')
    .createMemoryStorage,
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('@sentry/react-native', () => ({
  captureException: jest.fn(),
  setTag: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.9.0' }));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-modal-datetime-picker', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

setUpBackend();

let RootComponent;
let services;

beforeAll(() => {
  const componentsByName = {};
  jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation((name, getComponent) => {
      componentsByName[name] = getComponent();
    });
  require('../../index.js');
  // MainActivity.kt and SceneDelegate.swift start the component with this name.
  RootComponent = componentsByName.Buckram;
  ({ services } = RootComponent().props);
});

afterEach(async () => {
  await services.firebase.auth.signOut();
  services.storage.valuesByKey.clear();
});

afterAll(() => services.firebase.closeConnections());

/** Starts the app and logs a warehouse user in. Returns the Firebase user. */
async function launchAndSignIn() {
  const user = await createUser('warehouse');
  render(<RootComponent />);
  await signIn(user);
  await screen.findByRole('tab', { name: /Stock/ });
  return services.firebase.auth.currentUser;
}

test('keeps both tokens in the keychain and neither in AsyncStorage', async () => {
  const authUser = await launchAndSignIn();
  const getStorageText = () =>
    JSON.stringify([...services.storage.valuesByKey]);
  await waitFor(() => expect(getStorageText()).toContain(authUser.email));

  const keychainText = JSON.stringify([...passwordsByService]);
  for (const token of [await authUser.getIdToken(), authUser.refreshToken]) {
    expect(keychainText).toContain(token);
    expect(getStorageText()).not.toContain(token);
  }
});

test('empties the keychain on logout', async () => {
  await launchAndSignIn();
  await services.firebase.auth.signOut();
  expect(passwordsByService.size).toBe(0);
});

test('downloads the bytes of an uploaded photo', async () => {
  await launchAndSignIn();
  const { url } = await services.mediaStore.upload(PHOTO_URI, 'proof');

  const [{ uri, headers }] = await services.mediaStore.getImageSource(url);
  const response = await fetch(uri, { headers });

  expect(Buffer.from(await response.arrayBuffer())).toEqual(PHOTO_BYTES);
});

test('provides image sources as arrays, whose headers Android sends', async () => {
  const authUser = await launchAndSignIn();
  const [source] = await services.mediaStore.getImageSource(
    `media://${randomUUID()}`,
  );
  expect(source.headers).toEqual({
    Authorization: `Bearer ${await authUser.getIdToken()}`,
  });
});

test('provides no map without a maps key', () => {
  expect(services.LocationMap).toBeNull();
});

test('provides the installed version', () => {
  expect(services.device.appVersion).toBe('1.9.0');
});

test('rejects a URL that no app can open', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
  await expect(services.device.openUrl('tel:+8801711000000')).rejects.toThrow(
    'No Activity found',
  );
});

import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { getFirebaseConfig } from '../../dev/emulatorSettings.js';
import { parseSettings } from '../../src/config/parseSettings.js';

const DEVELOPMENT_VARIABLES = parseEnv(
  readFileSync('.env.development', 'utf8'),
);
const PRODUCTION_VARIABLES = {
  FIREBASE_API_KEY: 'production-key',
  FIREBASE_PROJECT_ID: 'acme-buckram',
  FUNCTIONS_REGION: 'asia-south1',
};
const ANDROID_DEBUG = { platform: 'android', isRelease: false };
const ANDROID_RELEASE = { platform: 'android', isRelease: true };

test('a debug build uses the emulator ports of firebase.json', () => {
  const { auth, firestore, functions } = getFirebaseConfig(0).emulators;
  expect(parseSettings(DEVELOPMENT_VARIABLES, ANDROID_DEBUG).firebase).toEqual({
    apiKey: 'demo-api-key',
    projectId: 'demo-buckram',
    functionsRegion: 'us-central1',
    emulator: {
      host: '127.0.0.1',
      authPort: auth.port,
      firestorePort: firestore.port,
      functionsPort: functions.port,
    },
  });
});

test('a real project ignores the emulator settings', () => {
  const variables = { ...DEVELOPMENT_VARIABLES, ...PRODUCTION_VARIABLES };
  expect(parseSettings(variables, ANDROID_DEBUG).firebase).toEqual({
    apiKey: 'production-key',
    projectId: 'acme-buckram',
    functionsRegion: 'asia-south1',
    emulator: null,
  });
});

test('names every missing Firebase setting', () => {
  expect(() =>
    parseSettings({ FIREBASE_API_KEY: '' }, ANDROID_RELEASE),
  ).toThrow(
    'Missing app settings: FIREBASE_API_KEY, FIREBASE_PROJECT_ID, FUNCTIONS_REGION.',
  );
});

test('a release build refuses the emulator project', () => {
  expect(() => parseSettings(DEVELOPMENT_VARIABLES, ANDROID_RELEASE)).toThrow(
    '"demo-buckram" is an emulator project',
  );
});

test('an iOS release build requires its store URL', () => {
  expect(() =>
    parseSettings(PRODUCTION_VARIABLES, { platform: 'ios', isRelease: true }),
  ).toThrow('Missing app settings: IOS_STORE_URL.');
});

test.each([
  ['android', 'https://play.google.com/store/apps/details?id=com.buckram.app'],
  ['ios', 'https://apps.apple.com/app/id123'],
])('the store URL on %s is %s', (platform, expected) => {
  const variables = {
    ...PRODUCTION_VARIABLES,
    IOS_STORE_URL: 'https://apps.apple.com/app/id123',
  };
  expect(parseSettings(variables, { platform, isRelease: true }).storeUrl).toBe(
    expected,
  );
});

test.each([
  ['android', undefined, false],
  ['android', 'maps-key', true],
  ['ios', undefined, true],
])(
  'isMapAvailable on %s with key %s is %s',
  (platform, mapsApiKey, expected) => {
    const variables = {
      ...PRODUCTION_VARIABLES,
      ANDROID_MAPS_API_KEY: mapsApiKey,
    };
    expect(
      parseSettings(variables, { platform, isRelease: false }).isMapAvailable,
    ).toBe(expected);
  },
);

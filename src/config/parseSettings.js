const FIREBASE_VARIABLE_NAMES = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FUNCTIONS_REGION',
];
const EMULATOR_VARIABLE_NAMES = [
  'EMULATOR_HOST',
  'EMULATOR_AUTH_PORT',
  'EMULATOR_FIRESTORE_PORT',
  'EMULATOR_FUNCTIONS_PORT',
];
// Firebase reserves this prefix for projects that exist only in the emulators.
const EMULATOR_PROJECT_PREFIX = 'demo-';
const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.buckram.app';

function assertVariablesSet(variables, names) {
  const missingNames = names.filter(name => !variables[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `Missing app settings: ${missingNames.join(', ')}. See "App settings" in docs/deployment.md.`,
    );
  }
}

function parseEmulatorSettings(variables, isRelease) {
  if (!variables.FIREBASE_PROJECT_ID.startsWith(EMULATOR_PROJECT_PREFIX)) {
    return null;
  }
  if (isRelease) {
    throw new Error(
      `FIREBASE_PROJECT_ID "${variables.FIREBASE_PROJECT_ID}" is an emulator project, which a release build cannot use.`,
    );
  }
  assertVariablesSet(variables, EMULATOR_VARIABLE_NAMES);
  return {
    host: variables.EMULATOR_HOST,
    authPort: Number(variables.EMULATOR_AUTH_PORT),
    firestorePort: Number(variables.EMULATOR_FIRESTORE_PORT),
    functionsPort: Number(variables.EMULATOR_FUNCTIONS_PORT),
  };
}

/** Converts the variables of the .env files to the app's settings. Throws if a required one is missing. */
export function parseSettings(variables, { platform, isRelease }) {
  const isIos = platform === 'ios';
  assertVariablesSet(
    variables,
    isIos && isRelease
      ? [...FIREBASE_VARIABLE_NAMES, 'IOS_STORE_URL']
      : FIREBASE_VARIABLE_NAMES,
  );
  return {
    firebase: {
      apiKey: variables.FIREBASE_API_KEY,
      projectId: variables.FIREBASE_PROJECT_ID,
      functionsRegion: variables.FUNCTIONS_REGION,
      emulator: parseEmulatorSettings(variables, isRelease),
    },
    storeUrl: isIos
      ? variables.IOS_STORE_URL
      : variables.ANDROID_STORE_URL || PLAY_STORE_URL,
    // Google Maps crashes without a key; Apple Maps needs none.
    isMapAvailable: isIos || Boolean(variables.ANDROID_MAPS_API_KEY),
    sentryDsn: variables.SENTRY_DSN || null,
  };
}

import { readFileSync } from 'node:fs';

export const PROJECT_ID = 'demo-buckram';
export const HOST = '127.0.0.1';
const FUNCTIONS_REGION = 'us-central1';
const PREVIEW_PORT = 5173;

/** PORT_OFFSET shifts every port, so that several sets of emulators can run side by side. */
export function getPortOffset() {
  return Number(process.env.PORT_OFFSET ?? 0);
}

export function getPreviewPort(portOffset = getPortOffset()) {
  return PREVIEW_PORT + portOffset;
}

/** Returns firebase.json with `portOffset` added to every port. */
export function getFirebaseConfig(portOffset = getPortOffset()) {
  return JSON.parse(readFileSync('firebase.json', 'utf8'), (key, value) =>
    key === 'port' || key === 'websocketPort' ? value + portOffset : value,
  );
}

/** Returns the settings with which `createFirebaseClient` reaches the emulators. */
export function getClientSettings() {
  const { auth, firestore, functions } = getFirebaseConfig().emulators;
  return {
    apiKey: 'demo-api-key',
    projectId: PROJECT_ID,
    functionsRegion: FUNCTIONS_REGION,
    emulator: {
      host: HOST,
      authPort: auth.port,
      firestorePort: firestore.port,
      functionsPort: functions.port,
    },
  };
}

/** Returns the environment variables that direct the Admin SDK to the emulators. */
export function getAdminEnvironment() {
  const { authPort, firestorePort } = getClientSettings().emulator;
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${authPort}`,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${firestorePort}`,
    // Without this, the Admin SDK probes the Google Cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
  };
}

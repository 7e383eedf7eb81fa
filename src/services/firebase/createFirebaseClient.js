import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  getFirestore,
  terminate,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { getFunctionUrl } from './functionUrl.js';

/**
 * `settings` is `{ apiKey, projectId, functionsRegion, emulator }`, where `emulator` is null or
 * `{ host, authPort, firestorePort, functionsPort }`. `persistence` stores the login tokens.
 */
export function createFirebaseClient(settings, { persistence, appName }) {
  const { apiKey, projectId, functionsRegion, emulator } = settings;
  const app = initializeApp({ apiKey, projectId }, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, functionsRegion);

  if (emulator) {
    connectAuthEmulator(auth, `http://${emulator.host}:${emulator.authPort}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(firestore, emulator.host, emulator.firestorePort);
    connectFunctionsEmulator(functions, emulator.host, emulator.functionsPort);
  }

  return {
    auth,
    firestore,
    functions,
    getFunctionUrl: functionName => getFunctionUrl(settings, functionName),
    async closeConnections() {
      await terminate(firestore);
      await deleteApp(app);
    },
  };
}

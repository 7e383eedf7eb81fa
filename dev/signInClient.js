import { randomUUID } from 'node:crypto';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { createFirebaseClient } from '../src/services/firebase/createFirebaseClient.js';
import { getClientSettings } from './emulatorSettings.js';
import { TEST_PASSWORD } from './testLogins.js';

/** Returns a Firebase client for the emulators, logged in as `user`. The caller closes it. */
export async function signInClient(user) {
  const firebase = createFirebaseClient(getClientSettings(), {
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  await signInWithEmailAndPassword(firebase.auth, user.email, TEST_PASSWORD);
  return firebase;
}

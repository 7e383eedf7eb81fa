import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const ACCOUNT_NAME = 'firebase-auth';

/** The storage in which Firebase Auth keeps the ID token and the refresh token. */
export function createKeychainStorage(crashReporter) {
  return {
    async getItem(key) {
      try {
        const credentials = await getGenericPassword({ service: key });
        return credentials ? credentials.password : null;
      } catch (error) {
        // A rejection would stop Auth from initializing; with null, the user logs in again.
        crashReporter.reportError(error);
        return null;
      }
    },

    async setItem(key, value) {
      await setGenericPassword(ACCOUNT_NAME, value, {
        service: key,
        // iOS: never restored to another phone. Android: no biometric prompt.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },

    async removeItem(key) {
      await resetGenericPassword({ service: key });
    },
  };
}

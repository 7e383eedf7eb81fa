import {
  ANDROID_MAPS_API_KEY,
  ANDROID_STORE_URL,
  EMULATOR_AUTH_PORT,
  EMULATOR_FIRESTORE_PORT,
  EMULATOR_FUNCTIONS_PORT,
  EMULATOR_HOST,
  FIREBASE_API_KEY,
  FIREBASE_PROJECT_ID,
  FUNCTIONS_REGION,
  IOS_STORE_URL,
  SENTRY_DSN,
} from '@env';
import { Platform } from 'react-native';
import { parseSettings } from './parseSettings.js';

export const settings = parseSettings(
  {
    ANDROID_MAPS_API_KEY,
    ANDROID_STORE_URL,
    FIREBASE_API_KEY,
    FIREBASE_PROJECT_ID,
    FUNCTIONS_REGION,
    IOS_STORE_URL,
    SENTRY_DSN,
    // Metro removes this branch and its values from a release bundle.
    ...(__DEV__ && {
      EMULATOR_AUTH_PORT,
      EMULATOR_FIRESTORE_PORT,
      EMULATOR_FUNCTIONS_PORT,
      EMULATOR_HOST,
    }),
  },
  { platform: Platform.OS, isRelease: !__DEV__ },
);

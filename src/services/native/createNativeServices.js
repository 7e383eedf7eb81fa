import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { createFirebaseClient } from '../firebase/createFirebaseClient.js';
import { BarcodeCamera } from './BarcodeCamera.jsx';
import { camera } from './camera.js';
import { createDevice } from './createDevice.js';
import { createKeychainStorage } from './createKeychainStorage.js';
import { createNativeMediaStore } from './createNativeMediaStore.js';
import { documentSharing } from './documentSharing.js';
import { location } from './location.js';
import { LocationMap } from './LocationMap.jsx';
import { network } from './network.js';
import { NativeDatePicker, NativeHourPicker } from './pickers.jsx';
import { startCrashReporter } from './startCrashReporter.js';

/** Builds the `services` of App on a phone. `settings` comes from src/config. */
export function createNativeServices(settings) {
  const device = createDevice(settings.storeUrl);
  const crashReporter = startCrashReporter({
    dsn: settings.sentryDsn,
    appVersion: device.appVersion,
  });
  const firebase = createFirebaseClient(settings.firebase, {
    persistence: getReactNativePersistence(
      createKeychainStorage(crashReporter),
    ),
  });

  return {
    firebase,
    storage: createAsyncStorage('buckram'),
    mediaStore: createNativeMediaStore(firebase),
    network,
    device,
    crashReporter,
    camera,
    location,
    documentSharing,
    BarcodeCamera,
    LocationMap: settings.isMapAvailable ? LocationMap : null,
    NativeDatePicker,
    NativeHourPicker,
  };
}

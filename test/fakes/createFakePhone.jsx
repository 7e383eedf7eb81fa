import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { PHOTO_BYTES } from '../support/fixtures.js';
import { createAuthPersistence } from './createAuthPersistence.js';
import { createMemoryStorage } from './createMemoryStorage.js';

export const PHOTO_URI = `data:image/png;base64,${PHOTO_BYTES.toString('base64')}`;

/** A native view as a labelled View, on which a test fires events: `fireEvent(view, 'scan', text)`. */
function createFakeView(label) {
  return function FakeView({ isVisible = true, ...props }) {
    return isVisible ? <View aria-label={label} {...props} /> : null;
  };
}

/** The device services of one phone. Each adapter method is a Jest mock that succeeds by default. */
export function createFakePhone(serviceOverrides) {
  const networkStore = createStore(() => ({ hasNetwork: true }));
  return {
    appName: randomUUID(),
    authPersistence: createAuthPersistence(),
    setHasNetwork: hasNetwork => networkStore.setState({ hasNetwork }),
    services: {
      storage: createMemoryStorage(),
      network: {
        subscribe(listener) {
          listener(networkStore.getState().hasNetwork);
          return networkStore.subscribe(state => listener(state.hasNetwork));
        },
      },
      device: {
        appVersion: '1.9.0',
        storeUrl: 'market://details?id=com.buckram.app',
        openSettings: jest.fn().mockResolvedValue(),
        openUrl: jest.fn().mockResolvedValue(),
      },
      crashReporter: {
        reportError: jest.fn(error => console.error(error)),
        setRole: jest.fn(),
      },
      camera: {
        hasPermission: jest.fn().mockReturnValue(false),
        requestPermission: jest.fn().mockResolvedValue('granted'),
        takePhoto: jest
          .fn()
          .mockResolvedValue({ status: 'selected', uri: PHOTO_URI }),
        choosePhoto: jest
          .fn()
          .mockResolvedValue({ status: 'selected', uri: PHOTO_URI }),
      },
      location: {
        getCurrentPosition: jest.fn().mockResolvedValue({
          status: 'granted',
          latitude: 23.9905,
          longitude: 90.3877,
        }),
      },
      documentSharing: {
        sharePdf: jest.fn().mockResolvedValue({ status: 'shared' }),
      },
      BarcodeCamera: createFakeView('Barcode camera'),
      LocationMap: createFakeView('Map'),
      NativeDatePicker: createFakeView('Date picker'),
      NativeHourPicker: createFakeView('Hour picker'),
      ...serviceOverrides,
    },
  };
}

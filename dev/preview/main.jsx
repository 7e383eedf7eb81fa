// The preview's entry point: the counterpart of the phone's index.js, with browser stand-ins.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { App } from '../../App.jsx';
import { createFirebaseClient } from '../../src/services/firebase/createFirebaseClient.js';
import { BarcodeCamera, camera } from './standIns/camera.jsx';
import { crashReporter, device, network } from './standIns/device.js';
import { documentSharing } from './standIns/documentSharing.js';
import { location, LocationMap } from './standIns/location.jsx';
import { createBrowserMediaStore } from './standIns/mediaStore.js';
import { NativeDatePicker, NativeHourPicker } from './standIns/pickers.jsx';

const firebase = createFirebaseClient(import.meta.env.FIREBASE_SETTINGS, {
  persistence: browserLocalPersistence,
});

const services = {
  firebase,
  storage: createAsyncStorage('buckram'),
  mediaStore: createBrowserMediaStore(firebase),
  network,
  device,
  crashReporter,
  camera,
  location,
  documentSharing,
  BarcodeCamera,
  LocationMap,
  NativeDatePicker,
  NativeHourPicker,
};

// Browser scripts reach the storage through this.
window.services = services;

createRoot(document.getElementById('root')).render(<App services={services} />);

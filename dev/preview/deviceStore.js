import { createStore } from 'zustand/vanilla';

/** The simulated phone's state, which the control panel and browser scripts set. */
export const deviceStore = createStore(() => ({
  isOffline: false,
  isCameraDenied: false,
  isLocationDenied: false,
  photoUri: null,
  // A new `{ text }` object for each scan.
  scan: null,
}));

window.deviceStore = deviceStore;

import { deviceStore } from '../deviceStore.js';

export const network = {
  subscribe(listener) {
    listener(!deviceStore.getState().isOffline);
    return deviceStore.subscribe(state => listener(!state.isOffline));
  },
};

export const device = {
  appVersion: import.meta.env.APP_VERSION,
  storeUrl: 'market://details?id=com.buckram.app',
  openSettings: async () =>
    console.info('A phone would open the app settings.'),
  openUrl: async url => console.info(`A phone would open ${url}`),
};

export const crashReporter = {
  reportError: error => console.error(error),
  setRole: role =>
    console.debug(`Crash reports would be tagged with role ${role}.`),
};

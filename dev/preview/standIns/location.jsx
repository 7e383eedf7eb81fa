import { deviceStore } from '../deviceStore.js';

const CURRENT_POSITION = { latitude: 23.9905, longitude: 90.3877 };

export const location = {
  getCurrentPosition: async () =>
    deviceStore.getState().isLocationDenied
      ? { status: 'denied' }
      : { status: 'granted', ...CURRENT_POSITION },
};

export { SchematicMap as LocationMap } from './SchematicMap.jsx';

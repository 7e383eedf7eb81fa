import { createMediaStore } from '../api/createMediaStore.js';

export function createNativeMediaStore(firebase) {
  const mediaStore = createMediaStore(firebase);
  return {
    ...mediaStore,
    async getImageSource(url) {
      const source = await mediaStore.getImageSource(url);
      // On Android, React Native 0.86 sends the headers of an Image only if its source is an array.
      // The array keeps `uri` and `headers` for callers that download the photo themselves.
      return Object.assign([source], source);
    },
  };
}

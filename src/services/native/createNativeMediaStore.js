import { createMediaStore } from '../api/createMediaStore.js';

export function createNativeMediaStore(firebase) {
  const mediaStore = createMediaStore(firebase);
  return {
    ...mediaStore,
    async getImageSource(url) {
      // On Android, React Native 0.86 sends the headers of an Image only if its source is an array.
      return [await mediaStore.getImageSource(url)];
    },
  };
}

import { createConnectionError } from '../../src/utils/timeout.js';

/** A MediaStore in memory. While `isFailing` is set, uploads fail as without a connection. */
export function createFakeMediaStore() {
  const localUrisByUrl = new Map();
  let uploadCount = 0;
  const mediaStore = {
    localUrisByUrl,
    isFailing: false,
    async upload(localUri, kind, { onProgress } = {}) {
      if (mediaStore.isFailing) {
        throw createConnectionError(`Simulated failure of a ${kind} upload.`);
      }
      uploadCount += 1;
      const url = `fake://${uploadCount}`;
      localUrisByUrl.set(url, localUri);
      onProgress?.(1);
      return { url };
    },
    async remove(url) {
      localUrisByUrl.delete(url);
    },
    getImageSource: async url => ({ uri: localUrisByUrl.get(url) }),
  };
  return mediaStore;
}

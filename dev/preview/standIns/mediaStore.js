import axios from 'axios';
import { createMediaStore } from '../../../src/services/api/createMediaStore.js';

/** The shipped MediaStore, except that photos load as blobs: an `<img>` cannot send headers. */
export function createBrowserMediaStore(firebase) {
  const mediaStore = createMediaStore(firebase);
  return {
    ...mediaStore,
    async getImageSource(url) {
      const { uri, headers } = await mediaStore.getImageSource(url);
      const response = await axios.get(uri, { headers, responseType: 'blob' });
      return { uri: URL.createObjectURL(response.data) };
    },
  };
}

import axios from 'axios';
import { fromByteArray as encodeBase64 } from 'base64-js';

// Up to six photos share a slow link, so the usual request timeout is too short.
const DOWNLOAD_TIMEOUT_MS = 60_000;

async function fetchPhotoDataUri(mediaStore, url) {
  // An Image source is an object or an array of them.
  const [{ uri, headers }] = [await mediaStore.getImageSource(url)].flat();
  const response = await axios.get(uri, {
    headers,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  const base64 = encodeBase64(new Uint8Array(response.data));
  return `data:${response.headers['content-type']};base64,${base64}`;
}

/** Resolves with a data URI for each of `photoUrls`, or null where the download failed. */
export async function fetchPhotoDataUris(mediaStore, photoUrls) {
  const results = await Promise.allSettled(
    photoUrls.map(url => fetchPhotoDataUri(mediaStore, url)),
  );
  return results.map(result => result.value ?? null);
}

import axios from 'axios';
import { MAX_PHOTO_BYTES } from '#domain/limits.js';
import { parseMediaId } from '#domain/mediaUrl.js';
import { OperationError } from '#domain/OperationError.js';
import {
  applyTimeout,
  createConnectionError,
  REQUEST_TIMEOUT_MS,
} from '../../utils/timeout.js';
import { convertFirebaseError } from '../firebase/convertFirebaseError.js';

// A 400 KB photo takes about a minute on a 2G link.
const UPLOAD_TIMEOUT_MS = 120_000;

function convertHttpError(error) {
  const { status, message, details } = error.response?.data?.error ?? {};
  return details?.reason
    ? new OperationError(
        status.toLowerCase().replace('_', '-'),
        details.reason,
        message,
        details,
      )
    : createConnectionError(`Media request failed with code "${error.code}".`);
}

/** The MediaStore that keeps photos behind the `handleMediaRequest` function. */
export function createMediaStore({ auth, getFunctionUrl }) {
  const baseUrl = getFunctionUrl('handleMediaRequest');

  async function getHeaders() {
    try {
      const idToken = await applyTimeout(
        auth.authStateReady().then(() => auth.currentUser?.getIdToken()),
      );
      return { Authorization: `Bearer ${idToken}` };
    } catch (error) {
      throw convertFirebaseError(error);
    }
  }

  // The ID token is sent only to baseUrl, whatever a document's URL contains.
  function getFileUrl(url) {
    const mediaId = parseMediaId(url);
    if (!mediaId) {
      throw new OperationError(
        'not-found',
        'photo_not_found',
        'The photo URL is not of the form media://ID.',
      );
    }
    return `${baseUrl}/${mediaId}`;
  }

  async function sendRequest(config) {
    const headers = { ...config.headers, ...(await getHeaders()) };
    try {
      const response = await axios({
        timeout: REQUEST_TIMEOUT_MS,
        ...config,
        headers,
      });
      return response.data;
    } catch (error) {
      throw convertHttpError(error);
    }
  }

  return {
    /** Resolves with `{ url }`. `onProgress` gets the sent fraction, from 0 to 1. */
    async upload(localUri, kind, { onProgress } = {}) {
      // axios does not recognize React Native's Blob, and would send it as JSON.
      const photo = await (await fetch(localUri)).arrayBuffer();
      if (photo.byteLength >= MAX_PHOTO_BYTES) {
        throw new OperationError(
          'invalid-argument',
          'photo_too_large',
          `The photo has ${photo.byteLength} bytes.`,
        );
      }
      return sendRequest({
        method: 'POST',
        url: baseUrl,
        params: { kind },
        headers: { 'Content-Type': 'application/octet-stream' },
        data: photo,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: event => onProgress?.(event.progress),
      });
    },

    async remove(url) {
      await sendRequest({ method: 'DELETE', url: getFileUrl(url) });
    },

    /** Resolves with the `source` of an Image. */
    async getImageSource(url) {
      return { uri: getFileUrl(url), headers: await getHeaders() };
    },
  };
}

const MEDIA_URL_PATTERN = /^media:\/\/([0-9a-f-]{36})$/;

export const MEDIA_KINDS = ['proof', 'qc'];

export function createMediaUrl(mediaId) {
  return `media://${mediaId}`;
}

/** Returns the id in a `media://ID` URL, or null for any other text. */
export function parseMediaId(url) {
  return MEDIA_URL_PATTERN.exec(url)?.[1] ?? null;
}

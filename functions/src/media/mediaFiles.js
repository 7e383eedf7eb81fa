import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { filetypemime as detectMimeTypes } from 'magic-bytes.js';
import { MAX_PHOTO_BYTES } from '../../domain/limits.js';
import { createMediaUrl, parseMediaId } from '../../domain/mediaUrl.js';
import {
  createPermissionError,
  createPreconditionError,
  OperationError,
} from '../../domain/OperationError.js';
import { runDocumentTransaction } from '../operations/DocumentTransaction.js';

// A Firestore document holds at most 1 MiB.
const CHUNK_BYTES = 900_000;
const PHOTO_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

function getChunkReferences(database, mediaId, byteCount) {
  return Array.from(
    { length: Math.ceil(byteCount / CHUNK_BYTES) },
    (_, chunkIndex) =>
      database.doc(`mediaFiles/${mediaId}/chunks/${chunkIndex}`),
  );
}

function detectPhotoContentType(bytes) {
  const contentType = detectMimeTypes(bytes).find(mimeType =>
    PHOTO_CONTENT_TYPES.includes(mimeType),
  );
  if (!contentType) {
    throw new OperationError(
      'invalid-argument',
      'photo_not_image',
      'The request body is not a JPEG, PNG or WebP image.',
    );
  }
  return contentType;
}

/** Stores a photo and returns its URL. The metadata is written last and marks it complete. */
export async function storeMediaFile(context, { bytes, kind }) {
  if (bytes.length >= MAX_PHOTO_BYTES) {
    throw new OperationError(
      'invalid-argument',
      'photo_too_large',
      `The photo has ${bytes.length} bytes; it must have fewer than ${MAX_PHOTO_BYTES}.`,
    );
  }
  const contentType = detectPhotoContentType(bytes);
  const mediaId = randomUUID();

  // One gRPC message holds at most 4 MiB, so each chunk is a separate write.
  await Promise.all(
    getChunkReferences(context.database, mediaId, bytes.length).map(
      (reference, chunkIndex) =>
        reference.set({
          bytes: bytes.subarray(
            chunkIndex * CHUNK_BYTES,
            (chunkIndex + 1) * CHUNK_BYTES,
          ),
        }),
    ),
  );
  await runDocumentTransaction(context, transaction =>
    transaction.writeDocument('mediaFiles', mediaId, {
      ownerId: context.user.id,
      kind,
      contentType,
      byteCount: bytes.length,
      isAttached: false,
    }),
  );
  return createMediaUrl(mediaId);
}

export async function readMediaFile({ database }, mediaId) {
  const metadata = (await database.doc(`mediaFiles/${mediaId}`).get()).data();
  if (!metadata || metadata.isDeleted) {
    throw new OperationError(
      'not-found',
      'photo_not_found',
      `mediaId "${mediaId}" does not exist.`,
    );
  }
  const chunks = await database.getAll(
    ...getChunkReferences(database, mediaId, metadata.byteCount),
  );
  return {
    contentType: metadata.contentType,
    bytes: Buffer.concat(chunks.map(chunk => chunk.get('bytes'))),
  };
}

export async function removeMediaFile(context, mediaId) {
  const { result: metadata } = await runDocumentTransaction(
    context,
    async transaction => {
      const { ownerId, isAttached } = await transaction.requireDocument(
        'mediaFiles',
        mediaId,
      );
      if (ownerId !== context.user.id) {
        throw createPermissionError(
          'not_owner',
          `User "${context.user.id}" did not upload mediaId "${mediaId}".`,
        );
      }
      if (isAttached) {
        throw createPreconditionError(
          'photo_in_use',
          `A challan or QC record refers to mediaId "${mediaId}".`,
        );
      }
      return transaction.writeDocument('mediaFiles', mediaId, {
        isDeleted: true,
      });
    },
  );
  await Promise.all(
    getChunkReferences(context.database, mediaId, metadata.byteCount).map(
      reference => reference.delete(),
    ),
  );
}

/** Refuses any URL that is not a completed upload of the caller, and makes the rest permanent. */
export async function attachMediaFiles({ transaction, user }, urls) {
  for (const url of urls) {
    const mediaId = parseMediaId(url);
    const metadata =
      mediaId && (await transaction.getDocument('mediaFiles', mediaId));
    if (!metadata || metadata.isDeleted || metadata.ownerId !== user.id) {
      throw createPreconditionError(
        'photo_not_found',
        `URL "${url}" is not a completed upload of user "${user.id}".`,
      );
    }
    transaction.writeDocument('mediaFiles', mediaId, { isAttached: true });
  }
}

import { Buffer } from 'node:buffer';
import { object } from 'yup';
import { MEDIA_KINDS } from '../../domain/mediaUrl.js';
import { OperationError } from '../../domain/OperationError.js';
import { createEnumSchema, idSchema } from '../../domain/schemas/fields.js';
import { parseValues } from '../../domain/validation.js';
import { authorizeCaller } from '../operations/authorizeCaller.js';
import { getBearerToken } from '../platform/bearerToken.js';
import {
  readMediaFile,
  removeMediaFile,
  storeMediaFile,
} from './mediaFiles.js';

const uploadQuerySchema = object({ kind: createEnumSchema(MEDIA_KINDS) });
const fileRequestSchema = object({
  method: createEnumSchema(['GET', 'DELETE']),
  mediaId: idSchema,
});

async function verifyCaller(auth, request) {
  try {
    const { uid, role } = await auth.verifyIdToken(getBearerToken(request));
    return { id: uid, role };
  } catch (error) {
    throw new OperationError(
      'unauthenticated',
      'unauthenticated',
      `ID token verification failed with code "${error.code}".`,
    );
  }
}

/** Serves `POST /?kind=KIND` with the photo as its body, `GET /ID` and `DELETE /ID`. */
export async function handleMediaRequest(
  { database, auth, now },
  request,
  response,
) {
  const user = await authorizeCaller(
    database,
    await verifyCaller(auth, request),
  );
  const context = { database, now, user };

  if (request.method === 'POST') {
    const { kind } = parseValues(uploadQuerySchema, {
      kind: request.query.kind,
    });
    const url = await storeMediaFile(context, {
      bytes: request.rawBody ?? Buffer.alloc(0),
      kind,
    });
    response.status(201).json({ url });
    return;
  }

  const { method, mediaId } = parseValues(fileRequestSchema, {
    method: request.method,
    mediaId: request.path.slice(1),
  });
  if (method === 'DELETE') {
    await removeMediaFile(context, mediaId);
    response.status(204).end();
    return;
  }

  const { contentType, bytes } = await readMediaFile(context, mediaId);
  response
    .vary('Authorization')
    .set({
      'Content-Type': contentType,
      'X-Content-Type-Options': 'nosniff',
      'Cache-Control': 'private, max-age=3600',
    })
    .send(bytes);
}

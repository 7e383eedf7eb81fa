import { Buffer } from 'node:buffer';
import { createHash, randomUUID } from 'node:crypto';
import stringifyDeterministically from 'fast-json-stable-stringify';
import { object } from 'yup';
import { MAX_PAYLOAD_BYTES } from '../../domain/limits.js';
import { OperationError } from '../../domain/OperationError.js';
import { assertActionAllowed } from '../../domain/permissions.js';
import { idSchema } from '../../domain/schemas/fields.js';
import { parseValues } from '../../domain/validation.js';
import { recountAffectedDecisionPoints } from '../decisionPoints/recountDecisionPoints.js';
import { fetchTimeZone } from '../platform/queries.js';
import { authorizeCaller } from './authorizeCaller.js';
import { runDocumentTransaction } from './DocumentTransaction.js';

const PRIVATE_COLLECTIONS = [
  'operationReceipts',
  'numberSequences',
  'apiKeys',
  'mediaFiles',
];

const CONSOLE_USER = { id: 'console' };

// An operationId can become a document id, and ids with this prefix belong to the ERP link.
const envelopeSchema = object({ operationId: idSchema.matches(/^(?!erp-)/) });

function assertPayloadSize(data) {
  const byteCount = Buffer.byteLength(JSON.stringify(data ?? null));
  if (byteCount > MAX_PAYLOAD_BYTES) {
    throw new OperationError(
      'invalid-argument',
      'payload_too_large',
      `The payload has ${byteCount} bytes; the limit is ${MAX_PAYLOAD_BYTES}.`,
    );
  }
}

function hashPayload(operation, payload) {
  return createHash('sha256')
    .update(stringifyDeterministically([operation.name, payload]))
    .digest('hex');
}

/** Returns the receipt of `operationId`, executing the operation first if it has none. */
async function executeOnce(operation, context, payload) {
  const { transaction, user, operationId } = context;
  const payloadHash = hashPayload(operation, payload);
  const prefetchPaths = operation.getPrefetchPaths?.(payload) ?? [];
  const [receipt] = await transaction.getDocumentsByPath([
    `operationReceipts/${operationId}`,
    ...prefetchPaths,
  ]);

  if (!receipt) {
    const result = await operation.execute(context, payload);
    const syncedWrites = transaction
      .getWrites()
      .filter(write => !PRIVATE_COLLECTIONS.includes(write.collection));
    return transaction.writeDocument('operationReceipts', operationId, {
      userId: user.id,
      payloadHash,
      result: result ?? {},
      writtenPaths: syncedWrites.map(write => write.path),
    });
  }
  if (receipt.userId !== user.id || receipt.payloadHash !== payloadHash) {
    throw new OperationError(
      'invalid-argument',
      'operation_id_reused',
      `operationId "${operationId}" was already used with another user or payload.`,
    );
  }
  return receipt;
}

async function commitOperation(operation, userContext, data) {
  const { operationId } = parseValues(envelopeSchema, data ?? {});
  const payload = parseValues(operation.schema, data);
  const context = { ...userContext, operationId };

  const { result: response, writes } = await runDocumentTransaction(
    context,
    async transaction => {
      const { result, writtenPaths } = await executeOnce(
        operation,
        { ...context, transaction },
        payload,
      );
      const documents = await transaction.getDocumentsByPath(writtenPaths);
      return {
        ...result,
        documents: Object.fromEntries(
          writtenPaths.map((path, index) => [path, documents[index]]),
        ),
      };
    },
  );

  await operation.runAfterCommit?.(context, response);
  await recountAffectedDecisionPoints(context, writes);
  return response;
}

/**
 * Gives a callable its authorization, validation, transaction, idempotency and recount.
 *
 * `operation` is `{ name, action, schema, execute, getPrefetchPaths?, runAfterCommit? }`:
 * - `execute({ transaction, user, now, timeZone, operationId, auth }, payload)` returns the
 *   result object. It reruns on contention, so it has no effect outside `transaction`.
 * - `getPrefetchPaths(payload)` lists documents to read in the same round trip as the receipt.
 * - `runAfterCommit(context, result)` also runs on a replay.
 *
 * The response is the result plus `documents`, the written documents by path. The app merges
 * them into its cache, so it does not wait for a snapshot.
 */
export async function runOperation(
  operation,
  { database, auth, now, caller },
  data,
) {
  assertPayloadSize(data);
  const [user, timeZone] = await Promise.all([
    authorizeCaller(database, caller),
    caller && fetchTimeZone(database),
  ]);
  assertActionAllowed(user, operation.action);
  return commitOperation(
    operation,
    { database, auth, now, user, timeZone },
    data,
  );
}

/** Runs `operation` without a role check, for a process that holds the project's credentials. */
export async function runTrustedOperation(
  operation,
  { database, auth, now },
  payload,
) {
  const context = {
    database,
    auth,
    now,
    user: CONSOLE_USER,
    timeZone: await fetchTimeZone(database),
  };
  return commitOperation(operation, context, {
    ...payload,
    operationId: randomUUID(),
  });
}

import { v4 as generateUuid } from 'uuid';

// Every later release must replay this format; docs/architecture.md describes it.
const OPERATION_FORMAT_VERSION = 1;

// A refused status change is not shown on its document, so later changes do not build on it.
function isPrerequisite(operation) {
  return (
    operation.isQueueable &&
    (!isRefused(operation) || operation.isCreation || isContentEdit(operation))
  );
}

/**
 * Creates a PendingOp from an operation request, which has:
 * - `method` and `path`: `call` and a callable name, or `set` and a document path.
 * - `body`: the payload without `operationId`, or `baseVersion` and the fields to set.
 * - `documentPath`: the document that it changes. Operations on one document depend on each other.
 * - `summary`: `{ title, description }`, the user's words for it under Pending changes.
 * - `isQueueable`: false if it needs a connection.
 * - `localChanges` (optional): the fields to show on the document until the server answers.
 * - `sourceStatuses` (optional): the document statuses to which `localChanges` can apply.
 * - `isCreation` (optional): it creates the document; by default, when `baseVersion` is 0.
 * - `referencedPaths` (optional): documents whose queued creation must be sent first.
 * - `lockKey` (optional): while an online-only operation is unconfirmed, no different one with
 *   this key is accepted; by default, the callable and the document.
 * - `id` (optional): the `operationId`.
 */
export function createPendingOperation(
  { referencedPaths = [], ...request },
  operationStore,
) {
  const previousOperation = operationStore
    .getDocumentOperations(request.documentPath)
    .findLast(isPrerequisite);
  const referencedCreations = referencedPaths
    .flatMap(path => operationStore.getDocumentOperations(path))
    .filter(operation => operation.isCreation);

  return {
    formatVersion: OPERATION_FORMAT_VERSION,
    id: generateUuid(),
    localChanges: null,
    isCreation: request.body.baseVersion === 0,
    lockKey: `${request.path}:${request.documentPath}`,
    ...request,
    createdAt: new Date().toISOString(),
    sequenceNumber: operationStore.getNextSequenceNumber(),
    dependsOnOperationIds: [previousOperation, ...referencedCreations]
      .filter(Boolean)
      .map(({ id }) => id),
    attempts: 0,
    // One of pending, notSent, conflict and unconfirmed.
    status: 'pending',
    error: null,
  };
}

/** Returns `operation` as it is queued for another attempt. */
export function resetOperation(operation) {
  return { ...operation, status: 'pending', error: null };
}

export function isContentEdit(operation) {
  return operation.body.baseVersion !== undefined;
}

export function isRefused(operation) {
  return operation.status === 'notSent' || operation.status === 'conflict';
}

import isDeepEqual from 'fast-deep-equal';
import { createPreconditionError } from '#domain/OperationError.js';
import {
  createPendingOperation,
  isContentEdit,
  isRefused,
  resetOperation,
} from './pendingOperation.js';

function isSameRequest(left, right) {
  return left.path === right.path && isDeepEqual(left.body, right.body);
}

// A second try keeps the id of the first, so the server applies at most one of them.
function prepareOnlineOperation(operation, store) {
  const earlierOperations = store
    .getOperations()
    .filter(
      ({ lockKey, isQueueable }) =>
        lockKey === operation.lockKey && !isQueueable,
    );
  const firstAttempt = earlierOperations.find(
    earlier =>
      earlier.status !== 'pending' && isSameRequest(earlier, operation),
  );
  const lockHolder = earlierOperations.find(
    earlier => earlier !== firstAttempt && !isRefused(earlier),
  );
  if (lockHolder) {
    throw createPreconditionError(
      'earlier_operation_unconfirmed',
      `Operation "${lockHolder.id}" with lockKey "${operation.lockKey}" is unconfirmed.`,
    );
  }
  return firstAttempt ? resetOperation(firstAttempt) : operation;
}

/** Returns the refused operation that `operation` corrects, and the edits that wait behind it. */
function findCorrectedOperations(operation, documentOperations) {
  const edits = documentOperations.filter(
    earlier =>
      earlier.path === operation.path ||
      (earlier.isQueueable &&
        isContentEdit(earlier) &&
        isContentEdit(operation)),
  );
  const isCorrection =
    edits[0]?.status === 'notSent' &&
    edits.every(({ path }) => path === operation.path);
  return isCorrection ? edits : [];
}

function applyCorrection(operation, correction) {
  const versionFields = isContentEdit(operation)
    ? { baseVersion: operation.body.baseVersion }
    : {};
  return {
    ...resetOperation(operation),
    body: { ...operation.body, ...correction.body, ...versionFields },
    localChanges: { ...operation.localChanges, ...correction.localChanges },
    summary: { ...operation.summary, title: correction.summary.title },
  };
}

function prepareQueueableOperations(operation, store) {
  const documentOperations = store.getDocumentOperations(
    operation.documentPath,
  );
  const [refusedOperation, ...waitingEdits] = findCorrectedOperations(
    operation,
    documentOperations,
  );
  if (!refusedOperation) {
    const lastOperation = documentOperations.at(-1);
    const isRepeat =
      lastOperation?.status === 'pending' &&
      isSameRequest(lastOperation, operation);
    return [isRepeat ? lastOperation : operation];
  }

  // Queued behind the refused operation, the correction would never be sent. It replaces the
  // refused values in place, and in the waiting edits, which repeat them.
  const blockedIds = [
    refusedOperation,
    ...store.getDependents(refusedOperation.id),
  ].map(({ id }) => id);
  return [
    {
      ...applyCorrection(refusedOperation, operation),
      correctionId: operation.id,
      dependsOnOperationIds: operation.dependsOnOperationIds.filter(
        id => !blockedIds.includes(id),
      ),
    },
    ...waitingEdits.map(edit => applyCorrection(edit, operation)),
  ];
}

/**
 * Returns the operations to store for `request`: a new one, or the stored ones that it repeats or
 * corrects. The answer to the first of them is the outcome of the request.
 */
export function prepareOperations(request, store) {
  const operation = createPendingOperation(request, store);
  return operation.isQueueable
    ? prepareQueueableOperations(operation, store)
    : [prepareOnlineOperation(operation, store)];
}

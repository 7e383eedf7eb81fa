import { OperationError } from '#domain/OperationError.js';
import { createConnectionError } from '../../utils/timeout.js';
import { isContentEdit } from './pendingOperation.js';

// Each exported function updates the store, and returns what the caller that waits for the
// operation is told: `{ status, result? }` or `{ error }`.

async function rebaseNextEdit(store, operation, contentVersion, documents) {
  const { sequenceNumber, documentPath } = operation;
  const nextEdit = store
    .getDocumentOperations(documentPath)
    .find(
      other =>
        other.sequenceNumber > sequenceNumber &&
        other.attempts === 0 &&
        isContentEdit(other),
    );
  // A replay can be answered after someone else's edit. The next edit then keeps the version that
  // its user saw, and conflicts only if that version is stale.
  const isLatestEdit =
    documents[documentPath]?.contentVersion === contentVersion;
  if (
    nextEdit &&
    isLatestEdit &&
    nextEdit.body.baseVersion !== contentVersion
  ) {
    await store.saveOperations([
      { ...nextEdit, body: { ...nextEdit.body, baseVersion: contentVersion } },
    ]);
  }
}

export async function recordResponse(store, operationId, response) {
  const operation = store.getOperation(operationId);
  const { documents, ...result } = response;
  // A user who was told "Not confirmed" may try again, which must reuse this operation's id.
  if (operation.status !== 'unconfirmed') {
    if (isContentEdit(operation)) {
      await rebaseNextEdit(store, operation, result.contentVersion, documents);
    }
    await store.removeOperations([operation]);
  }
  return { status: 'confirmed', result };
}

/** With `isInputHeld`, a form shows the refusal beside the input, so "Not sent" would duplicate it. */
export async function recordRefusal(
  store,
  operationId,
  error,
  { isInputHeld },
) {
  const { code, details } = error;
  const operation = store.getOperation(operationId);
  const saveStatus = status =>
    store.saveOperations([{ ...operation, status, error: { code, details } }]);

  // An online-only operation has no local change to compare with the server's version.
  if (code === 'aborted' && operation.isQueueable) {
    await saveStatus('conflict');
    return { status: 'conflict' };
  }
  // A handler can throw after its commit, so the user must not be asked to enter it again.
  if (code === 'internal') {
    await saveStatus('notSent');
    return { status: 'queued' };
  }
  if (isInputHeld && store.getDependents(operationId).length === 0) {
    await store.removeOperations([operation]);
  } else {
    await saveStatus('notSent');
  }
  return { error };
}

export async function recordTimeout(store, operationId) {
  const operation = store.getOperation(operationId);
  if (operation.isQueueable) {
    return { status: 'queued' };
  }
  // This also keeps the replayer from sending it during the removal below.
  store.markUnconfirmed(operation);
  if (operation.attempts === 0) {
    await store.removeOperations([operation]);
    return {
      error: createConnectionError(
        `Operation "${operationId}" expired before its first attempt.`,
      ),
    };
  }
  return {
    error: new OperationError(
      'deadline-exceeded',
      'not_confirmed',
      `The outcome of operation "${operationId}" is unknown.`,
    ),
  };
}

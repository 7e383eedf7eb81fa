import { getNextContentVersion } from '#domain/contentVersion.js';
import { isContentEdit, isRefused } from './pendingOperation.js';

function getSyncStatus(operations) {
  if (operations.some(isRefused)) {
    return 'notSent';
  }
  if (operations.some(operation => operation.status === 'unconfirmed')) {
    return 'unconfirmed';
  }
  return operations.some(operation => operation.isQueueable)
    ? 'pending'
    : undefined;
}

function isBehindRefusal(operation, operations) {
  return operations.some(
    dependency =>
      operation.dependsOnOperationIds.includes(dependency.id) &&
      (isRefused(dependency) || isBehindRefusal(dependency, operations)),
  );
}

function isOverlaid(operation, serverDocument, operations) {
  if (!operation.localChanges || (operation.isCreation && serverDocument)) {
    return false;
  }
  if (!isContentEdit(operation)) {
    // A waiting submission would otherwise freeze the draft that the user has to correct.
    return !isRefused(operation) && !isBehindRefusal(operation, operations);
  }
  // A refused edit stays visible so that the user can correct it. A newer server version has
  // either applied the edit or conflicts with it.
  return (
    operation.status !== 'conflict' &&
    (serverDocument?.contentVersion ?? 0) <= operation.body.baseVersion
  );
}

// A dispatch, shipment or cancellation freezes a document without raising its contentVersion.
function isApplicable({ isCreation, sourceStatuses }, document) {
  return document
    ? (sourceStatuses?.includes(document.status) ?? true)
    : isCreation;
}

/** Returns what the user sees of document `id`: the server's version under its queued operations. */
export function applyOperations(id, serverDocument, operations) {
  let document = serverDocument;
  for (const operation of operations) {
    if (
      isOverlaid(operation, serverDocument, operations) &&
      isApplicable(operation, document)
    ) {
      const contentVersion =
        isContentEdit(operation) || operation.isCreation
          ? getNextContentVersion(document, operation.localChanges)
          : document.contentVersion;
      document = { ...document, ...operation.localChanges, id, contentVersion };
    }
  }
  if (!document) {
    return { id, isDeleted: true };
  }
  const syncStatus = getSyncStatus(operations);
  return syncStatus ? { ...document, syncStatus } : document;
}

import {
  collection,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import { getWhereArguments } from '#domain/conditions.js';
import { decodeSnapshot, isInstantField } from '#domain/documentFields.js';
import { applyTimeout } from '../../utils/timeout.js';
import { convertFirebaseError } from '../firebase/convertFirebaseError.js';

function buildQuery(firestore, collectionName, conditions, ...constraints) {
  const filters = conditions.map(condition =>
    where(...getWhereArguments(condition)),
  );
  return query(
    collection(firestore, collectionName),
    ...filters,
    ...constraints,
  );
}

async function awaitResponse(request, timeoutMs) {
  try {
    return await applyTimeout(request, timeoutMs);
  } catch (error) {
    throw convertFirebaseError(error);
  }
}

// A page cursor is JSON. It keeps nanoseconds and the id, so equal timestamps skip no document.
function createPageCursor(snapshot, orderField) {
  const value = snapshot.get(orderField);
  return {
    id: snapshot.id,
    value: isInstantField(orderField)
      ? [value.seconds, value.nanoseconds]
      : value,
  };
}

function createStartConstraint({ id, value }, orderField) {
  return startAfter(
    isInstantField(orderField) ? new Timestamp(...value) : value,
    id,
  );
}

/** Returns `{ documents, nextPageCursor }`; `nextPageCursor` is null after the last page. */
export async function fetchPage(
  firestore,
  {
    collectionName,
    conditions,
    orderField,
    direction,
    pageSize,
    pageCursor,
    timeoutMs,
  },
) {
  const pageQuery = buildQuery(
    firestore,
    collectionName,
    conditions,
    orderBy(orderField, direction),
    orderBy(documentId(), direction),
    ...(pageCursor ? [createStartConstraint(pageCursor, orderField)] : []),
    limit(pageSize),
  );
  const { docs: snapshots } = await awaitResponse(
    getDocsFromServer(pageQuery),
    timeoutMs,
  );
  return {
    documents: snapshots.map(decodeSnapshot),
    nextPageCursor:
      snapshots.length === pageSize
        ? createPageCursor(snapshots.at(-1), orderField)
        : null,
  };
}

/** Returns the document at `path`, or null if it does not exist. */
export async function fetchDocument(firestore, path) {
  const snapshot = await awaitResponse(getDocFromServer(doc(firestore, path)));
  return snapshot.exists() ? decodeSnapshot(snapshot) : null;
}

/** Rejects unless the server answers. Unlike a get, an aggregation is never served by a listener. */
export function pingServer(firestore) {
  return awaitResponse(getCountFromServer(collection(firestore, 'appConfig')));
}

/** Replaces a dead stream, and skips the SDK's own backoff. */
export function resetConnection(firestore) {
  return awaitResponse(
    Promise.all([disableNetwork(firestore), enableNetwork(firestore)]),
  );
}

/** Calls `onDocument` with the server's document, or null, on each change. Returns `unsubscribe`. */
export function subscribeToDocument(firestore, path, { onDocument, onError }) {
  return onSnapshot(
    doc(firestore, path),
    { includeMetadataChanges: true },
    snapshot => {
      // Offline, the SDK reports the document as missing.
      if (!snapshot.metadata.fromCache) {
        onDocument(snapshot.exists() ? decodeSnapshot(snapshot) : null);
      }
    },
    error => onError(convertFirebaseError(error)),
  );
}

/**
 * Calls `onDocuments` with the changed documents of each server snapshot, and `onStale` when the
 * listener is no longer current. Returns `unsubscribe`.
 */
export function subscribeToCollection(
  firestore,
  { collectionName, conditions, onDocuments, onStale, onError },
) {
  let isCurrent = false;
  return onSnapshot(
    buildQuery(firestore, collectionName, conditions),
    { includeMetadataChanges: true },
    snapshot => {
      if (snapshot.metadata.fromCache) {
        isCurrent = false;
        onStale();
        return;
      }
      // docChanges omits whatever arrived in an ignored snapshot.
      const snapshots = isCurrent
        ? snapshot.docChanges().map(change => change.doc)
        : snapshot.docs;
      isCurrent = true;
      onDocuments(snapshots.map(decodeSnapshot));
    },
    error => onError(convertFirebaseError(error)),
  );
}

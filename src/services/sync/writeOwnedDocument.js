import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';
import {
  assertBaseVersion,
  getNextContentVersion,
} from '#domain/contentVersion.js';
import { decodeSnapshot, encodeFields } from '#domain/documentFields.js';
import { createPermissionError } from '#domain/OperationError.js';

/**
 * Applies a `set` operation, and answers in the form of a callable. It uses a transaction because
 * `setDoc` never settles offline and commits later by itself.
 */
export async function writeOwnedDocument(
  firestore,
  userId,
  { id, correctionId, path, body },
) {
  // A corrected body must not pass for a replay of the original one.
  const operationId = correctionId ?? id;
  const { baseVersion, ...content } = body;
  const reference = doc(firestore, path);

  async function writeContent(transaction) {
    const snapshot = await transaction.get(reference);
    const storedDocument = snapshot.exists() ? decodeSnapshot(snapshot) : null;
    if (storedDocument?.lastOperationId === operationId) {
      return storedDocument;
    }
    if (storedDocument && storedDocument.ownerId !== userId) {
      throw createPermissionError(
        'not_owner',
        `User "${userId}" is not the ownerId of "${path}".`,
      );
    }
    assertBaseVersion(storedDocument, baseVersion);

    const changes = {
      ownerId: userId,
      isDeleted: false,
      ...content,
      version: (storedDocument?.version ?? 0) + 1,
      contentVersion: getNextContentVersion(storedDocument, content),
      lastOperationId: operationId,
    };
    transaction.set(
      reference,
      { ...encodeFields(changes), updatedAt: serverTimestamp() },
      { merge: true },
    );
    return {
      ...storedDocument,
      ...changes,
      id: reference.id,
      updatedAt: new Date().toISOString(),
    };
  }

  // The queue owns retries and backoff.
  const document = await runTransaction(firestore, writeContent, {
    maxAttempts: 1,
  });
  return {
    id: document.id,
    // On a replay, the document can include later edits by the server.
    contentVersion: Math.min(document.contentVersion, baseVersion + 1),
    documents: { [path]: document },
  };
}

import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { i18n } from '../../i18n/index.js';
import { useDocumentReader } from './documents.js';
import { useCurrentUser, useUserData } from './session.js';

/**
 * Returns a function that enqueues `createRequest(input, { user, now, t, getCachedDocument })`.
 * createPendingOperation describes the request, and OperationQueue.enqueueOperation the outcome.
 */
export function useOperation(createRequest) {
  const { queue } = useUserData();
  const user = useCurrentUser();
  const getCachedDocument = useDocumentReader();
  return input =>
    queue.enqueueOperation(
      createRequest(input, {
        user,
        now: new Date().toISOString(),
        t: i18n.t,
        getCachedDocument,
      }),
    );
}

/**
 * Returns the request with which an owner writes a document directly. `values` is
 * `{ id, baseVersion }` and the editable fields; `creationFields` are written only once.
 */
export function createSetRequest({
  collectionName,
  values,
  user,
  creationFields,
  ...request
}) {
  const { id, baseVersion, ...content } = values;
  const path = `${collectionName}/${id}`;
  const fields =
    baseVersion === 0 ? { ...creationFields, ...content } : content;
  return {
    method: 'set',
    path,
    documentPath: path,
    body: { baseVersion, ...fields },
    localChanges: baseVersion === 0 ? { ownerId: user.id, ...fields } : fields,
    isQueueable: true,
    ...request,
  };
}

/** Returns the queued operations that satisfy `matchesOperation`, in replay order. */
export function usePendingOperations(matchesOperation = () => true) {
  return useStore(
    useUserData().operationStore.state,
    useShallow(state => state.operations.filter(matchesOperation)),
  );
}

export function usePendingOperationCount() {
  return useStore(
    useUserData().operationStore.state,
    state => state.operations.length,
  );
}

/** Returns the refused operation that keeps `operation` from being sent, if there is one. */
export function useRefusedDependency(operation) {
  const { operationStore } = useUserData();
  return useStore(operationStore.state, () =>
    operationStore.findRefusedDependency(operation),
  );
}

export function useQueueActions() {
  const { queue, operationStore } = useUserData();
  return {
    retryOperation: id => queue.retryOperation(id),
    discardOperation: id => queue.discardOperation(id),
    getDependents: id => operationStore.getDependents(id),
  };
}

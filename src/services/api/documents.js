import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { createConnectionError } from '../../utils/timeout.js';
import { getCollectionQueryKey } from '../sync/CollectionCache.js';
import { useUserData } from './session.js';
import { useIsOnline, useRestartSync, useSyncState } from './syncStatus.js';

// A visible document has `syncStatus` (pending, notSent or unconfirmed) while it has operations.

const UNLOADED_COLLECTION = { documents: [], getDocument: () => undefined };

function useCollectionQuery(collectionName, select) {
  return useQuery({
    queryKey: getCollectionQueryKey(collectionName),
    queryFn: skipToken,
    select,
  }).data;
}

/** Returns `{ documents, getDocument, isLoading }`. `documents` is sorted and must not be mutated. */
export function useCollection(collectionName) {
  const collection = useCollectionQuery(collectionName);
  const isInitialSyncComplete = useSyncState(
    state => state.isInitialSyncComplete,
  );
  return {
    ...(collection ?? UNLOADED_COLLECTION),
    isLoading:
      !collection ||
      (!isInitialSyncComplete && collection.documents.length === 0),
  };
}

/** Returns the cached document or undefined, and re-renders only when that document changes. */
export function useCachedDocument(collectionName, id) {
  return useCollectionQuery(
    collectionName,
    useCallback(collection => collection.getDocument(id), [id]),
  );
}

/** Returns `getCachedDocument(collectionName, id)`, which reads without subscribing. */
export function useDocumentReader() {
  const { queryClient } = useUserData();
  return (collectionName, id) =>
    queryClient
      .getQueryData(getCollectionQueryKey(collectionName))
      ?.getDocument(id);
}

/** Like useCachedDocument, but fetches a document that is not cached. */
export function useDocument(collectionName, id) {
  const { onDemandLoader } = useUserData();
  const document = useCachedDocument(collectionName, id);
  const isCollectionLoaded = useCollectionQuery(collectionName, Boolean);
  const isOnline = useIsOnline();
  const restartSync = useRestartSync();
  const isMissing = Boolean(isCollectionLoaded) && !document;
  const {
    data: fetchedDocument,
    error,
    refetch,
  } = useQuery({
    queryKey: ['document', collectionName, id],
    queryFn: () => onDemandLoader.loadDocument(collectionName, id),
    enabled: isMissing && isOnline,
    gcTime: 0,
  });

  if (isMissing && !isOnline) {
    return {
      error: createConnectionError(
        `Document "${collectionName}/${id}" is not cached.`,
      ),
      reloadDocument: restartSync,
    };
  }
  return {
    document,
    isLoading: !document && !error && fetchedDocument === undefined,
    error,
    reloadDocument: refetch,
  };
}

/** Pages documents from before the cache window, that match `conditions`, into their collection. */
export function useOlderDocuments(collectionName, conditions = []) {
  const { onDemandLoader } = useUserData();
  const { data, hasNextPage, fetchNextPage, isFetching, error } =
    useInfiniteQuery({
      queryKey: ['olderDocuments', collectionName, conditions],
      queryFn: ({ pageParam }) =>
        onDemandLoader.loadOlderPage(collectionName, conditions, pageParam),
      initialPageParam: null,
      getNextPageParam: page => page.nextPageCursor,
      enabled: false,
    });
  return {
    hasMore: !data || hasNextPage,
    loadMore: () => fetchNextPage(),
    isFetching,
    error,
  };
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { formatQuantity } from '#domain/numberFormat.js';
import {
  convertQuantity,
  getConvertibleUnits,
  sumQuantities,
} from '#domain/quantity.js';
import { getBalanceChange } from '#domain/stock.js';
import { createConnectionError } from '../../utils/timeout.js';
import { ALL_ITEMS } from '../sync/MovementHistory.js';
import { useCachedDocument } from './documents.js';
import { useOperation, usePendingOperations } from './operations.js';
import { useUserData } from './session.js';
import { useIsOnline } from './syncStatus.js';

export function getMovementLockKey(itemId) {
  return `postMovement:stockItems/${itemId}`;
}

export function usePostMovement() {
  return useOperation((payload, { t, getCachedDocument }) => {
    // The server uses the operationId as the movement's id.
    const id = generateUuid();
    const isStockCount = Boolean(payload.expectedAvailableQty);
    return {
      id,
      method: 'call',
      path: 'postMovement',
      body: payload,
      documentPath: `stockMovements/${id}`,
      referencedPaths: [`stockItems/${payload.itemId}`],
      lockKey: getMovementLockKey(payload.itemId),
      summary: {
        title: getCachedDocument('stockItems', payload.itemId).description,
        description: t(`stock.movementSummary.${payload.type}`, {
          quantity: formatQuantity(payload.qty, payload.unit),
        }),
      },
      isQueueable: payload.type !== 'out' && !isStockCount,
    };
  });
}

function convertToMovement({ id, body, createdAt, status }) {
  return { ...body, id, at: createdAt, syncStatus: status };
}

// Sequence numbers are consecutive, so a complete history has one movement for each of them.
function isHistoryCurrent(
  { movements, newestFetchedSequenceNumber },
  { movementCount },
) {
  const newerCount = movements.filter(
    movement => movement.sequenceNumber > newestFetchedSequenceNumber,
  ).length;
  return newestFetchedSequenceNumber + newerCount >= movementCount;
}

/**
 * Returns the ledger of `itemId`, or of all items without it, newest first. Queued movements come
 * first and have `syncStatus` instead of `balanceAfter`. A stored, current history costs no read.
 */
export function useMovements(itemId = ALL_ITEMS) {
  const { movementHistory } = useUserData();
  const isOnline = useIsOnline();
  const item = useCachedDocument('stockItems', itemId);
  const { data: history } = useQuery(movementHistory.getQueryOptions(itemId));
  const isCurrent = Boolean(history && item && isHistoryCurrent(history, item));

  const newestPage = useQuery({
    queryKey: ['newestMovements', itemId, item?.movementCount],
    queryFn: () => movementHistory.fetchNewestPage(itemId).then(() => true),
    enabled: Boolean(history) && isOnline && !isCurrent,
    gcTime: 0,
  });
  const nextPage = useMutation({
    mutationFn: () =>
      movementHistory.fetchNextPage(itemId, history.nextPageCursor),
  });

  const operations = usePendingOperations(
    ({ path, body }) =>
      path === 'postMovement' &&
      (itemId === ALL_ITEMS || body.itemId === itemId),
  );
  const movements = useMemo(() => {
    const postedMovements = history?.movements ?? [];
    const queuedMovements = operations
      .filter(
        operation =>
          !postedMovements.some(movement => movement.id === operation.id),
      )
      .map(convertToMovement)
      .reverse();
    return [...queuedMovements, ...postedMovements];
  }, [history, operations]);

  const isUnfetched = !isCurrent && !history?.isFetched;
  const offlineError =
    history && isUnfetched && !isOnline
      ? createConnectionError('No movements are cached.')
      : null;
  return {
    movements,
    isLoading: isUnfetched,
    error: newestPage.error ?? offlineError,
    reloadMovements: () => newestPage.refetch(),
    pagination: {
      hasMore: Boolean(history?.nextPageCursor),
      loadMore: () => nextPage.mutate(),
      isFetching: nextPage.isPending,
      error: nextPage.error,
    },
  };
}

/** Returns the change to the balance of `item` from pending movements that were queued before mount. */
export function usePendingBalanceChange(item) {
  const [mountedAt] = useState(() => new Date().toISOString());
  const operations = usePendingOperations(
    ({ lockKey, status, body, createdAt }) =>
      createdAt < mountedAt &&
      lockKey === getMovementLockKey(item.id) &&
      status === 'pending' &&
      getConvertibleUnits(item.unit).includes(body.unit),
  );
  return sumQuantities(
    operations.map(({ body }) =>
      convertQuantity(getBalanceChange(body), body.unit, item.unit),
    ),
  );
}

import { useEffect, useEffectEvent, useMemo } from 'react';
import { createCondition } from '#domain/conditions.js';
import { getReplannedVisitFields, NEW_VISIT_FIELDS } from '#domain/visits.js';
import { useCalendar } from '../../hooks/useCalendar.js';
import { createConnectionError } from '../../utils/timeout.js';
import { getCacheWindowStart } from '../sync/collections.js';
import { useCollection, useOlderDocuments } from './documents.js';
import {
  createSetRequest,
  useOperation,
  usePendingOperations,
} from './operations.js';
import { useIsOnline, useRestartSync, useSyncState } from './syncStatus.js';

/** Returns the cached visits from `firstDate` to `lastDate`; with `ownerId`, only that user's. */
export function useVisitsInRange(firstDate, lastDate, ownerId) {
  const { documents, isLoading } = useCollection('visitPlans');
  const visits = useMemo(
    () =>
      documents.filter(
        visit =>
          visit.date >= firstDate &&
          visit.date <= lastDate &&
          (!ownerId || visit.ownerId === ownerId),
      ),
    [documents, firstDate, lastDate, ownerId],
  );
  return { visits, isLoading };
}

/**
 * Fetches the visits on `dates` into the cache if the first is before the cache window.
 * Returns `{ isIncomplete }`, with `error` and `onRetry` while it is true.
 */
export function useOlderVisits(dates) {
  const { today } = useCalendar();
  const isOnline = useIsOnline();
  const isSynced = useSyncState(state => state.isInitialSyncComplete);
  const restartSync = useRestartSync();
  const { hasMore, loadMore, isFetching, error } = useOlderDocuments(
    'visitPlans',
    [createCondition('date', 'in', dates)],
  );
  const [firstDate] = dates;
  const isIncomplete = hasMore && firstDate < getCacheWindowStart(today);
  const shouldFetchPage =
    isIncomplete && isOnline && isSynced && !isFetching && !error;

  const loadPage = useEffectEvent(loadMore);
  useEffect(() => {
    if (shouldFetchPage) {
      loadPage();
    }
  }, [shouldFetchPage, firstDate]);

  if (!isIncomplete) {
    return { isIncomplete };
  }
  return isOnline
    ? { isIncomplete, error, onRetry: loadMore }
    : {
        isIncomplete,
        error: createConnectionError(
          `Visits from ${firstDate} are not cached.`,
        ),
        onRetry: restartSync,
      };
}

/** Returns the id of the visit that follows up `visit`, a queued one included, or null. */
export function useReplannedVisitId(visit) {
  const [queuedReplan] = usePendingOperations(
    ({ path, body, status }) =>
      path === 'replanVisit' &&
      status === 'pending' &&
      body.visitId === visit.id,
  );
  return visit.replannedVisitId ?? queuedReplan?.body.newVisitId ?? null;
}

function createVisitSummary(
  { partnerId },
  descriptionKey,
  { t, getCachedDocument },
) {
  return {
    title:
      getCachedDocument('partners', partnerId)?.name ??
      t('common.unknownPartner'),
    description: t(descriptionKey),
  };
}

export function useSaveVisit() {
  return useOperation((values, context) =>
    createSetRequest({
      collectionName: 'visitPlans',
      values,
      user: context.user,
      creationFields: NEW_VISIT_FIELDS,
      referencedPaths: [`partners/${values.partnerId}`],
      summary: createVisitSummary(
        values,
        values.baseVersion === 0 ? 'visits.new' : 'visits.edited',
        context,
      ),
    }),
  );
}

export function useSaveOutcome(visit) {
  return useOperation((values, context) =>
    createSetRequest({
      collectionName: 'visitPlans',
      values,
      user: context.user,
      summary: createVisitSummary(visit, 'visits.outcome.title', context),
    }),
  );
}

export function useCheckInVisit(visit) {
  return useOperation(({ visitId, ...checkIn }, context) => ({
    method: 'call',
    path: 'checkInVisit',
    body: { visitId, ...checkIn },
    documentPath: `visitPlans/${visitId}`,
    localChanges: { ...checkIn, status: 'done' },
    summary: createVisitSummary(visit, 'visits.checkIn.title', context),
    isQueueable: true,
  }));
}

export function useReplanVisit(visit) {
  return useOperation((payload, context) => ({
    method: 'call',
    path: 'replanVisit',
    body: payload,
    documentPath: `visitPlans/${payload.newVisitId}`,
    isCreation: true,
    referencedPaths: [`visitPlans/${visit.id}`],
    localChanges: getReplannedVisitFields(visit, payload.date),
    summary: createVisitSummary(visit, 'visits.replan.saved', context),
    isQueueable: true,
  }));
}

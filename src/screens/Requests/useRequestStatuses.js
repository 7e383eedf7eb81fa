import { useSyncExternalStore } from 'react';
import { matchesConditions } from '#domain/conditions.js';
import { getOverdueConditions } from '#domain/decisionPoints.js';
import { getCurrentMinute, subscribeToClock } from '../../store/clockStore.js';

/** Returns the statuses of a request's badges. The last is the one that a list row shows. */
export function useRequestStatuses(request) {
  const isOverdue = useSyncExternalStore(subscribeToClock, () =>
    matchesConditions(request, getOverdueConditions(getCurrentMinute())),
  );
  return [
    request.status,
    request.hasBalanceDue && 'balanceDue',
    isOverdue && 'overdue',
    request.isFullyReturned && 'returned',
    request.syncStatus,
  ].filter(Boolean);
}

/** Returns the status in a day's deliveries. A balance concerns a later delivery, so it is omitted. */
export function useDeliveryStatus(request) {
  return useRequestStatuses(request).findLast(
    status => status !== 'balanceDue',
  );
}

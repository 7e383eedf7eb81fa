import { useMemo } from 'react';
import { addDays, getInstantInZone } from '#domain/time.js';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useCollection } from './documents.js';

/** Returns the requests with a slot from `firstDate` to `lastDate`, earliest first. */
export function useScheduledRequests(firstDate, lastDate = firstDate) {
  const { timeZone } = useCalendar();
  const { documents, isLoading } = useCollection('deliveryRequests');
  const requests = useMemo(() => {
    const startTime = getInstantInZone(firstDate, 0, timeZone);
    const endTime = getInstantInZone(addDays(lastDate, 1), 0, timeZone);
    return documents
      .filter(
        ({ slotStart }) =>
          slotStart !== null && slotStart >= startTime && slotStart < endTime,
      )
      .sort(
        (left, right) =>
          Date.parse(left.slotStart) - Date.parse(right.slotStart),
      );
  }, [documents, firstDate, lastDate, timeZone]);
  return { requests, isLoading };
}

/** Returns the approved requests, which have no slot, the earliest requested date first. */
export function useUnscheduledRequests() {
  const { documents } = useCollection('deliveryRequests');
  return useMemo(
    () =>
      documents
        .filter(request => request.status === 'approved')
        .sort(
          (left, right) =>
            Date.parse(left.requestedDate) - Date.parse(right.requestedDate),
        ),
    [documents],
  );
}

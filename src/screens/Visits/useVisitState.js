import { getVisitStatus } from '#domain/visits.js';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useReplannedVisitId } from '../../services/api/visitPlans.js';

/** Returns the status of `visit` today, and what decides the user's next action on it. */
export function useVisitState(visit) {
  const { today } = useCalendar();
  const isAllowed = useAuthorization();
  return {
    status: getVisitStatus(visit, today),
    isToday: visit.date === today,
    isOwner: isAllowed('writeSalesRecord', visit),
    replannedVisitId: useReplannedVisitId(visit),
  };
}

export const NEW_VISIT_FIELDS = {
  status: 'planned',
  checkInAt: null,
  checkInLat: null,
  checkInLng: null,
  outcome: null,
  replannedVisitId: null,
};

/** A planned visit is missed from midnight, before the scheduled job has stored that status. */
export function getVisitStatus({ status, date }, today) {
  return status === 'planned' && date < today ? 'missed' : status;
}

/** Returns the fields of the visit that follows up `missedVisit` on `date`. */
export function getReplannedVisitFields(missedVisit, date) {
  const { ownerId, partnerId, purpose, plannedLat, plannedLng } = missedVisit;
  return {
    ...NEW_VISIT_FIELDS,
    ownerId,
    partnerId,
    purpose,
    plannedLat,
    plannedLng,
    date,
  };
}

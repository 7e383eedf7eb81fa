export const NEW_VISIT_FIELDS = {
  status: 'planned',
  checkInAt: null,
  checkInLat: null,
  checkInLng: null,
  outcome: null,
  replannedVisitId: null,
};

import getHaversineDistance from 'haversine-distance';
import { formatDecimal } from '#domain/numberFormat.js';
import { i18n } from '../../i18n/index.js';

// Five decimals of a degree are about one metre.
const COORDINATE_DECIMAL_COUNT = 5;
const METRES_PER_KILOMETRE = 1000;

function createCoordinates(latitude, longitude) {
  return latitude === null ? null : { latitude, longitude };
}

export function getPlannedCoordinates({ plannedLat, plannedLng }) {
  return createCoordinates(plannedLat, plannedLng);
}

export function getCheckInCoordinates({ checkInLat, checkInLng }) {
  return createCoordinates(checkInLat, checkInLng);
}

export function isCheckInWithoutLocation(visit) {
  return visit.status === 'done' && visit.checkInLat === null;
}

/** Returns where `partnerId` was last planned, or else last visited, or null. `visits` are oldest first. */
export function findPartnerCoordinates(visits, partnerId) {
  const partnerVisits = visits.filter(visit => visit.partnerId === partnerId);
  return (
    partnerVisits.map(getPlannedCoordinates).findLast(Boolean) ??
    partnerVisits.map(getCheckInCoordinates).findLast(Boolean) ??
    null
  );
}

export function formatCoordinates({ latitude, longitude }) {
  return [latitude, longitude]
    .map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
    .join(', ');
}

/** Says how far `coordinates` are from the planned location of `visit`; null if either is missing. */
export function describeDistance(visit, coordinates) {
  const plannedCoordinates = getPlannedCoordinates(visit);
  if (!plannedCoordinates || !coordinates) {
    return null;
  }
  const metres = Math.round(
    getHaversineDistance(plannedCoordinates, coordinates),
  );
  const distance =
    metres < METRES_PER_KILOMETRE
      ? i18n.t('visits.location.metres', { value: metres })
      : i18n.t('visits.location.kilometres', {
          value: formatDecimal((metres / METRES_PER_KILOMETRE).toFixed(1)),
        });
  return i18n.t('visits.location.distance', { distance });
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { RADII, useColors } from '../../theme/index.js';

const DHAKA_COORDINATES = { latitude: 23.8103, longitude: 90.4125 };

/** Marks the `planned` and `checkIn` coordinates that exist. A build without a map renders nothing. */
export function VisitMap({ planned, checkIn, onPick }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { LocationMap } = useServices();
  if (!LocationMap) {
    return null;
  }
  const markers = [
    planned && {
      ...planned,
      id: 'planned',
      title: t('visits.location.planned'),
      color: colors.primary,
    },
    checkIn && {
      ...checkIn,
      id: 'checkIn',
      title: t('visits.location.checkIn'),
      color: colors.successText,
    },
  ].filter(Boolean);
  return (
    <LocationMap
      markers={markers}
      center={planned ?? checkIn ?? DHAKA_COORDINATES}
      onPick={onPick}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: RADII.control },
});

import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { DetailRow } from '../../components/DetailRow.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import {
  describeDistance,
  formatCoordinates,
  getCheckInCoordinates,
  getPlannedCoordinates,
} from './visitLocations.js';
import { VisitMap } from './VisitMap.jsx';

/** The key to one marker. Without a map, it is all that the user sees of the location. */
function CoordinatesRow({ label, color, coordinates }) {
  return (
    <Row gap="xs">
      <Icon icon={MapPinIcon} color={color} size={16} />
      <Column isFlexible>
        <DetailRow label={label} value={formatCoordinates(coordinates)} />
      </Column>
    </Row>
  );
}

export function VisitLocationSection({ visit }) {
  const { t } = useTranslation();
  const planned = getPlannedCoordinates(visit);
  const checkIn = getCheckInCoordinates(visit);
  if (!planned && !checkIn) {
    return null;
  }
  const distanceText = describeDistance(visit, checkIn);
  return (
    <TitledSection title={t('visits.location.title')}>
      <Card gap="md">
        {distanceText && <AppText variant="bodyStrong">{distanceText}</AppText>}
        <VisitMap planned={planned} checkIn={checkIn} />
        {planned && (
          <CoordinatesRow
            label={t('visits.location.planned')}
            color="primary"
            coordinates={planned}
          />
        )}
        {checkIn && (
          <CoordinatesRow
            label={t('visits.location.checkIn')}
            color="successText"
            coordinates={checkIn}
          />
        )}
      </Card>
    </TitledSection>
  );
}

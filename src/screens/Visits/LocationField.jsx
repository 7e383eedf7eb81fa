import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { FieldLayout } from '../../components/form/FieldFrame.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';
import { useServices } from '../../hooks/useServices.js';
import { LocationFailureNotice } from './LocationFailureNotice.jsx';
import { useCurrentPosition } from './useCurrentPosition.js';
import { formatCoordinates } from './visitLocations.js';
import { VisitMap } from './VisitMap.jsx';

/** A field whose value is `{ latitude, longitude }` or null. */
export function LocationField({ form, name }) {
  const { t } = useTranslation();
  const { LocationMap } = useServices();
  const { value: coordinates, setValue } = form.getField(name);
  const { position, isLocating, requestPosition } = useCurrentPosition({
    isImmediate: false,
  });

  async function selectCurrentPosition() {
    const { status, latitude, longitude } = await requestPosition();
    if (status === 'granted') {
      setValue({ latitude, longitude });
    }
  }

  return (
    <FieldLayout
      label={t('visits.location.planned')}
      hint={
        coordinates
          ? formatCoordinates(coordinates)
          : t(
              LocationMap
                ? 'visits.location.mapHint'
                : 'visits.location.noMapHint',
            )
      }
    >
      <Column gap="sm">
        <Row>
          <Button
            label={t('visits.location.useMine')}
            icon={LocateFixedIcon}
            variant="tonal"
            isCompact
            flex={1}
            isBusy={isLocating}
            onPress={selectCurrentPosition}
          />
          {coordinates && (
            <IconButton
              icon={MapPinOffIcon}
              label={t('visits.location.remove')}
              variant="muted"
              size={40}
              onPress={() => setValue(null)}
            />
          )}
        </Row>
        {position && (
          <LocationFailureNotice
            position={position}
            message={t('visits.location.optional')}
          />
        )}
        <VisitMap planned={coordinates} onPick={setValue} />
      </Column>
    </FieldLayout>
  );
}

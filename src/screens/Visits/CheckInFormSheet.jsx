import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { checkInFormSchema } from '#domain/schemas/visits.js';
import { Notice } from '../../components/feedback/Notice.jsx';
import { FormSheet } from '../../components/form/FormLayout.jsx';
import { TextField } from '../../components/form/TextField.jsx';
import { Column } from '../../components/layout/Stack.jsx';
import { LinkButton } from '../../components/LinkButton.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useInitialDocument } from '../../hooks/useInitialDocument.js';
import { useOperationForm } from '../../hooks/useOperationForm.js';
import { useCheckInVisit } from '../../services/api/visitPlans.js';
import { LocationFailureNotice } from './LocationFailureNotice.jsx';
import { useCurrentPosition } from './useCurrentPosition.js';
import { describeDistance, formatCoordinates } from './visitLocations.js';
import { VisitReference } from './VisitReference.jsx';

function PositionStatus({ visit, position, onRetry }) {
  const { t } = useTranslation();
  if (!position) {
    return (
      <Notice
        tone="neutral"
        icon={LocateFixedIcon}
        title={t('visits.location.locating')}
      />
    );
  }
  if (position.status === 'granted') {
    return (
      <Notice
        tone="success"
        icon={MapPinIcon}
        title={t('visits.location.found')}
        message={
          describeDistance(visit, position) ?? formatCoordinates(position)
        }
      />
    );
  }
  return (
    <Column gap="md">
      <LocationFailureNotice
        position={position}
        message={t('visits.checkIn.withoutLocation')}
      />
      <LinkButton
        label={t('visits.location.retry')}
        icon={LocateFixedIcon}
        onPress={onRetry}
      />
    </Column>
  );
}

export function CheckInFormSheet({ route }) {
  const { t } = useTranslation();
  const { today, formatLongDate } = useCalendar();
  const visit = useInitialDocument('visitPlans', route.params.visitId);
  const checkInVisit = useCheckInVisit(visit);
  const { position, requestPosition } = useCurrentPosition({
    isImmediate: true,
  });

  // The time is that of the position, however long the outcome takes to type.
  async function checkInAtPosition(payload) {
    const {
      requestedAt,
      latitude = null,
      longitude = null,
    } = position ?? (await requestPosition());
    return checkInVisit({
      ...payload,
      checkInAt: requestedAt,
      checkInLat: latitude,
      checkInLng: longitude,
    });
  }

  const form = useOperationForm({
    initialValues: { visitId: visit.id, outcome: '' },
    schema: checkInFormSchema,
    onSubmit: checkInAtPosition,
    successText: t('visits.checkIn.done'),
  });

  return (
    <FormSheet
      form={form}
      title={t('visits.checkIn.title')}
      submitLabel={t('visits.checkIn.submit')}
    >
      <VisitReference visit={visit} />
      {visit.date > today && (
        <Notice
          tone="warning"
          title={t('visits.checkIn.early', {
            date: formatLongDate(visit.date),
          })}
        />
      )}
      <PositionStatus
        visit={visit}
        position={position}
        onRetry={requestPosition}
      />
      <TextField
        form={form}
        name="outcome"
        label={t('fields.outcome')}
        placeholder={t('visits.outcome.placeholder')}
        hint={t('visits.outcome.laterHint')}
        multiline
      />
    </FormSheet>
  );
}

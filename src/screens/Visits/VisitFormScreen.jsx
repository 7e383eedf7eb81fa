import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createSaveVisitSchema } from '#domain/schemas/visits.js';
import { DateField } from '../../components/form/DateField.jsx';
import { FormScreen } from '../../components/form/FormLayout.jsx';
import { PartnerField } from '../../components/form/PartnerField.jsx';
import { SuggestedTextField } from '../../components/form/SuggestedTextField.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useDocumentIdentity } from '../../hooks/useDocumentIdentity.js';
import { useInitialDocument } from '../../hooks/useInitialDocument.js';
import { useOperationForm } from '../../hooks/useOperationForm.js';
import { useCollection } from '../../services/api/documents.js';
import { useSaveVisit } from '../../services/api/visitPlans.js';
import { LocationField } from './LocationField.jsx';
import {
  findPartnerCoordinates,
  getPlannedCoordinates,
} from './visitLocations.js';

function getVisitPayload({ coordinates, ...visit }) {
  return {
    ...visit,
    plannedLat: coordinates?.latitude ?? null,
    plannedLng: coordinates?.longitude ?? null,
  };
}

/** Route parameters: `visitId` to edit a visit, or the optional `partnerId` and `date` of a new one. */
export function VisitFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { visitId, partnerId = '', date = today } = route.params;
  const { documents: visits } = useCollection('visitPlans');
  const visit = useInitialDocument('visitPlans', visitId);
  const [initialCoordinates] = useState(() =>
    visit
      ? getPlannedCoordinates(visit)
      : findPartnerCoordinates(visits, partnerId),
  );
  const form = useOperationForm({
    initialValues: {
      ...useDocumentIdentity(visit),
      partnerId: visit?.partnerId ?? partnerId,
      date: visit?.date ?? date,
      purpose: visit?.purpose ?? '',
      coordinates: initialCoordinates,
    },
    schema: createSaveVisitSchema(today),
    getPayload: getVisitPayload,
    onSubmit: useSaveVisit(),
    successText: t('visits.saved'),
    onSaved: ({ id }) =>
      visit
        ? navigation.goBack()
        : navigation.replace('VisitDetail', { visitId: id }),
  });

  // A location that the user picked is never replaced.
  function suggestCoordinates(partner) {
    const { coordinates, partnerId: previousPartnerId } = form.values;
    if (
      !coordinates ||
      isDeepEqual(
        coordinates,
        findPartnerCoordinates(visits, previousPartnerId),
      )
    ) {
      form.setValue('coordinates', findPartnerCoordinates(visits, partner.id));
    }
  }

  return (
    <FormScreen
      form={form}
      title={t(visit ? 'visits.edit' : 'visits.plan')}
      submitLabel={t('visits.save')}
    >
      <PartnerField
        form={form}
        name="partnerId"
        onSelect={suggestCoordinates}
      />
      <DateField
        form={form}
        name="date"
        label={t('fields.date')}
        minDate={today}
      />
      <SuggestedTextField
        form={form}
        name="purpose"
        label={t('fields.purpose')}
        suggestions={t('visits.purposeSuggestions', { returnObjects: true })}
        enterKeyHint="done"
      />
      <LocationField form={form} name="coordinates" />
    </FormScreen>
  );
}

import { useTranslation } from 'react-i18next';
import { createReplanFormSchema } from '#domain/schemas/visits.js';
import { addDays } from '#domain/time.js';
import { DateField } from '../../components/form/DateField.jsx';
import { FormSheet } from '../../components/form/FormLayout.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useDocumentIdentity } from '../../hooks/useDocumentIdentity.js';
import { useInitialDocument } from '../../hooks/useInitialDocument.js';
import { useOperationForm } from '../../hooks/useOperationForm.js';
import { useReplanVisit } from '../../services/api/visitPlans.js';
import { VisitReference } from './VisitReference.jsx';

export function ReplanFormSheet({ route }) {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const visit = useInitialDocument('visitPlans', route.params.visitId);
  const form = useOperationForm({
    initialValues: {
      visitId: visit.id,
      newVisitId: useDocumentIdentity().id,
      date: addDays(today, 1),
    },
    schema: createReplanFormSchema(today),
    onSubmit: useReplanVisit(visit),
    successText: t('visits.replan.saved'),
  });
  return (
    <FormSheet
      form={form}
      title={t('visits.replan.action')}
      submitLabel={t('visits.save')}
    >
      <VisitReference visit={visit} />
      <DateField
        form={form}
        name="date"
        label={t('visits.replan.newDate')}
        minDate={today}
      />
    </FormSheet>
  );
}

import { useTranslation } from 'react-i18next';
import { saveOutcomeSchema } from '#domain/schemas/visits.js';
import { FormSheet } from '../../components/form/FormLayout.jsx';
import { TextField } from '../../components/form/TextField.jsx';
import { useDocumentIdentity } from '../../hooks/useDocumentIdentity.js';
import { useInitialDocument } from '../../hooks/useInitialDocument.js';
import { useOperationForm } from '../../hooks/useOperationForm.js';
import { useSaveOutcome } from '../../services/api/visitPlans.js';
import { VisitReference } from './VisitReference.jsx';

export function OutcomeFormSheet({ route }) {
  const { t } = useTranslation();
  const visit = useInitialDocument('visitPlans', route.params.visitId);
  const form = useOperationForm({
    initialValues: {
      ...useDocumentIdentity(visit),
      outcome: visit.outcome ?? '',
    },
    schema: saveOutcomeSchema,
    onSubmit: useSaveOutcome(visit),
    successText: t('visits.outcome.saved'),
  });
  return (
    <FormSheet
      form={form}
      title={t('visits.outcome.title')}
      submitLabel={t('common.save')}
    >
      <VisitReference visit={visit} />
      <TextField
        form={form}
        name="outcome"
        label={t('fields.outcome')}
        placeholder={t('visits.outcome.placeholder')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

import { useTranslation } from 'react-i18next';
import { useOperationForm } from '../../hooks/useOperationForm.js';
import { useIsOnline } from '../../services/api/syncStatus.js';
import { FormSheet } from './FormLayout.jsx';
import { SuggestedTextField } from './SuggestedTextField.jsx';

/** Takes the `reason` of a rejection. `target` holds the rest of the payload. */
export function RejectionSheet({
  title,
  target,
  schema,
  suggestions,
  successText,
  onSubmit,
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useOperationForm({
    initialValues: { ...target, reason: '' },
    schema,
    successText,
    onSubmit,
  });
  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={title}
      submitVariant="destructive"
      disabledReason={!isOnline && t('sync.needsConnection.review')}
    >
      <SuggestedTextField
        form={form}
        name="reason"
        label={t('fields.reason')}
        suggestions={suggestions}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

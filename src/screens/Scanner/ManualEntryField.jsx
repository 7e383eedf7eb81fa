import { useTranslation } from 'react-i18next';
import { scannedTextSchema } from '#domain/schemas/stock.js';
import { TextField } from '../../components/form/TextField.jsx';
import { LinkButton } from '../../components/LinkButton.jsx';
import { useForm } from '../../hooks/useForm.js';

export function ManualEntryField({ submitLabel, onScan }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { text: '' },
    schema: scannedTextSchema,
    onSubmit: ({ text }) => onScan(text),
  });
  return (
    <TextField
      form={form}
      name="text"
      label={t('scanner.manualEntry')}
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={() => form.submitForm()}
      trailing={<LinkButton label={submitLabel} onPress={form.submitForm} />}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { savePartnerSchema } from '#domain/schemas/partners.js';
import { CountryField } from '../../components/form/CountryField.jsx';
import { FormSheet } from '../../components/form/FormLayout.jsx';
import { SuggestedTextField } from '../../components/form/SuggestedTextField.jsx';
import { TextField } from '../../components/form/TextField.jsx';
import { useDocumentIdentity } from '../../hooks/useDocumentIdentity.js';
import { useOperationForm } from '../../hooks/useOperationForm.js';
import { useSavePartner } from '../../services/api/partners.js';
import { DEFAULT_COUNTRY } from '../../utils/countryNames.js';

export function PartnerFormSheet({ route }) {
  const { t } = useTranslation();
  const { type } = route.params;
  const form = useOperationForm({
    initialValues: {
      ...useDocumentIdentity(),
      type,
      name: '',
      country: DEFAULT_COUNTRY,
      paymentTerms: '',
    },
    schema: savePartnerSchema,
    onSubmit: useSavePartner(),
    successText: t('partners.saved'),
  });
  return (
    <FormSheet
      form={form}
      title={t(`partners.new.${type}`)}
      submitLabel={t('common.save')}
    >
      <TextField
        form={form}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        autoFocus
      />
      <CountryField form={form} name="country" label={t('fields.country')} />
      <SuggestedTextField
        form={form}
        name="paymentTerms"
        label={t('fields.paymentTerms')}
        placeholder={t('common.optional')}
        suggestions={t('partners.paymentTermSuggestions', {
          returnObjects: true,
        })}
      />
    </FormSheet>
  );
}

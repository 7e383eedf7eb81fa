import { useTranslation } from 'react-i18next';
import { PARTNER_TYPES, partnerFormSchema } from '#domain/schemas/partners.js';
import { CountryField } from '../../components/form/CountryField.jsx';
import { FormScreen } from '../../components/form/FormLayout.jsx';
import { SegmentedField } from '../../components/form/SegmentedField.jsx';
import { SuggestedTextField } from '../../components/form/SuggestedTextField.jsx';
import { TextField } from '../../components/form/TextField.jsx';
import { Column } from '../../components/layout/Stack.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { useDocumentIdentity } from '../../hooks/useDocumentIdentity.js';
import { useInitialDocument } from '../../hooks/useInitialDocument.js';
import { useOperationForm } from '../../hooks/useOperationForm.js';
import { useSavePartner } from '../../services/api/partners.js';
import { DEFAULT_COUNTRY } from '../../utils/countryNames.js';
import { ContactFields, getContactInputValues } from './ContactFields.jsx';
import { SimilarPartnersNotice } from './SimilarPartnersNotice.jsx';

function omitBlankContact({ contact, ...partner }) {
  const hasContact = Object.values(contact).some(text => text.trim() !== '');
  return { ...partner, contact: hasContact ? contact : null };
}

/** Route parameters: `partnerId` to edit a partner, or the `type` of a new one. */
export function PartnerFormScreen({ route }) {
  const { t } = useTranslation();
  const partner = useInitialDocument('partners', route.params.partnerId);
  const form = useOperationForm({
    initialValues: {
      ...useDocumentIdentity(partner),
      type: partner?.type ?? route.params.type,
      name: partner?.name ?? '',
      country: partner?.country ?? DEFAULT_COUNTRY,
      paymentTerms: partner?.paymentTerms ?? '',
      contact: getContactInputValues(),
    },
    schema: partnerFormSchema,
    getPayload: omitBlankContact,
    onSubmit: useSavePartner(),
    successText: t('partners.saved'),
  });
  const { id, type, name } = form.values;

  return (
    <FormScreen
      form={form}
      title={t(`partners.${partner ? 'edit' : 'new'}.${type}`)}
      submitLabel={t('common.save')}
    >
      {partner && (
        <SegmentedField
          form={form}
          name="type"
          label={t('fields.type')}
          options={PARTNER_TYPES.map(value => ({
            value,
            label: t(`options.${value}`),
          }))}
        />
      )}
      <TextField
        form={form}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        autoFocus={!partner}
      />
      {name !== form.initialValues.name && (
        <SimilarPartnersNotice partnerId={id} name={name} />
      )}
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
      {!partner && (
        <TitledSection
          title={t('contacts.first')}
          caption={t('common.optional')}
        >
          <Column gap="lg">
            <ContactFields form={form} pathPrefix="contact." />
          </Column>
        </TitledSection>
      )}
    </FormScreen>
  );
}

import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { DEFAULT_CURRENCY } from '#domain/prices.js';
import {
  createMarketEntityFormSchema,
  MARKET_ENTITY_KINDS,
} from '#domain/schemas/market.js';
import { FormScreen } from '../../components/form/FormLayout.jsx';
import { PartnerField } from '../../components/form/PartnerField.jsx';
import { SegmentedField } from '../../components/form/SegmentedField.jsx';
import { TextField } from '../../components/form/TextField.jsx';
import { Column } from '../../components/layout/Stack.jsx';
import { LinkButton } from '../../components/LinkButton.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useDocumentIdentity } from '../../hooks/useDocumentIdentity.js';
import { useInitialDocument } from '../../hooks/useInitialDocument.js';
import { useOperationForm } from '../../hooks/useOperationForm.js';
import { useSaveMarketEntity } from '../../services/api/marketEntities.js';
import { PriceFields } from './PriceFields.jsx';

function omitBlankPrice({ price, ...entity }) {
  return { ...entity, price: price.pricePerMetre.trim() === '' ? null : price };
}

/** Route parameters: `marketEntityId` to edit a record, or the `kind` and `partnerId` of a new one. */
export function MarketEntityFormScreen({ route }) {
  const { t } = useTranslation();
  const { marketEntityId, kind = 'brand', partnerId = '' } = route.params;
  const { today } = useCalendar();
  const entity = useInitialDocument('marketEntities', marketEntityId);
  const form = useOperationForm({
    initialValues: {
      ...useDocumentIdentity(entity),
      kind: entity?.kind ?? kind,
      name: entity?.name ?? '',
      partnerId: entity?.partnerId ?? partnerId,
      notes: entity?.notes ?? '',
      price: {
        pricePerMetre: '',
        currency: DEFAULT_CURRENCY,
        observedOn: today,
      },
    },
    schema: createMarketEntityFormSchema(today),
    getPayload: omitBlankPrice,
    onSubmit: useSaveMarketEntity(),
    successText: t('market.saved'),
  });

  return (
    <FormScreen
      form={form}
      title={t(`market.${entity ? 'edit' : 'new'}.${form.values.kind}`)}
      submitLabel={t('common.save')}
    >
      <SegmentedField
        form={form}
        name="kind"
        label={t('fields.kind')}
        options={MARKET_ENTITY_KINDS.map(value => ({
          value,
          label: t(`options.${value}`),
        }))}
      />
      <TextField
        form={form}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        autoFocus={!entity}
      />
      {!entity && (
        <PriceFields
          form={form}
          pathPrefix="price."
          hint={t('common.optional')}
        />
      )}
      <Column gap="md">
        <PartnerField
          form={form}
          name="partnerId"
          label={t('market.linkedPartner')}
          placeholder={t('common.optional')}
        />
        {form.values.partnerId !== '' && (
          <LinkButton
            label={t('market.unlinkPartner')}
            icon={XIcon}
            onPress={() => form.setValue('partnerId', '')}
          />
        )}
      </Column>
      <TextField
        form={form}
        name="notes"
        label={t('fields.notes')}
        placeholder={t('common.optional')}
        multiline
      />
    </FormScreen>
  );
}

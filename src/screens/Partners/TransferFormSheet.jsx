import { useTranslation } from 'react-i18next';
import { transferPartnerSchema } from '#domain/schemas/partners.js';
import { ListCard } from '../../components/Card.jsx';
import { FormSheet } from '../../components/form/FormLayout.jsx';
import { SelectField } from '../../components/form/SelectField.jsx';
import { ListItem } from '../../components/ListItem.jsx';
import { useInitialDocument } from '../../hooks/useInitialDocument.js';
import { useOperationForm } from '../../hooks/useOperationForm.js';
import { useTransferPartner } from '../../services/api/partners.js';
import { useIsOnline } from '../../services/api/syncStatus.js';
import { useUserName } from '../../services/api/users.js';
import { useSalesPersonOptions } from './useSalesPersonOptions.jsx';

export function TransferFormSheet({ route }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const partner = useInitialDocument('partners', route.params.partnerId);
  const transferPartner = useTransferPartner();
  const ownerOptions = useSalesPersonOptions(
    user => user.active && user.id !== partner.ownerId,
  );
  const form = useOperationForm({
    initialValues: { partnerId: partner.id, ownerId: '' },
    schema: transferPartnerSchema,
    onSubmit: ({ ownerId }) => transferPartner({ partner, ownerId }),
    successText: t('partners.transfer.done'),
  });
  return (
    <FormSheet
      form={form}
      title={t('partners.transfer.action')}
      submitLabel={t('partners.transfer.submit')}
      disabledReason={!isOnline && t('partners.transfer.needsConnection')}
    >
      <ListCard isInset>
        <ListItem
          title={partner.name}
          subtitle={useUserName(partner.ownerId)}
        />
      </ListCard>
      <SelectField
        form={form}
        name="ownerId"
        label={t('partners.transfer.newOwner')}
        placeholder={t('salesPeople.choose')}
        hint={t('partners.transfer.hint')}
        {...ownerOptions}
      />
    </FormSheet>
  );
}

import { useTranslation } from 'react-i18next';
import { createSaveContactSchema } from '#domain/schemas/contacts.js';
import { DeletableFormSheet } from '../../components/form/DeletableFormSheet.jsx';
import { useDocumentIdentity } from '../../hooks/useDocumentIdentity.js';
import { useInitialDocument } from '../../hooks/useInitialDocument.js';
import { useOperationForm } from '../../hooks/useOperationForm.js';
import { useSaveContact } from '../../services/api/contacts.js';
import { ContactFields, getContactInputValues } from './ContactFields.jsx';

/** Route parameters: `partnerId`, and `contactId` to edit a contact. */
export function ContactFormSheet({ route }) {
  const { t } = useTranslation();
  const { partnerId, contactId } = route.params;
  const partner = useInitialDocument('partners', partnerId);
  const contact = useInitialDocument('contacts', contactId);
  const form = useOperationForm({
    initialValues: {
      ...useDocumentIdentity(contact),
      ...getContactInputValues(contact),
      partnerId,
    },
    schema: createSaveContactSchema(partner.country),
    onSubmit: useSaveContact(),
    successText: t('contacts.saved'),
  });
  return (
    <DeletableFormSheet
      form={form}
      title={t(contact ? 'contacts.edit' : 'contacts.new')}
      submitLabel={t('common.save')}
      deletion={
        contact && {
          collectionName: 'contacts',
          document: contact,
          name: contact.name,
          label: t('contacts.delete'),
          successText: t('contacts.deleted'),
        }
      }
    >
      <ContactFields form={form} autoFocus={!contact} />
    </DeletableFormSheet>
  );
}

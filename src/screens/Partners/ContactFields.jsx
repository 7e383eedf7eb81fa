import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField.jsx';
import { formatPhoneNumber } from './contactAddresses.js';

export function getContactInputValues(contact) {
  return {
    name: contact?.name ?? '',
    phone: formatPhoneNumber(contact?.phone),
    email: contact?.email ?? '',
    designation: contact?.designation ?? '',
  };
}

/** `pathPrefix` locates the contact in the form's values. Autofill is off: it offers the user's own details. */
export function ContactFields({ form, pathPrefix = '', autoFocus }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        form={form}
        name={`${pathPrefix}name`}
        label={t('contacts.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={autoFocus}
      />
      <TextField
        form={form}
        name={`${pathPrefix}phone`}
        label={t('fields.phone')}
        placeholder={t('common.optional')}
        inputMode="tel"
        autoComplete="off"
      />
      <TextField
        form={form}
        name={`${pathPrefix}email`}
        label={t('fields.email')}
        placeholder={t('common.optional')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name={`${pathPrefix}designation`}
        label={t('fields.designation')}
        placeholder={t('common.optional')}
        enterKeyHint="done"
      />
    </>
  );
}

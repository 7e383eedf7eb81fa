import UsersIcon from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { usePartners } from '../../services/api/partners.js';
import { getCountryName } from '../../utils/countryNames.js';
import { createSearchIndex } from '../../utils/createSearchIndex.js';
import { Avatar } from '../Avatar.jsx';
import { SelectField } from './SelectField.jsx';

const searchPartnerNames = createSearchIndex(partner => partner.name);

function describePartner({ name, country }) {
  return {
    title: name,
    subtitle: getCountryName(country),
    leading: <Avatar name={name} />,
  };
}

/** Selects a customer if `isCustomerOnly`, and otherwise any partner. */
export function PartnerField({ isCustomerOnly, ...fieldProps }) {
  const { t } = useTranslation();
  const { partners, isLoading } = usePartners(
    isCustomerOnly ? 'customer' : undefined,
  );
  const keyPrefix = isCustomerOnly ? 'pickers.customer' : 'pickers.partner';
  return (
    <SelectField
      label={t(`${keyPrefix}.label`)}
      placeholder={t(`${keyPrefix}.choose`)}
      searchPlaceholder={t('pickers.searchByName')}
      options={partners}
      isLoading={isLoading}
      searchOptions={searchPartnerNames}
      describeOption={describePartner}
      emptyState={{
        icon: UsersIcon,
        title: t(`${keyPrefix}.empty`),
        message: t('pickers.noPartnersHint'),
      }}
      {...fieldProps}
    />
  );
}

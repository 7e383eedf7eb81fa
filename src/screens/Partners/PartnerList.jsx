import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import UsersIcon from 'lucide-react-native/icons/users';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { TabHeader } from '../../components/layout/ScreenHeader.jsx';
import { ListItem } from '../../components/ListItem.jsx';
import { RecordList } from '../../components/RecordList.jsx';
import { SearchField } from '../../components/SearchField.jsx';
import { useSearch } from '../../hooks/useSearch.js';
import { useCollection } from '../../services/api/documents.js';
import { usePartners } from '../../services/api/partners.js';
import { getCountryName } from '../../utils/countryNames.js';
import { joinDetails, joinLines } from '../../utils/joinDetails.js';
import { formatPhoneNumber } from './contactAddresses.js';
import { createPartnerSearch, findMatchingContact } from './partnerSearch.js';

const PartnerRow = memo(function PartnerRow({ partner, matchingContact }) {
  const navigation = useNavigation();
  return (
    <ListItem
      isCard
      leading={
        <Avatar
          name={partner.name}
          tone={partner.syncStatus ? 'neutral' : 'info'}
        />
      }
      title={partner.name}
      subtitle={
        matchingContact
          ? joinLines(
              matchingContact.name,
              formatPhoneNumber(matchingContact.phone),
            )
          : joinDetails(getCountryName(partner.country), partner.paymentTerms)
      }
      status={partner.syncStatus}
      hasChevron={!partner.syncStatus}
      onPress={() =>
        navigation.navigate('PartnerDetail', { partnerId: partner.id })
      }
    />
  );
});

export function PartnerList({ title, segment: type, segmentedControl }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { partners, isLoading } = usePartners(type);
  const { documents: contacts } = useCollection('contacts');
  const searchPartners = useMemo(
    () => createPartnerSearch(contacts),
    [contacts],
  );
  const search = useSearch(partners, searchPartners);
  const addAction = {
    label: t(`partners.add.${type}`),
    onPress: () => navigation.navigate('PartnerForm', { type }),
  };

  function renderPartner({ item: partner }) {
    return (
      <PartnerRow
        partner={partner}
        matchingContact={findMatchingContact(
          contacts,
          partner.id,
          search.query,
        )}
      />
    );
  }

  return (
    <>
      <TabHeader title={title}>
        {segmentedControl}
        <SearchField search={search} placeholder={t(`partners.search.${type}`)}>
          <IconButton icon={PlusIcon} variant="primary" {...addAction} />
        </SearchField>
      </TabHeader>
      <RecordList
        records={search.results}
        renderItem={renderPartner}
        isLoading={isLoading}
        search={search}
        emptyState={{
          icon: UsersIcon,
          title: t(`partners.empty.${type}`),
          message: t('partners.emptyMessage'),
          action: addAction,
        }}
      />
    </>
  );
}

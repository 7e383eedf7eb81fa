import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import UsersIcon from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { TabHeader } from '../../components/layout/ScreenHeader.jsx';
import { ListItem } from '../../components/ListItem.jsx';
import { RecordList } from '../../components/RecordList.jsx';
import { SearchField } from '../../components/SearchField.jsx';
import { useSearch } from '../../hooks/useSearch.js';
import { usePartners } from '../../services/api/partners.js';
import { getCountryName } from '../../utils/countryNames.js';
import { createSearchIndex } from '../../utils/createSearchIndex.js';
import { joinDetails } from '../../utils/joinDetails.js';

const searchPartners = createSearchIndex(partner => partner.name);

const PartnerRow = memo(function PartnerRow({ partner }) {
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
      subtitle={joinDetails(
        getCountryName(partner.country),
        partner.paymentTerms,
      )}
      status={partner.syncStatus}
    />
  );
});

function renderPartner({ item }) {
  return <PartnerRow partner={item} />;
}

export function PartnerList({ title, segment: type, segmentedControl }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { partners, isLoading } = usePartners(type);
  const search = useSearch(partners, searchPartners);
  const addAction = {
    label: t(`partners.add.${type}`),
    onPress: () => navigation.navigate('PartnerForm', { type }),
  };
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

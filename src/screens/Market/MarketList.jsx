import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import TagIcon from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { MARKET_ENTITY_KINDS } from '#domain/schemas/market.js';
import { FilterChips } from '../../components/FilterChips.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { TabHeader } from '../../components/layout/ScreenHeader.jsx';
import { RecordList } from '../../components/RecordList.jsx';
import { SearchField } from '../../components/SearchField.jsx';
import { useListFilter } from '../../hooks/useListFilter.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useCollection } from '../../services/api/documents.js';
import { createSearchIndex } from '../../utils/createSearchIndex.js';
import { MarketEntityRow } from './MarketEntityRow.jsx';

const FILTERS = [
  { key: 'all', labelKey: 'common.all', matchesRecord: () => true },
  ...MARKET_ENTITY_KINDS.map(kind => ({
    key: kind,
    labelKey: `market.filters.${kind}`,
    matchesRecord: entity => entity.kind === kind,
  })),
];

const searchEntities = createSearchIndex(entity => entity.name);

function renderEntity({ item }) {
  return <MarketEntityRow entity={item} isCard />;
}

export function MarketList({ title, segmentedControl }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documents, isLoading } = useCollection('marketEntities');
  const listFilter = useListFilter(documents, FILTERS);
  const search = useSearch(listFilter.records, searchEntities);
  const kind = MARKET_ENTITY_KINDS.find(
    value => value === listFilter.selectedKey,
  );
  const addAction = {
    label: t('market.add'),
    onPress: () => navigation.navigate('MarketEntityForm', { kind }),
  };
  return (
    <>
      <TabHeader title={title}>
        {segmentedControl}
        <SearchField search={search} placeholder={t('market.search')}>
          <IconButton icon={PlusIcon} variant="primary" {...addAction} />
        </SearchField>
        <FilterChips listFilter={listFilter} />
      </TabHeader>
      <RecordList
        records={search.results}
        renderItem={renderEntity}
        isLoading={isLoading}
        search={search}
        listFilter={listFilter}
        emptyState={{
          icon: TagIcon,
          title: t('market.emptyTitle'),
          message: t('market.emptyMessage'),
          action: addAction,
        }}
      />
    </>
  );
}

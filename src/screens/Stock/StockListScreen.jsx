import { useNavigation } from '@react-navigation/native';
import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import PackageIcon from 'lucide-react-native/icons/package';
import PlusIcon from 'lucide-react-native/icons/plus';
import ScanIcon from 'lucide-react-native/icons/scan-barcode';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatQuantity } from '#domain/numberFormat.js';
import { isOutOfStock } from '#domain/stock.js';
import { FilterChips } from '../../components/FilterChips.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { TabHeader } from '../../components/layout/ScreenHeader.jsx';
import { Row } from '../../components/layout/Stack.jsx';
import { LinkButton } from '../../components/LinkButton.jsx';
import { ListItem } from '../../components/ListItem.jsx';
import { RecordList } from '../../components/RecordList.jsx';
import { SearchField } from '../../components/SearchField.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useListFilter } from '../../hooks/useListFilter.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useCollection } from '../../services/api/documents.js';
import { searchStockItems } from '../../services/api/stockItems.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { getItemStatus } from './itemStatus.js';

const FILTERS = [
  {
    key: 'all',
    labelKey: 'common.all',
    matchesRecord: item => !item.isArchived,
  },
  {
    key: 'lowStock',
    labelKey: 'statuses.lowStock',
    matchesRecord: item => item.isLowStock,
  },
  {
    key: 'outOfStock',
    labelKey: 'statuses.outOfStock',
    matchesRecord: isOutOfStock,
  },
  {
    key: 'archived',
    labelKey: 'statuses.archived',
    matchesRecord: item => item.isArchived,
  },
];

const ItemRow = memo(function ItemRow({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListItem
      isCard
      title={item.description}
      subtitle={joinDetails(
        item.code,
        t('stock.width', { widthCm: item.widthCm }),
        item.colour,
      )}
      value={formatQuantity(item.availableQty, item.unit)}
      valueCaption={t('stock.availableCaption')}
      status={getItemStatus(item)}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
    />
  );
});

function renderStockItem({ item }) {
  return <ItemRow item={item} />;
}

export function StockListScreen({ navigation }) {
  const { t } = useTranslation();
  const isAllowed = useAuthorization();
  const { documents, isLoading } = useCollection('stockItems');
  const listFilter = useListFilter(documents, FILTERS);
  const search = useSearch(
    listFilter.records,
    searchStockItems,
    listFilter.routeFilter,
  );
  const addAction = isAllowed('writeStock') && {
    label: t('stock.addItem'),
    onPress: () => navigation.navigate('ItemForm', {}),
  };

  return (
    <>
      <TabHeader
        title={t('tabs.Stock')}
        action={
          <Row gap="lg">
            {isAllowed('writeStock') && (
              <LinkButton
                label={t('stockCount.start')}
                aria-label={t('stockCount.title')}
                icon={ListChecksIcon}
                onPress={() => navigation.navigate('StockCount')}
              />
            )}
            <LinkButton
              label={t('stock.movements')}
              icon={ArrowUpDownIcon}
              onPress={() => navigation.navigate('MovementList', {})}
            />
          </Row>
        }
      >
        <SearchField search={search} placeholder={t('stock.search')}>
          <IconButton
            icon={ScanIcon}
            label={t('scanner.title')}
            variant="tonal"
            onPress={() => navigation.navigate('ItemScanner')}
          />
          {addAction && (
            <IconButton icon={PlusIcon} variant="primary" {...addAction} />
          )}
        </SearchField>
        <FilterChips listFilter={listFilter} />
      </TabHeader>
      <RecordList
        records={search.results}
        renderItem={renderStockItem}
        isLoading={isLoading}
        search={search}
        listFilter={listFilter}
        emptyState={{
          icon: PackageIcon,
          title: t('stock.emptyTitle'),
          message: t(
            addAction ? 'stock.emptyMessage' : 'stock.emptyReadOnlyMessage',
          ),
          action: addAction,
        }}
      />
    </>
  );
}

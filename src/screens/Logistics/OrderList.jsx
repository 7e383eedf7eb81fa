import PlusIcon from 'lucide-react-native/icons/plus';
import { FilterChips } from '../../components/FilterChips.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { TabHeader } from '../../components/layout/ScreenHeader.jsx';
import { OlderRecordsFooter } from '../../components/PaginationFooter.jsx';
import { RecordList } from '../../components/RecordList.jsx';
import { SearchField } from '../../components/SearchField.jsx';
import { useListFilter } from '../../hooks/useListFilter.js';
import { useCollection } from '../../services/api/documents.js';
import { useOrderSearch } from './useOrderSearch.js';

/** The Logistics segment for requests, challans or exports. `addAction` is `{ label, onPress }` or false. */
export function OrderList({
  title,
  segmentedControl,
  collectionName,
  filters,
  searchPlaceholder,
  renderItem,
  addAction,
  emptyState,
}) {
  const { documents, isLoading } = useCollection(collectionName);
  const listFilter = useListFilter(documents, filters);
  const search = useOrderSearch(listFilter);
  return (
    <>
      <TabHeader title={title}>
        {segmentedControl}
        <SearchField search={search} placeholder={searchPlaceholder}>
          {addAction && (
            <IconButton icon={PlusIcon} variant="primary" {...addAction} />
          )}
        </SearchField>
        <FilterChips listFilter={listFilter} />
      </TabHeader>
      <RecordList
        records={search.results}
        renderItem={renderItem}
        isLoading={isLoading}
        search={search}
        listFilter={listFilter}
        emptyState={{ action: addAction, ...emptyState }}
        footer={<OlderRecordsFooter collectionName={collectionName} />}
      />
    </>
  );
}

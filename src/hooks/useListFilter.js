import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { matchesConditions } from '#domain/conditions.js';
import { useCachedDocument } from '../services/api/documents.js';

/**
 * Filters `records` by a chip. `filters` is a stable list of `{ key, labelKey, matchesRecord }`,
 * whose first entry is the default.
 *
 * The route parameter `filter` replaces the chips with one removable chip. It is
 * `{ label, decisionPointId }` from a dashboard card, or `{ label, conditions }`.
 */
export function useListFilter(records, filters) {
  const navigation = useNavigation();
  const routeFilter = useRoute().params?.filter;
  const decisionPoint = useCachedDocument(
    'decisionPoints',
    routeFilter?.decisionPointId,
  );
  const conditions =
    decisionPoint?.filter.conditions ?? routeFilter?.conditions;
  const [selectedKey, setSelectedKey] = useState(filters[0].key);

  const options = useMemo(
    () =>
      filters.map(filter => ({
        ...filter,
        records: records.filter(filter.matchesRecord),
      })),
    [filters, records],
  );
  const filteredRecords = useMemo(
    () =>
      conditions
        ? records.filter(record => matchesConditions(record, conditions))
        : options.find(option => option.key === selectedKey).records,
    [conditions, options, records, selectedKey],
  );

  return {
    records: filteredRecords,
    options,
    selectedKey,
    selectFilter: setSelectedKey,
    routeFilter,
    isFiltered: Boolean(routeFilter) || selectedKey !== filters[0].key,
    clearFilter() {
      setSelectedKey(filters[0].key);
      navigation.setParams({ filter: undefined });
    },
  };
}

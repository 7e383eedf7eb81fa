import { FlashList } from '@shopify/flash-list';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRestartSync, useSyncState } from '../services/api/syncStatus.js';
import { SPACING } from '../theme/index.js';
import { EmptyState, LoadFailure } from './feedback/EmptyState.jsx';
import { ListSkeleton } from './feedback/ListSkeleton.jsx';
import { SyncRefreshControl } from './layout/SyncRefreshControl.jsx';

// Anchoring to the visible row would hide a row that is inserted first, or a new search result.
const DISABLED_SCROLL_ANCHORING = { disabled: true };
// FlashList computes a layout for every element of `data`, so `data` grows as the user scrolls.
const PAGE_SIZE = 300;

function getRecordId(record) {
  return record.id;
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

/** A skeleton, or the reason why loading has stopped: `error`, or else that of the first sync. */
export function LoadingState({ error, onRetry, rowCount, skeleton }) {
  const syncError = useSyncState(state =>
    state.isInitialSyncComplete ? null : state.error,
  );
  const restartSync = useRestartSync();
  const loadError = error ?? syncError;
  return loadError ? (
    <LoadFailure error={loadError} onRetry={onRetry ?? restartSync} />
  ) : (
    (skeleton ?? <ListSkeleton rowCount={rowCount} />)
  );
}

function ListPlaceholder({
  isLoading,
  error,
  onRetry,
  search,
  listFilter,
  emptyState,
}) {
  const { t } = useTranslation();
  if (isLoading) {
    return <LoadingState error={error} onRetry={onRetry} />;
  }
  if (search?.query.trim()) {
    return (
      <EmptyState
        icon={SearchXIcon}
        tone="neutral"
        title={t('common.noMatches', { query: search.query.trim() })}
        message={t(
          listFilter?.isFiltered
            ? 'common.noMatchesInFilterHint'
            : 'common.noMatchesHint',
        )}
        action={{
          label: t('common.clearSearch'),
          onPress: () => search.setQuery(''),
        }}
      />
    );
  }
  if (listFilter?.isFiltered) {
    return (
      <EmptyState
        icon={SearchXIcon}
        tone="neutral"
        title={t('common.emptyFilter')}
        message={t('common.emptyFilterHint')}
        action={{ label: t('common.showAll'), onPress: listFilter.clearFilter }}
      />
    );
  }
  return emptyState ? <EmptyState {...emptyState} /> : null;
}

/**
 * A virtualized list of cards with its loading, failed, empty and no-match states.
 * `renderItem({ item })` should be a module-level function that returns a memoized row.
 * `emptyState` holds the props of EmptyState. `search` and `listFilter` come from their hooks.
 * `error` and `onRetry` are for records that do not come from a cached collection.
 */
export function RecordList({
  records,
  renderItem,
  header,
  footer,
  ...placeholderProps
}) {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const rows = useMemo(() => records.slice(0, rowLimit), [records, rowLimit]);
  return (
    <FlashList
      data={rows}
      onEndReached={
        records.length > rowLimit
          ? () => setRowLimit(rowLimit + PAGE_SIZE)
          : null
      }
      onEndReachedThreshold={3}
      renderItem={renderItem}
      keyExtractor={getRecordId}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header}
      ListFooterComponent={placeholderProps.isLoading ? null : footer}
      ListEmptyComponent={<ListPlaceholder {...placeholderProps} />}
      refreshControl={
        <SyncRefreshControl onReload={placeholderProps.onRetry} />
      }
      maintainVisibleContentPosition={DISABLED_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  separator: { height: SPACING.sm },
});

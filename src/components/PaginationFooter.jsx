import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOlderDocuments } from '../services/api/documents.js';
import { useSyncState } from '../services/api/syncStatus.js';
import { SPACING } from '../theme/index.js';
import { Button } from './Button.jsx';
import { ErrorNotice } from './feedback/ErrorNotice.jsx';
import { Column } from './layout/Stack.jsx';

/** `pagination` is `{ hasMore, loadMore, isFetching, error }`. */
export function PaginationFooter({ pagination }) {
  const { t } = useTranslation();
  const isAvailable = useSyncState(
    state => state.isOnline && state.isInitialSyncComplete,
  );
  if (!pagination.hasMore || !isAvailable) {
    return null;
  }
  return (
    <Column gap="sm" style={styles.footer}>
      <ErrorNotice error={pagination.error} />
      <Button
        label={t('common.loadOlder')}
        variant="surface"
        isCompact
        isBusy={pagination.isFetching}
        onPress={pagination.loadMore}
      />
    </Column>
  );
}

export function OlderRecordsFooter({ collectionName }) {
  return <PaginationFooter pagination={useOlderDocuments(collectionName)} />;
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md },
});

import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useRestartSync, useSyncState } from '../../services/api/syncStatus.js';
import { useColors } from '../../theme/index.js';

/** On Android, ScrollView passes its content to this element, so other props are forwarded. */
export function SyncRefreshControl({ onReload, ...refreshControlProps }) {
  const colors = useColors();
  const restartSync = useRestartSync();
  const isSyncing = useSyncState(state => state.isSyncing);
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (isRefreshing && !isSyncing) {
    setIsRefreshing(false);
  }

  function handleRefresh() {
    restartSync();
    onReload?.();
    setIsRefreshing(true);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceElevated}
      {...refreshControlProps}
    />
  );
}

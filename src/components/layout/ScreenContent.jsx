import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/index.js';
import { SyncRefreshControl } from './SyncRefreshControl.jsx';

/** The scrolling cards of a detail screen or tab, with pull to refresh. */
export function ScreenContent(scrollViewProps) {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  return (
    <ScrollView
      refreshControl={<SyncRefreshControl />}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});

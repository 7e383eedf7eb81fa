import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import CloudDownloadIcon from 'lucide-react-native/icons/cloud-download';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDateInZone } from '#domain/time.js';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useRestartSync, useSyncState } from '../../services/api/syncStatus.js';
import { SPACING, useColors } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';
import { Row } from '../layout/Stack.jsx';
import { LinkButton } from '../LinkButton.jsx';
import { ProgressBar } from './ProgressBar.jsx';

function Banner({ tone, icon, text, children }) {
  const colors = useColors();
  return (
    <Row
      aria-live="polite"
      justify="center"
      style={[styles.banner, { backgroundColor: colors[`${tone}Background`] }]}
    >
      <Icon icon={icon} color={`${tone}Text`} size={16} />
      <AppText variant="label" color={`${tone}Text`} style={styles.text}>
        {text}
      </AppText>
      {children}
    </Row>
  );
}

function OfflineBanner({ lastSyncedAt }) {
  const { t } = useTranslation();
  const { today, timeZone, formatTime, formatCalendarDate } = useCalendar();
  if (!lastSyncedAt) {
    return (
      <Banner
        tone="neutral"
        icon={CloudOffIcon}
        text={t('sync.offlineNeverSynced')}
      />
    );
  }
  const date = getDateInZone(lastSyncedAt, timeZone);
  const datePrefix = date === today ? '' : `${formatCalendarDate(date)}, `;
  return (
    <Banner
      tone="neutral"
      icon={CloudOffIcon}
      text={t('sync.offline', { time: datePrefix + formatTime(lastSyncedAt) })}
    />
  );
}

/** The bar under each header while the app is offline, failing to sync, or in its first sync. */
export function SyncBanner() {
  const { t } = useTranslation();
  const restartSync = useRestartSync();
  const {
    isOnline,
    error,
    lastSyncedAt,
    isInitialSyncComplete,
    initialSyncProgress,
  } = useSyncState();

  if (!isOnline) {
    return <OfflineBanner lastSyncedAt={lastSyncedAt} />;
  }
  if (error) {
    const isStorageFull = error.details.reason === 'storage_failed';
    return (
      <Banner
        tone="critical"
        icon={CloudAlertIcon}
        text={t(isStorageFull ? 'sync.storageFull' : 'sync.failed')}
      >
        <LinkButton label={t('common.retry')} onPress={restartSync} />
      </Banner>
    );
  }
  if (!isInitialSyncComplete) {
    return (
      <>
        <Banner tone="info" icon={CloudDownloadIcon} text={t('sync.initial')} />
        <ProgressBar progress={initialSyncProgress} label={t('sync.initial')} />
      </>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  text: { flexShrink: 1 },
});

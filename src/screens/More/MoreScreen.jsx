import RefreshIcon from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.jsx';
import { Avatar } from '../../components/Avatar.jsx';
import { Card, ListCard } from '../../components/Card.jsx';
import { DetailRow } from '../../components/DetailRow.jsx';
import { ScreenContent } from '../../components/layout/ScreenContent.jsx';
import { TabHeader } from '../../components/layout/ScreenHeader.jsx';
import { Column, Row } from '../../components/layout/Stack.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { useAuthorization } from '../../hooks/useAuthorization.js';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useServices } from '../../hooks/useServices.js';
import { useCachedDocument } from '../../services/api/documents.js';
import { usePendingOperations } from '../../services/api/operations.js';
import { useCurrentUser } from '../../services/api/session.js';
import { useRestartSync, useSyncState } from '../../services/api/syncStatus.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { OperationRow } from './OperationRow.jsx';
import { SignOutButton } from './SignOutButton.jsx';

const PREVIEW_OPERATION_COUNT = 3;

function ProfileCard() {
  const { t } = useTranslation();
  const { name, role, email } = useCurrentUser();
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} tone="primary" size={56} />
        <Column isFlexible>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="label" color="textSecondary">
            {t(`roles.${role}`)}
          </AppText>
          <AppText variant="bodySmall" color="textTertiary">
            {email}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

function SyncSection({ operationCount }) {
  const { t } = useTranslation();
  const { formatInstant } = useCalendar();
  const isAllowed = useAuthorization();
  const restartSync = useRestartSync();
  const { isOnline, isSyncing, lastSyncedAt } = useSyncState();
  const lastExchangeAt = useCachedDocument('appConfig', 'erp')?.lastExchangeAt;
  const formatLastTime = instant =>
    instant ? formatInstant(instant) : t('sync.never');
  return (
    <TitledSection
      title={t('sync.title')}
      action={{
        label: t('sync.syncNow'),
        icon: RefreshIcon,
        onPress: restartSync,
      }}
    >
      <Card gap="md">
        <DetailRow
          label={t('sync.connection')}
          value={t(isOnline ? 'sync.online' : 'sync.offlineStatus')}
        />
        <DetailRow
          label={t('sync.lastSynced')}
          value={
            isOnline && isSyncing
              ? t('sync.syncing')
              : formatLastTime(lastSyncedAt)
          }
        />
        <DetailRow label={t('sync.pendingChanges')} value={operationCount} />
        {isAllowed('readErpStatus') && (
          <DetailRow
            label={t('sync.lastErpExchange')}
            value={formatLastTime(lastExchangeAt)}
          />
        )}
      </Card>
    </TitledSection>
  );
}

export function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const operations = usePendingOperations();
  // Operations that need a decision come first.
  const previewOperations = [
    ...operations.filter(operation => operation.status !== 'pending'),
    ...operations.filter(operation => operation.status === 'pending'),
  ].slice(0, PREVIEW_OPERATION_COUNT);

  return (
    <>
      <TabHeader title={t('tabs.More')} />
      <ScreenContent>
        <ProfileCard />
        <SyncSection operationCount={operations.length} />
        {operations.length > 0 && (
          <TitledSection
            title={t('sync.pendingChanges')}
            action={{
              label: t('common.seeAll'),
              onPress: () => navigation.navigate('PendingChanges'),
            }}
          >
            <ListCard>
              {previewOperations.map(operation => (
                <OperationRow key={operation.id} operation={operation} />
              ))}
            </ListCard>
          </TitledSection>
        )}
        <SignOutButton operationCount={operations.length} />
        <AppText variant="caption" color="textTertiary" align="center">
          {joinDetails(
            t('session.appName'),
            t('session.version', { version: device.appVersion }),
          )}
        </AppText>
      </ScreenContent>
    </>
  );
}

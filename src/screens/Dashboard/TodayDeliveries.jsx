import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Button } from '../../components/Button.jsx';
import { ListCard } from '../../components/Card.jsx';
import { EmptySection } from '../../components/feedback/EmptyState.jsx';
import { ListItem } from '../../components/ListItem.jsx';
import { RecordBadge } from '../../components/RecordBadge.jsx';
import { LoadingState } from '../../components/RecordList.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { usePartnerName } from '../../services/api/partners.js';
import { useScheduledRequests } from '../../services/api/schedule.js';
import { createThemedStyles, RADII, SPACING } from '../../theme/index.js';
import { useDeliveryStatus } from '../Requests/useRequestStatuses.js';

const MAX_ROW_COUNT = 5;

const DeliveryRow = memo(function DeliveryRow({ request }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatTime } = useCalendar();
  const isNarrow = useIsNarrowScreen();
  const status = useDeliveryStatus(request);
  return (
    <ListItem
      title={usePartnerName(request.customerId)}
      subtitle={request.number}
      leading={
        <View style={styles.slot}>
          <AppText variant="label" isNumeric>
            {formatTime(request.slotStart)}
          </AppText>
        </View>
      }
      status={isNarrow && status}
      trailing={!isNarrow && <RecordBadge status={status} />}
      onPress={() =>
        navigation.navigate('RequestDetail', { requestId: request.id })
      }
    />
  );
});

// On a busy day the rows start at the first undelivered request, so the morning's do not hide it.
function getVisibleRequests(requests) {
  const firstIndex = requests.findIndex(
    (request, index) =>
      request.status !== 'delivered' ||
      index >= requests.length - MAX_ROW_COUNT,
  );
  return requests.slice(firstIndex, firstIndex + MAX_ROW_COUNT);
}

export function TodayDeliveries() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requests, isLoading } = useScheduledRequests(useCalendar().today);
  const openSchedule = () =>
    navigation.navigate('Logistics', { segment: 'schedule' });

  return (
    <TitledSection
      title={t('dashboard.deliveries.title')}
      action={{
        label: t('dashboard.deliveries.openSchedule'),
        onPress: openSchedule,
      }}
    >
      {isLoading && <LoadingState rowCount={2} />}
      {!isLoading && requests.length === 0 && (
        <EmptySection message={t('dashboard.deliveries.empty')} />
      )}
      {requests.length > 0 && (
        <ListCard>
          {getVisibleRequests(requests).map(request => (
            <DeliveryRow key={request.id} request={request} />
          ))}
          {requests.length > MAX_ROW_COUNT && (
            <Button
              label={t('dashboard.deliveries.more', {
                count: requests.length - MAX_ROW_COUNT,
              })}
              variant="surface"
              onPress={openSchedule}
            />
          )}
        </ListCard>
      )}
    </TitledSection>
  );
}

const useStyles = createThemedStyles(colors => ({
  slot: {
    minWidth: 56,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
}));

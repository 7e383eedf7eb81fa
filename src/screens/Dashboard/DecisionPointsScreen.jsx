import CheckCheckIcon from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { isManagerRole } from '#domain/permissions.js';
import { getDateInZone, getHourInZone } from '#domain/time.js';
import { Avatar } from '../../components/Avatar.jsx';
import { EmptyState } from '../../components/feedback/EmptyState.jsx';
import { ScreenContent } from '../../components/layout/ScreenContent.jsx';
import { TabHeader } from '../../components/layout/ScreenHeader.jsx';
import { LoadingState } from '../../components/RecordList.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { useCalendar, useCurrentMinute } from '../../hooks/useCalendar.js';
import { useCollection } from '../../services/api/documents.js';
import { useCurrentUser } from '../../services/api/session.js';
import { UnfinishedQc } from '../Qc/UnfinishedQc.jsx';
import { TodayVisits } from '../Visits/TodayVisits.jsx';
import { getOrderedCards } from './decisionPointCards.js';
import { DecisionPointGrid } from './DecisionPointGrid.jsx';
import { DecisionPointSkeleton } from './DecisionPointSkeleton.jsx';
import { RoleShortcuts } from './RoleShortcuts.jsx';
import { TodayDeliveries } from './TodayDeliveries.jsx';

function getDayPeriod(hour) {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

function useUpdateCaption(decisionPoints) {
  const { t } = useTranslation();
  const { today, timeZone, formatTime, formatCalendarDate } = useCalendar();
  const countedAt = decisionPoints
    .map(decisionPoint => decisionPoint.countedAt)
    .sort()
    .at(-1);
  if (!countedAt) {
    return null;
  }
  const date = getDateInZone(countedAt, timeZone);
  return t('dashboard.updated', {
    time: date === today ? formatTime(countedAt) : formatCalendarDate(date),
  });
}

function DecisionPointSection({ onOpenRequests }) {
  const { t } = useTranslation();
  const { documents, isLoading } = useCollection('decisionPoints');
  const cards = getOrderedCards(documents, useCurrentUser().role);
  return (
    <TitledSection
      title={t('dashboard.needsAttention')}
      caption={useUpdateCaption(documents)}
    >
      {isLoading && <LoadingState skeleton={<DecisionPointSkeleton />} />}
      {cards.length > 0 && <DecisionPointGrid cards={cards} />}
      {!isLoading && cards.length === 0 && (
        <EmptyState
          icon={CheckCheckIcon}
          tone="success"
          title={t('dashboard.clearTitle')}
          message={t('dashboard.clearMessage')}
          action={{
            label: t('dashboard.viewRequests'),
            onPress: onOpenRequests,
          }}
        />
      )}
    </TitledSection>
  );
}

export function DecisionPointsScreen({ navigation }) {
  const { t } = useTranslation();
  const { name, role } = useCurrentUser();
  const { today, timeZone, formatLongDate } = useCalendar();
  const dayPeriod = getDayPeriod(getHourInZone(useCurrentMinute(), timeZone));
  return (
    <>
      <TabHeader
        overline={formatLongDate(today)}
        title={t(`dashboard.greetings.${dayPeriod}`, {
          name: name.split(/[ @]/)[0],
        })}
        action={
          <Touchable
            aria-label={t('dashboard.openProfile')}
            hitSlop={4}
            onPress={() => navigation.navigate('More')}
          >
            <Avatar name={name} />
          </Touchable>
        }
      />
      <ScreenContent>
        {role === 'warehouse' && <UnfinishedQc />}
        <DecisionPointSection
          onOpenRequests={() =>
            navigation.navigate('Logistics', { segment: 'requests' })
          }
        />
        {role === 'sales' ? <TodayVisits /> : <TodayDeliveries />}
        {isManagerRole(role) && <TodayVisits isHiddenWhenEmpty />}
        <RoleShortcuts role={role} />
      </ScreenContent>
    </>
  );
}

import CheckCheckIcon from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { getHourInZone } from '#domain/time.js';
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
import { getOrderedCards } from './decisionPointCards.js';
import { DecisionPointGrid } from './DecisionPointGrid.jsx';

function getDayPeriod(hour) {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

function DecisionPointSection({ onOpenRequests }) {
  const { t } = useTranslation();
  const { formatInstant } = useCalendar();
  const { documents, isLoading } = useCollection('decisionPoints');
  const cards = getOrderedCards(documents, useCurrentUser().role);
  const countedAt = documents
    .map(decisionPoint => decisionPoint.countedAt)
    .sort()
    .at(-1);
  return (
    <TitledSection
      title={t('dashboard.needsAttention')}
      caption={countedAt && formatInstant(countedAt)}
    >
      {isLoading && <LoadingState rowCount={3} />}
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
  const { name } = useCurrentUser();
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
        <DecisionPointSection
          onOpenRequests={() =>
            navigation.navigate('Logistics', { segment: 'requests' })
          }
        />
      </ScreenContent>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptySection } from '../../components/feedback/EmptyState.jsx';
import { LoadingState } from '../../components/RecordList.jsx';
import { TitledSection } from '../../components/TitledSection.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useCurrentUser } from '../../services/api/session.js';
import { useVisitsInRange } from '../../services/api/visitPlans.js';
import { VisitCard } from './VisitCard.jsx';

/** The user's own visits today. The user's role must be allowed to read visits. */
export function TodayVisits({ isHiddenWhenEmpty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useCalendar();
  const { visits, isLoading } = useVisitsInRange(
    today,
    today,
    useCurrentUser().id,
  );
  if (isHiddenWhenEmpty && visits.length === 0) {
    return null;
  }
  return (
    <TitledSection
      title={t('visits.today')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('Partners', { segment: 'visits' }),
      }}
    >
      {isLoading && <LoadingState rowCount={1} />}
      {!isLoading && visits.length === 0 && (
        <EmptySection message={t('visits.noneToday')} />
      )}
      {visits.map(visit => (
        <VisitCard key={visit.id} visit={visit} />
      ))}
    </TitledSection>
  );
}

import { useNavigation, useRoute } from '@react-navigation/native';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isManagerRole } from '#domain/permissions.js';
import { getWeekDates } from '#domain/time.js';
import { ErrorNotice } from '../../components/feedback/ErrorNotice.jsx';
import { FilterChips } from '../../components/FilterChips.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { TabHeader } from '../../components/layout/ScreenHeader.jsx';
import { Row } from '../../components/layout/Stack.jsx';
import { LinkButton } from '../../components/LinkButton.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useListFilter } from '../../hooks/useListFilter.js';
import { useCollection } from '../../services/api/documents.js';
import { useCurrentUser } from '../../services/api/session.js';
import {
  useOlderVisits,
  useVisitsInRange,
} from '../../services/api/visitPlans.js';
import { createStatusFilters } from '../../utils/createStatusFilters.js';
import { PersonFilter } from './PersonFilter.jsx';
import { VisitAgenda } from './VisitAgenda.jsx';
import { WeekSelector } from './WeekSelector.jsx';

const FILTERS = createStatusFilters([]);

/** The visits of every week that match the route's filter. */
function FilteredVisits({ title, segmentedControl }) {
  const { documents, isLoading } = useCollection('visitPlans');
  const listFilter = useListFilter(documents, FILTERS);
  return (
    <>
      <TabHeader title={title}>
        {segmentedControl}
        <FilterChips listFilter={listFilter} />
      </TabHeader>
      <VisitAgenda
        visits={listFilter.records}
        hasMonths
        isLoading={isLoading}
        listFilter={listFilter}
      />
    </>
  );
}

function WeekVisits({ title, segmentedControl }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { today } = useCalendar();
  // Null follows today, also when the app stays open into a new week.
  const [selectedDate, setSelectedDate] = useState(null);
  const [ownerId, setOwnerId] = useState(null);
  const dates = getWeekDates(selectedDate ?? today);
  const [firstDate] = dates;
  const { visits, isLoading } = useVisitsInRange(
    firstDate,
    dates.at(-1),
    ownerId,
  );
  const { isIncomplete, error, onRetry } = useOlderVisits(dates);
  const addAction = {
    label: t('visits.plan'),
    onPress: () =>
      navigation.navigate('VisitForm', {
        date: firstDate > today ? firstDate : today,
      }),
  };

  return (
    <>
      <TabHeader
        title={title}
        action={
          !dates.includes(today) && (
            <LinkButton
              label={t('visits.week.current')}
              onPress={() => setSelectedDate(null)}
            />
          )
        }
      >
        {segmentedControl}
        <Row>
          <WeekSelector dates={dates} onChange={setSelectedDate} />
          <IconButton icon={PlusIcon} variant="primary" {...addAction} />
        </Row>
        {isManagerRole(role) && (
          <PersonFilter ownerId={ownerId} onChange={setOwnerId} />
        )}
        {visits.length > 0 && <ErrorNotice error={error} />}
      </TabHeader>
      <VisitAgenda
        key={firstDate}
        visits={visits}
        isLoading={isLoading || isIncomplete}
        error={error}
        onRetry={onRetry}
        emptyState={{
          icon: CalendarDaysIcon,
          title: t('visits.emptyTitle'),
          message: t('visits.emptyMessage'),
          action: addAction,
        }}
      />
    </>
  );
}

export function VisitList(segmentProps) {
  return useRoute().params?.filter ? (
    <FilteredVisits {...segmentProps} />
  ) : (
    <WeekVisits {...segmentProps} />
  );
}

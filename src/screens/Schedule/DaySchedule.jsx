import { useNavigation, useRoute } from '@react-navigation/native';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateWithPattern } from '#domain/time.js';
import { EmptyState } from '../../components/feedback/EmptyState.jsx';
import { ScreenContent } from '../../components/layout/ScreenContent.jsx';
import { TabHeader } from '../../components/layout/ScreenHeader.jsx';
import { LinkButton } from '../../components/LinkButton.jsx';
import { LoadingState } from '../../components/RecordList.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useScheduledRequests } from '../../services/api/schedule.js';
import { MonthSheet } from './MonthSheet.jsx';
import { SlotList } from './SlotList.jsx';
import { UnscheduledRequests } from './UnscheduledRequests.jsx';
import { WeekStrip } from './WeekStrip.jsx';

export function DaySchedule({ title, segmentedControl }) {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const navigation = useNavigation();
  // A route parameter, so that a link to the schedule opens today.
  const date = useRoute().params.date ?? today;
  const setDate = selectedDate => navigation.setParams({ date: selectedDate });
  const [isMonthOpen, setIsMonthOpen] = useState(false);
  const { requests, isLoading } = useScheduledRequests(date);
  return (
    <>
      <TabHeader
        title={title}
        action={
          <LinkButton
            label={formatDateWithPattern(date, 'MMMM YYYY')}
            trailingIcon={ChevronDownIcon}
            onPress={() => setIsMonthOpen(true)}
          />
        }
      >
        {segmentedControl}
        <WeekStrip selectedDate={date} onSelect={setDate} />
      </TabHeader>
      <ScreenContent>
        {isLoading && <LoadingState />}
        {requests.length > 0 && <SlotList date={date} requests={requests} />}
        {!isLoading && requests.length === 0 && (
          <EmptyState
            icon={CalendarIcon}
            title={t('schedule.emptyTitle')}
            message={t('schedule.emptyMessage')}
          />
        )}
        <UnscheduledRequests date={date} />
      </ScreenContent>
      {isMonthOpen && (
        <MonthSheet
          selectedDate={date}
          onSelect={setDate}
          onClose={() => setIsMonthOpen(false)}
        />
      )}
    </>
  );
}

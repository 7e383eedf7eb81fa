import { useNavigation, useRoute } from '@react-navigation/native';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { formatDateWithPattern } from '#domain/time.js';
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
        {isLoading ? (
          <LoadingState />
        ) : (
          <SlotList date={date} requests={requests} />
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

import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Calendar } from 'react-native-calendars';
import { addDays, getDateInZone } from '#domain/time.js';
import { Icon } from '../../components/Icon.jsx';
import { ModalSheet } from '../../components/layout/BottomSheet.jsx';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useScheduledRequests } from '../../services/api/schedule.js';
import { FONT_FAMILIES, useColors, useThemeName } from '../../theme/index.js';

// A month page shows six weeks.
const VISIBLE_DAY_COUNT = 42;

function renderArrow(direction) {
  return (
    <Icon
      icon={direction === 'left' ? ChevronLeftIcon : ChevronRightIcon}
      color="textPrimary"
      size={24}
    />
  );
}

function getCalendarTheme(colors) {
  return {
    calendarBackground: colors.surface,
    monthTextColor: colors.textPrimary,
    dayTextColor: colors.textPrimary,
    todayTextColor: colors.textLink,
    textSectionTitleColor: colors.textTertiary,
    textDisabledColor: colors.textTertiary,
    selectedDayBackgroundColor: colors.primary,
    selectedDayTextColor: colors.onPrimary,
    dotColor: colors.primary,
    disabledDotColor: colors.textTertiary,
    selectedDotColor: colors.onPrimary,
    textMonthFontFamily: FONT_FAMILIES.semiBold,
    textDayFontFamily: FONT_FAMILIES.regular,
    textDayHeaderFontFamily: FONT_FAMILIES.medium,
  };
}

export function MonthSheet({ selectedDate, onSelect, onClose }) {
  const colors = useColors();
  const themeName = useThemeName();
  const { timeZone, formatLongDate } = useCalendar();
  const [visibleDate, setVisibleDate] = useState(selectedDate);
  const { requests } = useScheduledRequests(
    addDays(visibleDate, -VISIBLE_DAY_COUNT),
    addDays(visibleDate, VISIBLE_DAY_COUNT),
  );
  const markedDates = Object.fromEntries(
    requests.map(request => [
      getDateInZone(request.slotStart, timeZone),
      { marked: true },
    ]),
  );

  function handleDayPress({ dateString }) {
    onClose();
    onSelect(dateString);
  }

  return (
    <ModalSheet title={formatLongDate(selectedDate)} onClose={onClose}>
      <Calendar
        // Calendar reads its theme only on mount.
        key={themeName}
        initialDate={selectedDate}
        markedDates={{
          ...markedDates,
          [selectedDate]: { ...markedDates[selectedDate], selected: true },
        }}
        theme={getCalendarTheme(colors)}
        renderArrow={renderArrow}
        showSixWeeks
        onMonthChange={({ dateString }) => setVisibleDate(dateString)}
        onDayPress={handleDayPress}
      />
    </ModalSheet>
  );
}

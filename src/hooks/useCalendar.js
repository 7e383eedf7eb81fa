import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addDays,
  DEFAULT_TIME_ZONE,
  formatDateWithPattern,
  formatInstantInZone,
  getDateInZone,
} from '#domain/time.js';
import { useCompany } from '../services/api/appConfig.js';
import { getCurrentMinute, subscribeToClock } from '../store/clockStore.js';

let lastConversion = {};

// Every row reads this on every render, and a time zone conversion is slow.
function getToday(timeZone) {
  const minute = getCurrentMinute();
  if (
    minute !== lastConversion.minute ||
    timeZone !== lastConversion.timeZone
  ) {
    lastConversion = {
      minute,
      timeZone,
      date: getDateInZone(minute, timeZone),
    };
  }
  return lastConversion.date;
}

/** Returns the current instant, truncated to the minute. */
export function useCurrentMinute() {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}

/** Returns today's date and the date formatters, all in the company's time zone. */
export function useCalendar() {
  const { t } = useTranslation();
  const timeZone = useCompany()?.timeZone ?? DEFAULT_TIME_ZONE;
  const today = useSyncExternalStore(subscribeToClock, () =>
    getToday(timeZone),
  );

  return useMemo(() => {
    const getYearPattern = date =>
      date.slice(0, 4) === today.slice(0, 4) ? '' : ' YYYY';
    const formatCalendarDate = date =>
      formatDateWithPattern(date, `D MMM${getYearPattern(date)}`);
    const formatTime = instant =>
      formatInstantInZone(instant, timeZone, 'HH:mm');

    function formatRelativeDate(date) {
      if (date === today) {
        return t('common.today');
      }
      return date === addDays(today, -1)
        ? t('common.yesterday')
        : formatCalendarDate(date);
    }

    return {
      timeZone,
      today,
      formatCalendarDate,
      formatRelativeDate,
      formatTime,
      formatLongDate: date =>
        formatDateWithPattern(date, `dddd, D MMMM${getYearPattern(date)}`),
      formatInstantDate: instant =>
        formatRelativeDate(getDateInZone(instant, timeZone)),
      formatInstant: instant =>
        `${formatRelativeDate(getDateInZone(instant, timeZone))}, ${formatTime(instant)}`,
    };
  }, [t, timeZone, today]);
}

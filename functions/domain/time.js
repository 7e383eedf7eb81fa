import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';

// A date is a `YYYY-MM-DD` string and an instant is a UTC ISO string; both sort as text.
export const DEFAULT_TIME_ZONE = 'Asia/Dhaka';
const DATE_FORMAT = 'YYYY-MM-DD';
const HOUR_MS = 3_600_000;

export function isValidDate(text) {
  return moment.utc(text, DATE_FORMAT, true).isValid();
}

export function isValidInstant(text) {
  return (
    /^2\d{3}-.*T.*(Z|[+-]\d\d:?\d\d)$/.test(text) &&
    moment.utc(text, moment.ISO_8601, true).isValid()
  );
}

export function isValidTimeZone(timeZone) {
  return moment.tz.zone(timeZone) !== null;
}

export function formatInstantInZone(instant, timeZone, pattern) {
  return moment.tz(new Date(instant), timeZone).format(pattern);
}

export function formatDateWithPattern(date, pattern) {
  return moment.utc(new Date(date)).format(pattern);
}

export function getDateInZone(instant, timeZone) {
  return formatInstantInZone(instant, timeZone, DATE_FORMAT);
}

export function getHourInZone(instant, timeZone) {
  return moment.tz(new Date(instant), timeZone).hour();
}

/** Returns the instant at which `hour` starts on `date` in `timeZone`. */
export function getInstantInZone(date, hour, timeZone) {
  return moment.tz(date, DATE_FORMAT, timeZone).hour(hour).toISOString();
}

export function addDays(date, dayCount) {
  return moment.utc(new Date(date)).add(dayCount, 'days').format(DATE_FORMAT);
}

export function addHours(instant, hourCount) {
  return new Date(
    new Date(instant).getTime() + hourCount * HOUR_MS,
  ).toISOString();
}

/** Returns the seven dates of the week that contains `date`, from Sunday. */
export function getWeekDates(date) {
  const firstDate = addDays(date, -new Date(date).getUTCDay());
  return Array.from({ length: 7 }, (_, dayIndex) =>
    addDays(firstDate, dayIndex),
  );
}

import { formatDateWithPattern } from '#domain/time.js';

/** Formats the range of `dates`: `10 – 16 January`, `31 Jan – 6 Feb`. Another year than today's is named. */
export function formatWeek(dates, today) {
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  const isOneMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7);
  const [firstPattern, lastPattern] = isOneMonth
    ? ['D', 'D MMMM']
    : ['D MMM', 'D MMM'];
  const yearPattern = lastDate.slice(0, 4) === today.slice(0, 4) ? '' : ' YYYY';
  return `${formatDateWithPattern(firstDate, firstPattern)} – ${formatDateWithPattern(lastDate, lastPattern + yearPattern)}`;
}

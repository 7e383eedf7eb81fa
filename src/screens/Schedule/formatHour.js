export function formatHour(hour) {
  return `${String(hour).padStart(2, '0')}:00`;
}

// Arithmetic on 'YYYY-MM-DD' dates, 'HH:mm' times and ISO timestamps. It uses UTC throughout,
// because date-fns computes in the device's zone, which must never affect a result.

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const MINUTES_PER_DAY = 1440;

/** Weekday numbers as in `Date.getDay` (0 is Sunday), in display order. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Clamps to the last day of the resulting month: 31 August minus 6 months is 28 February. */
export function addMonths(date, monthCount) {
  const [year, month, day] = date.split('-').map(Number);
  const sameDayMs = Date.UTC(year, month - 1 + monthCount, day);
  const lastDayMs = Date.UTC(year, month + monthCount, 0);
  return new Date(Math.min(sameDayMs, lastDayMs)).toISOString().slice(0, 10);
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Lists `fromDate` to `toDate`, both included. */
export function listDates(fromDate, toDate) {
  const length = Math.max(0, countDaysBetween(fromDate, toDate) + 1);
  return Array.from({ length }, (_, index) => addDays(fromDate, index));
}

export function getWeekday(date) {
  return new Date(date).getUTCDay();
}

/** Returns the Monday on or before `date`. */
export function getWeekStartDate(date) {
  return addDays(date, -WEEKDAYS.indexOf(getWeekday(date)));
}

export function addMinutes(timestamp, minuteCount) {
  return new Date(Date.parse(timestamp) + minuteCount * MINUTE_MS).toISOString();
}

/** Not rounded. Negative when `toTimestamp` is before `fromTimestamp`. */
export function countMinutesBetween(fromTimestamp, toTimestamp) {
  return (Date.parse(toTimestamp) - Date.parse(fromTimestamp)) / MINUTE_MS;
}

/** Converts 'HH:mm' to minutes after midnight. */
export function parseTimeOfDay(timeOfDay) {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

/** Converts minutes after midnight to 'HH:mm', modulo one day. */
export function formatTimeOfDay(minuteCount) {
  return new Date(minuteCount * MINUTE_MS).toISOString().slice(11, 16);
}

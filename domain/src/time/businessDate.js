import { addDays } from './calendar.js';
import { getLocalDateTime, getUtcTimestamp } from './timeZone.js';

/** A time before `dayStartTime` belongs to the previous date. */
export function getBusinessDate(isoTimestamp, { timeZone, dayStartTime }) {
  const { date } = getLocalDateTime(isoTimestamp, timeZone);
  const dayStartsAt = getUtcTimestamp({ date, timeOfDay: dayStartTime }, timeZone);
  return Date.parse(isoTimestamp) < Date.parse(dayStartsAt) ? addDays(date, -1) : date;
}

/** Returns the ISO timestamp of `timeOfDay` within `businessDate`, which may be after midnight. */
export function getBusinessTimestamp(businessDate, timeOfDay, { timeZone, dayStartTime }) {
  const date = timeOfDay < dayStartTime ? addDays(businessDate, 1) : businessDate;
  return getUtcTimestamp({ date, timeOfDay }, timeZone);
}

/** Returns the ISO timestamps that bound `businessDate`. `endsAt` is exclusive. */
export function getBusinessDayRange(businessDate, { timeZone, dayStartTime }) {
  return {
    startsAt: getUtcTimestamp({ date: businessDate, timeOfDay: dayStartTime }, timeZone),
    endsAt: getUtcTimestamp({ date: addDays(businessDate, 1), timeOfDay: dayStartTime }, timeZone),
  };
}

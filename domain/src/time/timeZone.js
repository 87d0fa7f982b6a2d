import { formatInTimeZone } from 'date-fns-tz';
import { DAY_MS, MINUTE_MS, parseTimeOfDay } from './calendar.js';

// date-fns-tz calls Intl, which is too slow on Hermes to call per record.
const offsetCachesByZone = new Map();

function computeOffsetMs(epochMs, timeZone) {
  const offset = formatInTimeZone(epochMs, timeZone, 'xxx');
  const sign = offset.startsWith('-') ? -1 : 1;
  return sign * parseTimeOfDay(offset.slice(1)) * MINUTE_MS;
}

function getMidnightOffsetMs(epochDay, timeZone) {
  if (!offsetCachesByZone.has(timeZone)) offsetCachesByZone.set(timeZone, new Map());
  const cache = offsetCachesByZone.get(timeZone);
  if (!cache.has(epochDay)) cache.set(epochDay, computeOffsetMs(epochDay * DAY_MS, timeZone));
  return cache.get(epochDay);
}

function getOffsetMs(epochMs, timeZone) {
  const epochDay = Math.floor(epochMs / DAY_MS);
  const offsetMs = getMidnightOffsetMs(epochDay, timeZone);
  const hasTransition = offsetMs !== getMidnightOffsetMs(epochDay + 1, timeZone);
  return hasTransition ? computeOffsetMs(epochMs, timeZone) : offsetMs;
}

/** Returns the wall-clock `{ date, timeOfDay }` of `timestamp` in `timeZone`. */
export function getLocalDateTime(timestamp, timeZone) {
  const epochMs = Date.parse(timestamp);
  const localText = new Date(epochMs + getOffsetMs(epochMs, timeZone)).toISOString();
  return { date: localText.slice(0, 10), timeOfDay: localText.slice(11, 16) };
}

/**
 * Returns the ISO timestamp of a wall-clock time in `timeZone`. An ambiguous time resolves to its
 * first occurrence, and a skipped time moves forward by the length of the gap.
 */
export function getUtcTimestamp({ date, timeOfDay }, timeZone) {
  const localMs = Date.parse(date) + parseTimeOfDay(timeOfDay) * MINUTE_MS;
  const offsets = [
    getOffsetMs(localMs - DAY_MS, timeZone),
    getOffsetMs(localMs + DAY_MS, timeZone),
  ];
  const validOffsetMs = offsets.find(
    (offset) => getOffsetMs(localMs - offset, timeZone) === offset,
  );
  return new Date(localMs - (validOffsetMs ?? offsets[0])).toISOString();
}

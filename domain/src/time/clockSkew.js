import { countMinutesBetween, MINUTES_PER_DAY } from './calendar.js';

const MAX_CLOCK_SKEW_MINUTES = 5;

/** `syncedAt` is the device's time when it received `serverTime`. Both are null before a sync. */
export function hasClockSkew({ syncedAt, serverTime }) {
  if (!serverTime) return false;
  return Math.abs(countMinutesBetween(serverTime, syncedAt)) > MAX_CLOCK_SKEW_MINUTES;
}

/** True when `now` is more than a day before the last `serverTime`, which blocks saving. */
export function isClockTooFarBehind(now, serverTime) {
  return Boolean(serverTime) && countMinutesBetween(now, serverTime) > MINUTES_PER_DAY;
}

/** True when `record` is stamped more than 5 minutes after the server received it. */
export function isStampedAhead(record) {
  const { receivedAt } = record.meta.originalVersion;
  if (!receivedAt) return false;
  return countMinutesBetween(receivedAt, record.meta.timestamp) > MAX_CLOCK_SKEW_MINUTES;
}

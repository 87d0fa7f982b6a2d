// Opening hours are `{ openingTime, closingTime }`. A `closingTime` before `openingTime` is after
// midnight, and an equal one means 24 hours. An offset is a number of minutes after opening.

import { KITCHEN_DEFAULTS } from '../kitchen.js';
import { formatTimeOfDay, MINUTES_PER_DAY, parseTimeOfDay, WEEKDAYS } from '../time/calendar.js';

const DAY_START_DELAY_MINUTES = 120;
const OPENING_LEAD_MINUTES = 30;
const CLOSING_LEAD_MINUTES = 15;
const CLEANING_LEAD_MINUTES = 45;
const COLD_CHECK_LEAD_MINUTES = 60;
// Keeps the last check of a 24-hour day apart from the first check of the next.
const MAX_COLD_CHECK_OFFSET_MINUTES = 16 * 60;
const MIN_TWO_CHECK_DURATION_MINUTES = 4 * 60;

/** Returns 1 to 1440. */
export function countOpenMinutes({ openingTime, closingTime }) {
  const minuteCount = parseTimeOfDay(closingTime) - parseTimeOfDay(openingTime);
  return minuteCount > 0 ? minuteCount : minuteCount + MINUTES_PER_DAY;
}

/** Returns 04:00, or two hours after closing if that is later, and never a time after opening. */
export function getDefaultDayStartTime(hours) {
  const openingMinutes = parseTimeOfDay(hours.openingTime);
  const closingMinutesAfterMidnight = openingMinutes + countOpenMinutes(hours) - MINUTES_PER_DAY;
  const preferredMinutes = Math.max(
    parseTimeOfDay(KITCHEN_DEFAULTS.dayStartTime),
    closingMinutesAfterMidnight + DAY_START_DELAY_MINUTES,
  );
  return formatTimeOfDay(Math.min(preferredMinutes, openingMinutes));
}

function floorToMultiple(value, step) {
  return Math.floor(value / step) * step;
}

function getCheckOffsetsByKind(openMinutes) {
  if (openMinutes < MIN_TWO_CHECK_DURATION_MINUTES) {
    return { fridge: [0], freezer: [0], hot_hold: [floorToMultiple(openMinutes / 2, 5)] };
  }
  const lateOffset = Math.min(openMinutes - COLD_CHECK_LEAD_MINUTES, MAX_COLD_CHECK_OFFSET_MINUTES);
  return {
    fridge: [0, lateOffset],
    freezer: [0, lateOffset],
    hot_hold: [0.25, 0.75].map((fraction) => floorToMultiple(openMinutes * fraction, 30)),
  };
}

/**
 * Lists the `reminders` fields `{ presetKey, target, timeOfDay, weekdays, equipmentKinds? }` for
 * `hours`, which may include the kitchen's own `dayStartTime`. Every equipment kind has check
 * times, so that equipment added later has a schedule.
 */
export function getDefaultReminders(hours) {
  const { openingTime, dayStartTime = getDefaultDayStartTime(hours) } = hours;
  const openingMinutes = parseTimeOfDay(openingTime);
  const openMinutes = countOpenMinutes(hours);
  const minutesSinceDayStart = Math.max(0, openingMinutes - parseTimeOfDay(dayStartTime));

  function createReminder(target, offset) {
    const timeOfDay = formatTimeOfDay(openingMinutes + offset);
    return { presetKey: target, target, timeOfDay, weekdays: WEEKDAYS };
  }

  const checkReminders = Object.entries(getCheckOffsetsByKind(openMinutes)).flatMap(
    ([kind, offsets]) =>
      offsets.map((offset, index) => ({
        ...createReminder('temperature', offset),
        presetKey: `${kind}_${index + 1}`,
        equipmentKinds: [kind],
      })),
  );
  return [
    createReminder('opening', -Math.min(OPENING_LEAD_MINUTES, minutesSinceDayStart)),
    ...checkReminders,
    createReminder('cleaning', openMinutes - Math.min(CLEANING_LEAD_MINUTES, openMinutes / 2)),
    createReminder('closing', openMinutes - Math.min(CLOSING_LEAD_MINUTES, openMinutes / 4)),
  ];
}

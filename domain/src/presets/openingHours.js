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

/** Negative when the kitchen closes before midnight. */
function getClosingMinutesAfterMidnight(hours) {
  return parseTimeOfDay(hours.openingTime) + countOpenMinutes(hours) - MINUTES_PER_DAY;
}

/** Returns 04:00, or two hours after closing if that is later, and never a time after opening. */
export function getDefaultDayStartTime(hours) {
  const openingMinutes = parseTimeOfDay(hours.openingTime);
  const preferredMinutes = Math.max(
    parseTimeOfDay(KITCHEN_DEFAULTS.dayStartTime),
    getClosingMinutesAfterMidnight(hours) + DAY_START_DELAY_MINUTES,
  );
  return formatTimeOfDay(Math.min(preferredMinutes, openingMinutes));
}

function getOpeningHoursConflict(dayStartTime, hours) {
  if (dayStartTime > hours.openingTime) {
    return { code: 'after_opening', timeOfDay: hours.openingTime };
  }
  if (parseTimeOfDay(dayStartTime) < getClosingMinutesAfterMidnight(hours)) {
    return { code: 'before_closing', timeOfDay: hours.closingTime };
  }
  return null;
}

/** A reminder between the two day starts would move from one end of its business day to the other. */
function getReminderConflict(dayStartTime, { kitchen, reminders }) {
  const [fromTime, toTime] = [dayStartTime, kitchen.dayStartTime].sort();
  const reminder = reminders.find(({ timeOfDay }) => timeOfDay >= fromTime && timeOfDay < toTime);
  return reminder ? { code: 'crosses_reminder', timeOfDay: reminder.timeOfDay } : null;
}

/**
 * Checks a new `dayStartTime` of `kitchen`. Returns null, or `{ code, timeOfDay }` with
 * 'after_opening', 'before_closing' or 'crosses_reminder', where `timeOfDay` is the conflicting time.
 */
export function getDayStartTimeError(dayStartTime, { kitchen, reminders }) {
  return (
    getOpeningHoursConflict(dayStartTime, kitchen) ??
    getReminderConflict(dayStartTime, { kitchen, reminders })
  );
}

/** Returns the `dayStartTime` for new `hours`. A custom one of `kitchen` is kept while it is valid. */
export function getAdjustedDayStartTime(kitchen, hours) {
  const { dayStartTime } = kitchen;
  const isCustom = dayStartTime !== getDefaultDayStartTime(kitchen);
  const isValid = !getOpeningHoursConflict(dayStartTime, hours);
  return isCustom && isValid ? dayStartTime : getDefaultDayStartTime(hours);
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

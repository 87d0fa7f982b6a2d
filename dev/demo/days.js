// A day is `{ date, daysAgo, weekday, earlyStaffName, lateStaffName }`.

import {
  addDays,
  addMinutes,
  getBusinessTimestamp,
  getWeekday,
  KITCHEN_DEFAULTS,
} from '@apronlog/domain';
import { OWNER_NAME, SHIFTS_BY_WEEKDAY, STAFF } from './data/staff.js';

const SHIFT_CHANGE_TIME = '17:00';

export function isEmployed({ joinedDaysAgo = Infinity, leftDaysAgo = -1 }, daysAgo) {
  return daysAgo <= joinedDaysAgo && daysAgo > leftDaysAgo;
}

function selectShiftStaffName(names, daysAgo) {
  const member = STAFF.find((item) => names.includes(item.name) && isEmployed(item, daysAgo));
  return member?.name ?? OWNER_NAME;
}

/** Lists the `dayCount` days that end on `currentDate`, oldest first. */
export function listDays(currentDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => {
    const daysAgo = dayCount - 1 - index;
    const date = addDays(currentDate, -daysAgo);
    const weekday = getWeekday(date);
    const { early, late } = SHIFTS_BY_WEEKDAY[weekday];
    return {
      date,
      daysAgo,
      weekday,
      earlyStaffName: selectShiftStaffName(early, daysAgo),
      lateStaffName: selectShiftStaffName(late, daysAgo),
    };
  });
}

/** Returns the first of `days` when `daysAgo` is omitted or earlier than all of them. */
export function getClampedDay(days, daysAgo) {
  return days.find((day) => day.daysAgo === daysAgo) ?? days[0];
}

export function getDayTimestamp({ date }, timeOfDay, offsetMinutes = 0) {
  return addMinutes(getBusinessTimestamp(date, timeOfDay, KITCHEN_DEFAULTS), offsetMinutes);
}

/** Returns the `{ timestamp, staffName }` of work by the person on shift. */
export function getShiftStamp(day, timestamp) {
  const isEarly = timestamp < getDayTimestamp(day, SHIFT_CHANGE_TIME);
  return { timestamp, staffName: isEarly ? day.earlyStaffName : day.lateStaffName };
}

/** Returns a shift stamp from `timeOfDay` to `maxDelayMinutes` after it. */
export function getRandomStamp(random, day, timeOfDay, maxDelayMinutes) {
  return getShiftStamp(day, getDayTimestamp(day, timeOfDay, random.getMinutes(0, maxDelayMinutes)));
}

export function getOwnerStamp(day, timeOfDay, offsetMinutes) {
  return { timestamp: getDayTimestamp(day, timeOfDay, offsetMinutes), staffName: OWNER_NAME };
}

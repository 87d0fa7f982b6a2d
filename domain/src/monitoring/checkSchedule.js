import { getKitchenOnDate, isKitchenOpen, KITCHEN_DEFAULTS } from '../kitchen.js';
import { getAllRecords, getRecords } from '../records/queries.js';
import { getPayloadBefore } from '../records/versions.js';
import { EQUIPMENT_KINDS } from '../temperature.js';
import { getBusinessDayRange, getBusinessTimestamp } from '../time/businessDate.js';
import { getWeekday } from '../time/calendar.js';
import { applyScheduleChange, buildWindows } from './checkWindows.js';

const SCHEDULE_TABLES = ['kitchens', 'equipment', 'reminders'];

function getDateOverrides(recordSet, businessDate) {
  return getRecords(recordSet, 'openDateOverrides').filter(({ date }) => date === businessDate);
}

/** Splits `day` into the intervals `{ startsAt, endsAt }` in which its configuration is constant. */
function splitDayAtChanges(recordSet, day) {
  const changeTimestamps = SCHEDULE_TABLES.flatMap((table) => getAllRecords(recordSet, table))
    .flatMap(({ meta }) => meta.versions)
    .concat(day.overrides)
    .map(({ createdAt }) => createdAt)
    .filter((createdAt) => createdAt > day.startsAt && createdAt < day.endsAt);
  const startTimestamps = [day.startsAt, ...new Set(changeTimestamps)].sort();
  return startTimestamps.map((startsAt, index) => ({
    startsAt,
    endsAt: startTimestamps[index + 1] ?? day.endsAt,
  }));
}

function wasOpenBefore(recordSet, { overrides, weekday }, timestamp) {
  const kitchen = getPayloadBefore(getAllRecords(recordSet, 'kitchens')[0], timestamp);
  if (!kitchen) return false;
  const override = overrides.findLast(({ createdAt }) => createdAt < timestamp);
  const { openWeekdays = KITCHEN_DEFAULTS.openWeekdays } = kitchen;
  return override?.open ?? openWeekdays.includes(weekday);
}

/** Returns the windows of each equipment kind by the configuration just before `timestamp`. */
function getWindowsByKind(recordSet, day, timestamp) {
  if (!wasOpenBefore(recordSet, day, timestamp)) return {};
  const reminders = getAllRecords(recordSet, 'reminders')
    .map((reminder) => getPayloadBefore(reminder, timestamp))
    .filter((reminder) => reminder?.target === 'temperature' && !reminder.archived)
    .filter(({ weekdays }) => weekdays.includes(day.weekday));
  return Object.fromEntries(
    EQUIPMENT_KINDS.map((kind) => {
      const dueTimestamps = reminders
        .filter(({ equipmentKinds = EQUIPMENT_KINDS }) => equipmentKinds.includes(kind))
        .map(({ timeOfDay }) => getBusinessTimestamp(day.businessDate, timeOfDay, day.kitchen));
      return [kind, buildWindows(dueTimestamps, day)];
    }),
  );
}

function haveSameDueTimes(firstWindows, secondWindows) {
  return (
    firstWindows.length === secondWindows.length &&
    firstWindows.every(({ dueAt }, index) => dueAt === secondWindows[index].dueAt)
  );
}

function getEquipmentWindows(equipment, intervals) {
  let windows = [];
  let previousSchedule = [];
  for (const { startsAt, endsAt, windowsByKind } of intervals) {
    const payload = getPayloadBefore(equipment, endsAt);
    const isCurrent = payload && !payload.archived;
    const schedule = isCurrent ? (windowsByKind[equipment.kind] ?? []) : [];
    if (!haveSameDueTimes(schedule, previousSchedule)) {
      windows = applyScheduleChange(windows, schedule, startsAt);
    }
    previousSchedule = schedule;
  }
  return windows;
}

/** Lists `{ equipment, dayStartsAt, windows }`, archived items included. A closed day has none. */
export function getDaySchedule(recordSet, businessDate) {
  if (!isKitchenOpen(recordSet, businessDate)) return [];
  const kitchen = getKitchenOnDate(recordSet, businessDate);
  const day = {
    ...getBusinessDayRange(businessDate, kitchen),
    businessDate,
    kitchen,
    weekday: getWeekday(businessDate),
    overrides: getDateOverrides(recordSet, businessDate),
  };
  const intervals = splitDayAtChanges(recordSet, day).map((interval) => ({
    ...interval,
    windowsByKind: getWindowsByKind(recordSet, day, interval.endsAt),
  }));
  return getAllRecords(recordSet, 'equipment').map((equipment) => ({
    equipment,
    dayStartsAt: day.startsAt,
    windows: getEquipmentWindows(equipment, intervals),
  }));
}

import { isKitchenOpen, KITCHEN_DEFAULTS } from '../kitchen.js';
import { getAllRecords, getLatestRecords } from '../records/queries.js';
import { getPayloadBefore } from '../records/versions.js';
import { getBusinessDate } from '../time/businessDate.js';
import { addDays } from '../time/calendar.js';

// Open dates depend only on the undated records, so a new daily log keeps the cache valid.
const openDateCaches = new WeakMap();

/** Returns a memoized `isOpenDate(date)`. */
export function createOpenDatePredicate(recordSet) {
  if (!openDateCaches.has(recordSet.undated)) openDateCaches.set(recordSet.undated, new Map());
  const cache = openDateCaches.get(recordSet.undated);
  return (date) => {
    if (!cache.has(date)) cache.set(date, isKitchenOpen(recordSet, date));
    return cache.get(date);
  };
}

/** Maps each task id to its latest valid completion before `businessDate`. */
export function getPreviousCompletions(recordSet, businessDate) {
  const toDate = addDays(businessDate, -1);
  return getLatestRecords(recordSet, 'cleaningCompletions', { keyField: 'taskId', toDate });
}

function getVersionDate(recordSet, { createdAt }) {
  const [kitchen] = getAllRecords(recordSet, 'kitchens');
  const settings =
    kitchen && (getPayloadBefore(kitchen, createdAt) ?? kitchen.meta.originalVersion.payload);
  return getBusinessDate(createdAt, { ...KITCHEN_DEFAULTS, ...settings });
}

/**
 * Lists `{ startDate, intervalDays, firstDueDate, archived }` for each version of `task`, in
 * sequence order. `firstDueDate` is never before the date on which the task was created.
 */
export function getTaskSchedules(recordSet, task) {
  const creationDate = getVersionDate(recordSet, task.meta.originalVersion);
  return task.meta.versions.map((version) => {
    const { intervalDays, firstDueDate, archived = false } = version.payload;
    return {
      startDate: getVersionDate(recordSet, version),
      intervalDays,
      firstDueDate: firstDueDate < creationDate ? creationDate : firstDueDate,
      archived,
    };
  });
}

/** Returns the schedule at the end of `date`, or undefined before the task was created. */
export function getScheduleOnDate(schedules, date) {
  return schedules.findLast(({ startDate }) => startDate <= date);
}

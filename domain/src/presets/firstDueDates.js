import { groupBy } from '../collections.js';
import { getBusinessDate, getBusinessTimestamp } from '../time/businessDate.js';
import { addDays, addMinutes, listDates, WEEKDAYS } from '../time/calendar.js';
import { countOpenMinutes } from './openingHours.js';

/** After closing time this is the next date: a task due today would be overdue at next opening. */
function getEarliestDueDate(kitchen, now) {
  const businessDate = getBusinessDate(now, kitchen);
  const opensAt = getBusinessTimestamp(businessDate, kitchen.openingTime, kitchen);
  const closesAt = addMinutes(opensAt, countOpenMinutes(kitchen));
  return now < closesAt ? businessDate : addDays(businessDate, 1);
}

/** Lists the open dates among `dayCount` dates from `fromDate`, or all of them if none is open. */
function listCandidateDates(fromDate, dayCount, isOpenDate) {
  const dates = listDates(fromDate, addDays(fromDate, dayCount - 1));
  const openDates = dates.filter(isOpenDate);
  return openDates.length > 0 ? openDates : dates;
}

/** Of the `dates` least frequent in `usedDates`, returns the nearest to `targetIndex`. */
function selectLeastUsedDate(dates, usedDates, targetIndex) {
  const candidates = dates.map((date, index) => ({
    date,
    useCount: usedDates.filter((usedDate) => usedDate === date).length,
    distance: Math.abs(index - targetIndex),
  }));
  candidates.sort(
    (first, second) => first.useCount - second.useCount || first.distance - second.distance,
  );
  return candidates[0].date;
}

/**
 * Returns `tasks`, each with a `firstDueDate`. Daily tasks start on the first open date. The others
 * are distributed over the open dates of their first interval after it, avoiding the dates of other
 * tasks of their frequency. `taskStatuses` are the `getCleaningTaskStatuses` rows of stored tasks.
 */
export function assignFirstDueDates(tasks, { kitchen, now, isOpenDate, taskStatuses = [] }) {
  const earliestDate = getEarliestDueDate(kitchen, now);
  const [startDate] = listCandidateDates(earliestDate, WEEKDAYS.length, isOpenDate);
  const periodicTasks = tasks.filter(({ intervalDays }) => intervalDays > 1);
  const datesByTask = new Map();

  for (const [frequency, group] of groupBy(periodicTasks, (task) => task.frequency)) {
    const usedDates = taskStatuses
      .filter(({ task }) => task.frequency === frequency)
      .map(({ dueDate }) => dueDate);
    for (const [index, task] of group.entries()) {
      const dates = listCandidateDates(addDays(startDate, 1), task.intervalDays, isOpenDate);
      const targetIndex = Math.floor(((index + 0.5) / group.length) * dates.length);
      const date = selectLeastUsedDate(dates, usedDates, targetIndex);
      usedDates.push(date);
      datesByTask.set(task, date);
    }
  }
  return tasks.map((task) => ({ ...task, firstDueDate: datesByTask.get(task) ?? startDate }));
}

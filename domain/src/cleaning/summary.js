import { getKitchen } from '../kitchen.js';
import { getPercentage } from '../percentage.js';
import { getBusinessDate } from '../time/businessDate.js';
import { getCleaningTimelines } from './timeline.js';

/**
 * Returns `{ dueCount, doneCount, overdueCount }` for today or a past date. `dueCount` counts the
 * tasks that were due, overdue or done early, and `overdueCount` the overdue ones still not done.
 * `recordSet` must hold each task's last completion before `businessDate`.
 */
export function getCleaningDayProgress(recordSet, businessDate) {
  const period = { fromDate: businessDate, toDate: businessDate, currentDate: businessDate };
  const taskDays = getCleaningTimelines(recordSet, period).flatMap(({ days }) => days);
  const doneCount = taskDays.filter(({ state }) => state === 'done').length;
  const incompleteDays = taskDays.filter(({ state, isDue }) => isDue && state !== 'done');
  return {
    dueCount: doneCount + incompleteDays.length,
    doneCount,
    overdueCount: incompleteDays.filter(({ isOverdue }) => isOverdue).length,
  };
}

function countOutcomes(occurrences) {
  const dueCount = occurrences.length;
  const onTimeCount = occurrences.filter(({ outcome }) => outcome === 'on_time').length;
  const lateCount = occurrences.filter(({ outcome }) => outcome === 'late').length;
  return {
    dueCount,
    onTimeCount,
    lateCount,
    notDoneCount: dueCount - onTimeCount - lateCount,
    completionPercentage: getPercentage(onTimeCount + lateCount, dueCount),
  };
}

/**
 * Counts the times that tasks fell due in the period, by their outcome at the end of `toDate`.
 * Returns `{ dueCount, onTimeCount, lateCount, notDoneCount, completionPercentage, tasks }`, where
 * each of `tasks` is `{ task }` with the same figures. An incomplete task due today is not counted.
 */
export function getCleaningSummary(recordSet, { fromDate, toDate, now }) {
  const currentDate = getBusinessDate(now, getKitchen(recordSet));
  const timelines = getCleaningTimelines(recordSet, { fromDate, toDate, currentDate });
  return {
    ...countOutcomes(timelines.flatMap(({ occurrences }) => occurrences)),
    tasks: timelines.map(({ task, occurrences }) => ({ task, ...countOutcomes(occurrences) })),
  };
}

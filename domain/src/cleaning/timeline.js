// A timeline is `{ task, days, occurrences }`, and is the source of every cleaning figure.
//
// A day is `{ date, state, completions, daysLate, isDue, isOverdue }`. `isDue` (which includes
// overdue) and `isOverdue` ignore that day's completions, and are false on a closed day.
//
// An occurrence is `{ dueDate, outcome }`: one time that the task fell due. `outcome` is 'on_time',
// 'late' or 'not_done'. An early completion is an on-time occurrence on its own date.

import { groupBy } from '../collections.js';
import { getAllRecords, getPeriodRecords } from '../records/queries.js';
import { countDaysBetween, listDates } from '../time/calendar.js';
import {
  createOpenDatePredicate,
  getPreviousCompletions,
  getScheduleOnDate,
  getTaskSchedules,
} from './schedules.js';
import { getScheduledDate } from './status.js';

const NOT_DUE = { isDue: false, isOverdue: false, isNewOccurrence: false };

function getDueFlags(schedule, date, { lastCompletionDate, lastOpenDate, pendingOccurrence }) {
  const scheduledDate = getScheduledDate(schedule, lastCompletionDate);
  if (scheduledDate > date) return NOT_DUE;
  const isOverdue = lastOpenDate !== null && scheduledDate <= lastOpenDate;
  const isNewOccurrence =
    !isOverdue ||
    !pendingOccurrence ||
    countDaysBetween(pendingOccurrence.dueDate, date) >= schedule.intervalDays;
  return { isDue: true, isOverdue, isNewOccurrence };
}

function getIncompleteState({ date, currentDate, isOpen, isDue, isNewOccurrence }) {
  if (!isOpen) return 'closed';
  if (date < currentDate) return isNewOccurrence ? 'missed' : 'not_due';
  if (!isDue) return 'not_due';
  return date === currentDate ? 'due' : 'upcoming';
}

/** Returns `{ days, occurrences }` for `dates`, which start no later than the task's `anchorDate`. */
function evaluateDates(source, { dates, currentDate, isOpenDate }) {
  const days = [];
  const occurrences = [];
  let { lastCompletionDate } = source;
  let lastOpenDate = null;
  let pendingOccurrence = null;

  for (const date of dates) {
    const schedule = getScheduleOnDate(source.schedules, date);
    const isOpen = isOpenDate(date);
    const completions = source.completionsByDate.get(date) ?? [];
    const isDone = completions.length > 0;
    // A completion keeps its outcome when the task is archived later that day.
    const isScheduled = isOpen && schedule && (isDone || !schedule.archived);
    const { isDue, isOverdue, isNewOccurrence } = isScheduled
      ? getDueFlags(schedule, date, { lastCompletionDate, lastOpenDate, pendingOccurrence })
      : NOT_DUE;

    if (isNewOccurrence || (isDone && !pendingOccurrence)) {
      pendingOccurrence = { dueDate: date, outcome: 'not_done' };
      // An occurrence cannot fail until its date has ended.
      if (isDone || date < currentDate) occurrences.push(pendingOccurrence);
    }
    const daysLate = isDone ? countDaysBetween(pendingOccurrence.dueDate, date) : 0;
    if (isDone) pendingOccurrence.outcome = daysLate > 0 ? 'late' : 'on_time';

    // Dates after `currentDate` are projected as if the task is completed whenever it is due.
    if (isDone || (isDue && date >= currentDate)) {
      lastCompletionDate = date;
      pendingOccurrence = null;
    }
    if (isOpen) lastOpenDate = date;

    const state = isDone
      ? 'done'
      : getIncompleteState({ date, currentDate, isOpen, isDue, isNewOccurrence });
    days.push({ date, state, completions, daysLate, isDue, isOverdue });
  }
  return { days, occurrences };
}

function getTaskSources(recordSet, tasks, { fromDate, toDate, currentDate }) {
  const previousCompletions = getPreviousCompletions(recordSet, fromDate);
  const completions = getPeriodRecords(recordSet, 'cleaningCompletions', {
    fromDate,
    toDate: toDate < currentDate ? toDate : currentDate,
  });
  const completionsByTaskId = groupBy(completions, ({ taskId }) => taskId);

  return tasks.map((task) => {
    const schedules = getTaskSchedules(recordSet, task);
    const taskCompletions = completionsByTaskId.get(task.id) ?? [];
    const lastCompletionDate = previousCompletions.get(task.id)?.businessDate;
    return {
      task,
      schedules,
      lastCompletionDate,
      completionsByDate: groupBy(taskCompletions, ({ businessDate }) => businessDate),
      // Occurrences repeat from this date, so they do not depend on where the period starts.
      anchorDate: lastCompletionDate ?? schedules[0].startDate,
    };
  });
}

/**
 * Lists the timelines of the `tasks` (by default all, archived ones included) that existed or were
 * completed in the period. `recordSet` must hold the period's days and each task's last completion
 * before `fromDate`. Completions after `toDate` or `currentDate` are ignored.
 */
export function getCleaningTimelines(
  recordSet,
  { fromDate, toDate, currentDate, tasks = getAllRecords(recordSet, 'cleaningTasks') },
) {
  const periodDates = listDates(fromDate, toDate);
  const sources = getTaskSources(recordSet, tasks, { fromDate, toDate, currentDate }).filter(
    ({ schedules, completionsByDate }) =>
      completionsByDate.size > 0 ||
      periodDates.some((date) => getScheduleOnDate(schedules, date)?.archived === false),
  );
  const [earliestDate] = [fromDate, ...sources.map(({ anchorDate }) => anchorDate)].sort();
  const allDates = listDates(earliestDate, toDate);
  const isOpenDate = createOpenDatePredicate(recordSet);

  return sources.map((source) => {
    const dates = allDates.filter((date) => date >= fromDate || date >= source.anchorDate);
    const { days, occurrences } = evaluateDates(source, { dates, currentDate, isOpenDate });
    return {
      task: source.task,
      days: days.filter(({ date }) => date >= fromDate),
      occurrences: occurrences.filter(({ dueDate }) => dueDate >= fromDate),
    };
  });
}

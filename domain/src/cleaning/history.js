import { getKitchen } from '../kitchen.js';
import { getAllDayRecords } from '../records/queries.js';
import { getBusinessDate } from '../time/businessDate.js';
import { addDays, getWeekStartDate, listDates } from '../time/calendar.js';
import { getCleaningTimelines } from './timeline.js';

/** A completion voided by an edit is hidden; one voided by a correction stays visible. */
function isCompletionListed({ voided, meta }) {
  return !voided || meta.corrections.length > 0;
}

function getHistoryEntries(recordSet, task, { date, state, daysLate }) {
  const entries = getAllDayRecords(recordSet, 'cleaningCompletions', date)
    .filter((completion) => completion.taskId === task.id && isCompletionListed(completion))
    .map((completion) => {
      const type = completion.voided ? 'voided' : 'done';
      return { id: completion.id, type, date, completion, daysLate };
    });
  if (state !== 'missed') return entries;
  return [...entries, { id: date, type: 'missed', date, completion: null, daysLate }];
}

/**
 * Lists the period's completions and missed due dates of `task`, newest first, as
 * `{ id, type: 'done' | 'voided' | 'missed', date, completion, daysLate }`.
 */
export function getCleaningTaskHistory(recordSet, task, { fromDate, toDate, now }) {
  const currentDate = getBusinessDate(now, getKitchen(recordSet));
  return getCleaningTimelines(recordSet, { fromDate, toDate, currentDate, tasks: [task] })
    .flatMap(({ days }) => days)
    .flatMap((day) => getHistoryEntries(recordSet, task, day))
    .reverse();
}

function createGridCell({ date, state, completions }) {
  return { date, state, staffIds: [...new Set(completions.map(({ staffId }) => staffId))] };
}

/**
 * Returns `{ dates, rows: [{ task, cells: [{ date, state, staffIds }] }] }` for the Monday-to-Sunday
 * week of `date`. `state` is 'done', 'missed', 'due' (today), 'upcoming', 'closed' or 'not_due'.
 */
export function getCleaningWeekGrid(recordSet, { date, now }) {
  const fromDate = getWeekStartDate(date);
  const toDate = addDays(fromDate, 6);
  const currentDate = getBusinessDate(now, getKitchen(recordSet));
  const timelines = getCleaningTimelines(recordSet, { fromDate, toDate, currentDate });
  return {
    dates: listDates(fromDate, toDate),
    rows: timelines.map(({ task, days }) => ({ task, cells: days.map(createGridCell) })),
  };
}

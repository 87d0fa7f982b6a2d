import { addDays } from '../time/calendar.js';

/** Returns the due date before it is moved off a closed day. */
export function getScheduledDate({ intervalDays, firstDueDate }, lastCompletionDate) {
  return lastCompletionDate ? addDays(lastCompletionDate, intervalDays) : firstDueDate;
}

/**
 * Returns `{ status: 'done' | 'upcoming' | 'due' | 'overdue', dueDate }` on `businessDate`.
 * A `lastCompletionDate` after `businessDate` is ignored. `isOpenDate` is never called for a date
 * after `businessDate`, because a kitchen may have no open day planned.
 */
export function getCleaningStatus({
  intervalDays,
  firstDueDate,
  lastCompletionDate,
  businessDate,
  isOpenDate,
}) {
  const completionDate = lastCompletionDate > businessDate ? null : lastCompletionDate;
  let dueDate = getScheduledDate({ intervalDays, firstDueDate }, completionDate);
  while (dueDate <= businessDate && !isOpenDate(dueDate)) dueDate = addDays(dueDate, 1);

  if (completionDate === businessDate) return { status: 'done', dueDate };
  if (dueDate > businessDate) return { status: 'upcoming', dueDate };
  return { status: dueDate === businessDate ? 'due' : 'overdue', dueDate };
}

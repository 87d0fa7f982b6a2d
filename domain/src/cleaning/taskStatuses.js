import { groupBy } from '../collections.js';
import { getDayRecords, getRecords } from '../records/queries.js';
import { countDaysBetween } from '../time/calendar.js';
import { createOpenDatePredicate, getPreviousCompletions, getTaskSchedules } from './schedules.js';
import { getCleaningStatus } from './status.js';

/**
 * Lists `{ task, status, dueDate, initialDueDate, daysLate, group, completions, lastCompletion }`
 * for each current task, by `sortIndex`. `group` ('overdue', 'due' or 'upcoming'), `initialDueDate`
 * and `daysLate` ignore the `completions` of `businessDate`, so that completing a task does not
 * move its row.
 */
export function getCleaningTaskStatuses(recordSet, businessDate) {
  const isOpenDate = createOpenDatePredicate(recordSet);
  const previousCompletions = getPreviousCompletions(recordSet, businessDate);
  const dayCompletions = getDayRecords(recordSet, 'cleaningCompletions', businessDate);
  const completionsByTaskId = groupBy(dayCompletions, ({ taskId }) => taskId);

  function getStatusAfter(completion, schedule) {
    const lastCompletionDate = completion?.businessDate;
    return getCleaningStatus({ ...schedule, lastCompletionDate, businessDate, isOpenDate });
  }

  return getRecords(recordSet, 'cleaningTasks').map((task) => {
    const schedule = getTaskSchedules(recordSet, task).at(-1);
    const completions = completionsByTaskId.get(task.id) ?? [];
    const previousCompletion = previousCompletions.get(task.id) ?? null;
    const lastCompletion = completions.at(-1) ?? previousCompletion;
    const initial = getStatusAfter(previousCompletion, schedule);
    return {
      task,
      ...getStatusAfter(lastCompletion, schedule),
      initialDueDate: initial.dueDate,
      daysLate: Math.max(0, countDaysBetween(initial.dueDate, businessDate)),
      group: initial.status,
      completions,
      lastCompletion,
    };
  });
}

// The display text of a 4-weekly review. It uses no React, so that reports can import it in Node.

import { formatCode, getStaffName } from './records/values.js';

// These problem types store a code in `key` and no `name`.
const KEY_PREFIXES_BY_TYPE = {
  log_flag: 'common.logEntryTypes',
  missed_signoff: 'common.checkPhases',
};

/** "Salad fridge: out of range 3 times" */
export function describeRepeatedProblem(problem, context) {
  const { t, formatters } = context;
  const keyPrefix = KEY_PREFIXES_BY_TYPE[problem.type];
  const name = keyPrefix
    ? formatCode(keyPrefix, problem.key, context)
    : formatters.formatText(problem, 'name');
  return t([`review.repeated.types.${problem.type}`, 'review.repeated.types.unknown'], {
    name,
    total: problem.count,
  });
}

/** "1 Jan – 28 Jan 2027" */
export function formatReviewPeriod({ fromDate, toDate }, { formatters: { formatDate } }) {
  const isSameYear = fromDate.slice(0, 4) === toDate.slice(0, 4);
  return `${formatDate(fromDate, isSameYear ? 'short' : 'medium')} – ${formatDate(toDate)}`;
}

/** "Signed by Elif, 29 Jan 2027 10:41" */
export function describeReviewSignature({ staffId, signedAt }, context) {
  return context.t('review.signedBy', {
    name: getStaffName(staffId, context),
    time: context.formatters.formatFullTimestamp(signedAt),
  });
}

/** Takes the result of `getReviewSchedule`: "Due Sunday", "Due 29 Jan" or "2 days overdue". */
export function describeReviewSchedule({ status, dueDate, daysUntilDue }, { t, formatters }) {
  if (status === 'overdue') return t('review.schedule.overdue', { count: -daysUntilDue });
  if (status === 'due') return t('review.schedule.due');
  const date = formatters.formatDate(dueDate, daysUntilDue < 7 ? 'weekday' : 'short');
  return t('review.schedule.upcoming', { date });
}

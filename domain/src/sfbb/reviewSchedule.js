import { compareValues } from '../collections.js';
import { getKitchen, getKitchenStartDate } from '../kitchen.js';
import { getRecords } from '../records/queries.js';
import { getBusinessDate } from '../time/businessDate.js';
import { addDays, countDaysBetween } from '../time/calendar.js';

export const REVIEW_INTERVAL_DAYS = 28;

/** Lists the valid 4-weekly reviews, latest period first. */
export function getReviews(recordSet) {
  return [...getRecords(recordSet, 'periodicReviews')].sort(
    (first, second) =>
      compareValues(second.toDate, first.toDate) || compareValues(second.signedAt, first.signedAt),
  );
}

/** Returns the latest review, or null. With `maxDate`, a period that ends after it is ignored. */
export function getLatestReview(recordSet, maxDate) {
  return getReviews(recordSet).find(({ toDate }) => !maxDate || toDate <= maxDate) ?? null;
}

function getReviewStatus(daysUntilDue) {
  if (daysUntilDue > 0) return 'upcoming';
  return daysUntilDue === 0 ? 'due' : 'overdue';
}

/**
 * Returns the next review's `{ status, dueDate, daysUntilDue, fromDate, toDate, canSign }`.
 * Its period starts where the last one ended and runs to yesterday: today can still gain records,
 * which no review would then see. So one review covers any backlog, and an early one is shorter.
 */
export function getReviewSchedule(recordSet, now) {
  const currentDate = getBusinessDate(now, getKitchen(recordSet));
  const latestReview = getLatestReview(recordSet, currentDate);
  const fromDate = latestReview
    ? addDays(latestReview.toDate, 1)
    : (getKitchenStartDate(recordSet) ?? currentDate);
  const toDate = addDays(currentDate, -1);
  const dueDate = addDays(fromDate, REVIEW_INTERVAL_DAYS);
  const daysUntilDue = countDaysBetween(currentDate, dueDate);
  const status = getReviewStatus(daysUntilDue);
  return { status, dueDate, daysUntilDue, fromDate, toDate, canSign: fromDate <= toDate };
}

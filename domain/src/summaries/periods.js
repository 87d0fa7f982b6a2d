import { addDays, addMonths } from '../time/calendar.js';

export const INSPECTION_DAY_COUNT = 28;

const MAX_EXPORT_MONTH_COUNT = 12;

/** Returns the 28 days that end on `businessDate`. */
export function getInspectionPeriod(businessDate) {
  return { fromDate: addDays(businessDate, 1 - INSPECTION_DAY_COUNT), toDate: businessDate };
}

/** Returns null, `{ code: 'reversed' }`, or `{ code: 'too_long', count }` with the limit in months. */
export function getExportRangeError({ fromDate, toDate }) {
  if (toDate < fromDate) return { code: 'reversed' };
  if (fromDate < addMonths(toDate, -MAX_EXPORT_MONTH_COUNT)) {
    return { code: 'too_long', count: MAX_EXPORT_MONTH_COUNT };
  }
  return null;
}

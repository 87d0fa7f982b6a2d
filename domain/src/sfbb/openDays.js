import { getKitchen, isKitchenOpen } from '../kitchen.js';
import { getBusinessDate } from '../time/businessDate.js';
import { listDates } from '../time/calendar.js';

/** Lists the period's open days up to and including today, as `{ businessDate, hasEnded }`. */
export function listOpenDays(recordSet, { fromDate, toDate, now }) {
  const currentDate = getBusinessDate(now, getKitchen(recordSet));
  return listDates(fromDate, toDate)
    .filter((date) => date <= currentDate && isKitchenOpen(recordSet, date))
    .map((businessDate) => ({ businessDate, hasEnded: businessDate < currentDate }));
}

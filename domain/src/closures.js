import { compareValues, groupBy } from './collections.js';
import { isKitchenOpen } from './kitchen.js';
import { getRecords } from './records/queries.js';
import { buildCreateWrite } from './records/writeBuilders.js';
import { countDaysBetween, listDates } from './time/calendar.js';

const MAX_CLOSURE_DAY_COUNT = 90;

function listOpenDates(recordSet, { fromDate, toDate }) {
  return listDates(fromDate, toDate).filter((date) => isKitchenOpen(recordSet, date));
}

/** Returns null, or `{ code, count? }` with 'end_before_start', 'too_long' or 'already_closed'. */
export function getClosureError(recordSet, period) {
  const dayCount = countDaysBetween(period.fromDate, period.toDate) + 1;
  if (dayCount < 1) return { code: 'end_before_start' };
  if (dayCount > MAX_CLOSURE_DAY_COUNT) return { code: 'too_long', count: MAX_CLOSURE_DAY_COUNT };
  return listOpenDates(recordSet, period).length === 0 ? { code: 'already_closed' } : null;
}

/** Skips dates that are already closed, so that reopening never opens a closed weekday. */
export function buildClosureWrites(context, recordSet, { fromDate, toDate, reason }) {
  return listOpenDates(recordSet, { fromDate, toDate }).map((date) =>
    buildCreateWrite(context, 'openDateOverrides', { date, open: false, reason }),
  );
}

export function buildReopeningWrites(context, dates) {
  return dates.map((date) => buildCreateWrite(context, 'openDateOverrides', { date, open: true }));
}

/**
 * Lists `{ id, dates, reason, staffId, createdAt }` for the dates that were marked as closed in one
 * save and still are, earliest first.
 */
export function getClosures(recordSet) {
  const latestByDate = new Map(
    getRecords(recordSet, 'openDateOverrides').map((override) => [override.date, override]),
  );
  const overrides = [...latestByDate.values()]
    .filter(({ open }) => !open)
    .sort((first, second) => compareValues(first.date, second.date));
  const groups = groupBy(overrides, ({ staffId, createdAt }) => `${staffId} ${createdAt}`);
  return [...groups.values()].map((group) => {
    const { id, reason, staffId, createdAt } = group[0];
    return { id, dates: group.map(({ date }) => date), reason, staffId, createdAt };
  });
}

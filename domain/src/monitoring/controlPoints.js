import { groupBy } from '../collections.js';
import { getFlag, getOpenFlags } from '../flags.js';
import { getKitchen } from '../kitchen.js';
import { getCoolingCompletion } from '../logEntries.js';
import { getDayRecords, getLoadedDates, getRecords } from '../records/queries.js';
import { getBusinessDate } from '../time/businessDate.js';
import { getRecordSubject } from './correctiveActions.js';

const TABLES_BY_LINKED_LOG = new Map([
  ['delivery', 'logEntries'],
  ['fridge', 'temperatureReadings'],
  ['freezer', 'temperatureReadings'],
  ['prove_it', 'diaryEntries'],
  ['cooling', 'logEntries'],
  ['hot_hold', 'temperatureReadings'],
]);

export const CONTROL_POINT_LINKED_LOGS = [...TABLES_BY_LINKED_LOG.keys()];

function findLatestRecord(recordSet, linkedLog, toDate) {
  const table = TABLES_BY_LINKED_LOG.get(linkedLog);
  const dates = getLoadedDates(recordSet).filter((date) => date <= toDate);
  for (const date of dates.reverse()) {
    const latestRecord = getDayRecords(recordSet, table, date).findLast(
      (record) => getRecordSubject(recordSet, record) === linkedLog,
    );
    if (latestRecord) return latestRecord;
  }
  return null;
}

function getLatestRecordStatus(recordSet, record, now) {
  if (!record) return 'no_records';
  // A Prove it record has no limit to be judged by.
  if (record.type === 'prove_it') return 'recorded';
  if (getFlag(recordSet, record, now)?.state === 'resolved') return 'flag_resolved';
  if (record.type === 'cooling' && !getCoolingCompletion(recordSet, record)) return 'in_progress';
  return 'in_range';
}

/**
 * Lists `{ controlPoint, status, latestRecord, openFlags }`. `status` is 'flag_open' while any record
 * of the linked log has an open flag. Otherwise the latest record makes it 'flag_resolved',
 * 'in_progress', 'in_range' or 'recorded', and without one it is 'no_records'.
 */
export function getControlPointStatuses(recordSet, now) {
  const businessDate = getBusinessDate(now, getKitchen(recordSet));
  const openFlagsByLog = groupBy(getOpenFlags(recordSet, now), ({ record }) =>
    getRecordSubject(recordSet, record),
  );
  return getRecords(recordSet, 'controlPoints').map((controlPoint) => {
    const openFlags = openFlagsByLog.get(controlPoint.linkedLog) ?? [];
    const latestRecord = findLatestRecord(recordSet, controlPoint.linkedLog, businessDate);
    const status =
      openFlags.length > 0 ? 'flag_open' : getLatestRecordStatus(recordSet, latestRecord, now);
    return { controlPoint, status, latestRecord, openFlags };
  });
}

import { addDays, listDates } from '../time/calendar.js';
import { findRecord, getAllLinkedRecords } from './queries.js';

export function findCorrectionTarget(recordSet, { targetTable, targetId, businessDate }) {
  return findRecord(recordSet, { table: targetTable, recordId: targetId, businessDate });
}

/** Finds the record that the `logId` of a corrective action or a cooling completion names. */
export function findParentLog(recordSet, { logType, logId, businessDate }) {
  const table = logType === 'temperature' ? 'temperatureReadings' : 'logEntries';
  return findRecord(recordSet, { table, recordId: logId, businessDate });
}

/** Finds the routine reading that `action` counted as its re-check, if its day is loaded. */
export function findRecheckReading(recordSet, { recheckReadingId, businessDate, createdAt }) {
  if (!recheckReadingId) return undefined;
  // The action has its flag's date, and a business date can be one day after the UTC date.
  const reference = { table: 'temperatureReadings', recordId: recheckReadingId };
  return listDates(businessDate, addDays(createdAt.slice(0, 10), 1))
    .map((date) => findRecord(recordSet, { ...reference, businessDate: date }))
    .find(Boolean);
}

/** Lists the records that `record` names, then its completions and actions, voided ones included. */
export function getRelatedRecords(recordSet, record) {
  return [
    findCorrectionTarget(recordSet, record),
    findParentLog(recordSet, record),
    findRecheckReading(recordSet, record),
    ...getAllLinkedRecords(recordSet, 'coolingCompletions', record),
    ...getAllLinkedRecords(recordSet, 'correctiveActions', record),
  ].filter(Boolean);
}

import { groupBy } from '../collections.js';
import { listDates } from '../time/calendar.js';

const NO_RECORDS = Object.freeze([]);

// Tables are immutable, so a result can be cached for as long as its table is referenced. A stable
// result also lets a store selector return it without causing a render.
function memoizeByTable(computeResult) {
  const cache = new WeakMap();
  return (records) => {
    if (!cache.has(records)) cache.set(records, computeResult(records));
    return cache.get(records);
  };
}

const indexById = memoizeByTable((records) => new Map(records.map((item) => [item.id, item])));
const indexByLogId = memoizeByTable((records) => groupBy(records, (record) => record.logId));
const omitArchived = memoizeByTable((records) => records.filter((record) => !record.archived));
const omitVoided = memoizeByTable((records) => records.filter((record) => !record.voided));
const selectConflicting = memoizeByTable((records) =>
  records.filter((record) => record.meta.hasConflict),
);

/** Returns the records of an undated `table`, archived and voided ones included. */
export function getAllRecords(recordSet, table) {
  return recordSet.undated[table] ?? NO_RECORDS;
}

/** Returns the current records of an undated `table`, by `sortIndex` and then oldest first. */
export function getRecords(recordSet, table) {
  return omitVoided(omitArchived(getAllRecords(recordSet, table)));
}

/** Finds a record of an undated `table`, even an archived one, so that old logs keep their names. */
export function getRecord(recordSet, table, recordId) {
  return indexById(getAllRecords(recordSet, table)).get(recordId);
}

/** Returns one day's records of `table`, oldest first, voided ones included. */
export function getAllDayRecords(recordSet, table, businessDate) {
  return recordSet.days[businessDate]?.[table] ?? NO_RECORDS;
}

/** Returns one day's valid records of `table`, oldest first. Figures are computed from these. */
export function getDayRecords(recordSet, table, businessDate) {
  return omitVoided(getAllDayRecords(recordSet, table, businessDate));
}

/** Returns the records of `table` whose `logId` is `record.id`, oldest first, voided ones included. */
export function getAllLinkedRecords(recordSet, table, record) {
  const dayRecords = getAllDayRecords(recordSet, table, record.businessDate);
  return indexByLogId(dayRecords).get(record.id) ?? NO_RECORDS;
}

export function getLinkedRecords(recordSet, table, record) {
  return omitVoided(getAllLinkedRecords(recordSet, table, record));
}

/** Returns the valid records of `table` from `fromDate` to `toDate` inclusive, oldest first. */
export function getPeriodRecords(recordSet, table, { fromDate, toDate }) {
  return listDates(fromDate, toDate).flatMap((date) => getDayRecords(recordSet, table, date));
}

/** Returns the period's records of all `tables`, day by day, voided ones included. */
export function getAllPeriodRecords(recordSet, tables, { fromDate, toDate }) {
  return listDates(fromDate, toDate).flatMap((date) =>
    tables.flatMap((table) => getAllDayRecords(recordSet, table, date)),
  );
}

/** Returns the serializable `{ table, recordId, businessDate }` that `findRecord` takes. */
export function getRecordReference(record) {
  return { table: record.meta.table, recordId: record.id, businessDate: record.businessDate };
}

export function findRecord(recordSet, { table, recordId, businessDate }) {
  if (!businessDate) return getRecord(recordSet, table, recordId);
  return indexById(getAllDayRecords(recordSet, table, businessDate)).get(recordId);
}

/** Lists the business dates that `recordSet` holds, oldest first. */
export function getLoadedDates(recordSet) {
  return Object.keys(recordSet.days).sort();
}

/**
 * Maps each value of `keyField` (such as 'taskId') to its latest valid record of `table`.
 * Dates after `toDate` are ignored, so a future date never counts as the latest.
 */
export function getLatestRecords(recordSet, table, { keyField, toDate }) {
  const latestRecords = new Map();
  for (const date of getLoadedDates(recordSet)) {
    if (date > toDate) break;
    for (const record of getDayRecords(recordSet, table, date)) {
      latestRecords.set(record[keyField], record);
    }
  }
  return latestRecords;
}

function getPartitionConflicts(partition) {
  return Object.values(partition).flatMap(selectConflicting);
}

/** Lists the loaded records that have two or more heads with different payloads. */
export function getConflictingRecords(recordSet) {
  return [recordSet.undated, ...Object.values(recordSet.days)].flatMap(getPartitionConflicts);
}

import { LOG_ENTRY_TYPES } from '../codes.js';
import { compareValues } from '../collections.js';
import { getKitchen } from '../kitchen.js';
import { getArchiveStartDate } from '../plans.js';
import { getAllDayRecords, getAllRecords } from '../records/queries.js';
import { DAILY_LOG_TABLES } from '../records/tables.js';
import { getBusinessDate, getBusinessDayRange } from '../time/businessDate.js';

/** The values of the record type filter: table names, with `logEntries` split by its types. */
export const ARCHIVE_RECORD_TYPES = [...DAILY_LOG_TABLES, 'periodicReviews'].flatMap((table) =>
  table === 'logEntries' ? LOG_ENTRY_TYPES : table,
);

function getArchiveRecordType({ type, meta }) {
  return meta.table === 'logEntries' ? type : meta.table;
}

/** Lists the daily logs of `businessDate` and the reviews signed on it, voided ones included. */
export function getDayLogRecords(recordSet, businessDate) {
  const { startsAt, endsAt } = getBusinessDayRange(businessDate, getKitchen(recordSet));
  const reviews = getAllRecords(recordSet, 'periodicReviews').filter(
    ({ signedAt }) => signedAt >= startsAt && signedAt < endsAt,
  );
  const logs = DAILY_LOG_TABLES.flatMap((table) =>
    getAllDayRecords(recordSet, table, businessDate),
  );
  return [...logs, ...reviews];
}

/** Lists one day's records, newest first, of `recordType` if given. Hides days before the archive. */
export function getArchiveRecords(recordSet, businessDate, { recordType, now }) {
  const archiveStartDate = getArchiveStartDate(getBusinessDate(now, getKitchen(recordSet)));
  if (businessDate < archiveStartDate) return [];
  return getDayLogRecords(recordSet, businessDate)
    .filter((record) => !recordType || getArchiveRecordType(record) === recordType)
    .sort((first, second) => compareValues(first.meta.timestamp, second.meta.timestamp))
    .reverse();
}

// Each builder takes a write context: { staffId, now, businessDate, createId }.

import { countMinutesBetween } from '../time/calendar.js';
import { DAILY_LOG_TABLES, isConfigurationTable, LOG_TIMESTAMP_FIELDS } from './tables.js';

export const EDIT_WINDOW_MINUTES = 15;

/** True when `staffId` wrote `originalVersion` at most 15 minutes from `now`. */
export function isWithinEditWindow(originalVersion, { staffId, now }) {
  const elapsedMinutes = Math.abs(countMinutesBetween(originalVersion.createdAt, now));
  return staffId === originalVersion.staffId && elapsedMinutes <= EDIT_WINDOW_MINUTES;
}

/** True when a change to the log `record` replaces it, false when it needs a correction. */
export function canEditLog(record, { staffId, now }) {
  const { originalVersion, corrections } = record.meta;
  return corrections.length === 0 && isWithinEditWindow(originalVersion, { staffId, now });
}

/** True for the first version of a log record, which a device may never discard. */
export function isNewLogWrite(write) {
  return !isConfigurationTable(write.table) && write.parentIds.length === 0;
}

function buildWrite({ staffId, now }, { id, table, parentIds, payload }) {
  return { id, table, parentIds, staffId, createdAt: now, payload };
}

function getLogStamp({ staffId, now, businessDate }, table) {
  if (isConfigurationTable(table)) return {};
  const stamp = { staffId, [LOG_TIMESTAMP_FIELDS[table]]: now };
  return DAILY_LOG_TABLES.includes(table) ? { ...stamp, businessDate } : stamp;
}

/** Builds a record's first version. `fields` may set its own `id` or `businessDate`. */
export function buildCreateWrite(context, table, fields) {
  // Random ids do not compress, so sharing one with the record makes a pull a fifth smaller.
  const id = context.createId();
  const payload = { id, ...getLogStamp(context, table), ...fields };
  return buildWrite(context, { id, table, parentIds: [], payload });
}

/**
 * Builds the next version of `record`, keeping the fields that `changes` omits, unknown ones
 * included. Pass the record as it was when the form opened, so that a concurrent edit conflicts.
 */
export function buildUpdateWrite(context, record, changes) {
  const { table, heads, currentVersion } = record.meta;
  const parentIds = heads.map((head) => head.id);
  const payload = { ...currentVersion.payload, ...changes };
  return buildWrite(context, { id: context.createId(), table, parentIds, payload });
}

/**
 * Builds a correction of a daily log. `changes` clears a field with null, and marks the record as
 * entered in error with `voided: true`. `reasonFields` is `{ reason, translations? }`.
 */
export function buildCorrectionWrite(context, record, changes, reasonFields) {
  return buildCreateWrite(context, 'corrections', {
    targetTable: record.meta.table,
    targetId: record.id,
    businessDate: record.businessDate,
    changes,
    ...reasonFields,
  });
}

/** Builds the writes that give `records` a `sortIndex` equal to their array index. */
export function buildReorderWrites(context, records) {
  return records.flatMap((record, sortIndex) =>
    record.sortIndex === sortIndex ? [] : [buildUpdateWrite(context, record, { sortIndex })],
  );
}

/** Returns the `sortIndex` that puts a new record after `records`. */
export function getNextSortIndex(records) {
  return Math.max(-1, ...records.map((record) => record.sortIndex ?? -1)) + 1;
}

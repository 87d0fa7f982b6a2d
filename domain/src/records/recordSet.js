// A record set is the immutable, in-memory view of one kitchen that every rule reads:
//   { undated: { [table]: record[] }, days: { [businessDate]: { [table]: record[] } } }
// An update keeps the identity of each day, table and record that it does not change.

import { compareValues, groupBy } from '../collections.js';
import { compareBySequence, mergeWrites, resolveRecord } from './versions.js';

export const EMPTY_RECORD_SET = { undated: {}, days: {} };

function compareOriginalVersions(first, second) {
  return compareBySequence(first.meta.originalVersion, second.meta.originalVersion);
}

function compareRecords(first, second) {
  return (
    compareValues(first.sortIndex ?? Infinity, second.sortIndex ?? Infinity) ||
    compareValues(first.meta.timestamp, second.meta.timestamp) ||
    compareOriginalVersions(first, second)
  );
}

function updateTable(records, writes, updateVersions) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const [recordId, recordWrites] of groupBy(writes, (write) => write.payload.id)) {
    const versions = updateVersions(recordsById.get(recordId)?.meta.versions ?? [], recordWrites);
    if (versions.length > 0) recordsById.set(recordId, resolveRecord(versions));
    else recordsById.delete(recordId);
  }
  return [...recordsById.values()].sort(compareRecords);
}

function haveSameItems(first, second) {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

function applyCorrections(records, corrections) {
  const correctionsByTargetId = groupBy(corrections, (correction) => correction.targetId);
  const correctedRecords = records.map((record) => {
    const recordCorrections = correctionsByTargetId.get(record.id) ?? [];
    recordCorrections.sort(compareOriginalVersions);
    if (haveSameItems(recordCorrections, record.meta.corrections)) return record;
    return resolveRecord(record.meta.versions, recordCorrections);
  });
  return haveSameItems(correctedRecords, records) ? records : correctedRecords;
}

function updatePartition(partition, writes, updateVersions) {
  const tables = { ...partition };
  for (const [table, tableWrites] of groupBy(writes, (write) => write.table)) {
    tables[table] = updateTable(tables[table] ?? [], tableWrites, updateVersions);
  }
  const correctionsByTable = groupBy(tables.corrections ?? [], ({ targetTable }) => targetTable);
  // A table whose last correction was removed must be resolved again too.
  const previousTargetTables = (partition?.corrections ?? []).map(({ targetTable }) => targetTable);
  for (const table of new Set([...correctionsByTable.keys(), ...previousTargetTables])) {
    tables[table] = applyCorrections(tables[table] ?? [], correctionsByTable.get(table) ?? []);
  }
  return tables;
}

function updateRecordSet(recordSet, writes, updateVersions) {
  if (writes.length === 0) return recordSet;
  let { undated } = recordSet;
  const days = { ...recordSet.days };
  for (const [date, dateWrites] of groupBy(writes, (write) => write.payload.businessDate)) {
    if (date) days[date] = updatePartition(days[date], dateWrites, updateVersions);
    else undated = updatePartition(undated, dateWrites, updateVersions);
  }
  return { undated, days };
}

export function addWrites(recordSet, writes) {
  return updateRecordSet(recordSet, writes, mergeWrites);
}

export function removeWrites(recordSet, writes) {
  return updateRecordSet(recordSet, writes, (versions, removedWrites) =>
    versions.filter((version) => !removedWrites.some((write) => write.id === version.id)),
  );
}

export function createRecordSet(writes) {
  return addWrites(EMPTY_RECORD_SET, writes);
}

/** Keeps the undated records, and the days for which `isDateIncluded(businessDate)` is true. */
export function filterDays(recordSet, isDateIncluded) {
  const entries = Object.entries(recordSet.days).filter(([date]) => isDateIncluded(date));
  return { ...recordSet, days: Object.fromEntries(entries) };
}

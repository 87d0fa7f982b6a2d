import { compareValues, isEqualJson } from '../collections.js';
import { LOG_TIMESTAMP_FIELDS } from './tables.js';

/** Orders writes as the server numbered them. Pending writes have no `sequence` and sort last. */
export function compareBySequence(first, second) {
  return compareValues(first.sequence ?? Infinity, second.sequence ?? Infinity);
}

/** Merges by write id. A synced copy replaces a stored one; a pending copy never does. */
export function mergeWrites(storedWrites, incomingWrites) {
  // Nearly every record has one version, and start-up builds thousands of them.
  if (storedWrites.length === 0 && incomingWrites.length === 1) return incomingWrites;
  const writesById = new Map(storedWrites.map((write) => [write.id, write]));
  for (const write of incomingWrites) {
    if (write.sequence !== undefined || !writesById.has(write.id)) writesById.set(write.id, write);
  }
  return [...writesById.values()].sort(compareBySequence);
}

/** Returns the `versions` that no other version names as a parent. */
function getHeads(versions) {
  if (versions.length === 1) return versions;
  const parentIds = new Set(versions.flatMap((version) => version.parentIds));
  return versions.filter((version) => !parentIds.has(version.id));
}

/**
 * Builds a record: the displayed payload with `corrections` applied, plus `meta`.
 * `versions` are the writes of one record and `corrections` are records, both in sequence order.
 */
export function resolveRecord(versions, corrections = []) {
  const heads = getHeads(versions);
  const currentVersion = heads.at(-1);
  const originalVersion = versions[0];
  const { table, payload } = currentVersion;

  let fields = payload;
  for (const correction of corrections) fields = { ...fields, ...correction.changes };

  return {
    ...fields,
    meta: {
      table,
      timestamp: payload[LOG_TIMESTAMP_FIELDS[table]] ?? originalVersion.createdAt,
      versions,
      heads,
      originalVersion,
      currentVersion,
      corrections,
      // A log cannot be edited after 15 minutes, so a correction also resolves its conflict.
      hasConflict:
        heads.length > 1 &&
        corrections.length === 0 &&
        heads.some((head) => !isEqualJson(head.payload, payload)),
      isSynced: currentVersion.sequence !== undefined,
    },
  };
}

/** Returns the payload of `record` in force just before `timestamp`, or null if none existed. */
export function getPayloadBefore(record, timestamp) {
  return record.meta.versions.findLast((version) => version.createdAt < timestamp)?.payload ?? null;
}

/**
 * Lists every state of `record`, oldest first, as
 * `{ id, type: 'original' | 'edit' | 'correction', payload, staffId, createdAt, isHead, correction? }`.
 */
export function getRecordHistory(record) {
  const { versions, heads, currentVersion, corrections } = record.meta;
  const history = versions.map((version, index) => ({
    id: version.id,
    type: index === 0 ? 'original' : 'edit',
    payload: version.payload,
    staffId: version.staffId,
    createdAt: version.createdAt,
    isHead: heads.includes(version),
  }));

  let { payload } = currentVersion;
  for (const correction of corrections) {
    const { id, staffId, createdAt, changes } = correction;
    payload = { ...payload, ...changes };
    history.push({
      id,
      type: 'correction',
      payload,
      staffId,
      createdAt,
      isHead: false,
      correction,
    });
  }
  return history;
}

import { groupBy, isEqualJson } from '../collections.js';
import { getWriteSchemaError } from '../schemas/write.js';
import { getReferencedRecordIds, getWriteRuleError } from './writeRules.js';

export const MAX_BATCH_WRITE_COUNT = 500;
export const MAX_BATCH_BYTES = 2 * 1024 * 1024;

/** Returns the fields that a device sends, without `sequence` and `receivedAt`. */
export function getWriteContent({ id, table, parentIds, staffId, createdAt, payload }) {
  return { id, table, parentIds, staffId, createdAt, payload };
}

/**
 * Checks `writes` against the schemas. Returns a batch for `evaluateBatch`, whose `writeIds` and
 * `recordIds` select the stored writes that it names.
 */
export function parseBatch(writes) {
  const entries = writes.map((write) => ({ write, error: getWriteSchemaError(write) }));
  const validWrites = entries.filter((entry) => !entry.error).map((entry) => entry.write);
  return {
    entries,
    writeIds: validWrites.map((write) => write.id),
    recordIds: [...new Set(validWrites.flatMap(getReferencedRecordIds))],
  };
}

/**
 * Lists the records that `batch` also needs, given the `storedWrites` that it selected. A correction
 * names a reading, and only that reading names the equipment whose limit applies.
 */
export function listMissingRecordIds(batch, storedWrites) {
  const selectedIds = new Set(batch.recordIds);
  const equipmentIds = storedWrites
    .filter(({ table }) => table === 'temperatureReadings')
    .map(({ payload }) => payload.equipmentId);
  return [...new Set(equipmentIds)].filter((id) => !selectedIds.has(id));
}

function getRecordKey(table, recordId) {
  return `${table}/${recordId}`;
}

function getRepeatError(write, storedWrite) {
  if (isEqualJson(write, getWriteContent(storedWrite))) return null;
  return { code: 'write_id_reused', message: `write id ${write.id} is stored with other content` };
}

/**
 * Decides each write of `batch` in order. `storedWrites` are in sequence order.
 * Returns the per-write `results` and the accepted `newWrites` that are not stored yet.
 */
export function evaluateBatch(batch, { kitchenId, ownerUserId, storedWrites }) {
  const writesById = new Map(storedWrites.map((write) => [write.id, write]));
  const versionsByKey = groupBy(storedWrites, ({ table, payload }) =>
    getRecordKey(table, payload.id),
  );
  const newWrites = [];

  function getVersions(table, recordId) {
    return versionsByKey.get(getRecordKey(table, recordId)) ?? [];
  }

  function applyWrite(write) {
    if (writesById.has(write.id)) return getRepeatError(write, writesById.get(write.id));
    const error = getWriteRuleError(write, { kitchenId, ownerUserId, getVersions });
    if (error) return error;

    const { table, payload } = write;
    versionsByKey.set(getRecordKey(table, payload.id), [...getVersions(table, payload.id), write]);
    writesById.set(write.id, write);
    newWrites.push(write);
    return null;
  }

  const results = [];
  for (const { write, error: schemaError } of batch.entries) {
    const id = typeof write?.id === 'string' ? write.id : null;
    const error = schemaError ?? applyWrite(getWriteContent(write));
    results.push(error ? { id, status: 'rejected', error } : { id, status: 'accepted' });
  }
  return { results, newWrites };
}

import { isEqualJson } from '../collections.js';
import { buildBilingualFields } from '../translations.js';
import { DAILY_LOG_TABLES, isConfigurationTable } from './tables.js';
import { getRecordHistory } from './versions.js';
import { buildCorrectionWrite, buildUpdateWrite } from './writeBuilders.js';

const TYPED_TABLES = ['logEntries', 'diaryEntries'];

const CONFLICT_RESOLUTION_REASON = {
  en: 'Chose between versions from different devices',
  tr: 'Farklı cihazlardan gelen sürümlerden biri seçildi',
};

/** Returns the `type` of a log entry or a diary entry, and otherwise `table`. */
export function getRecordType({ table, payload }) {
  return TYPED_TABLES.includes(table) ? payload.type : table;
}

export function isCorrectableTable(table) {
  return DAILY_LOG_TABLES.includes(table) && table !== 'corrections';
}

/**
 * Returns the payload that the version or correction `entryId` of `record` changed. It is null for
 * the original version and for an unknown `entryId`.
 */
export function getPrecedingPayload(record, entryId) {
  const history = getRecordHistory(record);
  const index = history.findIndex(({ id }) => id === entryId);
  if (index < 1) return null;
  // Conflicting edits are adjacent in the history, but neither is the parent of the other.
  const parentId = record.meta.versions[index]?.parentIds.at(-1);
  return (history.find(({ id }) => id === parentId) ?? history[index - 1]).payload;
}

function omitEmptyValues(value) {
  if (value === null || value === '' || value === false) return undefined;
  if (typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).map(([name, item]) => [name, omitEmptyValues(item)]),
  );
}

/**
 * Keeps the `fields` that differ from `payload`, with `valueC` and `inRange` as a pair. An absent
 * value, null, '' and false are equal at any depth.
 */
export function pickChangedFields(payload, fields) {
  const changes = Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => !isEqualJson(omitEmptyValues(value), omitEmptyValues(payload[name])),
    ),
  );
  return 'valueC' in changes ? { ...changes, inRange: fields.inRange } : changes;
}

function createClearedFields(payloads, getEmptyValue) {
  return Object.fromEntries(
    payloads.flatMap(Object.entries).map(([name, value]) => [name, getEmptyValue(value)]),
  );
}

/**
 * Builds the write that resolves the conflict of `record` to the payload of `keptHead`: a version
 * of a configuration record, or a correction of a daily log.
 */
export function buildConflictResolutionWrite(context, record, keptHead) {
  const payloads = record.meta.heads.map(({ payload }) => payload);
  if (isConfigurationTable(record.meta.table)) {
    const clearedFields = createClearedFields(payloads, () => undefined);
    return buildUpdateWrite(context, record, { ...clearedFields, ...keptHead.payload });
  }
  const fields = {
    ...createClearedFields(payloads, (value) => (typeof value === 'boolean' ? false : null)),
    ...keptHead.payload,
  };
  const changes = Object.assign({}, ...payloads.map((item) => pickChangedFields(item, fields)));
  // A correction needs one field, even when the heads differ only in how they spell an empty value.
  const voided = Boolean(fields.voided);
  const reasonFields = buildBilingualFields({ reason: CONFLICT_RESOLUTION_REASON });
  return buildCorrectionWrite(context, record, { ...changes, voided }, reasonFields);
}

import { v5 as createUuidV5 } from 'uuid';
import { isEqualJson } from '../collections.js';
import { getRecord, getRecords } from '../records/queries.js';
import { buildCreateWrite, buildUpdateWrite } from '../records/writeBuilders.js';
import { getDefaultReminders } from './openingHours.js';

/** Stored ids depend on this format. */
export function getPresetRecordId(kitchenId, table, key) {
  return createUuidV5(`${table}/${key}`, kitchenId);
}

/** Builds the zero or one writes after which record `fields.id` of `table` has `fields`. */
export function buildUpsertWrites(context, recordSet, table, fields) {
  const record = getRecord(recordSet, table, fields.id);
  if (!record) return [buildCreateWrite(context, table, fields)];
  const { payload } = record.meta.currentVersion;
  if (isEqualJson(payload, { ...payload, ...fields })) return [];
  return [buildUpdateWrite(context, record, fields)];
}

/** Builds the writes that make `rows`, each `{ key, ...fields }`, the current records of `table`. */
export function buildTableReplacementWrites(context, { recordSet, kitchenId, table, rows }) {
  const payloads = rows.map(({ key, ...fields }, sortIndex) => ({
    id: getPresetRecordId(kitchenId, table, key),
    sortIndex,
    archived: false,
    ...fields,
  }));
  const recordIds = new Set(payloads.map(({ id }) => id));
  const obsoleteRecords = getRecords(recordSet, table).filter(({ id }) => !recordIds.has(id));
  return [
    ...payloads.flatMap((fields) => buildUpsertWrites(context, recordSet, table, fields)),
    ...obsoleteRecords.map((record) => buildUpdateWrite(context, record, { archived: true })),
  ];
}

/** Builds the writes that replace every reminder with the `getDefaultReminders` of `hours`. */
export function buildDefaultReminderWrites(context, { recordSet, kitchenId, hours }) {
  const rows = getDefaultReminders(hours).map((fields) => ({ key: fields.presetKey, ...fields }));
  return buildTableReplacementWrites(context, { recordSet, kitchenId, table: 'reminders', rows });
}

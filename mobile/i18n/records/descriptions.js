// A describer takes `(payload, context)` and returns `{ title?, summary?, icon?, tone?, values }`.
// `values` maps a key of `records.fields` to its text, or any key to `{ label?, value,
// comparisonKey? }`. A `comparisonKey` detects a change in data that is never displayed.

import {
  findCorrectionTarget,
  getDishAllergens,
  getPrecedingPayload,
  getRecordType,
  isConfigurationTable,
} from '@apronlog/domain';
import { CONFIGURATION_DESCRIBERS } from './configurationTypes.js';
import { DIARY_DESCRIBERS } from './diaryTypes.js';
import { LOG_ENTRY_DESCRIBERS } from './logEntryTypes.js';
import { ROUTINE_DESCRIBERS } from './routineTypes.js';
import { TEMPERATURE_DESCRIBERS } from './temperatureTypes.js';
import { joinParts } from './values.js';

const DESCRIBERS = {
  ...CONFIGURATION_DESCRIBERS,
  ...DIARY_DESCRIBERS,
  ...LOG_ENTRY_DESCRIBERS,
  ...ROUTINE_DESCRIBERS,
  ...TEMPERATURE_DESCRIBERS,
  corrections: describeCorrection,
};

function runDescriber({ table, payload }, context) {
  return DESCRIBERS[getRecordType({ table, payload })]?.(payload, context) ?? { values: {} };
}

/** Returns the `{ table, payload }` of a resolved `record`. A write already has that shape. */
export function getRecordContent(record) {
  const { table } = record.meta;
  if (table !== 'dishes') return { table, payload: record };
  return { table, payload: { ...record, allergens: getDishAllergens(record) } };
}

/** Returns `{ typeName, title, summary, icon, tone }`. `summary` is one line, and may be empty. */
export function describeRecord(content, context) {
  const typeName = context.t([`records.types.${getRecordType(content)}`, 'records.types.unknown']);
  const {
    title = typeName,
    summary,
    icon = 'file-outline',
    tone = 'primary',
  } = runDescriber(content, context);
  const { voided, archived } = content.payload;
  return {
    typeName,
    title,
    summary: summary ?? '',
    icon,
    tone: voided || archived ? 'neutral' : tone,
  };
}

function listComparableFields(content, context) {
  return Object.entries(runDescriber(content, context).values)
    .filter(([, value]) => value)
    .map(([key, value]) => {
      const field = typeof value === 'string' ? { value } : value;
      return { key, ...field, label: field.label ?? context.t(`records.fields.${key}`) };
    });
}

/** Lists the non-empty fields as `{ key, label, value }`. */
export function listRecordFields(content, context) {
  return listComparableFields(content, context).map(({ key, label, value }) => ({
    key,
    label,
    value,
  }));
}

function getStatusField({ table, payload }, { t }) {
  const statusKey = isConfigurationTable(table)
    ? (payload.archived && 'deleted') || 'inUse'
    : (payload.voided && 'voided') || 'valid';
  return {
    key: 'status',
    label: t('records.fields.status'),
    value: t(`records.statuses.${statusKey}`),
  };
}

function indexFields(content, context) {
  const fields = [...listComparableFields(content, context), getStatusField(content, context)];
  return new Map(fields.map((field) => [field.key, field]));
}

/** Lists `{ key, label, before, after }` for each field that differs between two payloads. */
export function listChangedFields({ table, before, after }, context) {
  const { t } = context;
  const beforeFields = indexFields({ table, payload: before }, context);
  const afterFields = indexFields({ table, payload: after }, context);
  const emptyField = { value: t('records.values.empty') };

  return [...new Set([...afterFields.keys(), ...beforeFields.keys()])].flatMap((key) => {
    const beforeField = beforeFields.get(key) ?? emptyField;
    const afterField = afterFields.get(key) ?? emptyField;
    const hasSameText = beforeField.value === afterField.value;
    if (hasSameText && beforeField.comparisonKey === afterField.comparisonKey) return [];
    return {
      key,
      label: afterField.label ?? beforeField.label,
      before: beforeField.value,
      after: hasSameText ? t('records.values.changed') : afterField.value,
    };
  });
}

function describeCorrection(correction, context) {
  const { t, formatters, recordSet } = context;
  const reason = formatters.formatText(correction, 'reason');
  const description = { summary: joinParts(reason), icon: 'file-edit-outline', tone: 'purple' };
  const target = findCorrectionTarget(recordSet, correction);
  if (!target) return { ...description, values: { reason } };

  const table = correction.targetTable;
  // A correction that the server rejected is not in the history of its target.
  const before = getPrecedingPayload(target, correction.id) ?? target;
  const after = { ...before, ...correction.changes };
  const changeEntries = listChangedFields({ table, before, after }, context).map((change) => [
    `changes.${change.key}`,
    { label: change.label, value: `${change.before} → ${change.after}` },
  ]);
  const { title } = describeRecord({ table, payload: after }, context);
  return {
    ...description,
    title: t('records.values.correctionTitle', { title }),
    values: { ...Object.fromEntries(changeEntries), reason },
  };
}

import { getRecordContent, listRecordFields } from '../../i18n/records/index.js';
import { formatStamp } from './recordText.js';

/** Maps each key of `records.fields` to the display text of that field of `record`. */
export function getFieldValues(record, context) {
  const fields = listRecordFields(getRecordContent(record), context);
  return Object.fromEntries(fields.map(({ key, value }) => [key, value]));
}

/** Lists `records` with who logged them and when. `weightsByField` selects the other columns. */
export function buildRecordTable(
  { title, records, weightsByField, getValues = getFieldValues },
  context,
) {
  const { t } = context;
  const fieldKeys = Object.keys(weightsByField);
  return {
    title,
    columns: [
      { label: t('reports.columns.logged'), weight: 22 },
      ...fieldKeys.map((key) => ({
        label: t(`records.fields.${key}`),
        weight: weightsByField[key],
      })),
    ],
    rows: records.map((record) => {
      const values = getValues(record, context);
      const style = record.voided ? 'voided' : 'body';
      return [
        formatStamp(record, context),
        ...fieldKeys.map((key) => values[key] && { text: values[key], style }),
      ];
    }),
  };
}

/** Builds one record table for each `type` of `entries`. `weightsByType` holds its `weightsByField`. */
export function buildTablesByType(entries, { weightsByType, getValues }, context) {
  return Object.entries(weightsByType).map(([type, weightsByField]) => {
    const title = context.t(`reports.entryTypes.${type}`);
    const records = entries.filter((entry) => entry.type === type);
    return buildRecordTable({ title, records, weightsByField, getValues }, context);
  });
}

/** Returns right-aligned columns that are labelled by `keys` of `reports.columns`. */
export function buildFigureColumns(keys, { t }) {
  return keys.map((key) => ({ label: t(`reports.columns.${key}`), align: 'right' }));
}

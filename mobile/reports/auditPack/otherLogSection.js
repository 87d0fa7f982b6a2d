import { getAllPeriodRecords, getCoolingCompletion } from '@apronlog/domain';
import { describeRecord, getRecordContent } from '../../i18n/records/index.js';
import { buildTablesByType, getFieldValues } from './recordTables.js';
import { buildFootnoteTable, formatAuthorship, getFootnoteMark } from './recordText.js';

const FIELD_WEIGHTS_BY_TYPE = {
  delivery: { supplier: 21, goods: 26, storageType: 11, temperature: 13.5, result: 11 },
  prep: { food: 26, note: 52 },
  cooling: { food: 17, startedAt: 16, endedAt: 22, result: 38 },
  waste: { food: 28, quantity: 16, reason: 34 },
};

function getEntryValues(entry, context) {
  const values = getFieldValues(entry, context);
  if (entry.type !== 'cooling') return values;
  const completion = getCoolingCompletion(context.recordSet, entry);
  return {
    ...values,
    endedAt:
      completion &&
      formatAuthorship(completion.endedAt, completion.staffId, context) +
        getFootnoteMark(completion, context),
    result: `${describeRecord(getRecordContent(entry), context).summary}\n${context.t('records.fields.limit')}: ${values.limit}`,
  };
}

export function buildOtherLogTables(context) {
  const { recordSet, period } = context;
  const entries = getAllPeriodRecords(recordSet, ['logEntries'], period);
  const options = { weightsByType: FIELD_WEIGHTS_BY_TYPE, getValues: getEntryValues };
  return [
    ...buildTablesByType(entries, options, context),
    buildFootnoteTable(
      [...entries, ...getAllPeriodRecords(recordSet, ['coolingCompletions'], period)],
      context,
    ),
  ];
}

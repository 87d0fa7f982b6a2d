import { buildReadingFields, getRecord, parseTemperature } from '@apronlog/domain';
import { Notice } from '@/components/common/Notice';
import { getTemperatureError, TemperatureField } from '@/components/inputs/TemperatureField';
import { TextField } from '@/components/inputs/TextField';
import { getNoteError, getTemperatureText } from '@/components/records/editors/formValues';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { describeRecord, listRecordFields } from '@/i18n/records';

function getEquipment({ record, recordSet }) {
  return getRecord(recordSet, 'equipment', record.equipmentId);
}

function getChanges({ temperature, note }, { record, recordSet }) {
  const { valueC } = parseTemperature(temperature);
  const source = valueC === record.valueC ? record.source : 'manual';
  return buildReadingFields(getEquipment({ record, recordSet }), { valueC, source, note });
}

function ReadingVerdict({ payload }) {
  const context = useDescriptionContext();
  const content = { table: 'temperatureReadings', payload };
  const { icon, tone } = describeRecord(content, context);
  const { result, limit } = Object.fromEntries(
    listRecordFields(content, context).map(({ key, value }) => [key, value]),
  );
  return <Notice icon={icon} tone={tone} title={result} message={limit} />;
}

function ReadingFields({ form, record }) {
  const { t, recordSet } = useDescriptionContext();
  return (
    <>
      <TemperatureField
        label={t('records.fields.temperature')}
        startsNegative={getEquipment({ record, recordSet }).kind === 'freezer'}
        {...form.getFieldProps('temperature')}
      />
      {!getTemperatureError(form.values.temperature) && (
        <ReadingVerdict payload={getChanges(form.values, { record, recordSet })} />
      )}
      <TextField label={t('records.editors.note')} {...form.getFieldProps('note')} />
    </>
  );
}

export const readingEditor = {
  getInitialValues: ({ valueC, note }, { language }) => ({
    temperature: getTemperatureText(valueC, language),
    note: note ?? '',
  }),
  getErrors: ({ temperature, note }) => ({
    temperature: getTemperatureError(temperature),
    note: getNoteError(note, { isOptional: true }),
  }),
  getChanges,
  getMeasurement: ({ valueC }, context) => ({ equipment: getEquipment(context), valueC }),
  Fields: ReadingFields,
};

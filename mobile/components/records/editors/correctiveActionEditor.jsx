import {
  ACTION_TYPES,
  buildActionFields,
  findParentLog,
  getLocalizedText,
  getRecord,
  getTextError,
  MIN_ACTION_DESCRIPTION_LENGTH,
  TEXT_LIMITS,
} from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { getTemperatureError, TemperatureField } from '@/components/inputs/TemperatureField';
import { TextField } from '@/components/inputs/TextField';
import {
  getTemperatureText,
  parseOptionalTemperature,
} from '@/components/records/editors/formValues';
import { CheckboxRow } from '@/components/rows/CheckboxRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useRecordSet } from '@/hooks/store/useRecords';

function getEquipment({ record, recordSet }) {
  return getRecord(recordSet, 'equipment', findParentLog(recordSet, record).equipmentId);
}

function getChanges(values, { record, recordSet, language }) {
  const flag = { logType: record.logType, record: findParentLog(recordSet, record) };
  const { actionType, description, translations, recheckValueC, recheckImpossible, resolved } =
    buildActionFields(recordSet, flag, {
      ...values,
      language,
      recheckValueC: parseOptionalTemperature(values.recheck),
    });
  const changes = { actionType, recheckValueC, recheckImpossible, resolved };
  // Bilingual text that is only displayed in the other language has not changed.
  if (description === getLocalizedText(record, 'description', language)) return changes;
  return { ...changes, description, translations };
}

function RecheckFields({ form, record }) {
  const { t } = useTranslation();
  const recordSet = useRecordSet();
  if (record.recheckReadingId) {
    return <Notice icon="thermometer" message={t('records.editors.routineRecheck')} />;
  }
  return (
    <>
      <TemperatureField
        label={t('records.editors.recheck')}
        isOptional
        startsNegative={getEquipment({ record, recordSet })?.kind === 'freezer'}
        {...form.getFieldProps('recheck')}
      />
      {form.values.recheck === '' && (
        <RowGroup>
          <CheckboxRow
            title={t('records.editors.recheckImpossible')}
            {...form.getFieldProps('recheckImpossible')}
          />
        </RowGroup>
      )}
    </>
  );
}

function CorrectiveActionFields({ form, record }) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        label={t('records.editors.action')}
        options={ACTION_TYPES.map((value) => ({ value, label: t(`common.actionTypes.${value}`) }))}
        {...form.getFieldProps('actionType')}
      />
      <TextField
        label={t('records.fields.details')}
        multiline
        {...form.getFieldProps('description')}
      />
      {record.logType === 'temperature' && <RecheckFields form={form} record={record} />}
    </>
  );
}

export const correctiveActionEditor = {
  getInitialValues: (action, { language }) => ({
    actionType: action.actionType,
    description: getLocalizedText(action, 'description', language),
    recheck: getTemperatureText(action.recheckValueC, language),
    recheckImpossible: Boolean(action.recheckImpossible),
  }),
  getErrors: ({ description, recheck }) => ({
    description: getTextError(description, {
      minLength: MIN_ACTION_DESCRIPTION_LENGTH,
      maxLength: TEXT_LIMITS.note,
    }),
    recheck: getTemperatureError(recheck, { isOptional: true }),
  }),
  getChanges,
  getMeasurement: ({ recheckValueC }, context) => ({
    equipment: getEquipment(context),
    valueC: recheckValueC,
  }),
  Fields: CorrectiveActionFields,
};

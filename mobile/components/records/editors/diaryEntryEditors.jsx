import { EXTRA_CHECK_TYPES, getTextError, TEXT_LIMITS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { getTemperatureError, TemperatureField } from '@/components/inputs/TemperatureField';
import { TextField } from '@/components/inputs/TextField';
import {
  getNoteError,
  getTemperatureText,
  parseOptionalTemperature,
} from '@/components/records/editors/formValues';
import { probeCheckEditor } from '@/components/records/editors/probeCheckEditor';
import { SafeMethodField } from '@/components/records/editors/SafeMethodField';

function getChoiceError(value) {
  return value ? null : { code: 'choice_required' };
}

function NoteFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('records.editors.problem')}
        multiline
        {...form.getFieldProps('description')}
      />
      <TextField
        label={t('records.editors.optionalAction')}
        multiline
        {...form.getFieldProps('action')}
      />
    </>
  );
}

const noteEditor = {
  getInitialValues: (record) => ({
    description: record?.details.description ?? '',
    action: record?.details.action ?? '',
  }),
  getErrors: ({ description, action }) => ({
    description: getNoteError(description),
    action: getNoteError(action, { isOptional: true }),
  }),
  getChanges: ({ description, action }, { record }) => ({
    details: { ...record?.details, description, action: action || null },
  }),
  Fields: NoteFields,
};

function ExtraCheckFields({ form }) {
  const { t } = useTranslation();
  const isOther = form.values.checkType === 'other';
  return (
    <>
      <ChoiceField
        label={t('records.editors.checkType')}
        options={EXTRA_CHECK_TYPES.map((value) => ({
          value,
          label: t(`common.extraCheckTypes.${value}`),
        }))}
        {...form.getFieldProps('checkType')}
      />
      <TextField
        label={t(isOther ? 'records.editors.findings' : 'records.editors.optionalFindings')}
        multiline
        {...form.getFieldProps('description')}
      />
    </>
  );
}

const extraCheckEditor = {
  getInitialValues: (record) => ({
    checkType: record?.details.checkType ?? null,
    description: record?.details.description ?? '',
  }),
  getErrors: ({ checkType, description }) => ({
    checkType: getChoiceError(checkType),
    description: getNoteError(description, { isOptional: checkType !== 'other' }),
  }),
  getChanges: ({ checkType, description }, { record }) => ({
    details: { ...record?.details, checkType, description: description || null },
  }),
  Fields: ExtraCheckFields,
};

function ProveItFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <SafeMethodField label={t('records.fields.safeMethod')} {...form.getFieldProps('methodId')} />
      <TextField label={t('records.fields.food')} {...form.getFieldProps('food')} />
      <TextField
        label={t('records.editors.proof')}
        hint={t('records.editors.proofHint')}
        multiline
        {...form.getFieldProps('description')}
      />
      <TemperatureField
        label={t('records.editors.coreTemperature')}
        isOptional
        {...form.getFieldProps('temperature')}
      />
    </>
  );
}

const proveItEditor = {
  getInitialValues: (record, { language }) => ({
    methodId: record?.details.methodId ?? null,
    food: record?.details.food ?? '',
    description: record?.details.description ?? '',
    temperature: getTemperatureText(record?.details.valueC, language),
  }),
  getErrors: ({ methodId, food, description, temperature }) => ({
    methodId: getChoiceError(methodId),
    food: getTextError(food, { maxLength: TEXT_LIMITS.name }),
    description: getNoteError(description),
    temperature: getTemperatureError(temperature, { isOptional: true }),
  }),
  getChanges({ methodId, food, description, temperature }, { record }) {
    const valueC = parseOptionalTemperature(temperature);
    return { details: { ...record?.details, methodId, food, description, valueC } };
  },
  Fields: ProveItFields,
};

/** Each also works with `record` undefined, to create an entry from the returned `{ details }`. */
export const DIARY_ENTRY_EDITORS = {
  note: noteEditor,
  extra_check: extraCheckEditor,
  prove_it: proveItEditor,
  probe_check: probeCheckEditor,
};

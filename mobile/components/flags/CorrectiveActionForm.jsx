import {
  ACTION_TYPES,
  buildActionFields,
  getActionSuggestions,
  getRecordReference,
  getRecordSubject,
  getTextError,
  isCoolingUnfinished,
  isTemperatureInRange,
  MIN_ACTION_DESCRIPTION_LENGTH,
  parseTemperature,
  RECHECK_DELAY_MINUTES,
  RECHECK_DESCRIPTIONS,
  TEXT_LIMITS,
} from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { ActionSuggestions, setSentenceIncluded } from '@/components/flags/ActionSuggestions';
import { FlagGuidance } from '@/components/flags/FlagGuidance';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { getTemperatureError, TemperatureField } from '@/components/inputs/TemperatureField';
import { TextField } from '@/components/inputs/TextField';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { CheckboxRow } from '@/components/rows/CheckboxRow';
import { SheetContent } from '@/components/sheets/SheetContent';
import { usePlausibilityCheck } from '@/components/temperatures/usePlausibilityCheck';
import { useForm } from '@/hooks/useForm';
import { describeFlag } from '@/i18n/flagDescriptions';

function getInitialValues({ record }) {
  // Rejecting a delivery is an action of type 'other'.
  const actionType = record.details?.accepted === false ? 'other' : null;
  return { actionType, description: '', recheck: '', recheckImpossible: false };
}

function getErrors({ actionType, description, recheck }) {
  return {
    actionType: actionType ? null : { code: 'choice_required' },
    description: getTextError(description, {
      minLength: MIN_ACTION_DESCRIPTION_LENGTH,
      maxLength: TEXT_LIMITS.note,
    }),
    recheck: getTemperatureError(recheck, { isOptional: true }),
  };
}

function RecheckFields({ form, equipment }) {
  const { t, i18n } = useTranslation();
  const { description, recheck, recheckImpossible } = form.values;

  function getOutcomeHint() {
    const { valueC, errorCode } = parseTemperature(recheck);
    if (errorCode) return t('flags.form.recheckLater', { minutes: RECHECK_DELAY_MINUTES });
    const isInRange = isTemperatureInRange(equipment.kind, valueC);
    return isInRange ? t('flags.form.resolves') : t('flags.form.staysOpen');
  }

  function setRecheckImpossible(isImpossible) {
    const sentence = RECHECK_DESCRIPTIONS.impossible[i18n.language];
    form.updateValues({
      recheckImpossible: isImpossible,
      description: setSentenceIncluded(description, sentence, isImpossible),
    });
  }

  return (
    <>
      {equipment && !recheckImpossible && (
        <TemperatureField
          label={t('flags.form.recheck')}
          hint={getOutcomeHint()}
          startsNegative={equipment.kind === 'freezer'}
          isOptional
          {...form.getFieldProps('recheck')}
        />
      )}
      {recheck === '' && (
        <CheckboxRow
          title={t('flags.form.recheckImpossible')}
          value={recheckImpossible}
          onChange={setRecheckImpossible}
        />
      )}
    </>
  );
}

/** `equipment` is the item of a temperature flag. `onSave` takes `correctiveActions` fields. */
export function CorrectiveActionForm({ flag, equipment, onSave }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const context = useDescriptionContext();
  const confirmPlausible = usePlausibilityCheck();
  const subject = getRecordSubject(context.recordSet, flag.record);
  const flagDescription = describeFlag(flag, context);
  const { headline, problem } = flagDescription.failedRecheck ?? flagDescription;

  const form = useForm({
    initialValues: getInitialValues(flag),
    getErrors,
    async onSubmit({ recheck, ...values }) {
      const recheckValueC = parseTemperature(recheck).valueC ?? null;
      if (recheckValueC !== null && !(await confirmPlausible(equipment, recheckValueC))) {
        form.updateValues({ recheck: '' });
        return false;
      }
      const input = { ...values, recheckValueC, language: i18n.language };
      return onSave(buildActionFields(context.recordSet, flag, input));
    },
  });

  return (
    <SheetContent
      icon="flag"
      tone="error"
      title={headline}
      subtitle={problem}
      footer={
        <ActionButton
          label={t('flags.form.save')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <FlagGuidance subject={subject} />
      {isCoolingUnfinished(context.recordSet, flag.record) && (
        <ActionButton
          variant="outlined"
          label={t('flags.form.finishCooling')}
          onPress={() => navigation.navigate('CoolingFinish', getRecordReference(flag.record))}
        />
      )}
      <ChoiceField
        label={
          flag.actions.length > 0 ? t('flags.form.nextActionType') : t('flags.form.actionType')
        }
        options={ACTION_TYPES.map((value) => ({ value, label: t(`common.actionTypes.${value}`) }))}
        {...form.getFieldProps('actionType')}
      />
      <ActionSuggestions
        key={form.values.actionType}
        suggestions={getActionSuggestions(subject, form.values.actionType)}
        {...form.getFieldProps('description')}
      />
      <TextField
        label={t('flags.form.description')}
        multiline
        {...form.getFieldProps('description')}
      />
      {flag.logType === 'temperature' && <RecheckFields form={form} equipment={equipment} />}
    </SheetContent>
  );
}

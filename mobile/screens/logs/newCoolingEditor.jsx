import { isCoolingFailed } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { coolingCompletionEditor } from '@/components/logs/coolingCompletionEditor';
import { coolingEditor } from '@/components/logs/coolingEditor';
import { useRecordSet } from '@/hooks/store/useRecords';
import { CoolingLimitRow } from '@/screens/logs/CoolingLimitRow';

function NewCoolingFields({ form }) {
  const { t } = useTranslation();
  const { details } = coolingEditor.getChanges(form.values, { recordSet: useRecordSet() });
  const { isFinished } = form.values;
  return (
    <>
      <coolingEditor.Fields form={form} />
      <ChoiceField
        label={t('logs.cooling.progress')}
        hint={!isFinished && t('logs.cooling.stillCoolingHint')}
        options={[
          { value: false, label: t('logs.cooling.stillCooling') },
          { value: true, label: t('logs.cooling.finished') },
        ]}
        {...form.getFieldProps('isFinished')}
      />
      {isFinished && <coolingCompletionEditor.Fields form={form} entryDetails={details} />}
      <CoolingLimitRow />
    </>
  );
}

/** Combines the start and the optional end. `getChanges` returns the end as `completion`. */
export const newCoolingEditor = {
  getInitialValues(record, context) {
    const startValues = coolingEditor.getInitialValues(record, context);
    const endValues = coolingCompletionEditor.getInitialValues(record, context);
    return { ...startValues, ...endValues, endedAt: startValues.startedAt, isFinished: false };
  },
  getErrors(values, context) {
    const startErrors = coolingEditor.getErrors(values, context);
    if (!values.isFinished) return startErrors;
    const { details: entryDetails } = coolingEditor.getChanges(values, context);
    const endErrors = coolingCompletionEditor.getErrors(values, { ...context, entryDetails });
    // Both times have the same default, and a duration of 0 minutes would pass any time limit.
    const durationError = values.endedAt === values.startedAt ? { code: 'start_equals_end' } : null;
    return { ...startErrors, ...endErrors, startedAt: startErrors.startedAt ?? durationError };
  },
  getChanges(values, context) {
    const { details } = coolingEditor.getChanges(values, context);
    if (!values.isFinished) return { details };
    const completion = coolingCompletionEditor.getChanges(values, context);
    return { details, flagged: isCoolingFailed(details, completion), completion };
  },
  Fields: NewCoolingFields,
};

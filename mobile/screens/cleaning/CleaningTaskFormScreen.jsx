import { CLEANING_FREQUENCIES, DEFAULT_INTERVAL_DAYS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { BilingualTextField } from '@/components/inputs/BilingualTextField';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { DateTimeField } from '@/components/inputs/DateTimeField';
import { TextField } from '@/components/inputs/TextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useRecordSnapshot } from '@/hooks/store/useRecords';
import { useTaskStatus } from '@/hooks/store/useTaskStatuses';
import { useFormatters } from '@/hooks/useFormatters';
import { useCleaningTaskForm } from '@/screens/cleaning/useCleaningTaskForm';

export function CleaningTaskFormScreen({ navigation, route }) {
  const { taskId, name: initialName, frequency: initialFrequency = 'daily' } = route.params ?? {};
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const businessDate = useBusinessDate();
  const task = useRecordSnapshot('cleaningTasks', taskId);
  // `firstDueDate` has no effect once the task has a completion.
  const hasCompletion = Boolean(useTaskStatus(taskId)?.lastCompletion);
  const form = useCleaningTaskForm({
    task,
    initialName,
    initialFrequency,
    onSaved: navigation.goBack,
  });

  function handleFrequencyChange(frequency) {
    if (frequency === form.values.frequency) return;
    form.updateValues({ frequency, intervalText: String(DEFAULT_INTERVAL_DAYS[frequency]) });
  }

  return (
    <FormScreen
      title={t(task ? 'cleaning.task.edit' : 'cleaning.add.title')}
      form={form}
      deletion={
        task && {
          record: task,
          name: formatText(task, 'name'),
          message: t('cleaning.task.deleteMessage'),
        }
      }
    >
      <BilingualTextField label={t('cleaning.fields.name')} {...form.getFieldProps('name')} />
      <ChoiceField
        label={t('cleaning.fields.frequency')}
        options={CLEANING_FREQUENCIES.map((value) => ({
          value,
          label: t(`common.cleaningFrequencies.${value}`),
        }))}
        value={form.values.frequency}
        onChange={handleFrequencyChange}
      />
      <TextField
        label={t('cleaning.fields.interval')}
        hint={t('cleaning.fields.intervalHint')}
        inputMode="numeric"
        selectTextOnFocus
        {...form.getFieldProps('intervalText')}
      />
      {!hasCompletion && (
        <DateTimeField
          label={t('cleaning.fields.firstDueDate')}
          minimumDate={businessDate}
          {...form.getFieldProps('firstDueDate')}
        />
      )}
      <BilingualTextField
        label={t('cleaning.fields.method')}
        multiline
        {...form.getFieldProps('method')}
      />
      <BilingualTextField
        label={t('cleaning.fields.precautions')}
        multiline
        {...form.getFieldProps('precautions')}
      />
    </FormScreen>
  );
}

import { getDayStartTimeError } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { DateTimeField } from '@/components/inputs/DateTimeField';
import { FormScreen } from '@/components/layout/FormScreen';
import { useRecords, useRecordWriter } from '@/hooks/store/useRecords';
import { useForm } from '@/hooks/useForm';
import { useKitchenSnapshot } from '@/screens/kitchen/useKitchenSnapshot';

export function DayStartScreen({ navigation }) {
  const { t } = useTranslation();
  const recordWriter = useRecordWriter();
  const kitchen = useKitchenSnapshot();
  const reminders = useRecords('reminders');

  const form = useForm({
    initialValues: { dayStartTime: kitchen.dayStartTime },
    getErrors({ dayStartTime }) {
      const error = getDayStartTimeError(dayStartTime, { kitchen, reminders });
      return {
        dayStartTime:
          error && t(`kitchen.dayStart.errors.${error.code}`, { time: error.timeOfDay }),
      };
    },
    async onSubmit(values) {
      await recordWriter.updateRecord(kitchen, values);
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('kitchen.dayStart.title')} form={form}>
      <Notice icon="theme-light-dark" message={t('kitchen.dayStart.explanation')} />
      <DateTimeField
        mode="time"
        label={t('kitchen.dayStart.label')}
        hint={t('kitchen.dayStart.hint')}
        {...form.getFieldProps('dayStartTime')}
      />
    </FormScreen>
  );
}

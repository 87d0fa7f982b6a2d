import { buildClosureWrites, getClosureError, getTextError, TEXT_LIMITS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { DateTimeField } from '@/components/inputs/DateTimeField';
import { TextField } from '@/components/inputs/TextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useEarliestDate } from '@/hooks/store/useEarliestDate';
import { useRecordSet, useRecordWriter } from '@/hooks/store/useRecords';
import { useForm } from '@/hooks/useForm';

export function ClosureFormScreen({ navigation }) {
  const { t } = useTranslation();
  const recordWriter = useRecordWriter();
  const recordSet = useRecordSet();
  const businessDate = useBusinessDate();
  const earliestDate = useEarliestDate();

  const form = useForm({
    initialValues: { fromDate: businessDate, toDate: businessDate, reason: '' },
    getErrors({ reason, ...period }) {
      const error = getClosureError(recordSet, period);
      return {
        toDate: error && t(`kitchen.closures.errors.${error.code}`, { max: error.count }),
        reason: getTextError(reason, { minLength: 0, maxLength: TEXT_LIMITS.line }),
      };
    },
    async onSubmit(values) {
      await recordWriter.saveWrites((context) => buildClosureWrites(context, recordSet, values));
      navigation.goBack();
    },
  });
  const { fromDate, toDate } = form.values;

  // A one-day period stays one day, and the end never precedes the start.
  function changeFromDate(date) {
    const keepsEndDate = toDate > fromDate && toDate >= date;
    form.updateValues({ fromDate: date, toDate: keepsEndDate ? toDate : date });
  }

  return (
    <FormScreen
      title={t('kitchen.closures.add')}
      form={form}
      submitLabel={t('kitchen.closures.submit')}
    >
      <DateTimeField
        label={t('kitchen.closures.fromDate')}
        minimumDate={earliestDate}
        value={fromDate}
        onChange={changeFromDate}
      />
      <DateTimeField
        label={t('kitchen.closures.toDate')}
        minimumDate={fromDate}
        {...form.getFieldProps('toDate')}
      />
      <TextField label={t('kitchen.closures.reason')} {...form.getFieldProps('reason')} />
      <Notice icon="information-outline" message={t('kitchen.closures.reportHint')} />
    </FormScreen>
  );
}

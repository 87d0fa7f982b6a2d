import { EQUIPMENT_KINDS, getReminderErrors, WEEKDAYS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { MultipleChoiceField } from '@/components/inputs/ChoiceField';
import { DateTimeField } from '@/components/inputs/DateTimeField';
import { WeekdayField } from '@/components/inputs/WeekdayField';
import { FormScreen } from '@/components/layout/FormScreen';
import {
  useKitchen,
  useRecordSet,
  useRecordSnapshot,
  useRecordWriter,
} from '@/hooks/store/useRecords';
import { useForm } from '@/hooks/useForm';

function getInitialValues(reminder, { target, equipmentKind }) {
  const {
    timeOfDay = null,
    weekdays = WEEKDAYS,
    equipmentKinds = EQUIPMENT_KINDS,
  } = reminder ?? { equipmentKinds: [equipmentKind] };
  const values = { target, timeOfDay, weekdays };
  return target === 'temperature' ? { ...values, equipmentKinds } : values;
}

export function ReminderFormScreen({ navigation, route }) {
  const { target, reminderId } = route.params;
  const { t } = useTranslation();
  const recordSet = useRecordSet();
  const recordWriter = useRecordWriter();
  const { openingTime, closingTime, dayStartTime } = useKitchen();
  const reminder = useRecordSnapshot('reminders', reminderId);

  const form = useForm({
    initialValues: getInitialValues(reminder, route.params),
    getErrors: (values) => getReminderErrors(recordSet, { ...values, id: reminderId }),
    async onSubmit(values) {
      await recordWriter.saveRecord('reminders', reminder, values);
      navigation.goBack();
    },
  });

  function getFieldProps(name) {
    const { error, ...fieldProps } = form.getFieldProps(name);
    return { ...fieldProps, error: error && t(`reminders.errors.${error.code}`) };
  }

  const { timeOfDay } = form.values;
  const isAfterMidnight = timeOfDay !== null && timeOfDay < dayStartTime;

  return (
    <FormScreen
      title={t(`reminders.targets.${target}`)}
      form={form}
      deletion={
        reminder && {
          record: reminder,
          name: reminder.timeOfDay,
          message: t('reminders.form.deleteMessage'),
        }
      }
    >
      <DateTimeField
        mode="time"
        label={t('reminders.form.time')}
        hint={isAfterMidnight && t('reminders.form.afterMidnight')}
        defaultValue={target === 'closing' || target === 'cleaning' ? closingTime : openingTime}
        {...getFieldProps('timeOfDay')}
      />
      <WeekdayField
        label={t('reminders.form.weekdays')}
        hint={t('reminders.form.closedDays')}
        {...getFieldProps('weekdays')}
      />
      {target === 'temperature' && (
        <MultipleChoiceField
          label={t('reminders.form.equipmentKinds')}
          options={EQUIPMENT_KINDS.map((value) => ({
            value,
            label: t(`common.equipmentKinds.${value}`),
          }))}
          {...getFieldProps('equipmentKinds')}
        />
      )}
    </FormScreen>
  );
}

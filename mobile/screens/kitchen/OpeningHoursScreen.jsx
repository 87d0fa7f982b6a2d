import {
  buildDefaultReminderWrites,
  buildUpdateWrite,
  getAdjustedDayStartTime,
} from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { CheckTimesPreview } from '@/components/kitchen/CheckTimesPreview';
import { OpeningHoursFields } from '@/components/kitchen/OpeningHoursFields';
import { FormScreen } from '@/components/layout/FormScreen';
import { RowGroup } from '@/components/rows/RowGroup';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { useRecordWriter } from '@/hooks/store/useRecords';
import { useForm } from '@/hooks/useForm';
import { useKitchenSnapshot } from '@/screens/kitchen/useKitchenSnapshot';

function getHoursChange(kitchen, { openWeekdays, openingTime, closingTime }) {
  const dayStartTime = getAdjustedDayStartTime(kitchen, { openingTime, closingTime });
  return {
    hours: { openWeekdays, openingTime, closingTime, dayStartTime },
    hasNewTimes: openingTime !== kitchen.openingTime || closingTime !== kitchen.closingTime,
  };
}

export function OpeningHoursScreen({ navigation }) {
  const { t } = useTranslation();
  const recordWriter = useRecordWriter();
  const kitchen = useKitchenSnapshot();
  const { id: kitchenId, openWeekdays, openingTime, closingTime } = kitchen;

  const form = useForm({
    initialValues: { openWeekdays, openingTime, closingTime, resetsReminders: true },
    async onSubmit(values) {
      const { hours, hasNewTimes } = getHoursChange(kitchen, values);
      await recordWriter.saveWrites((context, recordSet) => {
        const reminderWrites =
          hasNewTimes && values.resetsReminders
            ? buildDefaultReminderWrites(context, { recordSet, kitchenId, hours })
            : [];
        // The kitchen is last, so that a retry after a partial save does not write it twice.
        return [...reminderWrites, buildUpdateWrite(context, kitchen, hours)];
      });
      navigation.goBack();
    },
  });
  const { hours, hasNewTimes } = getHoursChange(kitchen, form.values);

  return (
    <FormScreen title={t('kitchen.hours.title')} form={form}>
      <OpeningHoursFields
        values={hours}
        dayStartTime={hours.dayStartTime}
        onChange={form.updateValues}
      />
      {hasNewTimes && (
        <RowGroup>
          <SwitchRow
            title={t('kitchen.hours.resetReminders')}
            subtitle={t('kitchen.hours.resetRemindersHint')}
            {...form.getFieldProps('resetsReminders')}
          />
        </RowGroup>
      )}
      {hasNewTimes && form.values.resetsReminders && <CheckTimesPreview hours={hours} />}
      {hours.dayStartTime !== kitchen.dayStartTime && (
        <Notice
          icon="information-outline"
          message={t('kitchen.hours.dayStartMoves', { time: hours.dayStartTime })}
        />
      )}
    </FormScreen>
  );
}

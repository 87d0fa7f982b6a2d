import {
  getCoolingCompletion,
  getCoolingTimeErrors,
  getKitchen,
  getTextError,
  parseTemperature,
  TEXT_LIMITS,
} from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { getTemperatureError, TemperatureField } from '@/components/inputs/TemperatureField';
import { TextField } from '@/components/inputs/TextField';
import { TimestampField, truncateToMinute } from '@/components/logs/TimestampField';
import { getTemperatureText } from '@/components/records/editors/formValues';

function getStartError(startedAt, { record, recordSet, now }) {
  const endedAt = record && getCoolingCompletion(recordSet, record)?.endedAt;
  const errors = getCoolingTimeErrors({ startedAt, endedAt }, now);
  if (errors.startedAt) return errors.startedAt;
  return errors.endedAt?.code === 'end_before_start' ? errors.endedAt : null;
}

function CoolingFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField label={t('logs.item')} {...form.getFieldProps('item')} />
      <TemperatureField
        label={t('logs.cooling.startTemperature')}
        {...form.getFieldProps('startTemperature')}
      />
      <TimestampField
        dateLabel={t('logs.cooling.startDate')}
        timeLabel={t('logs.cooling.startTime')}
        {...form.getFieldProps('startedAt')}
      />
    </>
  );
}

export const coolingEditor = {
  getInitialValues: (record, { language, now }) => ({
    item: record?.details.item ?? '',
    startTemperature: getTemperatureText(record?.details.startValueC, language),
    startedAt: record?.details.startedAt ?? truncateToMinute(now),
  }),
  getErrors: ({ item, startTemperature, startedAt }, context) => ({
    item: getTextError(item, { maxLength: TEXT_LIMITS.name }),
    startTemperature: getTemperatureError(startTemperature),
    startedAt: getStartError(startedAt, context),
  }),
  getChanges({ item, startTemperature, startedAt }, { record, recordSet }) {
    const { coolingLimitC: limitC, coolingLimitMinutes: limitMinutes } = getKitchen(recordSet);
    const startValueC = parseTemperature(startTemperature).valueC;
    // The thresholds in an existing entry's details override the kitchen's current ones.
    return { details: { limitC, limitMinutes, ...record?.details, item, startedAt, startValueC } };
  },
  Fields: CoolingFields,
};

import { MINUTES_PER_DAY, parsePositiveInteger, parseTemperature } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { getTemperatureError, TemperatureField } from '@/components/inputs/TemperatureField';
import { TextField } from '@/components/inputs/TextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { LOG_ENTRY_ICONS } from '@/constants/icons';
import { useRecordWriter } from '@/hooks/store/useRecords';
import { useForm } from '@/hooks/useForm';
import { formatTemperatureValue } from '@/i18n/formatters';
import { useKitchenSnapshot } from '@/screens/kitchen/useKitchenSnapshot';

export function CoolingLimitsScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const recordWriter = useRecordWriter();
  const kitchen = useKitchenSnapshot();

  const form = useForm({
    initialValues: {
      temperature: formatTemperatureValue(kitchen.coolingLimitC, i18n.language),
      minutes: String(kitchen.coolingLimitMinutes),
    },
    getErrors: ({ temperature, minutes }) => ({
      temperature: getTemperatureError(temperature),
      minutes: parsePositiveInteger(minutes, MINUTES_PER_DAY).error,
    }),
    async onSubmit({ temperature, minutes }) {
      await recordWriter.updateRecord(kitchen, {
        coolingLimitC: parseTemperature(temperature).valueC,
        coolingLimitMinutes: parsePositiveInteger(minutes, MINUTES_PER_DAY).value,
      });
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('kitchen.cooling.title')} form={form}>
      <Notice icon={LOG_ENTRY_ICONS.cooling} message={t('kitchen.cooling.explanation')} />
      <TemperatureField
        label={t('kitchen.cooling.temperature')}
        hint={t('kitchen.cooling.temperatureHint')}
        {...form.getFieldProps('temperature')}
      />
      <TextField
        label={t('kitchen.cooling.minutes')}
        inputMode="numeric"
        {...form.getFieldProps('minutes')}
      />
    </FormScreen>
  );
}

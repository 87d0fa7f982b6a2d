import { getLatestRecords } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useRecordSelector } from '@/hooks/store/useRecords';
import { useFormatters } from '@/hooks/useFormatters';
import { useLimitText } from '@/screens/temperatures/useLimitText';

/** The name, limit and last reading of the item being checked. */
export function EquipmentHeading({ equipment }) {
  const { t } = useTranslation();
  const { formatTemperature, formatText, formatTimestamp } = useFormatters();
  const limitText = useLimitText(equipment.kind);
  const query = { keyField: 'equipmentId', toDate: useBusinessDate() };
  const lastReading = useRecordSelector((recordSet) =>
    getLatestRecords(recordSet, 'temperatureReadings', query).get(equipment.id),
  );
  const lastReadingText =
    lastReading &&
    t('temperatures.pass.lastReading', {
      value: formatTemperature(lastReading.valueC),
      time: formatTimestamp(lastReading.takenAt),
    });

  return (
    <View>
      <AppText role="heading" variant="headline" align="center" numberOfLines={2}>
        {formatText(equipment, 'name')}
      </AppText>
      <AppText variant="label" color="secondaryText" align="center">
        {limitText}
      </AppText>
      <AppText variant="caption" color="secondaryText" align="center">
        {lastReadingText ?? t('temperatures.list.noReading')}
      </AppText>
    </View>
  );
}

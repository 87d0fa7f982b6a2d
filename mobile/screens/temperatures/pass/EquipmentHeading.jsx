import { getLatestRecords } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useRecordSelector } from '@/hooks/store/useRecords';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/records';
import { useLimitText } from '@/screens/temperatures/useLimitText';

const MIN_FULL_LAYOUT_HEIGHT = 660;

/** The name, limit and last reading of the item being checked. */
export function EquipmentHeading({ equipment }) {
  const { t } = useTranslation();
  const { formatTemperature, formatText, formatTimestamp } = useFormatters();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const limitText = useLimitText(equipment.kind);
  const query = { keyField: 'equipmentId', toDate: useBusinessDate() };
  const lastReading = useRecordSelector((recordSet) =>
    getLatestRecords(recordSet, 'temperatureReadings', query).get(equipment.id),
  );
  const lastReadingText = lastReading
    ? t('temperatures.pass.lastReading', { value: formatTemperature(lastReading.valueC) })
    : t('temperatures.list.noReading');
  const isCompact = height - insets.top - insets.bottom < MIN_FULL_LAYOUT_HEIGHT;

  return (
    <View>
      <AppText
        role="heading"
        variant={isCompact ? 'title' : 'headline'}
        align="center"
        numberOfLines={2}
      >
        {formatText(equipment, 'name')}
      </AppText>
      {!isCompact && (
        <AppText variant="label" color="secondaryText" align="center">
          {limitText}
        </AppText>
      )}
      <AppText variant="caption" color="secondaryText" align="center">
        {isCompact
          ? joinParts(limitText, lastReadingText)
          : joinParts(lastReadingText, lastReading && formatTimestamp(lastReading.takenAt))}
      </AppText>
    </View>
  );
}

import { getLocalDateTime, getUtcTimestamp, MINUTE_MS } from '@apronlog/domain';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DateTimeField } from '@/components/inputs/DateTimeField';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { SPACING } from '@/constants/sizes';
import { useNow } from '@/hooks/store/useClock';
import { useKitchen } from '@/hooks/store/useRecords';

const MIN_FIELD_WIDTH = 150;

/** A picked time has no seconds, so a default must have none to compare correctly with one. */
export function truncateToMinute(timestamp) {
  return new Date(Math.floor(Date.parse(timestamp) / MINUTE_MS) * MINUTE_MS).toISOString();
}

/** Picks the ISO timestamp `value` as a calendar date and a time in the kitchen's zone. */
export function TimestampField({ dateLabel, timeLabel, value, onChange, error }) {
  const { timeZone } = useKitchen();
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  const currentDate = getLocalDateTime(useNow(), timeZone).date;
  const localValue = getLocalDateTime(value, timeZone);

  function updateValue(changes) {
    onChange(getUtcTimestamp({ ...localValue, ...changes }, timeZone));
  }

  return (
    <FieldFrame error={error}>
      <View style={styles.row}>
        <DateTimeField
          label={dateLabel}
          value={localValue.date}
          maximumDate={currentDate}
          onChange={(date) => updateValue({ date })}
          style={fieldStyle}
        />
        <DateTimeField
          mode="time"
          label={timeLabel}
          value={localValue.timeOfDay}
          onChange={(timeOfDay) => updateValue({ timeOfDay })}
          style={fieldStyle}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

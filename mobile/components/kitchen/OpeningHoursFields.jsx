import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '@/components/inputs/DateTimeField';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { WeekdayField } from '@/components/inputs/WeekdayField';
import { SPACING } from '@/constants/sizes';

/** Edits `values`: `{ openWeekdays, openingTime, closingTime }`. `onChange` gets the changed field. */
export function OpeningHoursFields({ values, dayStartTime, onChange }) {
  const { t } = useTranslation();
  const { openWeekdays, openingTime, closingTime } = values;

  function getHoursHint() {
    if (closingTime > openingTime) return null;
    const key =
      closingTime === openingTime ? 'kitchen.hours.allDay' : 'kitchen.hours.afterMidnight';
    return t(key, { time: dayStartTime });
  }

  return (
    <>
      <WeekdayField
        label={t('kitchen.hours.weekdays')}
        hint={openWeekdays.length === 0 && t('kitchen.hours.noWeekdaysHint')}
        value={openWeekdays}
        onChange={(value) => onChange({ openWeekdays: value })}
      />
      <FieldFrame hint={getHoursHint()}>
        <View style={styles.row}>
          {['openingTime', 'closingTime'].map((name) => (
            <DateTimeField
              key={name}
              mode="time"
              label={t(`kitchen.hours.${name}`)}
              value={values[name]}
              onChange={(value) => onChange({ [name]: value })}
              style={styles.field}
            />
          ))}
        </View>
      </FieldFrame>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});

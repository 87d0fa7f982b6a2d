import { addDays, getDiaryDayStatus, getWeekday, listDates } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { WeekPager } from '@/components/diary/WeekPager';
import { ICON_SIZE, RADIUS, SPACING } from '@/constants/sizes';
import { useBusinessDate, useNow } from '@/hooks/store/useClock';
import { useEarliestDate } from '@/hooks/store/useEarliestDate';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';
import { DAY_STATUS_STYLES } from '@/screens/diary/dayStatuses';

// Seven columns cannot wrap, so large text shrinks to fit its column.
const SINGLE_LINE_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };

function DayButton({ date, status, isSelected, isDisabled, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const colors = useColors();
  const dateText = formatDate(date, 'long');
  const mark = DAY_STATUS_STYLES[status];
  const selectedColors = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };

  return (
    <Touchable
      aria-label={status ? `${dateText}, ${t(`diary.statuses.${status}`)}` : dateText}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.day, isSelected && selectedColors, isDisabled && styles.disabled]}
    >
      <AppText variant="caption" color="secondaryText" {...SINGLE_LINE_PROPS}>
        {formatWeekday(getWeekday(date))}
      </AppText>
      <AppText variant="subtitle" color={isSelected ? 'primary' : 'text'} {...SINGLE_LINE_PROPS}>
        {Number(date.slice(8))}
      </AppText>
      <View style={styles.mark}>
        {mark && <Icon name={mark.icon} size="sm" color={mark.tone} />}
      </View>
    </Touchable>
  );
}

/** Statuses are hidden until `isLoaded`, because a day that is not in memory appears unsigned. */
export function WeekStrip({ week, selectedDate, isLoaded, onSelect }) {
  const recordSet = useRecordSet();
  const now = useNow();
  const currentDate = useBusinessDate();
  const earliestDate = useEarliestDate();

  function moveSelection(dayCount) {
    const date = addDays(selectedDate, dayCount);
    onSelect(date > currentDate ? currentDate : date);
  }

  return (
    <SurfaceCard style={styles.card}>
      <WeekPager
        fromDate={week.fromDate}
        minimumDate={earliestDate}
        maximumDate={currentDate}
        onMove={moveSelection}
      />
      <View style={styles.days}>
        {listDates(week.fromDate, week.toDate).map((date) => (
          <DayButton
            key={date}
            date={date}
            status={
              isLoaded && date >= earliestDate ? getDiaryDayStatus(recordSet, date, now) : null
            }
            isSelected={date === selectedDate}
            isDisabled={date < earliestDate}
            onPress={() => onSelect(date)}
          />
        ))}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingBottom: SPACING.xs },
  days: { flexDirection: 'row' },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.md,
  },
  disabled: { opacity: 0.35 },
  mark: { minHeight: ICON_SIZE.sm + 2 },
});

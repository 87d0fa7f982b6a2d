import { CLEANING_FREQUENCIES, getWeekday } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { SectionHeading } from '@/components/common/SectionHeading';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SyncRefreshControl } from '@/components/layout/SyncRefreshControl';
import { RowGroup } from '@/components/rows/RowGroup';
import { SPACING } from '@/constants/sizes';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useStaffNames } from '@/hooks/store/useStaff';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';
import { useStaffInitials } from '@/screens/cleaning/useStaffInitials';
import { WeekLegend } from '@/screens/cleaning/WeekLegend';
import { WeekMark } from '@/screens/cleaning/WeekMark';

function DayColumn({ isToday, children }) {
  const colors = useColors();
  return (
    <View style={[styles.dayColumn, isToday && { backgroundColor: colors.primaryContainer }]}>
      {children}
    </View>
  );
}

// Hidden from screen readers, because each row's label names its dates.
function DayHeadings({ dates, businessDate }) {
  const { formatWeekday } = useFormatters();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.headings, { borderColor: colors.border }]}>
      <View style={styles.row}>
        <View style={styles.nameColumn} />
        {dates.map((date) => (
          <DayColumn key={date} isToday={date === businessDate}>
            <AppText variant="tab" color="secondaryText" numberOfLines={1} adjustsFontSizeToFit>
              {formatWeekday(getWeekday(date))}
            </AppText>
            <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
              {Number(date.slice(8))}
            </AppText>
          </DayColumn>
        ))}
      </View>
    </View>
  );
}

function TaskWeekRow({ task, cells, businessDate, getInitials }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatText } = useFormatters();
  const getStaffName = useStaffNames();
  const name = formatText(task, 'name');

  function describeCell({ date, state, staffIds }) {
    const description =
      state === 'done'
        ? t('cleaning.history.doneBy', { name: staffIds.map(getStaffName).join(', ') })
        : t(`cleaning.week.states.${state}`);
    return `${formatDate(date, 'weekday')}: ${description}`;
  }

  const cellDescriptions = cells.filter(({ state }) => state !== 'not_due').map(describeCell);
  return (
    <Touchable
      aria-label={[name, ...cellDescriptions].join('. ')}
      onPress={() => navigation.navigate('CleaningTask', { taskId: task.id })}
      style={styles.row}
    >
      <View style={styles.nameColumn}>
        <AppText variant="caption">{name}</AppText>
      </View>
      {cells.map(({ date, state, staffIds }) => (
        <DayColumn key={date} isToday={date === businessDate}>
          <WeekMark state={state} initials={staffIds.map(getInitials)} />
        </DayColumn>
      ))}
    </Touchable>
  );
}

/** Draws the result of `getCleaningWeekGrid`, with the day headings fixed above the rows. */
export function WeekGrid({ dates, rows }) {
  const { t } = useTranslation();
  const businessDate = useBusinessDate();
  const getInitials = useStaffInitials();

  function renderFrequency(frequency) {
    const frequencyRows = rows.filter(({ task }) => task.frequency === frequency);
    if (frequencyRows.length === 0) return null;
    return (
      <Fragment key={frequency}>
        <SectionHeading title={t(`common.cleaningFrequencies.${frequency}`)} />
        <RowGroup>
          {frequencyRows.map((row) => (
            <TaskWeekRow
              key={row.task.id}
              {...row}
              businessDate={businessDate}
              getInitials={getInitials}
            />
          ))}
        </RowGroup>
      </Fragment>
    );
  }

  return (
    <>
      <DayHeadings dates={dates} businessDate={businessDate} />
      <ScrollArea refreshControl={<SyncRefreshControl />} contentStyle={styles.content}>
        <WeekLegend rows={rows} />
        {CLEANING_FREQUENCIES.map(renderFrequency)}
      </ScrollArea>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.sm, paddingBottom: SPACING.lg },
  headings: { paddingHorizontal: SPACING.sm, borderBottomWidth: 1 },
  row: { flexDirection: 'row', paddingRight: SPACING.xs },
  nameColumn: {
    flex: 3.6,
    justifyContent: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  dayColumn: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
});

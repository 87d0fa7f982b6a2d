import { addDays, getCleaningWeekGrid, getWeekStartDate } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '@/components/buttons/IconAction';
import { AppText } from '@/components/common/AppText';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { LoadingBoundary } from '@/components/feedback/LoadingBoundary';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/constants/sizes';
import { useBusinessDate, useNow } from '@/hooks/store/useClock';
import { useLoadedPeriod } from '@/hooks/store/useLoadedPeriod';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useFormatters } from '@/hooks/useFormatters';
import { useEarliestDate } from '@/screens/cleaning/useEarliestDate';
import { WeekGrid } from '@/screens/cleaning/WeekGrid';

// The oldest week can start before the archive or before Setup.
function clearCellsBefore({ task, cells }, earliestDate) {
  return {
    task,
    cells: cells.map((cell) =>
      cell.date < earliestDate ? { ...cell, state: 'not_due', staffIds: [] } : cell,
    ),
  };
}

export function CleaningWeekScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const recordSet = useRecordSet();
  const now = useNow();
  const businessDate = useBusinessDate();
  const earliestDate = useEarliestDate();
  const [fromDate, setFromDate] = useState(getWeekStartDate(businessDate));
  const toDate = addDays(fromDate, 6);
  const loader = useLoadedPeriod({ fromDate, toDate });
  const { dates, rows } = getCleaningWeekGrid(recordSet, { date: fromDate, now });

  return (
    <Screen title={t('cleaning.week.title')} isScrollable={false}>
      <View style={styles.pager}>
        <IconAction
          icon="chevron-left"
          color="primary"
          label={t('cleaning.week.previous')}
          isDisabled={fromDate <= earliestDate}
          onPress={() => setFromDate(addDays(fromDate, -7))}
        />
        <AppText
          role="heading"
          aria-live="polite"
          variant="subtitle"
          align="center"
          style={styles.period}
        >
          {`${formatDate(fromDate, 'short')} – ${formatDate(toDate)}`}
        </AppText>
        <IconAction
          icon="chevron-right"
          color="primary"
          label={t('cleaning.week.next')}
          isDisabled={toDate >= businessDate}
          onPress={() => setFromDate(addDays(fromDate, 7))}
        />
      </View>
      <LoadingBoundary loader={loader}>
        {rows.length > 0 ? (
          <WeekGrid dates={dates} rows={rows.map((row) => clearCellsBefore(row, earliestDate))} />
        ) : (
          <EmptyListPlaceholder
            icon="calendar-week-outline"
            title={t('cleaning.week.emptyTitle')}
            message={t('cleaning.week.emptyMessage')}
          />
        )}
      </LoadingBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  period: { flex: 1 },
});

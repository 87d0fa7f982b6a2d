import { addDays, getCleaningWeekGrid, getWeekStartDate, WEEKDAYS } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { WeekPager } from '@/components/diary/WeekPager';
import { LoadingBoundary } from '@/components/feedback/LoadingBoundary';
import { Screen } from '@/components/layout/Screen';
import { useBusinessDate, useNow } from '@/hooks/store/useClock';
import { useEarliestDate } from '@/hooks/store/useEarliestDate';
import { useLoadedPeriod } from '@/hooks/store/useLoadedPeriod';
import { useRecordSet } from '@/hooks/store/useRecords';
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
  const recordSet = useRecordSet();
  const now = useNow();
  const businessDate = useBusinessDate();
  const earliestDate = useEarliestDate();
  const [fromDate, setFromDate] = useState(getWeekStartDate(businessDate));
  const loader = useLoadedPeriod({ fromDate, toDate: addDays(fromDate, WEEKDAYS.length - 1) });
  const { dates, rows } = getCleaningWeekGrid(recordSet, { date: fromDate, now });

  return (
    <Screen title={t('cleaning.week.title')} isScrollable={false}>
      <WeekPager
        fromDate={fromDate}
        minimumDate={earliestDate}
        maximumDate={businessDate}
        onMove={(dayCount) => setFromDate(addDays(fromDate, dayCount))}
      />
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

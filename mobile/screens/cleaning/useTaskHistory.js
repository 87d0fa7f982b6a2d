import { addDays, getCleaningTaskHistory } from '@apronlog/domain';
import { useMemo, useState } from 'react';
import { useBusinessDate, useNow } from '@/hooks/store/useClock';
import { useEarliestDate } from '@/hooks/store/useEarliestDate';
import { useLoadedPeriod } from '@/hooks/store/useLoadedPeriod';
import { useRecordSet } from '@/hooks/store/useRecords';

const PAGE_DAY_COUNTS = { daily: 28, weekly: 56, deep: 92 };

/** Returns `{ entries, fromDate, loader, hasEarlierPage, loadEarlierPage }`. */
export function useTaskHistory(task) {
  const recordSet = useRecordSet();
  const now = useNow();
  const toDate = useBusinessDate();
  const earliestDate = useEarliestDate();
  const [pageCount, setPageCount] = useState(1);

  function getStartDate(count) {
    const date = addDays(toDate, -count * PAGE_DAY_COUNTS[task.frequency]);
    return date > earliestDate ? date : earliestDate;
  }

  const loader = useLoadedPeriod({ fromDate: getStartDate(pageCount), toDate });
  // A day that is not loaded yet would be listed as missed.
  const fromDate = getStartDate(loader.isLoaded ? pageCount : pageCount - 1);
  const entries = useMemo(
    () => getCleaningTaskHistory(recordSet, task, { fromDate, toDate, now }),
    [recordSet, task, fromDate, toDate, now],
  );

  return {
    entries,
    fromDate,
    loader,
    hasEarlierPage: fromDate > earliestDate,
    loadEarlierPage: () => setPageCount(pageCount + 1),
  };
}

import {
  getArchiveRecords,
  getArchiveStartDate,
  listDates,
  splitIntoChunks,
} from '@apronlog/domain';
import { useCallback, useMemo, useState } from 'react';
import { useBusinessDate, useNow } from '@/hooks/store/useClock';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useAppServices, useKitchenServices } from '@/hooks/store/useServices';
import { useLoader } from '@/hooks/useLoader';

const BATCH_DAY_COUNT = 7;
const PAGE_RECORD_COUNT = 50;

/**
 * Pages back from `toDate`. Returns the non-empty `days` (`{ date, records }`), newest first. A page
 * continues past empty days until it is full. Remount the caller when the filter changes.
 */
export function useArchiveDays({ toDate, recordType }) {
  const { clockStore } = useAppServices();
  const { recordStore } = useKitchenServices();
  const recordSet = useRecordSet();
  const now = useNow();
  const startDate = getArchiveStartDate(useBusinessDate());
  const dates = useMemo(() => listDates(startDate, toDate).reverse(), [startDate, toDate]);
  const [requestedRecordCount, setRequestedRecordCount] = useState(PAGE_RECORD_COUNT);
  const [loadedDayCount, setLoadedDayCount] = useState(0);

  const loader = useLoader(
    useCallback(async () => {
      const filter = { recordType, now: clockStore.getState().now };
      let recordCount = 0;
      for (const batchDates of splitIntoChunks(dates, BATCH_DAY_COUNT)) {
        await recordStore.loadDays(batchDates);
        const dayCount = dates.indexOf(batchDates.at(-1)) + 1;
        setLoadedDayCount((currentCount) => Math.max(currentCount, dayCount));
        recordCount += batchDates.flatMap((date) =>
          getArchiveRecords(recordStore.getState().recordSet, date, filter),
        ).length;
        if (recordCount >= requestedRecordCount) break;
      }
    }, [clockStore, recordStore, dates, recordType, requestedRecordCount]),
  );

  const days = useMemo(
    () =>
      dates
        .slice(0, loadedDayCount)
        .map((date) => ({ date, records: getArchiveRecords(recordSet, date, { recordType, now }) }))
        .filter(({ records }) => records.length > 0),
    [dates, loadedDayCount, recordSet, recordType, now],
  );
  const isComplete = loadedDayCount >= dates.length;

  function loadNextPage() {
    if (isComplete || !loader.isLoaded) return;
    setRequestedRecordCount(days.flatMap(({ records }) => records).length + PAGE_RECORD_COUNT);
  }

  return { days, startDate, isComplete, loader, loadNextPage };
}

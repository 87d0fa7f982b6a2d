import { useCallback } from 'react';
import { useKitchenServices } from '@/hooks/store/useServices';
import { useLoader } from '@/hooks/useLoader';

/**
 * Loads the period into the record set, with each item's last record before it. Only the last 35
 * days are in memory otherwise. Pass the result to `LoadingBoundary`.
 */
export function useLoadedPeriod({ fromDate, toDate }) {
  const { recordStore } = useKitchenServices();
  return useLoader(
    useCallback(
      () => recordStore.loadPeriod({ fromDate, toDate }),
      [recordStore, fromDate, toDate],
    ),
  );
}

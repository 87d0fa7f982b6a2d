import { getCleaningTaskStatuses } from '@apronlog/domain';
import { useMemo } from 'react';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useRecordSet } from '@/hooks/store/useRecords';

/** Returns today's `getCleaningTaskStatuses`. */
export function useTaskStatuses() {
  const recordSet = useRecordSet();
  const businessDate = useBusinessDate();
  return useMemo(() => getCleaningTaskStatuses(recordSet, businessDate), [recordSet, businessDate]);
}

/** Undefined for an archived task. */
export function useTaskStatus(taskId) {
  return useTaskStatuses().find(({ task }) => task.id === taskId);
}

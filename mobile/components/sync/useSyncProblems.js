import { getConflictingRecords, getDuplicatePinGroups } from '@apronlog/domain';
import { useMemo } from 'react';
import { useRecordSet } from '@/hooks/store/useRecords';

/** Returns what two offline devices can leave for a manager to resolve. */
export function useSyncProblems() {
  const recordSet = useRecordSet();
  return useMemo(
    () => ({
      conflictingRecords: getConflictingRecords(recordSet),
      duplicatePinGroups: getDuplicatePinGroups(recordSet),
    }),
    [recordSet],
  );
}

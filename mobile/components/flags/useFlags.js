import { findRecord, getFlag, getOpenFlags } from '@apronlog/domain';
import { useMemo } from 'react';
import { useNow } from '@/hooks/store/useClock';
import { useRecordSet } from '@/hooks/store/useRecords';

/** Returns the flag of the record at `reference`, or null when it has none or is not loaded. */
export function useFlag(reference) {
  const recordSet = useRecordSet();
  const now = useNow();
  const record = findRecord(recordSet, reference);
  return record ? getFlag(recordSet, record, now) : null;
}

/** Lists the open flags, oldest first. */
export function useOpenFlags() {
  const recordSet = useRecordSet();
  const now = useNow();
  return useMemo(() => getOpenFlags(recordSet, now), [recordSet, now]);
}

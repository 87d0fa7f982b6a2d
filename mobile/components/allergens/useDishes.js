import { getDishes } from '@apronlog/domain';
import { useMemo } from 'react';
import { useRecordSet } from '@/hooks/store/useRecords';

/** Memoized, so that typing a search does not sort the dishes again. */
export function useDishes() {
  const recordSet = useRecordSet();
  return useMemo(() => getDishes(recordSet), [recordSet]);
}

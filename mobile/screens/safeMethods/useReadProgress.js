import { getReadProgress } from '@apronlog/domain';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useActiveStaff } from '@/hooks/store/useStaff';

/** Returns the active staff member's `getReadProgress`, plus the `readStates` of all sections. */
export function useReadProgress() {
  const progress = getReadProgress(useRecordSet(), useActiveStaff().id);
  return { ...progress, readStates: progress.sections.flatMap(({ methods }) => methods) };
}

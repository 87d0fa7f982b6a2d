import { getActiveStaff } from '@apronlog/domain';
import { useRecordSet } from '@/hooks/store/useRecords';

/** Returns the staff whose names and PINs `staffId` may not share. */
export function useOtherActiveStaff(staffId) {
  return getActiveStaff(useRecordSet()).filter(({ id }) => id !== staffId);
}

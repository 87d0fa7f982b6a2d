import { getAllRecords, getStaffInitials } from '@apronlog/domain';
import { useMemo } from 'react';
import { useKitchen, useRecordSelector } from '@/hooks/store/useRecords';

/** Returns `getInitials(staffId)`. It uses the kitchen's language, so everyone sees the same grid. */
export function useStaffInitials() {
  const { locale } = useKitchen();
  const staffMembers = useRecordSelector((recordSet) => getAllRecords(recordSet, 'staff'));
  const initialsById = useMemo(
    () => getStaffInitials(staffMembers, locale),
    [staffMembers, locale],
  );
  return (staffId) => initialsById.get(staffId) ?? '?';
}

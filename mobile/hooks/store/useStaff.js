import { getAllRecords } from '@apronlog/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { usePlan } from '@/hooks/store/usePlan';
import { useRecord, useRecordSelector } from '@/hooks/store/useRecords';
import { useKitchenServices } from '@/hooks/store/useServices';

export function useLockState(selector) {
  return useStore(useKitchenServices().lockStore, selector);
}

/** Returns the staff record of whoever last unlocked the app. */
export function useActiveStaff() {
  return useRecord(
    'staff',
    useLockState((state) => state.activeStaffId),
  );
}

export function useIsManager() {
  return useActiveStaff()?.role === 'manager';
}

/** True when configuration controls are shown: to a manager, on a plan that is not read-only. */
export function useCanConfigure() {
  const { features } = usePlan();
  return useIsManager() && features.canWrite;
}

/** Returns `getStaffName(staffId)`, which also knows deactivated staff. */
export function useStaffNames() {
  const { t } = useTranslation();
  const staffMembers = useRecordSelector((recordSet) => getAllRecords(recordSet, 'staff'));
  return useCallback(
    (staffId) => staffMembers.find(({ id }) => id === staffId)?.name ?? t('common.unknownPerson'),
    [staffMembers, t],
  );
}

import { getActiveStaff } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { usePlan } from '@/hooks/store/usePlan';
import { useRecordSelector } from '@/hooks/store/useRecords';

/** Returns `action`, or a function that opens Plans if the plan allows no more active staff. */
export function useStaffLimit(action) {
  const navigation = useNavigation();
  const { maxStaffCount } = usePlan().features;
  const activeCount = useRecordSelector((recordSet) => getActiveStaff(recordSet).length);
  if (activeCount < maxStaffCount) return action;
  return () => navigation.navigate('Plans', { feature: 'staff' });
}

import { useNavigation } from '@react-navigation/native';
import { Notice } from '@/components/common/Notice';
import { usePlanStatus } from '@/components/plans/usePlanStatus';
import { useIsManager } from '@/hooks/store/useStaff';

/** Warns a manager in the trial's last days, and everyone once the plan is read-only. */
export function PlanNotice() {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const status = usePlanStatus();

  const isVisible = status.tone === 'error' || (status.tone === 'warning' && isManager);
  if (!isVisible) return null;
  return <Notice {...status} onPress={isManager ? () => navigation.navigate('Plans') : null} />;
}

import { useNavigation } from '@react-navigation/native';
import { useTaskStatuses } from '@/hooks/store/useTaskStatuses';

/** Returns a function that opens the Cleaning tab on the list with the most urgent task. */
export function useOpenCleaning() {
  const navigation = useNavigation();
  const statuses = useTaskStatuses();
  const urgentStatus =
    statuses.find(({ status }) => status === 'overdue') ??
    statuses.find(({ status }) => status === 'due');
  return () => navigation.navigate('Cleaning', { frequency: urgentStatus?.task.frequency });
}

import { StaffDetailScreen } from '@/screens/staff/StaffDetailScreen';
import { StaffFormScreen } from '@/screens/staff/StaffFormScreen';
import { StaffScreen } from '@/screens/staff/StaffScreen';
import { TrainingFormScreen } from '@/screens/staff/TrainingFormScreen';

export const STAFF_SCREENS = {
  Staff: StaffScreen,
  StaffDetail: StaffDetailScreen,
  StaffForm: StaffFormScreen,
  TrainingForm: TrainingFormScreen,
};

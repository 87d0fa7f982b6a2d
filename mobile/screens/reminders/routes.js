import { CleaningScreen } from '@/screens/cleaning/CleaningScreen';
import { CheckScheduleScreen } from '@/screens/reminders/CheckScheduleScreen';
import { ReminderFormScreen } from '@/screens/reminders/ReminderFormScreen';
import { RemindersScreen } from '@/screens/reminders/RemindersScreen';

export const REMINDERS_SCREENS = {
  Reminders: RemindersScreen,
  CheckSchedule: CheckScheduleScreen,
  ReminderForm: ReminderFormScreen,
  // A notification pushes this route, because returning to the Cleaning tab would close open forms.
  DueCleaning: CleaningScreen,
};

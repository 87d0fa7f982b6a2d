import { CleaningTaskFormScreen } from '@/screens/cleaning/CleaningTaskFormScreen';
import { CleaningTaskScreen } from '@/screens/cleaning/CleaningTaskScreen';
import { CleaningTasksScreen } from '@/screens/cleaning/CleaningTasksScreen';
import { CleaningWeekScreen } from '@/screens/cleaning/CleaningWeekScreen';

export const CLEANING_SCREENS = {
  CleaningTask: CleaningTaskScreen,
  CleaningTaskForm: CleaningTaskFormScreen,
  CleaningTasks: CleaningTasksScreen,
  CleaningWeek: CleaningWeekScreen,
};

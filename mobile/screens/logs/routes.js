import { CoolingFinishScreen } from '@/screens/logs/CoolingFinishScreen';
import { LogEntriesScreen } from '@/screens/logs/LogEntriesScreen';
import { LogEntryFormScreen } from '@/screens/logs/LogEntryFormScreen';
import { OtherLogsScreen } from '@/screens/logs/OtherLogsScreen';

export const LOGS_SCREENS = {
  OtherLogs: OtherLogsScreen,
  LogEntries: LogEntriesScreen,
  LogEntryForm: LogEntryFormScreen,
  CoolingFinish: CoolingFinishScreen,
};

import { RecordChangeScreen } from '@/screens/records/RecordChangeScreen';
import { RecordDetailScreen } from '@/screens/records/RecordDetailScreen';

export const RECORDS_SCREENS = {
  RecordDetail: RecordDetailScreen,
  RecordChange: RecordChangeScreen,
};

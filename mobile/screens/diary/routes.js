import { DiaryEntryFormScreen } from '@/screens/diary/DiaryEntryFormScreen';

export const DIARY_SCREENS = { DiaryEntryForm: DiaryEntryFormScreen };

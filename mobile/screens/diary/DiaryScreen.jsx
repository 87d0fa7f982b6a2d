import { Screen } from '@/components/layout/Screen';

export function DiaryScreen() {
  return <Screen title="Diary" />;
}

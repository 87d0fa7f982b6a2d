import { Screen } from '@/components/layout/Screen';

export function CleaningScreen() {
  return <Screen title="Cleaning" />;
}

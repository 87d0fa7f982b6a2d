import { Screen } from '@/components/layout/Screen';

export function SetupScreen() {
  return <Screen title="Setup" />;
}

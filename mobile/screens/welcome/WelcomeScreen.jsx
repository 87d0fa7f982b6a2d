import { Screen } from '@/components/layout/Screen';

export function WelcomeScreen() {
  return <Screen title="Welcome" />;
}

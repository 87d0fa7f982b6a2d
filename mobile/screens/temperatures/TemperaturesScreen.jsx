import { Screen } from '@/components/layout/Screen';

export function TemperaturesScreen() {
  return <Screen title="Temperatures" />;
}

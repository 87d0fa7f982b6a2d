import { OpenFlagsNotice } from '@/components/flags/OpenFlagsNotice';
import { Screen } from '@/components/layout/Screen';

export function HomeScreen() {
  return (
    <Screen title="Home">
      <OpenFlagsNotice />
    </Screen>
  );
}

import { Screen } from '@/components/layout/Screen';

export function InspectionScreen() {
  return <Screen title="Inspection" />;
}

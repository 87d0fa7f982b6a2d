import { useAppServices, usePreference } from '@/hooks/store/useServices';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/** Returns `[pairedProbe, savePairedProbe]`: this device's `{ id, name }`, or null. */
export function usePairedProbe() {
  const { preferenceStore } = useAppServices();
  const [savePairedProbe] = useAsyncAction((pairedProbe) =>
    preferenceStore.updatePreferences({ pairedProbe }),
  );
  return [usePreference('pairedProbe'), savePairedProbe];
}

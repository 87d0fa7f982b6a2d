import { useState } from 'react';
import { SignInLinkHandler } from '@/components/account/SignInLinkHandler';
import { LoadingBoundary } from '@/components/feedback/LoadingBoundary';
import { KitchenServicesContext } from '@/contexts/ServicesContext';
import { useRecord } from '@/hooks/store/useRecords';
import { useAppServices, useOwnerUserId } from '@/hooks/store/useServices';
import { useLockState } from '@/hooks/store/useStaff';
import { useSyncState } from '@/hooks/store/useSync';
import { useKitchenLifecycle } from '@/hooks/useKitchenLifecycle';
import { useLoader } from '@/hooks/useLoader';
import { ScreenStack } from '@/navigation/ScreenStack';
import { StaffRoot } from '@/navigation/StaffRoot';
import { INSPECTION_SCREENS } from '@/screens/inspection/routes';
import { SETUP_SCREENS } from '@/screens/setup/routes';
import { FirstPullScreen } from '@/screens/sync/FirstPullScreen';
import { createKitchenServices } from '@/stores/kitchenServices';

const FIRST_PULL_SCREENS = { FirstPull: FirstPullScreen };

function LoadedKitchen() {
  useKitchenLifecycle();
  const isFirstPullComplete = useSyncState((state) => state.isFirstPullComplete);
  // Setup writes the owner's staff record last.
  const isSetupComplete = Boolean(useRecord('staff', useOwnerUserId()));
  const isInspecting = useLockState((state) => state.isInspecting);

  if (!isFirstPullComplete) {
    return (
      <ScreenStack key="firstPull" screens={FIRST_PULL_SCREENS}>
        <SignInLinkHandler />
      </ScreenStack>
    );
  }
  if (!isSetupComplete) {
    return (
      <ScreenStack key="setup" screens={SETUP_SCREENS}>
        <SignInLinkHandler />
      </ScreenStack>
    );
  }
  // No other screen is mounted, so back, a swipe, a link or a notification has nowhere to go.
  if (isInspecting) return <ScreenStack key="inspection" screens={INSPECTION_SCREENS} />;
  return <StaffRoot />;
}

/** Opens one kitchen's stores, then shows the first pull, Setup, Inspection Mode or the app. */
export function KitchenRoot({ kitchenId }) {
  const appServices = useAppServices();
  const [services] = useState(() => createKitchenServices(appServices, kitchenId));
  const loader = useLoader(services.loadKitchen);

  return (
    <KitchenServicesContext value={services}>
      <LoadingBoundary loader={loader}>
        <LoadedKitchen />
      </LoadingBoundary>
    </KitchenServicesContext>
  );
}

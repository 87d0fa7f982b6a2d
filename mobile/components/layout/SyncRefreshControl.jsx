import { RefreshControl } from 'react-native';
import { useKitchenServices } from '@/hooks/store/useServices';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useColors } from '@/hooks/useColors';

/** Pull to sync. On Android the scroll view passes its own `style` and `children` as props. */
export function SyncRefreshControl(props) {
  const { primary } = useColors();
  const { syncStore } = useKitchenServices();
  const [syncNow, isSyncing] = useAsyncAction(syncStore.syncNow);
  return (
    <RefreshControl
      {...props}
      refreshing={isSyncing}
      onRefresh={syncNow}
      tintColor={primary}
      colors={[primary]}
    />
  );
}

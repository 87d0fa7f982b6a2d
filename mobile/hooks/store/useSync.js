import { useStore } from 'zustand';
import { useKitchenServices } from '@/hooks/store/useServices';

/** Selects from the stored sync state: `entitlement`, `serverTime`, `syncedAt` and the rest. */
export function useSyncState(selector) {
  return useStore(useKitchenServices().recordStore, (state) => selector(state.syncState));
}

/** Selects from the status of the running sync: `isSyncing`, `error`, `pulledWriteCount`. */
export function useSyncStatus(selector) {
  return useStore(useKitchenServices().syncStore, selector);
}

/** Returns the writes and files that the server does not have, failed ones included. */
export function useUnsyncedItems() {
  const { recordStore, uploadStore } = useKitchenServices();
  const pendingWrites = useStore(recordStore, (state) => state.pendingWrites);
  const pendingUploads = useStore(uploadStore, (state) => state.pendingUploads);
  const items = [...pendingWrites, ...pendingUploads];
  return {
    pendingWrites,
    pendingUploads,
    unsyncedCount: items.length,
    failedCount: items.filter(({ error }) => error).length,
  };
}

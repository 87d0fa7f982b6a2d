import { MINUTE_MS } from '@apronlog/domain';
import { useEffect } from 'react';
import { useAppServices, useKitchenServices } from '@/hooks/store/useServices';
import { useForeground } from '@/hooks/useForeground';

/** Runs sync, the clock and the idle lock for as long as the kitchen is open. */
export function useKitchenLifecycle() {
  const { adapters, clockStore } = useAppServices();
  const { syncStore, lockStore } = useKitchenServices();

  useEffect(() => {
    syncStore.startSync();
    const unsubscribe = adapters.network.subscribeToReconnect(syncStore.syncNow);
    return () => {
      unsubscribe();
      syncStore.stopSync();
    };
  }, [adapters, syncStore]);

  useEffect(() => {
    let timerId;
    function handleMinuteStart() {
      clockStore.updateClock();
      lockStore.lockIfIdle();
      timerId = setTimeout(handleMinuteStart, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    handleMinuteStart();
    return () => clearTimeout(timerId);
  }, [clockStore, lockStore]);

  // Timers pause in the background.
  useForeground(() => {
    clockStore.updateClock();
    lockStore.lockIfIdle();
    syncStore.syncNow();
  });
}

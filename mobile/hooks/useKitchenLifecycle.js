import { MINUTE_MS } from '@apronlog/domain';
import { useEffect } from 'react';
import { useAppServices, useKitchenServices } from '@/hooks/store/useServices';
import { useForeground } from '@/hooks/useForeground';
import { useNotificationSchedule } from '@/notifications/useNotificationSchedule';
import { useNotificationTapListener } from '@/notifications/useNotificationTaps';

/** Runs sync, the clock, the idle lock and notifications for as long as the kitchen is open. */
export function useKitchenLifecycle() {
  const { adapters, clockStore } = useAppServices();
  const { syncStore, lockStore } = useKitchenServices();

  useNotificationSchedule();
  useNotificationTapListener();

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

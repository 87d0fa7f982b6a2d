import { isEqualJson } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAdapters, useAppServices, useKitchenServices } from '@/hooks/store/useServices';
import { useLockState } from '@/hooks/store/useStaff';

function getTapRoute({ type, reference }) {
  if (type === 'recheck') return { name: 'FlagDetail', params: reference };
  if (type === 'temperature') return { name: 'TemperaturePass', params: {} };
  if (type === 'cleaning') return { name: 'DueCleaning', params: {} };
  return { name: 'Checks', params: { phase: type } };
}

/** Keeps a tapped notification for whoever unlocks the app. A tap in Inspection Mode is ignored. */
export function useNotificationTapListener() {
  const { notifier } = useAdapters();
  const { lockStore } = useKitchenServices();
  const { setPendingTap } = useAppServices().notificationStore;

  useEffect(() => {
    const unsubscribe = notifier.subscribeToTaps((tap) => {
      // The tap can arrive before the foreground event that locks an idle app.
      lockStore.lockIfIdle();
      if (!lockStore.getState().isInspecting) setPendingTap(tap);
    });
    return () => {
      unsubscribe();
      setPendingTap(null);
    };
  }, [lockStore, notifier, setPendingTap]);
}

/** Pushes the screen of the kept tap once the app is unlocked, so that no open form is lost. */
export function useNotificationTapNavigation() {
  const navigation = useNavigation();
  const { notificationStore } = useAppServices();
  const pendingTap = useStore(notificationStore, (state) => state.pendingTap);
  const isLocked = useLockState((state) => state.isLocked);

  useEffect(() => {
    if (!pendingTap || isLocked) return;
    notificationStore.setPendingTap(null);
    const { name, params } = getTapRoute(pendingTap);
    const topRoute = navigation.getState().routes.at(-1);
    const isAlreadyOpen = topRoute.name === name && isEqualJson(topRoute.params ?? {}, params);
    if (!isAlreadyOpen) navigation.push(name, params);
  }, [isLocked, navigation, notificationStore, pendingTap]);
}

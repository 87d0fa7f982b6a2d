import { useEffect } from 'react';
import { useAppServices, useKitchenServices } from '@/hooks/store/useServices';
import { useStaffLanguage } from '@/hooks/useLanguageSetting';
import { createI18n } from '@/i18n/createI18n';
import { listNotificationRequests } from '@/notifications/notificationRequests';

/** Reconciles the device's pending notifications with the kitchen's records, whatever is on screen. */
export function useNotificationSchedule() {
  const { clockStore, notificationStore, preferenceStore, sessionStore } = useAppServices();
  const { kitchenId, recordStore } = useKitchenServices();
  const [language] = useStaffLanguage();

  useEffect(() => {
    const i18n = createI18n(language);
    notificationStore.setRequestSource((now) => {
      const { recordSet, syncState } = recordStore.getState();
      const { isFirstPullComplete, entitlement } = syncState;
      if (!isFirstPullComplete) return [];
      return listNotificationRequests(recordSet, { now, entitlement, i18n });
    });
  }, [language, notificationStore, recordStore]);

  useEffect(() => {
    // `clockStore` changes each minute and on foreground.
    const unsubscribers = [recordStore, clockStore, preferenceStore].map((store) =>
      store.subscribe(notificationStore.reconcileNotifications),
    );
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      // Android also unmounts the app when its activity closes, which must cancel nothing.
      if (sessionStore.getState().session?.kitchenId !== kitchenId) {
        notificationStore.setRequestSource(null);
      }
    };
  }, [clockStore, kitchenId, notificationStore, preferenceStore, recordStore, sessionStore]);
}

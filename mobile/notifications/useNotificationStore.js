import { useAppServices } from '@/hooks/store/useServices';
import { createNotificationStore } from '@/notifications/notificationStore';

// One store per app, not per kitchen: the run that follows a sign-out must finish before the first
// run of the next sign-in.
const storesByServices = new WeakMap();

function getNotificationStore(appServices) {
  if (!storesByServices.has(appServices)) {
    storesByServices.set(appServices, createNotificationStore(appServices));
  }
  return storesByServices.get(appServices);
}

export function useNotificationStore() {
  return getNotificationStore(useAppServices());
}

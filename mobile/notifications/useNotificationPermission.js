import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/hooks/useFeedback';
import { useAppServices } from '@/hooks/store/useServices';

/** Shows the system's permission prompt the first time that it mounts on a device. */
export function useNotificationPermission() {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const { notificationStore } = useAppServices();

  const requestPermission = useEffectEvent(() => {
    notificationStore.requestPermissionOnce(t('reminders.title')).catch(showError);
  });
  useEffect(() => requestPermission(), []);
}

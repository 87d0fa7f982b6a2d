import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { ActionButton } from '@/components/buttons/ActionButton';
import { Notice } from '@/components/common/Notice';
import { RowGroup } from '@/components/rows/RowGroup';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { SPACING } from '@/constants/sizes';
import { useAppServices, usePreference } from '@/hooks/store/useServices';
import { useAsyncAction } from '@/hooks/useAsyncAction';

function ProblemNotice({ message, actionLabel, onAction }) {
  const { t } = useTranslation();
  const [runAction] = useAsyncAction(onAction);
  return (
    <Notice tone="warning" title={t('reminders.permission.title')} message={message}>
      <ActionButton label={actionLabel} onPress={runAction} style={styles.action} />
    </Notice>
  );
}

/** This device's notifications switch, and whatever stops its notifications from showing. */
export function NotificationSettings() {
  const { t } = useTranslation();
  const { adapters, notificationStore, preferenceStore } = useAppServices();
  const { permissionStatus, error } = useStore(notificationStore);
  const isEnabled = usePreference('areNotificationsEnabled');

  function requestPermission() {
    return notificationStore.requestPermission(t('reminders.title'));
  }

  const [setEnabled] = useAsyncAction(async (areNotificationsEnabled) => {
    await preferenceStore.updatePreferences({ areNotificationsEnabled });
    if (areNotificationsEnabled) await requestPermission();
  });

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={isEnabled ? 'bell-outline' : 'bell-off-outline'}
          title={t('reminders.device.title')}
          subtitle={isEnabled ? t('reminders.device.enabled') : t('reminders.device.disabled')}
          value={isEnabled}
          onChange={setEnabled}
        />
      </RowGroup>
      {isEnabled && permissionStatus === 'denied' && (
        <ProblemNotice
          message={t('reminders.permission.denied')}
          actionLabel={t('reminders.permission.openSettings')}
          onAction={adapters.links.openSystemSettings}
        />
      )}
      {isEnabled && permissionStatus === 'undetermined' && (
        <ProblemNotice
          message={t('reminders.permission.undetermined')}
          actionLabel={t('reminders.permission.allow')}
          onAction={requestPermission}
        />
      )}
      {isEnabled && error && (
        <ProblemNotice
          message={t('reminders.schedulingFailed')}
          actionLabel={t('common.tryAgain')}
          onAction={notificationStore.reconcileNotifications}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: SPACING.md },
});

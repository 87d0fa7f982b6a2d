import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '@/components/common/AppText';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Screen } from '@/components/layout/Screen';
import { usePlanStatus } from '@/components/plans/usePlanStatus';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useSyncSummary } from '@/components/sync/useSyncSummary';
import { useAppServices, useOwnerUserId } from '@/hooks/store/useServices';
import { useActiveStaff, useCanConfigure, useIsManager } from '@/hooks/store/useStaff';
import { PreferenceFields } from '@/screens/settings/PreferenceFields';
import { useSignOut } from '@/screens/settings/useSignOut';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const canConfigure = useCanConfigure();
  const isOwner = useActiveStaff()?.id === useOwnerUserId();
  const planStatus = usePlanStatus();
  const syncSummary = useSyncSummary();
  const requestSignOut = useSignOut();
  const isPermissionDenied = useStore(
    useAppServices().notificationStore,
    (state) => state.permissionStatus === 'denied',
  );

  function renderLink(routeName, rowProps) {
    return (
      <NavigationRow
        title={t(`settings.links.${routeName}`)}
        onPress={() => navigation.navigate(routeName)}
        {...rowProps}
      />
    );
  }

  function renderStatusLink(routeName, { icon, tone, title }) {
    return renderLink(routeName, { icon, tone, subtitle: title });
  }

  return (
    <Screen title={t('settings.title')}>
      <PreferenceFields />
      {canConfigure && (
        <>
          <SectionHeading title={t('settings.groups.kitchen')} />
          <RowGroup>
            {renderLink('KitchenSettings', { icon: 'store-outline' })}
            {renderLink('Equipment', { icon: 'fridge-outline' })}
            {renderLink('CheckSchedule', { icon: 'clock-outline' })}
          </RowGroup>
        </>
      )}
      <SectionHeading title={t('settings.groups.device')} />
      <RowGroup>
        {renderLink('Reminders', {
          icon: 'bell-outline',
          subtitle: isPermissionDenied && t('reminders.permission.denied'),
          subtitleColor: 'warning',
        })}
        {renderLink('Probe', { icon: 'bluetooth' })}
        {renderStatusLink('Sync', syncSummary)}
      </RowGroup>
      <SectionHeading title={t('settings.groups.account')} />
      <RowGroup>
        {renderStatusLink('Plans', planStatus)}
        {isOwner && renderLink('ChangePassword', { icon: 'key-outline' })}
        {isManager && (
          <NavigationRow icon="logout" title={t('common.signOut')} onPress={requestSignOut} />
        )}
        {isOwner &&
          renderLink('DeleteAccount', {
            icon: 'trash-can-outline',
            tone: 'error',
            titleColor: 'error',
          })}
      </RowGroup>
      <AppText variant="caption" color="secondaryText">
        {t('common.disclaimer')}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {t('settings.noEndorsement')}
      </AppText>
    </Screen>
  );
}

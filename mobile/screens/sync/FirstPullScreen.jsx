import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { LoadingIndicator } from '@/components/feedback/LoadingIndicator';
import { Screen } from '@/components/layout/Screen';
import { useKitchenServices } from '@/hooks/store/useServices';
import { useSyncStatus } from '@/hooks/store/useSync';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { getErrorMessage } from '@/i18n/errorMessages';

export function FirstPullScreen() {
  const { t } = useTranslation();
  const { syncStore, signOut } = useKitchenServices();
  const pulledWriteCount = useSyncStatus((state) => state.pulledWriteCount);
  const error = useSyncStatus((state) => (state.isSyncing ? null : state.error));
  const [runSignOut] = useAsyncAction(signOut);

  if (!error) {
    return (
      <Screen>
        <LoadingIndicator
          title={t('sync.firstPull.title')}
          message={
            pulledWriteCount > 0 && t('sync.firstPull.progress', { count: pulledWriteCount })
          }
        />
      </Screen>
    );
  }
  return (
    <Screen
      footer={<ActionButton variant="text" label={t('common.signOut')} onPress={runSignOut} />}
    >
      <EmptyListPlaceholder
        icon="cloud-off-outline"
        title={t('sync.firstPull.failed')}
        message={getErrorMessage(t, error)}
        action={{ label: t('common.tryAgain'), onPress: syncStore.syncNow }}
      />
    </Screen>
  );
}

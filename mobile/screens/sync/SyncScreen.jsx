import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { Notice } from '@/components/common/Notice';
import { ItemList } from '@/components/layout/ItemList';
import { Screen } from '@/components/layout/Screen';
import { ClockSkewNotice } from '@/components/sync/ClockSkewNotice';
import { useSyncProblems } from '@/components/sync/useSyncProblems';
import { useKitchenServices } from '@/hooks/store/useServices';
import { useIsManager } from '@/hooks/store/useStaff';
import { useSyncStatus, useUnsyncedItems } from '@/hooks/store/useSync';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { buildSyncListItems } from '@/screens/sync/syncListItems';
import { SyncListRow } from '@/screens/sync/SyncListRow';
import { SyncStatusCard } from '@/screens/sync/SyncStatusCard';

export function SyncScreen() {
  const { t } = useTranslation();
  const { syncStore, retryFailedItems } = useKitchenServices();
  const isManager = useIsManager();
  const isSyncing = useSyncStatus((state) => state.isSyncing);
  const { pendingWrites, pendingUploads, failedCount } = useUnsyncedItems();
  const problems = useSyncProblems();
  const [retryAllItems, isRetrying] = useAsyncAction(retryFailedItems);
  const canRetry = isManager && failedCount > 0;

  const items = useMemo(
    () => (isManager ? buildSyncListItems({ pendingWrites, pendingUploads, ...problems }) : []),
    [isManager, pendingWrites, pendingUploads, problems],
  );

  return (
    <Screen
      title={t('sync.title')}
      isScrollable={false}
      footer={
        <>
          {canRetry && (
            <ActionButton
              label={t('sync.retryAll')}
              isLoading={isRetrying}
              onPress={retryAllItems}
            />
          )}
          <ActionButton
            variant={canRetry ? 'outlined' : 'filled'}
            icon="sync"
            label={t('sync.syncNow')}
            isLoading={isSyncing}
            onPress={syncStore.syncNow}
          />
        </>
      }
    >
      <ItemList
        items={items}
        getItemType={(item) => item.type}
        renderItem={(item) => <SyncListRow item={item} />}
        header={
          <>
            <SyncStatusCard />
            <ClockSkewNotice />
            {!isManager && failedCount > 0 && (
              <Notice
                tone="error"
                icon="cloud-alert-outline"
                message={t('sync.status.tellManager')}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { ClockSkewNotice } from '@/components/sync/ClockSkewNotice';
import { useSyncProblems } from '@/components/sync/useSyncProblems';
import { useIsManager } from '@/hooks/store/useStaff';
import { useUnsyncedItems } from '@/hooks/store/useSync';

function ManagerNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { failedCount } = useUnsyncedItems();
  const { conflictingRecords, duplicatePinGroups } = useSyncProblems();
  const duplicatePinNames = duplicatePinGroups.flat().map(({ name }) => name);

  function openSync() {
    navigation.navigate('Sync');
  }

  return (
    <>
      {failedCount > 0 && (
        <Notice
          tone="error"
          icon="cloud-alert-outline"
          title={t('sync.notices.failed', { count: failedCount })}
          message={t('sync.notices.failedMessage')}
          onPress={openSync}
        />
      )}
      {conflictingRecords.length > 0 && (
        <Notice
          tone="warning"
          icon="call-split"
          title={t('sync.notices.conflicts', { count: conflictingRecords.length })}
          message={t('sync.notices.conflictsMessage')}
          onPress={openSync}
        />
      )}
      {duplicatePinNames.length > 0 && (
        <Notice
          tone="warning"
          icon="account-key-outline"
          title={t('sync.notices.sharedPins')}
          message={duplicatePinNames.join(', ')}
          onPress={openSync}
        />
      )}
    </>
  );
}

/** Warns everyone of clock skew, and managers of failed writes, conflicts and shared PINs. */
export function SyncNotices() {
  const isManager = useIsManager();
  return (
    <>
      <ClockSkewNotice />
      {isManager && <ManagerNotices />}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { useSyncSummary } from '@/components/sync/useSyncSummary';
import { useSyncState, useSyncStatus } from '@/hooks/store/useSync';
import { useFormatters } from '@/hooks/useFormatters';
import { getErrorMessage } from '@/i18n/errorMessages';

export function SyncStatusCard() {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const summary = useSyncSummary();
  const syncedAt = useSyncState((state) => state.syncedAt);
  const error = useSyncStatus((state) => state.error);

  return (
    <SurfaceCard>
      <NavigationRow
        {...summary}
        subtitle={t('sync.status.lastSync', { time: formatTimestamp(syncedAt) })}
        style={styles.summary}
      />
      {error && <AppText color="warning">{getErrorMessage(t, error)}</AppText>}
      <AppText variant="caption" color="secondaryText">
        {t('sync.status.kept')}
      </AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});

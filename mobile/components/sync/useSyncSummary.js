import { useTranslation } from 'react-i18next';
import { getSyncBadge } from '@/components/sync/syncBadges';
import { useSyncStatus, useUnsyncedItems } from '@/hooks/store/useSync';

/** Describes the state of sync as `{ tone, icon, title }`. */
export function useSyncSummary() {
  const { t } = useTranslation();
  const badge = getSyncBadge(t, useUnsyncedItems());
  const hasError = useSyncStatus((state) => Boolean(state.error));

  if (badge) return { tone: badge.tone, icon: badge.icon, title: badge.label };
  if (hasError) {
    return { tone: 'warning', icon: 'cloud-off-outline', title: t('sync.status.disconnected') };
  }
  return { tone: 'success', icon: 'cloud-check-outline', title: t('sync.status.synced') };
}

import { hasClockSkew } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { useSyncState } from '@/hooks/store/useSync';

export function ClockSkewNotice() {
  const { t } = useTranslation();
  if (!useSyncState(hasClockSkew)) return null;
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={t('sync.notices.clockTitle')}
      message={t('sync.notices.clockMessage')}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { usePlan } from '@/hooks/store/usePlan';

/** Explains disabled controls on an expired plan. Renders nothing on any other. */
export function ReadOnlyNotice() {
  const { t } = useTranslation();
  const { features } = usePlan();
  if (features.canWrite) return null;
  return <Notice tone="neutral" icon="lock-outline" message={t('common.readOnly')} />;
}

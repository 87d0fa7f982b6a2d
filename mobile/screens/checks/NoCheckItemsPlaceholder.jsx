import { useTranslation } from 'react-i18next';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { CHECK_PHASE_ICONS } from '@/constants/icons';
import { useCheckItemActions } from '@/screens/checks/useCheckItemActions';

export function NoCheckItemsPlaceholder({ phase }) {
  const { t } = useTranslation();
  const { addAction } = useCheckItemActions(phase);
  return (
    <EmptyListPlaceholder
      icon={CHECK_PHASE_ICONS[phase]}
      title={t('checks.empty.title')}
      message={t(addAction ? 'checks.empty.manager' : 'checks.empty.staff')}
      action={addAction}
    />
  );
}

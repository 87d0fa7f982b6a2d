import { useTranslation } from 'react-i18next';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';

export function NoTasksPlaceholder({ frequency, addAction }) {
  const { t } = useTranslation();
  return (
    <EmptyListPlaceholder
      icon="spray-bottle"
      title={t(`cleaning.empty.title.${frequency}`)}
      message={t(addAction ? `cleaning.empty.manager.${frequency}` : 'cleaning.empty.staff')}
      action={addAction}
    />
  );
}

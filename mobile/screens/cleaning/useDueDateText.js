import { isKitchenOpen } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { useRecordSelector } from '@/hooks/store/useRecords';
import { useFormatters } from '@/hooks/useFormatters';

/** Formats `dueDate`. A future one can fall on a closed day, from which it has not moved yet. */
export function useDueDateText(dueDate) {
  const { t } = useTranslation();
  const date = useFormatters().formatDay(dueDate);
  const isOpen = useRecordSelector((recordSet) => isKitchenOpen(recordSet, dueDate));
  return isOpen ? date : t('cleaning.dueWhenOpen', { date });
}

import { useTranslation } from 'react-i18next';
import { useRecordWriter } from '@/hooks/store/useRecords';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';

/** Returns `deleteRecord(record, { name, message? })`, which asks, archives and calls `onDeleted`. */
export function useDeleteRecord(onDeleted) {
  const { t } = useTranslation();
  const recordWriter = useRecordWriter();
  const { requestConfirmation, showMessage } = useFeedback();

  const [deleteRecord] = useAsyncAction(async (record, { name, message }) => {
    const isConfirmed = await requestConfirmation({
      title: t('common.deleteTitle', { name }),
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await recordWriter.updateRecord(record, { archived: true });
    showMessage(t('common.deleted', { name }));
    onDeleted?.();
  });
  return deleteRecord;
}

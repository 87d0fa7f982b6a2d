import { findRecord, getRecordReference } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { useVoidRecord } from '@/components/records/useVoidRecord';
import { useAdapters, useKitchenServices } from '@/hooks/store/useServices';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';

/**
 * `completeTask(fields?)` saves a completion and offers Undo; call it inside `useAsyncAction` or
 * `useForm`. `voidCompletion(completion)` may open `voidSheet`, which the caller renders.
 */
export function useTaskCompletion(task) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { showMessage } = useFeedback();
  const { recordStore, recordWriter } = useKitchenServices();
  const name = useFormatters().formatText(task, 'name');
  const { voidRecord, voidSheet } = useVoidRecord({
    onSaved: () => showMessage(t('cleaning.unticked', { name })),
  });

  // The completion may have been edited since the snackbar appeared; a stale parent would conflict.
  function voidCompletion(completion) {
    const record = findRecord(recordStore.getState().recordSet, getRecordReference(completion));
    return record.voided ? undefined : voidRecord(record);
  }

  async function completeTask(fields) {
    const completion = await recordWriter.createRecord('cleaningCompletions', {
      ...fields,
      taskId: task.id,
    });
    haptics.playFeedback('success');
    showMessage(t('cleaning.ticked', { name }), {
      label: t('common.undo'),
      onPress: () => voidCompletion(completion),
    });
  }

  return { completeTask, voidCompletion, voidSheet };
}

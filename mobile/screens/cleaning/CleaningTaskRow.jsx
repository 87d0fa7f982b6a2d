import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '@/components/buttons/IconAction';
import { CheckboxRow } from '@/components/rows/CheckboxRow';
import { usePlan } from '@/hooks/store/usePlan';
import { useStaffNames } from '@/hooks/store/useStaff';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import { useDueDateText } from '@/screens/cleaning/useDueDateText';
import { useTaskCompletion } from '@/screens/cleaning/useTaskCompletion';

/** Every prop is a primitive or a stored record, so completing one task renders only its row. */
export const CleaningTaskRow = memo(function CleaningTaskRow({
  task,
  status,
  dueDate,
  daysLate,
  lastCompletion,
  completionCount,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatText, formatTime } = useFormatters();
  const { showMessage } = useFeedback();
  const { features } = usePlan();
  const getStaffName = useStaffNames();
  const { completeTask, voidCompletion, voidSheet } = useTaskCompletion(task);
  const dueDateText = useDueDateText(dueDate);
  const title = formatText(task, 'name');

  function openTask() {
    navigation.navigate('CleaningTask', { taskId: task.id });
  }

  const [toggleTask] = useAsyncAction(async () => {
    if (completionCount === 0) await completeTask();
    else if (completionCount === 1) await voidCompletion(lastCompletion);
    else {
      showMessage(t('cleaning.chooseCompletion'));
      openTask();
    }
  });
  const handleChange = useDoubleTapGuard(toggleTask);

  function getSubtitle() {
    if (status === 'overdue') return t('cleaning.daysOverdue', { count: daysLate });
    if (status === 'upcoming') return dueDateText;
    if (!lastCompletion) return t('cleaning.neverDone');
    const name = getStaffName(lastCompletion.staffId);
    if (status === 'due') {
      return t('cleaning.lastDone', {
        date: formatDate(lastCompletion.businessDate, 'short'),
        name,
      });
    }
    const time = formatTime(lastCompletion.doneAt);
    return t('cleaning.doneAt', { count: completionCount, time, name });
  }

  return (
    <>
      <CheckboxRow
        title={title}
        subtitle={getSubtitle()}
        // A constant height keeps the rows below from moving between quick taps.
        subtitleLineCount={1}
        value={status === 'done'}
        onChange={handleChange}
        color={status === 'overdue' ? 'error' : undefined}
        isDisabled={!features.canWrite}
        trailing={
          <IconAction
            icon="chevron-right"
            color="secondaryText"
            label={t('cleaning.openTask', { name: title })}
            onPress={openTask}
          />
        }
      />
      {voidSheet}
    </>
  );
});

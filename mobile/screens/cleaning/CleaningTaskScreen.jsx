import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { SectionHeading } from '@/components/common/SectionHeading';
import { LoadingBoundary } from '@/components/feedback/LoadingBoundary';
import { ItemList } from '@/components/layout/ItemList';
import { Screen } from '@/components/layout/Screen';
import { usePlan } from '@/hooks/store/usePlan';
import { useRecord } from '@/hooks/store/useRecords';
import { useCanConfigure } from '@/hooks/store/useStaff';
import { useTaskStatus } from '@/hooks/store/useTaskStatuses';
import { useFormatters } from '@/hooks/useFormatters';
import { TaskActions } from '@/screens/cleaning/TaskActions';
import { TaskHistoryRow } from '@/screens/cleaning/TaskHistoryRow';
import { TaskOverview } from '@/screens/cleaning/TaskOverview';
import { useTaskHistory } from '@/screens/cleaning/useTaskHistory';

export function CleaningTaskScreen({ navigation, route }) {
  const { taskId } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { features } = usePlan();
  const canConfigure = useCanConfigure();
  const task = useRecord('cleaningTasks', taskId);
  const taskStatus = useTaskStatus(taskId);
  const history = useTaskHistory(task);
  const editAction = {
    icon: 'pencil-outline',
    label: t('cleaning.task.edit'),
    onPress: () => navigation.navigate('CleaningTaskForm', { taskId }),
  };

  return (
    <Screen
      title={t('cleaning.task.title')}
      isScrollable={false}
      headerActions={[canConfigure && taskStatus && editAction]}
      footer={features.canWrite && taskStatus && <TaskActions taskStatus={taskStatus} />}
    >
      <ItemList
        items={history.entries}
        renderItem={(entry) => <TaskHistoryRow entry={entry} />}
        header={
          <>
            <TaskOverview task={task} taskStatus={taskStatus} />
            <SectionHeading title={t('cleaning.history.title')} />
          </>
        }
        footer={
          <LoadingBoundary loader={history.loader}>
            {history.entries.length === 0 && (
              <AppText color="secondaryText">
                {t('cleaning.history.empty', { date: formatDate(history.fromDate) })}
              </AppText>
            )}
            {history.hasEarlierPage && (
              <ActionButton
                variant="outlined"
                label={t('cleaning.history.showEarlier')}
                onPress={history.loadEarlierPage}
              />
            )}
          </LoadingBoundary>
        }
      />
    </Screen>
  );
}

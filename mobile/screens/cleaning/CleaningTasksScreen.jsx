import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Screen } from '@/components/layout/Screen';
import { SortableRecordList } from '@/components/rows/SortableRecordList';
import { useRecords } from '@/hooks/store/useRecords';
import { useFormatters } from '@/hooks/useFormatters';
import { FrequencyTabs } from '@/screens/cleaning/FrequencyTabs';
import { NoTasksPlaceholder } from '@/screens/cleaning/NoTasksPlaceholder';
import { useAddTask } from '@/screens/cleaning/useAddTask';

export function CleaningTasksScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const [frequency, setFrequency] = useState(route.params?.frequency ?? 'daily');
  const tasks = useRecords('cleaningTasks').filter((task) => task.frequency === frequency);
  const { addAction, addSheet } = useAddTask(frequency);

  function getRowProps(task) {
    return {
      title: formatText(task, 'name'),
      subtitle: t('cleaning.interval', { count: task.intervalDays }),
      onPress: () => navigation.navigate('CleaningTaskForm', { taskId: task.id }),
    };
  }

  return (
    <Screen title={t('cleaning.manage.title')} addAction={tasks.length > 0 && addAction}>
      <FrequencyTabs value={frequency} onChange={setFrequency} />
      {tasks.length > 0 ? (
        <>
          <AppText variant="caption" color="secondaryText">
            {t('cleaning.manage.hint')}
          </AppText>
          <SortableRecordList records={tasks} getRowProps={getRowProps} />
        </>
      ) : (
        <NoTasksPlaceholder frequency={frequency} addAction={addAction} />
      )}
      {addSheet}
    </Screen>
  );
}

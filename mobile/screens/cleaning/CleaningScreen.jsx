import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ReadOnlyNotice } from '@/components/common/ReadOnlyNotice';
import { ClosedDayNotice } from '@/components/kitchen/ClosedDayNotice';
import { Screen } from '@/components/layout/Screen';
import { SyncRefreshControl } from '@/components/layout/SyncRefreshControl';
import { CONTROL_HEIGHT, SPACING } from '@/constants/sizes';
import { useCanConfigure } from '@/hooks/store/useStaff';
import { useTaskStatuses } from '@/hooks/store/useTaskStatuses';
import { CleaningTaskGroup } from '@/screens/cleaning/CleaningTaskGroup';
import { FrequencyTabs } from '@/screens/cleaning/FrequencyTabs';
import { NoTasksPlaceholder } from '@/screens/cleaning/NoTasksPlaceholder';
import { useAddTask } from '@/screens/cleaning/useAddTask';

const GROUPS = ['overdue', 'due', 'upcoming'];

/** The optional route param `frequency` selects the list. */
export function CleaningScreen({ navigation, route }) {
  const frequency = route.params?.frequency ?? 'daily';
  const { t } = useTranslation();
  const canConfigure = useCanConfigure();
  const allStatuses = useTaskStatuses();
  const statuses = allStatuses.filter(({ task }) => task.frequency === frequency);
  const hasTasks = statuses.length > 0;
  const { addAction, addSheet } = useAddTask(frequency);

  return (
    <Screen
      title={t('common.tabs.cleaning')}
      headerActions={[
        {
          icon: 'calendar-week-outline',
          label: t('cleaning.week.title'),
          onPress: () => navigation.navigate('CleaningWeek'),
        },
        canConfigure && {
          icon: 'pencil-outline',
          label: t('cleaning.manage.title'),
          onPress: () => navigation.navigate('CleaningTasks', { frequency }),
        },
      ]}
      addAction={hasTasks && addAction}
      refreshControl={<SyncRefreshControl />}
      contentStyle={hasTasks && styles.snackbarClearance}
    >
      <FrequencyTabs
        statuses={allStatuses}
        value={frequency}
        onChange={(value) => navigation.setParams({ frequency: value })}
      />
      <ReadOnlyNotice />
      {hasTasks ? (
        <ClosedDayNotice />
      ) : (
        <NoTasksPlaceholder frequency={frequency} addAction={addAction} />
      )}
      {GROUPS.map((group) => (
        <CleaningTaskGroup key={group} group={group} statuses={statuses} />
      ))}
      {addSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The last row must scroll clear of the snackbar's Undo button.
  snackbarClearance: { paddingBottom: CONTROL_HEIGHT + 2 * SPACING.xl },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { LabeledValue } from '@/components/common/LabeledValue';
import { Notice } from '@/components/common/Notice';
import { StatusBadge } from '@/components/common/StatusBadge';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { SafeMethodLink } from '@/components/safeMethods/SafeMethodLink';
import { SPACING } from '@/constants/sizes';
import { useFormatters } from '@/hooks/useFormatters';
import { useDueDateText } from '@/screens/cleaning/useDueDateText';

function getBadgeProps(t, { status = 'archived', daysLate = 0 } = {}) {
  return {
    done: { tone: 'success', icon: 'check', label: t('cleaning.task.doneToday') },
    overdue: { tone: 'error', label: t('cleaning.daysOverdue', { count: daysLate }) },
    due: { tone: 'primary', label: t('cleaning.groups.due') },
    upcoming: { label: t('cleaning.week.states.upcoming') },
    archived: { icon: 'trash-can-outline', label: t('cleaning.task.deleted') },
  }[status];
}

function TaskSchedule({ taskStatus: { task, status, dueDate } }) {
  const { t } = useTranslation();
  const dueDateText = useDueDateText(dueDate);
  return (
    <View style={styles.schedule}>
      <LabeledValue
        label={t(status === 'overdue' ? 'cleaning.task.wasDue' : 'cleaning.task.nextDue')}
        value={dueDateText}
      />
      <LabeledValue
        label={t('cleaning.task.repeats')}
        value={t('cleaning.interval', { count: task.intervalDays })}
      />
    </View>
  );
}

/** `taskStatus` is undefined for an archived `task`. */
export function TaskOverview({ task, taskStatus }) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const method = formatText(task, 'method');
  const precautions = formatText(task, 'precautions');

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="headline">
          {formatText(task, 'name')}
        </AppText>
        <StatusBadge {...getBadgeProps(t, taskStatus)} />
      </View>
      {taskStatus && <TaskSchedule taskStatus={taskStatus} />}
      {Boolean(method) && <LabeledValue label={t('cleaning.fields.method')} value={method} />}
      {Boolean(precautions) && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title={t('cleaning.fields.precautions')}
          message={precautions}
        />
      )}
      <SafeMethodLink safeMethodKey={task.safeMethodKey} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: { alignItems: 'flex-start', gap: SPACING.sm },
  schedule: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 2 * SPACING.xl,
    rowGap: SPACING.md,
  },
});

import { compareValues } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { SectionHeading } from '@/components/common/SectionHeading';
import { RowGroup } from '@/components/rows/RowGroup';
import { CleaningTaskRow } from '@/screens/cleaning/CleaningTaskRow';

/** Lists the `statuses` of `group`: upcoming tasks by due date, others in the manager's order. */
export function CleaningTaskGroup({ group, statuses }) {
  const { t } = useTranslation();
  const rows = statuses.filter((status) => status.group === group);
  if (rows.length === 0) return null;

  const isUpcoming = group === 'upcoming';
  if (isUpcoming) {
    rows.sort((first, second) => compareValues(first.initialDueDate, second.initialDueDate));
  }
  const doneCount = rows.filter(({ status }) => status === 'done').length;
  const isComplete = doneCount === rows.length;

  return (
    <>
      <SectionHeading
        title={t(`cleaning.groups.${group}`)}
        color={group === 'overdue' && !isComplete ? 'error' : undefined}
        trailing={
          !isUpcoming && (
            <AppText variant="caption" color={isComplete ? 'success' : 'secondaryText'}>
              {t('cleaning.progress', { doneCount, total: rows.length })}
            </AppText>
          )
        }
      />
      <RowGroup>
        {rows.map(({ task, status, dueDate, daysLate, lastCompletion, completions }) => (
          <CleaningTaskRow
            key={task.id}
            task={task}
            status={status}
            dueDate={dueDate}
            daysLate={daysLate}
            lastCompletion={lastCompletion}
            completionCount={completions.length}
          />
        ))}
      </RowGroup>
    </>
  );
}

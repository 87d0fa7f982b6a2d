import { CLEANING_FREQUENCIES } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { SegmentedTabs } from '@/components/inputs/SegmentedTabs';

/** Each tab counts its due and overdue `statuses`, in red when any is overdue. */
export function FrequencyTabs({ value, onChange, statuses = [] }) {
  const { t } = useTranslation();

  function countTasks(frequency, expectedStatus) {
    return statuses.filter(
      ({ task, status }) => task.frequency === frequency && status === expectedStatus,
    ).length;
  }

  const options = CLEANING_FREQUENCIES.map((frequency) => {
    const overdueCount = countTasks(frequency, 'overdue');
    return {
      value: frequency,
      label: t(`common.cleaningFrequencies.${frequency}`),
      count: overdueCount + countTasks(frequency, 'due'),
      countTone: overdueCount > 0 ? 'error' : 'primary',
    };
  });
  return <SegmentedTabs options={options} value={value} onChange={onChange} />;
}

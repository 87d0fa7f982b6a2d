import {
  countMinutesBetween,
  getCoolingDeadline,
  getCoolingInProgress,
  getRecordReference,
} from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { LOG_ENTRY_ICONS } from '@/constants/icons';
import { useNow } from '@/hooks/store/useClock';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useFormatters } from '@/hooks/useFormatters';

function CoolingNotice({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormatters();
  const remainingMinutes = countMinutesBetween(useNow(), getCoolingDeadline(entry.details));
  const isOverdue = remainingMinutes < 0;
  const duration = formatDuration(Math.max(1, Math.abs(remainingMinutes)));

  return (
    <Notice
      tone={isOverdue ? 'error' : 'primary'}
      icon={LOG_ENTRY_ICONS.cooling}
      title={t('logs.cooling.inProgress', { item: entry.details.item })}
      message={t(isOverdue ? 'logs.cooling.overdue' : 'logs.cooling.timeLeft', { duration })}
      onPress={() => navigation.navigate('CoolingFinish', getRecordReference(entry))}
    />
  );
}

/** One notice per cooling in progress, as siblings, so that the parent's gap spaces them. */
export function CoolingNotices() {
  return getCoolingInProgress(useRecordSet()).map((entry) => (
    <CoolingNotice key={entry.id} entry={entry} />
  ));
}

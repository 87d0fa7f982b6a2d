import { getRecordReference } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { RecordRow } from '@/components/rows/RecordRow';
import { getStaffName, joinParts, listRecordMarkers } from '@/i18n/records';

/** `entry` is an item of `getCleaningTaskHistory`. */
export function TaskHistoryRow({ entry: { type, date, completion, daysLate } }) {
  const navigation = useNavigation();
  const context = useDescriptionContext();
  const { t, formatters } = context;
  const title = formatters.formatDay(date);

  if (type === 'missed') {
    return (
      <RecordRow
        icon="close-circle"
        tone="error"
        title={title}
        description={t('cleaning.history.missed')}
      />
    );
  }
  const isVoided = type === 'voided';
  const name = getStaffName(completion.staffId, context);
  const lateBadge = !isVoided &&
    daysLate > 0 && { tone: 'warning', label: t('cleaning.history.daysLate', { count: daysLate }) };
  return (
    <RecordRow
      icon={isVoided ? 'cancel' : 'check-circle'}
      tone={isVoided ? 'neutral' : 'success'}
      title={title}
      time={formatters.formatTime(completion.doneAt)}
      description={joinParts(t('cleaning.history.doneBy', { name }), completion.note)}
      badges={[lateBadge, ...listRecordMarkers(completion, context)]}
      isVoided={isVoided}
      onPress={() => navigation.navigate('RecordDetail', getRecordReference(completion))}
    />
  );
}

import { getFlag, getKitchen, getLocalDateTime } from '@apronlog/domain';
import { getFlagBadge } from '@/components/flags/flagStates';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { useOpenRecord } from '@/components/records/useOpenRecord';
import { RecordRow } from '@/components/rows/RecordRow';
import { useNow } from '@/hooks/store/useClock';
import {
  appendStaffName,
  describeRecord,
  getRecordContent,
  listRecordMarkers,
} from '@/i18n/records';

/** Opens the record's detail screen, unless `onPress` is given. `onPress={null}` makes it inert. */
export function LogRecordRow({ record, showsDate = false, onPress }) {
  const openRecord = useOpenRecord('RecordDetail');
  const context = useDescriptionContext();
  const { formatTime, formatTimestamp } = context.formatters;
  const { title, summary, icon, tone } = describeRecord(getRecordContent(record), context);
  const flag = getFlag(context.recordSet, record, useNow());
  const { timestamp, originalVersion } = record.meta;
  // A correction or a late entry is listed under a day on which it was not made.
  const { date } = getLocalDateTime(timestamp, getKitchen(context.recordSet).timeZone);
  const isFromOtherDate = date !== (record.businessDate ?? date);

  return (
    <RecordRow
      icon={icon}
      tone={flag?.state === 'needs_action' ? 'error' : tone}
      title={title}
      time={showsDate || isFromOtherDate ? formatTimestamp(timestamp) : formatTime(timestamp)}
      description={appendStaffName(summary, originalVersion.staffId, context)}
      badges={[flag && getFlagBadge(context.t, flag), ...listRecordMarkers(record, context)]}
      isVoided={record.voided}
      onPress={onPress === undefined ? () => openRecord(record) : onPress}
    />
  );
}

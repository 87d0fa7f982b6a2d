import { getRecordReference } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { RecordRow } from '@/components/rows/RecordRow';
import {
  describeRecord,
  getRecordContent,
  getStaffName,
  joinParts,
  listRecordMarkers,
} from '@/i18n/records';

/** Opens the record's detail screen, unless `onPress` is given. `onPress={null}` makes it inert. */
export function LogRecordRow({ record, showsDate = false, onPress }) {
  const navigation = useNavigation();
  const context = useDescriptionContext();
  const { formatTime, formatTimestamp } = context.formatters;
  const { title, summary, icon, tone } = describeRecord(getRecordContent(record), context);
  const { timestamp, originalVersion } = record.meta;

  function openRecord() {
    navigation.push('RecordDetail', getRecordReference(record));
  }

  return (
    <RecordRow
      icon={icon}
      tone={tone}
      title={title}
      time={showsDate ? formatTimestamp(timestamp) : formatTime(timestamp)}
      description={joinParts(summary, getStaffName(originalVersion.staffId, context))}
      badges={listRecordMarkers(record, context)}
      isVoided={record.voided}
      onPress={onPress === undefined ? openRecord : onPress}
    />
  );
}

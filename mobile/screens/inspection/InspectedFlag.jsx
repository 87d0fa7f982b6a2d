import { getRelatedRecords } from '@apronlog/domain';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { StatusBadge } from '@/components/common/StatusBadge';
import { FLAG_STATE_STYLES } from '@/components/flags/flagStates';
import { FlagTimeline } from '@/components/flags/FlagTimeline';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { SPACING } from '@/constants/sizes';
import { describeFlag } from '@/i18n/flagDescriptions';
import { listRecordMarkers } from '@/i18n/records';
import { InspectedRecord } from '@/screens/inspection/InspectedRecord';

export function InspectedFlag({ flag }) {
  const context = useDescriptionContext();
  const { title, state } = describeFlag(flag, context);
  // The timeline does not say that a record was changed, voided or is not synced.
  const markedRecords = [flag.record, ...getRelatedRecords(context.recordSet, flag.record)].filter(
    (record) => listRecordMarkers(record, context).length > 0,
  );

  return (
    <View style={styles.flag}>
      <View style={styles.heading}>
        <AppText role="heading" variant="subtitle" style={styles.title}>
          {title}
        </AppText>
        <StatusBadge label={state} {...FLAG_STATE_STYLES[flag.state]} />
      </View>
      <FlagTimeline flag={flag} />
      {markedRecords.map((record) => (
        <InspectedRecord key={record.id} record={record} showsDate />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { gap: SPACING.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});

import { getBusinessDate, getKitchen } from '@apronlog/domain';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { StatusBadge } from '@/components/common/StatusBadge';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { ChipGroup } from '@/components/inputs/ChoiceField';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { SPACING } from '@/constants/sizes';
import {
  describeRecord,
  getRecordContent,
  getStaffName,
  joinParts,
  listRecordMarkers,
} from '@/i18n/records';

export function RecordSummaryCard({ record }) {
  const context = useDescriptionContext();
  const { t, formatters, recordSet } = context;
  const { title, icon, tone } = describeRecord(getRecordContent(record), context);
  const markers = listRecordMarkers(record, context);
  const { timestamp, originalVersion } = record.meta;
  const creationDate = getBusinessDate(timestamp, getKitchen(recordSet));
  const { businessDate = creationDate } = record;

  return (
    <SurfaceCard>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="title" style={record.voided && styles.voided}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {joinParts(
              getStaffName(originalVersion.staffId, context),
              formatters.formatTimestamp(timestamp),
            )}
          </AppText>
          {businessDate !== creationDate && (
            <AppText variant="caption" color="secondaryText">
              {t('records.detail.businessDate', { date: formatters.formatDate(businessDate) })}
            </AppText>
          )}
        </View>
      </View>
      {markers.length > 0 && (
        <ChipGroup>
          {markers.map(({ type, ...badge }) => (
            <StatusBadge key={type} {...badge} />
          ))}
        </ChipGroup>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  voided: { textDecorationLine: 'line-through' },
});

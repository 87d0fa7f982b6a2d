import { getBusinessDate } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SectionHeading } from '@/components/common/SectionHeading';
import { getFlagBadge } from '@/components/flags/flagStates';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { useOpenRecord } from '@/components/records/useOpenRecord';
import { RecordRow } from '@/components/rows/RecordRow';
import { RADIUS, SPACING } from '@/constants/sizes';
import { useKitchen } from '@/hooks/store/useRecords';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';
import {
  appendStaffName,
  describeRecord,
  getRecordContent,
  listRecordMarkers,
} from '@/i18n/records';

function MissedCheckRow({ time }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View accessible style={[styles.gap, { borderColor: colors.outline }]}>
      <Icon name="clock-remove-outline" size="sm" />
      <AppText variant="control" color="secondaryText" style={styles.gapLabel}>
        {t('temperatures.detail.missedCheck')}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {time}
      </AppText>
    </View>
  );
}

/** Returns a title without the equipment's name, or null where the record's type says enough. */
function getShortTitle({ type, record }, { t, formatters }) {
  if (type === 'reading') return formatters.formatTemperature(record.valueC);
  const hasNamedAction = type === 'action' && record.actionType !== 'other';
  return hasNamedAction ? t(`common.actionTypes.${record.actionType}`) : null;
}

function RecordEntryRow({ entry, time }) {
  const openRecord = useOpenRecord('RecordDetail');
  const context = useDescriptionContext();
  const { type, record, flag } = entry;
  const { typeName, summary, icon, tone } = describeRecord(getRecordContent(record), context);
  const flagBadge = type === 'reading' && flag && getFlagBadge(context.t, flag);

  return (
    <RecordRow
      icon={icon}
      tone={tone}
      title={getShortTitle(entry, context) ?? typeName}
      time={time}
      description={appendStaffName(summary, record.staffId, context)}
      badges={[flagBadge, ...listRecordMarkers(record, context)]}
      isVoided={record.voided}
      onPress={() => openRecord(record)}
    />
  );
}

/** One of the `rows` of `useEquipmentReport`. */
export function HistoryRow({ row }) {
  const kitchen = useKitchen();
  const { formatDay, formatTime, formatTimestamp } = useFormatters();
  if (row.type === 'day') return <SectionHeading title={formatDay(row.businessDate)} />;
  if (row.type === 'missed_check') return <MissedCheckRow time={formatTime(row.timestamp)} />;

  // An action is listed with its reading, even when it was taken on a later day.
  const isSameDay = getBusinessDate(row.timestamp, kitchen) === row.record.businessDate;
  const time = isSameDay ? formatTime(row.timestamp) : formatTimestamp(row.timestamp);
  return <RecordEntryRow entry={row} time={time} />;
}

const styles = StyleSheet.create({
  gap: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.sm,
  },
  gapLabel: { flex: 1 },
});

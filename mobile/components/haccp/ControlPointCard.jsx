import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { LabeledValue } from '@/components/common/LabeledValue';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/sizes';
import { useStaffNames } from '@/hooks/store/useStaff';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/records';
import { formatCode } from '@/i18n/records/values';

const STATUS_STYLES = {
  flag_open: { icon: 'flag', tone: 'error' },
  flag_resolved: { icon: 'flag-checkered', tone: 'warning' },
  in_progress: { icon: 'timer-outline', tone: 'primary' },
  in_range: { icon: 'check', tone: 'success' },
  recorded: { icon: 'clipboard-check-outline', tone: 'primary' },
  no_records: { icon: 'minus', tone: 'neutral' },
};

/**
 * Shows one item of `getControlPointStatuses`. It is read-only unless it gets `onPressStatus`, or
 * `actions` to show beside the title.
 */
export function ControlPointCard({ controlPointStatus, onPressStatus, actions }) {
  const { controlPoint, status, latestRecord, openFlags } = controlPointStatus;
  const { t } = useTranslation();
  const { formatText, formatTimestamp } = useFormatters();
  const getStaffName = useStaffNames();
  const record = openFlags.at(-1)?.record ?? latestRecord;
  const { icon, tone } = STATUS_STYLES[status];

  return (
    <RowGroup>
      <View>
        <View style={styles.heading}>
          <AppText role="heading" variant="title" style={styles.title}>
            {formatText(controlPoint, 'step')}
          </AppText>
          {actions}
        </View>
        <View style={styles.fields}>
          <LabeledValue
            label={t('haccp.fields.hazard')}
            value={formatText(controlPoint, 'hazard')}
          />
          <LabeledValue label={t('haccp.fields.limit')} value={formatText(controlPoint, 'limit')} />
          <LabeledValue
            label={t('haccp.fields.linkedLog')}
            value={formatCode('records.linkedLogs', controlPoint.linkedLog, { t })}
          />
          <LabeledValue
            label={t('haccp.fields.action')}
            value={formatText(controlPoint, 'action')}
          />
        </View>
      </View>
      <NavigationRow
        icon={icon}
        tone={tone}
        title={t(`haccp.statuses.${status}`, { count: openFlags.length })}
        titleColor={tone}
        subtitle={
          record && joinParts(formatTimestamp(record.meta.timestamp), getStaffName(record.staffId))
        }
        onPress={record && onPressStatus}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET_SIZE },
  title: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  fields: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});

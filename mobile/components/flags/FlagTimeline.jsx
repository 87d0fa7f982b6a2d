import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { StatusBadge } from '@/components/common/StatusBadge';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { listTimelineEntries } from '@/components/flags/timelineEntries';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { RADIUS, SPACING } from '@/constants/sizes';
import { useStaffNames } from '@/hooks/store/useStaff';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';

function TimelineEntry({ entry, isFirst, isLast, onPress }) {
  const colors = useColors();
  const getStaffName = useStaffNames();
  const { formatTimestamp } = useFormatters();
  const { icon, tone, title, description, badge, staffId, timestamp } = entry;
  const time = formatTimestamp(timestamp);
  const lineColor = { backgroundColor: colors.border };

  return (
    <Touchable onPress={onPress} style={styles.entry}>
      <View style={styles.axis}>
        <View style={[styles.upperLine, !isFirst && lineColor]} />
        <View style={[styles.marker, { backgroundColor: colors[`${tone}Container`] }]}>
          <Icon name={icon} size="sm" color={tone} />
        </View>
        <View style={[styles.lowerLine, !isLast && lineColor]} />
      </View>
      <View style={styles.text}>
        <AppText variant="subtitle">{title}</AppText>
        {Boolean(description) && <AppText>{description}</AppText>}
        {badge && (
          <View style={styles.badge}>
            <StatusBadge {...badge} />
          </View>
        )}
        <AppText variant="caption" color="secondaryText">
          {staffId ? `${time} · ${getStaffName(staffId)}` : time}
        </AppText>
      </View>
      {onPress && <Icon name="chevron-right" />}
    </Touchable>
  );
}

/** The history of `flag`. With `onOpenRecord(record)`, each entry that is a record is a button. */
export function FlagTimeline({ flag, onOpenRecord }) {
  const entries = listTimelineEntries(flag, useDescriptionContext());
  return (
    <SurfaceCard style={styles.card}>
      {entries.map((entry, index) => (
        <TimelineEntry
          key={entry.key}
          entry={entry}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
          onPress={onOpenRecord && entry.record && (() => onOpenRecord(entry.record))}
        />
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.xs, overflow: 'hidden' },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  axis: { alignSelf: 'stretch', alignItems: 'center' },
  upperLine: { width: 2, height: SPACING.xs + 1 },
  lowerLine: { width: 2, flex: 1 },
  marker: { padding: SPACING.sm, borderRadius: RADIUS.pill },
  text: { flex: 1, gap: 2, paddingVertical: SPACING.sm + 2 },
  badge: { alignItems: 'flex-start', paddingVertical: 2 },
});

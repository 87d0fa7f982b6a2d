import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { StatisticGroup } from '@/components/common/StatisticGroup';
import { StatusBadge } from '@/components/common/StatusBadge';
import { RowGroup } from '@/components/rows/RowGroup';
import { SPACING } from '@/constants/sizes';
import { useFormatters } from '@/hooks/useFormatters';

/**
 * The figures of a section or group, and the button that expands it. `lines` are captions and
 * `badges` are `StatusBadge` props; falsy ones are skipped. A null `percentage` is not shown.
 */
export function SummaryCard({
  icon,
  title,
  subtitle,
  percentage = null,
  statistics,
  lines = [],
  badges = [],
  isExpanded,
  onToggle,
}) {
  const { formatPercentage } = useFormatters();
  const visibleBadges = badges.filter(Boolean);

  return (
    <RowGroup>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.card}>
        <View style={styles.heading}>
          {icon && <IconTile icon={icon} />}
          <View style={styles.titles}>
            <AppText variant="subtitle">{title}</AppText>
            {Boolean(subtitle) && (
              <AppText variant="caption" color="secondaryText">
                {subtitle}
              </AppText>
            )}
          </View>
          {percentage !== null && <AppText variant="title">{formatPercentage(percentage)}</AppText>}
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
        </View>
        {statistics && <StatisticGroup statistics={statistics} />}
        {visibleBadges.length > 0 && (
          <View style={styles.badges}>
            {visibleBadges.map((badge) => (
              <StatusBadge key={badge.label} {...badge} />
            ))}
          </View>
        )}
        {lines.filter(Boolean).map((line) => (
          <AppText key={line} variant="caption" color="secondaryText">
            {line}
          </AppText>
        ))}
      </Touchable>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2 },
  titles: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});

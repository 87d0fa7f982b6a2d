import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { StatusBadge } from '@/components/common/StatusBadge';
import { CARD_SHADOW, RADIUS, SPACING } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

/** A history card with a bar in its `tone`. `badges` are `StatusBadge` props; falsy ones are skipped. */
export function RecordRow({
  icon,
  tone = 'primary',
  title,
  time,
  description,
  badges = [],
  isVoided,
  onPress,
  children,
}) {
  const colors = useColors();
  const visibleBadges = badges.filter(Boolean);
  return (
    <Touchable onPress={onPress} style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={[styles.bar, { backgroundColor: colors[tone] }]} />
      <View style={styles.content}>
        <View style={styles.heading}>
          {icon && <Icon name={icon} size="sm" color={tone} />}
          <AppText variant="subtitle" style={[styles.title, isVoided && styles.voided]}>
            {title}
          </AppText>
          {Boolean(time) && (
            <AppText variant="caption" color="secondaryText" align="right" style={styles.time}>
              {time}
            </AppText>
          )}
        </View>
        {Boolean(description) && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
        {visibleBadges.length > 0 && (
          <View style={styles.badges}>
            {visibleBadges.map((badge) => (
              <StatusBadge key={badge.label} {...badge} />
            ))}
          </View>
        )}
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
    boxShadow: CARD_SHADOW,
  },
  bar: { width: 5 },
  content: { flex: 1, gap: 2, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm + 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  time: { maxWidth: '40%' },
  voided: { textDecorationLine: 'line-through' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});

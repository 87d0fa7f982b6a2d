import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { StatusBadge } from '@/components/common/StatusBadge';
import { CONTROL_HEIGHT, SPACING } from '@/constants/sizes';

/**
 * A row for a `RowGroup`. It ends in `trailing`, else `badge` (`StatusBadge` props), else a chevron
 * if it has `onPress`. A row with `onPress` must not hold another button in `trailing`.
 */
export function NavigationRow({
  icon,
  tone,
  title,
  titleColor,
  subtitle,
  subtitleColor = 'secondaryText',
  badge,
  trailing,
  onPress,
  style,
  ...touchableProps
}) {
  const defaultTrailing = badge ? (
    <StatusBadge {...badge} />
  ) : (
    onPress && <Icon name="chevron-right" />
  );
  return (
    <Touchable onPress={onPress} style={[styles.row, style]} {...touchableProps}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="subtitle" color={titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{trailing ?? defaultTrailing}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + 2,
  },
  text: { flex: 1 },
  trailing: { maxWidth: '42%', alignItems: 'flex-end' },
});

import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { CONTROL_HEIGHT, SPACING } from '@/constants/sizes';

/**
 * A row for a `RowGroup` that one tap ticks. `color` tints the empty circle and the subtitle.
 * `trailing` is outside the checkbox, so it may hold buttons. `children` go under the subtitle.
 */
export function CheckboxRow({
  title,
  titleVariant = 'subtitle',
  subtitle,
  subtitleLineCount,
  value,
  onChange,
  color = 'secondaryText',
  uncheckedIcon = 'circle-outline',
  isDisabled,
  trailing,
  children,
}) {
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={value}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={[styles.row, styles.checkbox]}
      >
        <Icon
          name={value ? 'check-circle' : uncheckedIcon}
          size="lg"
          color={value ? 'success' : color}
        />
        <View style={styles.text}>
          <AppText variant={titleVariant}>{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color={color} numberOfLines={subtitleLineCount}>
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1, gap: SPACING.md, minHeight: CONTROL_HEIGHT, padding: SPACING.md },
  text: { flex: 1 },
});

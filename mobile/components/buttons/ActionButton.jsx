import { ActivityIndicator, StyleSheet } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

/**
 * `variant` is 'filled', 'outlined' or 'text'. Unlike Paper's Button, it wraps its label, which
 * Turkish and large text need.
 */
export function ActionButton({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const isFilled = variant === 'filled';
  const enabledColor = isFilled ? 'onPrimary' : tone;
  const contentColor = isDisabled ? 'secondaryText' : enabledColor;
  const variantStyles = {
    filled: {
      minHeight: CONTROL_HEIGHT,
      backgroundColor: isDisabled ? colors.neutralContainer : colors[tone],
    },
    outlined: { borderWidth: 1, borderColor: colors.border },
  };

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={label}
      aria-busy={isLoading}
      style={[styles.button, variantStyles[variant], style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} color={contentColor} />}
      <AppText
        variant={isFilled ? 'subtitle' : 'control'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
});

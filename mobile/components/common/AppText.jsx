import { Text } from 'react-native';
import { TEXT_STYLES } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

/** `variant` is a key of TEXT_STYLES and `color` is a color token. */
export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const colors = useColors();
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  // Fitting does not scale `lineHeight`. In a frame that rounding left slightly lower than the line,
  // iOS would shrink the text to 4 points.
  const fontStyle = textProps.adjustsFontSizeToFit
    ? { fontFamily, fontSize }
    : TEXT_STYLES[variant];
  return (
    <Text
      // Unlike View, Text does not convert `aria-live` to its native prop.
      accessibilityLiveRegion={textProps['aria-live']}
      style={[fontStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

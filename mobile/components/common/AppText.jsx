import { Text } from 'react-native';
import { TEXT_STYLES } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

/** `variant` is a key of TEXT_STYLES and `color` is a color token. */
export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const colors = useColors();
  return (
    <Text
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

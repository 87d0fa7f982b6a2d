import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/common/Icon';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

/** The floating add button. Screens get it through the `addAction` prop of `Screen`. */
export function AddButton({ label, onPress }) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      <Icon name="plus" size="lg" color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.3)',
  },
});

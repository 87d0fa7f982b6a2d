import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/common/Icon';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/constants/sizes';

/** An icon-only button. `label` names it for screen readers. */
export function IconAction({ icon, label, onPress, color = 'text', size, isDisabled = false }) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  disabled: { opacity: 0.3 },
});

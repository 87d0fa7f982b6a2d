import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { TOUCH_TARGET_SIZE } from '@/constants/sizes';

/** A touch target with press feedback, or a plain view without `onPress`, which gets no event. */
export function Touchable({ onPress, role = 'button', style, children, ...pressableProps }) {
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <TouchableRipple
      borderless
      role={role}
      onPress={() => onPress()}
      style={[styles.target, style]}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE },
});

import { StyleSheet, View } from 'react-native';
import { IconAction } from '@/components/buttons/IconAction';
import { RADIUS } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

/** The outline of a field, in the `color` token. `action` is `IconAction` props, or falsy. */
export function FieldBox({ color, action, children }) {
  const colors = useColors();
  return (
    <View style={[styles.box, { backgroundColor: colors.surface, borderColor: colors[color] }]}>
      {children}
      {action && <IconAction color="secondaryText" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.sm, overflow: 'hidden' },
});

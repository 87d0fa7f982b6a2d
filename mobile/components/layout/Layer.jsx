import { StyleSheet, View } from 'react-native';

/** Fills its parent. While `isCovered`, neither touches nor screen readers reach its content. */
export function Layer({ isCovered, children }) {
  return (
    // A flattened view would move its native children each time `isCovered` changes.
    <View
      collapsable={false}
      aria-hidden={isCovered}
      style={[styles.layer, isCovered && styles.covered]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  covered: { pointerEvents: 'none' },
});

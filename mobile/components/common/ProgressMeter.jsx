import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

/** Shows `value` out of `total`. `label` names it for screen readers. */
export function ProgressMeter({ value, total, label }) {
  const colors = useColors();
  const width = `${total > 0 ? Math.min(100, (value / total) * 100) : 0}%`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.track, { width, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADIUS.pill },
});

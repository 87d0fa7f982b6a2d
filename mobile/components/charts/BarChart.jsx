import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { RADIUS, SPACING } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

// Keeps a count of 1 from filling its track.
const MIN_AXIS_LENGTH = 5;

/** Horizontal `bars` (`{ key, label, value }`) of counts, largest first. */
export function BarChart({ bars, tone }) {
  const colors = useColors();
  const sortedBars = [...bars].sort((first, second) => second.value - first.value);
  const maxValue = Math.max(MIN_AXIS_LENGTH, ...bars.map(({ value }) => value));

  return sortedBars.map(({ key, label, value }) => (
    <View key={key} accessible role="img" aria-label={`${label}: ${value}`} style={styles.item}>
      <View style={styles.labels}>
        <AppText style={styles.name}>{label}</AppText>
        <AppText variant="subtitle">{value}</AppText>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.neutralContainer }]}>
        <View
          style={[
            styles.bar,
            { width: `${(value / maxValue) * 100}%`, backgroundColor: colors[tone] },
          ]}
        />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  item: { gap: SPACING.xs },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  name: { flex: 1 },
  bar: { height: 10, borderRadius: RADIUS.pill },
});

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SPACING } from '@/constants/sizes';

const MIN_STACKED_HEIGHT = 700;

/**
 * Pins `controls` under the `card`, or beside it in a short landscape window. Only the card
 * scrolls, and only when large text needs it.
 */
export function EntryLayout({ card, actions, controls }) {
  const { width, height } = useWindowDimensions();
  const hasTwoColumns = width > height && height < MIN_STACKED_HEIGHT;

  return (
    <View style={[styles.fill, hasTwoColumns && styles.columns]}>
      <View style={styles.fill}>
        <ScrollArea contentStyle={styles.cardArea}>
          <SurfaceCard style={styles.card}>{card}</SurfaceCard>
        </ScrollArea>
        <View style={styles.actions}>{actions}</View>
      </View>
      <View style={[styles.controls, hasTwoColumns && styles.controlsColumn]}>{controls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  cardArea: { paddingVertical: SPACING.sm },
  card: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 0,
  },
  actions: {
    flexDirection: 'row',
    gap: SPACING.sm - 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  controlsColumn: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingLeft: 0,
    paddingBottom: SPACING.sm,
  },
});

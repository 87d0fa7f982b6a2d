import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { SPACING } from '@/constants/sizes';

/** A card of rows with dividers between them. It renders nothing when it has no rows. */
export function RowGroup({ children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <SurfaceCard style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  divider: { marginHorizontal: SPACING.md },
});

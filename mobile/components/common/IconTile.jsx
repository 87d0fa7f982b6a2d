import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { RADIUS, SPACING } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

export function IconTile({ icon, tone = 'primary' }) {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: SPACING.sm + 1, borderRadius: RADIUS.md },
});

import { StyleSheet, View } from 'react-native';
import { CARD_SHADOW, RADIUS, SPACING } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

export function SurfaceCard({ style, ...viewProps }) {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.md, boxShadow: CARD_SHADOW },
});

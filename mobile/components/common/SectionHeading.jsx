import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/sizes';

export function SectionHeading({ title, color = 'secondaryText', trailing }) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" color={color} style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
  title: { flex: 1 },
});

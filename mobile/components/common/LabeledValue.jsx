import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';

/** A read-only field: a small `label` above its `value`. */
export function LabeledValue({ label, value, color }) {
  return (
    <View accessible>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <AppText color={color}>{value}</AppText>
    </View>
  );
}

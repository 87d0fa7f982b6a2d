import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/constants/sizes';
import { useKitchen } from '@/hooks/store/useRecords';
import { PinUnlockForm } from '@/screens/lock/PinUnlockForm';

export function PinLockScreen() {
  const kitchen = useKitchen();
  return (
    <Screen contentStyle={styles.content}>
      <View style={styles.heading}>
        <IconTile icon="lock-outline" />
        <AppText role="heading" variant="headline" align="center">
          {kitchen.name}
        </AppText>
      </View>
      <PinUnlockForm />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.xs },
  heading: { alignItems: 'center', gap: SPACING.md },
});

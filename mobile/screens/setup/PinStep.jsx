import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NewPinPad } from '@/components/staff/NewPinPad';
import { SetupStep } from '@/screens/setup/SetupStep';

export function PinStep({ step, onFinish }) {
  const { t } = useTranslation();
  return (
    <SetupStep step={step} description={t('setup.pinDescription')}>
      <View style={styles.keypad}>
        <NewPinPad onComplete={onFinish} />
      </View>
    </SetupStep>
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 1, justifyContent: 'flex-end' },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { PinUnlockForm } from '@/screens/lock/PinUnlockForm';

export function InspectionExitScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('inspection.exitTitle')} contentStyle={styles.content}>
      <PinUnlockForm />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});

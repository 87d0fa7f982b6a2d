import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { SPACING } from '@/constants/sizes';

/** The Next button, beside an optional `secondaryAction` (`ActionButton` props). */
export function StepFooter({ secondaryAction, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {secondaryAction && (
        <ActionButton variant="outlined" style={styles.secondary} {...secondaryAction} />
      )}
      <ActionButton label={t('setup.next')} style={styles.primary} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  secondary: { flex: 2 },
  primary: { flex: 3 },
});

import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { RADIUS, SPACING } from '@/constants/sizes';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useColors } from '@/hooks/useColors';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  prefersCancel,
  onAnswer,
}) {
  const { t } = useTranslation();
  const colors = useColors();

  useBackHandler(() => {
    onAnswer(false);
    return true;
  });

  return (
    <View
      aria-modal
      role="alertdialog"
      style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
    >
      <SurfaceCard style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.text}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {Boolean(message) && <AppText color="secondaryText">{message}</AppText>}
        </ScrollView>
        <ActionButton
          variant={prefersCancel ? 'outlined' : 'filled'}
          label={confirmLabel}
          tone={isDestructive ? 'error' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <ActionButton
          variant={prefersCancel ? 'filled' : 'outlined'}
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => onAnswer(false)}
        />
      </SurfaceCard>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '85%',
    padding: SPACING.xl,
    borderRadius: RADIUS.lg,
  },
  text: { gap: SPACING.sm, paddingBottom: SPACING.md },
});

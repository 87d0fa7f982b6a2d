import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

export function LoadingIndicator({ title, message }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
      {Boolean(title) && (
        <AppText variant="title" align="center">
          {title}
        </AppText>
      )}
      {Boolean(message) && (
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});

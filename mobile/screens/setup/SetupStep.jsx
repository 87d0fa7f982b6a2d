import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ProgressMeter } from '@/components/common/ProgressMeter';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/sizes';
import { useBackHandler } from '@/hooks/useBackHandler';

/** The frame of one step. `step` is `{ name, index, count, goBack, goForward }`. */
export function SetupStep({ step, description, footer, children }) {
  const { t } = useTranslation();
  const canGoBack = step.index > 0;
  const progressLabel = t('setup.progress', { number: step.index + 1, total: step.count });

  useBackHandler(() => {
    if (canGoBack) step.goBack();
    return canGoBack;
  });

  const header = (
    <>
      <View style={styles.title}>
        <ScreenHeader
          title={progressLabel}
          leadingAction={
            canGoBack && {
              icon: 'chevron-left',
              size: 'lg',
              label: t('common.back'),
              onPress: step.goBack,
            }
          }
        />
      </View>
      <View style={styles.progress}>
        <ProgressMeter value={step.index + 1} total={step.count} label={progressLabel} />
      </View>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="headline">
          {t(`setup.titles.${step.name}`)}
        </AppText>
        {Boolean(description) && <AppText color="secondaryText">{description}</AppText>}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  progress: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  introduction: { gap: SPACING.xs },
});

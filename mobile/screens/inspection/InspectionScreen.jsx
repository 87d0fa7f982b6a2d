import { getInspectionPeriod } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { LoadingBoundary } from '@/components/feedback/LoadingBoundary';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/constants/sizes';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useLoadedPeriod } from '@/hooks/store/useLoadedPeriod';
import { useBackHandler } from '@/hooks/useBackHandler';
import { InspectionList } from '@/screens/inspection/InspectionList';

export function InspectionScreen({ navigation }) {
  const { t } = useTranslation();
  const period = getInspectionPeriod(useBusinessDate());
  const loader = useLoadedPeriod(period);

  // On the first screen of a stack, an unhandled back press would close the app.
  useBackHandler(() => navigation.isFocused());

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {t('more.items.inspection')}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t('inspection.readOnly')}
        </AppText>
      </View>
      <ActionButton
        variant="text"
        icon="lock-outline"
        label={t('inspection.exit')}
        onPress={() => navigation.navigate('InspectionExit')}
      />
    </View>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <LoadingBoundary loader={loader}>
        <InspectionList period={period} />
      </LoadingBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
  titles: { flex: 1 },
});

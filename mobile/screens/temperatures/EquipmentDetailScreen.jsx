import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadingBoundary } from '@/components/feedback/LoadingBoundary';
import { SegmentedTabs } from '@/components/inputs/SegmentedTabs';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/constants/sizes';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useLoadedPeriod } from '@/hooks/store/useLoadedPeriod';
import { useRecord } from '@/hooks/store/useRecords';
import { useCanConfigure } from '@/hooks/store/useStaff';
import { useFormatters } from '@/hooks/useFormatters';
import { DetailActions } from '@/screens/temperatures/detail/DetailActions';
import { EquipmentHistory } from '@/screens/temperatures/detail/EquipmentHistory';
import { PERIODS } from '@/screens/temperatures/detail/periods';

export function EquipmentDetailScreen({ navigation, route }) {
  const { equipmentId } = route.params;
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const canConfigure = useCanConfigure();
  const equipment = useRecord('equipment', equipmentId);
  const toDate = useBusinessDate();
  const [periodName, setPeriodName] = useState('week');
  const period = { name: periodName, fromDate: PERIODS[periodName].getStartDate(toDate), toDate };
  const loader = useLoadedPeriod(period);
  const name = formatText(equipment, 'name');
  const canEdit = canConfigure && !equipment.archived;

  return (
    <Screen
      isScrollable={false}
      title={name}
      headerActions={[
        canEdit && {
          icon: 'pencil-outline',
          label: t('common.editNamed', { name }),
          onPress: () => navigation.navigate('EquipmentForm', { equipmentId }),
        },
      ]}
      footer={<DetailActions equipment={equipment} />}
    >
      <View style={styles.tabs}>
        <SegmentedTabs
          options={Object.keys(PERIODS).map((value) => ({
            value,
            label: t(`temperatures.detail.periods.${value}`),
          }))}
          value={periodName}
          onChange={setPeriodName}
        />
      </View>
      <LoadingBoundary loader={loader}>
        <EquipmentHistory equipment={equipment} period={period} />
      </LoadingBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});

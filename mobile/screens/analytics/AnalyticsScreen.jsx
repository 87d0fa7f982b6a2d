import {
  addMonths,
  getArchiveStartDate,
  getInspectionPeriod,
  getKitchenStartDate,
} from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { LoadingBoundary } from '@/components/feedback/LoadingBoundary';
import { SegmentedTabs } from '@/components/inputs/SegmentedTabs';
import { Screen } from '@/components/layout/Screen';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useLoadedPeriod } from '@/hooks/store/useLoadedPeriod';
import { usePlan } from '@/hooks/store/usePlan';
import { useRecordSelector } from '@/hooks/store/useRecords';
import { AnalyticsReport } from '@/screens/analytics/AnalyticsReport';

const START_DATE_GETTERS = {
  fourWeeks: (businessDate) => getInspectionPeriod(businessDate).fromDate,
  threeMonths: (businessDate) => addMonths(businessDate, -3),
  sixMonths: getArchiveStartDate,
};

/** Returns the period of `periodKey` that ends today, without the days before Setup. */
function usePeriod(periodKey) {
  const toDate = useBusinessDate();
  const setupDate = useRecordSelector(getKitchenStartDate);
  const startDate = START_DATE_GETTERS[periodKey](toDate);
  const includesSetup = setupDate > startDate && setupDate <= toDate;
  return { fromDate: includesSetup ? setupDate : startDate, toDate };
}

function PeriodAnalytics() {
  const { t } = useTranslation();
  const [periodKey, setPeriodKey] = useState('fourWeeks');
  const period = usePeriod(periodKey);
  const loader = useLoadedPeriod(period);
  const options = Object.keys(START_DATE_GETTERS).map((value) => ({
    value,
    label: t(`analytics.periods.${value}`),
  }));

  return (
    <>
      <SegmentedTabs options={options} value={periodKey} onChange={setPeriodKey} />
      <LoadingBoundary loader={loader}>
        <AnalyticsReport period={period} />
      </LoadingBoundary>
    </>
  );
}

export function AnalyticsScreen({ navigation }) {
  const { t } = useTranslation();
  const { features } = usePlan();
  return (
    <Screen title={t('more.items.analytics')}>
      {features.hasAnalytics ? (
        <PeriodAnalytics />
      ) : (
        <EmptyListPlaceholder
          icon="chart-bar"
          title={t('analytics.upgrade.title')}
          message={t('analytics.upgrade.message')}
          action={{
            label: t('analytics.upgrade.action'),
            onPress: () => navigation.navigate('Plans', { feature: 'analytics' }),
          }}
        />
      )}
    </Screen>
  );
}

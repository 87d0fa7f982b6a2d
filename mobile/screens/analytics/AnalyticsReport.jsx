import { getAnalytics } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { listTemperatureStatistics } from '@/components/charts/temperatureStatistics';
import { AppText } from '@/components/common/AppText';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { SectionHeading } from '@/components/common/SectionHeading';
import { StatisticGroup } from '@/components/common/StatisticGroup';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useAppServices } from '@/hooks/store/useServices';
import { formatReviewPeriod } from '@/i18n/reviewDescriptions';
import { AnalyticsCharts } from '@/screens/analytics/AnalyticsCharts';

function WeekRow({ week }) {
  const context = useDescriptionContext();
  const [compliance, completion] = listTemperatureStatistics(week, context);
  return (
    <NavigationRow
      title={formatReviewPeriod(week, context)}
      subtitle={`${compliance.label}\n${completion.label}`}
      trailing={<AppText variant="title">{compliance.value}</AppText>}
    />
  );
}

/** The figures and charts of a loaded period. */
export function AnalyticsReport({ period }) {
  const navigation = useNavigation();
  const { clockStore } = useAppServices();
  const context = useDescriptionContext();
  const { t, recordSet } = context;
  const { fromDate, toDate } = period;
  // The clock is read without a subscription, so that six months are not computed each minute.
  const analytics = useMemo(
    () => getAnalytics(recordSet, { fromDate, toDate, now: clockStore.getState().now }),
    [recordSet, fromDate, toDate, clockStore],
  );

  if (analytics.readingCount === 0 && analytics.dueCheckCount === 0) {
    return (
      <EmptyListPlaceholder
        icon="chart-bar"
        title={t('analytics.empty.title')}
        message={t('analytics.empty.message')}
        action={{
          label: t('analytics.empty.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Temperatures' }, { pop: true }),
        }}
      />
    );
  }

  return (
    <>
      <SurfaceCard>
        <AppText variant="label" color="secondaryText" align="center">
          {formatReviewPeriod(period, context)}
        </AppText>
        <StatisticGroup statistics={listTemperatureStatistics(analytics, context)} />
      </SurfaceCard>
      <AnalyticsCharts analytics={analytics} />
      <SectionHeading title={t('analytics.weeks')} />
      <RowGroup>
        {analytics.byWeek.map((week) => <WeekRow key={week.fromDate} week={week} />).reverse()}
      </RowGroup>
    </>
  );
}

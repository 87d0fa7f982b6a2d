import { getBusinessTimestamp, listDates } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TemperatureChart } from '@/components/charts/TemperatureChart';
import { AppText } from '@/components/common/AppText';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { StatisticGroup } from '@/components/common/StatisticGroup';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { SPACING } from '@/constants/sizes';
import { useKitchen } from '@/hooks/store/useRecords';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/records';
import { PERIODS } from '@/screens/temperatures/detail/periods';
import { useLimitText } from '@/screens/temperatures/useLimitText';

export function ChartCard({ equipment, period, figures, series }) {
  const { t } = useTranslation();
  const kitchen = useKitchen();
  const formatters = useFormatters();
  const limitText = useLimitText(equipment.kind);

  if (series.points.length === 0) {
    return (
      <SurfaceCard>
        <EmptyListPlaceholder
          icon="chart-line"
          title={t('temperatures.detail.noReadings')}
          message={limitText}
        />
      </SurfaceCard>
    );
  }

  const { formatPercentage, formatTemperature } = formatters;
  const { isTickDate, formatTick } = PERIODS[period.name];
  const timeTicks = listDates(period.fromDate, period.toDate)
    .filter(isTickDate)
    .map((date) => ({
      timestamp: getBusinessTimestamp(date, '12:00', kitchen),
      label: formatTick(date, formatters),
    }));
  const checksText =
    figures.dueCheckCount > 0 &&
    t('temperatures.detail.checksDone', {
      done: figures.completedCheckCount,
      total: figures.dueCheckCount,
    });

  return (
    <SurfaceCard style={styles.card}>
      <StatisticGroup
        statistics={[
          {
            value: formatPercentage(figures.compliancePercentage),
            label: t('temperatures.detail.inRange'),
          },
          { value: formatTemperature(figures.lowestC), label: t('temperatures.detail.lowest') },
          { value: formatTemperature(figures.highestC), label: t('temperatures.detail.highest') },
        ]}
      />
      <TemperatureChart
        series={series}
        timeTicks={timeTicks}
        summary={t('temperatures.detail.chartSummary', {
          period: t(`temperatures.detail.periods.${period.name}`),
          readingCount: figures.readingCount,
          inRangeCount: figures.inRangeCount,
          limit: limitText,
        })}
      />
      <AppText variant="caption" color="secondaryText" align="center">
        {joinParts(limitText, checksText)}
      </AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
});

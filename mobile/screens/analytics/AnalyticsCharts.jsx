import { useTranslation } from 'react-i18next';
import { BarChart } from '@/components/charts/BarChart';
import { ColumnChart } from '@/components/charts/ColumnChart';
import { AppText } from '@/components/common/AppText';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { useFormatters } from '@/hooks/useFormatters';
import { formatReviewPeriod } from '@/i18n/reviewDescriptions';

/** Shows `emptyMessage` in place of `children`, unless it is falsy. */
function ChartCard({ title, emptyMessage, children }) {
  return (
    <SurfaceCard role="group" aria-label={title}>
      <AppText role="heading" variant="subtitle">
        {title}
      </AppText>
      {emptyMessage ? <AppText color="secondaryText">{emptyMessage}</AppText> : children}
    </SurfaceCard>
  );
}

export function AnalyticsCharts({ analytics }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { byWeek, byEquipment, readingCount, missedCheckCount } = analytics;
  const hasFlags = byEquipment.some(({ flagCount }) => flagCount > 0);
  const maxMissedCount = Math.max(...byWeek.map((week) => week.missedCheckCount));

  function listWeekColumns(field, formatValue) {
    return byWeek.map((week) => {
      const value = week[field];
      const valueText = value === null ? t('analytics.none.readings') : formatValue(value);
      return {
        label: formatters.formatDate(week.fromDate, 'short'),
        value,
        description: `${formatReviewPeriod(week, { formatters })}: ${valueText}`,
      };
    });
  }

  function listEquipmentBars(field) {
    return byEquipment.map((figures) => ({
      key: figures.equipment.id,
      label: formatters.formatText(figures.equipment, 'name'),
      value: figures[field],
    }));
  }

  return (
    <>
      <ChartCard
        title={t('analytics.charts.compliance')}
        emptyMessage={readingCount === 0 && t('temperatures.detail.noReadings')}
      >
        <ColumnChart
          columns={listWeekColumns('compliancePercentage', formatters.formatPercentage)}
          maxValue={100}
          formatValue={formatters.formatPercentage}
          tone="primary"
        />
      </ChartCard>
      <ChartCard
        title={t('analytics.charts.flags')}
        emptyMessage={!hasFlags && t('analytics.none.flags')}
      >
        <BarChart bars={listEquipmentBars('flagCount')} tone="error" />
      </ChartCard>
      <ChartCard
        title={t('analytics.charts.missedByWeek')}
        emptyMessage={missedCheckCount === 0 && t('analytics.none.missedChecks')}
      >
        <ColumnChart
          columns={listWeekColumns('missedCheckCount', String)}
          // An even maximum makes the middle grid line a whole number.
          maxValue={maxMissedCount + (maxMissedCount % 2)}
          formatValue={String}
          tone="warning"
        />
      </ChartCard>
      {missedCheckCount > 0 && (
        <ChartCard title={t('analytics.charts.missedByEquipment')}>
          <BarChart bars={listEquipmentBars('missedCheckCount')} tone="warning" />
        </ChartCard>
      )}
    </>
  );
}

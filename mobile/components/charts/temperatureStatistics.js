export const NO_VALUE_TEXT = '–';

/** Returns compliance and checks completed, as `{ value, label }`, for temperature `figures`. */
export function listTemperatureStatistics(figures, { t, formatters }) {
  function createStatistic(key, percentage, counts) {
    if (percentage === null) return { value: NO_VALUE_TEXT, label: t(`analytics.none.${key}`) };
    return {
      value: formatters.formatPercentage(percentage),
      label: t(`analytics.figures.${key}`, counts),
    };
  }

  return [
    createStatistic('readings', figures.compliancePercentage, {
      done: figures.inRangeCount,
      count: figures.readingCount,
    }),
    createStatistic('checks', figures.completionPercentage, {
      done: figures.completedCheckCount,
      count: figures.dueCheckCount,
    }),
  ];
}

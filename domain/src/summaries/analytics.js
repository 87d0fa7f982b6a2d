import { groupBy } from '../collections.js';
import { getPeriodFlags } from '../flags.js';
import { getTemperatureSummary } from '../monitoring/temperatureSummary.js';
import { getWeekStartDate, listDates } from '../time/calendar.js';

function getWeeklyFigures(recordSet, { fromDate, toDate, now }) {
  const datesByWeek = groupBy(listDates(fromDate, toDate), getWeekStartDate);
  return [...datesByWeek].map(([weekStartDate, dates]) => {
    const week = { fromDate: dates[0], toDate: dates.at(-1) };
    const { byEquipment, ...figures } = getTemperatureSummary(recordSet, { ...week, now });
    return { weekStartDate, ...week, ...figures };
  });
}

/**
 * Extends `getTemperatureSummary` with a `flagCount` in each `byEquipment` row, withdrawn flags
 * excluded, and with `byWeek`: the figures of each Monday-to-Sunday week, clipped to the period.
 */
export function getAnalytics(recordSet, period) {
  const summary = getTemperatureSummary(recordSet, period);
  const flags = getPeriodFlags(recordSet, period).filter(({ state }) => state !== 'withdrawn');
  const flagsByEquipmentId = groupBy(flags, ({ record }) => record.equipmentId);
  return {
    ...summary,
    byEquipment: summary.byEquipment.map((row) => ({
      ...row,
      flagCount: flagsByEquipmentId.get(row.equipment.id)?.length ?? 0,
    })),
    byWeek: getWeeklyFigures(recordSet, period),
  };
}

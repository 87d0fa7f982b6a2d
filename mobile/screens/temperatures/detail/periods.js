import { addDays, getArchiveStartDate, getWeekStartDate, getWeekday } from '@apronlog/domain';

/** The periods of the equipment detail. Each ends today, and labels some dates on the chart. */
export const PERIODS = {
  week: {
    getStartDate: (businessDate) => addDays(businessDate, -6),
    isTickDate: () => true,
    formatTick: (date, { formatWeekday }) => formatWeekday(getWeekday(date)),
  },
  fourWeeks: {
    getStartDate: (businessDate) => addDays(businessDate, -27),
    isTickDate: (date) => date === getWeekStartDate(date),
    formatTick: (date, { formatDate }) => formatDate(date, 'short'),
  },
  sixMonths: {
    getStartDate: getArchiveStartDate,
    isTickDate: (date) => date.endsWith('-01'),
    formatTick: (date, { formatDate }) => formatDate(date, 'short'),
  },
};

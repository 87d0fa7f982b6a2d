import { getCleaningSummary } from '../cleaning/summary.js';
import { LOG_ENTRY_TYPES } from '../codes.js';
import { getKitchen } from '../kitchen.js';
import { getTemperatureSummary } from '../monitoring/temperatureSummary.js';
import { getPeriodRecords, getRecords } from '../records/queries.js';
import { getDiarySummary } from '../sfbb/diary.js';
import { getReadConfirmationSummary } from '../sfbb/readConfirmations.js';
import { getLatestReview } from '../sfbb/reviewSchedule.js';
import { getSignoffSummary } from '../sfbb/signoffs.js';
import { getBusinessDate } from '../time/businessDate.js';
import { listDates } from '../time/calendar.js';
import { getDayLogRecords } from './archive.js';
import { getFlagSummary } from './flagSummary.js';
import { getTrainingSummary } from './trainingSummary.js';

function getLogEntriesByType(recordSet, period) {
  const entries = getPeriodRecords(recordSet, 'logEntries', period);
  return Object.fromEntries(
    LOG_ENTRY_TYPES.map((type) => [type, entries.filter((entry) => entry.type === type)]),
  );
}

/**
 * Returns everything that Inspection Mode and the audit pack show. `hasRecords` is true when the
 * period has a daily log or a review. `training` and `readConfirmations` are as of `now`.
 */
export function getInspectionSummary(recordSet, period) {
  const { fromDate, toDate, now } = period;
  return {
    fromDate,
    toDate,
    hasRecords: listDates(fromDate, toDate).some(
      (date) => getDayLogRecords(recordSet, date).length > 0,
    ),
    temperatures: getTemperatureSummary(recordSet, period),
    flags: getFlagSummary(recordSet, period),
    signoffs: getSignoffSummary(recordSet, period),
    cleaning: getCleaningSummary(recordSet, period),
    diary: getDiarySummary(recordSet, period),
    latestReview: getLatestReview(recordSet, toDate),
    logEntriesByType: getLogEntriesByType(recordSet, period),
    openDateOverrides: getRecords(recordSet, 'openDateOverrides').filter(
      ({ date }) => date >= fromDate && date <= toDate,
    ),
    training: getTrainingSummary(recordSet, getBusinessDate(now, getKitchen(recordSet))),
    readConfirmations: getReadConfirmationSummary(recordSet),
  };
}

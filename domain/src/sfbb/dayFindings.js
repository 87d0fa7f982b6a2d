// A finding is `{ type, severity, count?, total? }`. `severity` is 'success', 'neutral', 'warning'
// or 'error'.

import { getCleaningDayProgress } from '../cleaning/summary.js';
import { CHECK_PHASES } from '../codes.js';
import { getOpenFlags } from '../flags.js';
import { getKitchen } from '../kitchen.js';
import {
  countChecks,
  getEquipmentStatuses,
  getTemperatureDayProgress,
  isCheckPending,
} from '../monitoring/checks.js';
import { getDayRecords } from '../records/queries.js';
import { getBusinessDate } from '../time/businessDate.js';
import { getDaySignoff, isSignoffDue } from './signoffs.js';

function omitZeroCounts(findings) {
  return findings.filter(({ count }) => count > 0);
}

function listUnsignedPhases(recordSet, businessDate) {
  return CHECK_PHASES.filter(
    (phase) =>
      isSignoffDue(recordSet, businessDate, phase) &&
      !getDaySignoff(recordSet, businessDate, phase),
  );
}

/** Lists the work of `businessDate` that is missed or incomplete, and open flags up to that day. */
export function getDiaryDayFindings(recordSet, businessDate, now) {
  const temperatures = getTemperatureDayProgress(recordSet, businessDate, now);
  const cleaning = getCleaningDayProgress(recordSet, businessDate);
  const openFlags = getOpenFlags(recordSet, now).filter(
    ({ record }) => record.businessDate <= businessDate,
  );
  const pendingCount =
    temperatures.dueCount + temperatures.overdueCount + temperatures.upcomingCount;
  return [
    ...omitZeroCounts([
      { type: 'open_flags', severity: 'error', count: openFlags.length },
      { type: 'temperatures_missed', severity: 'error', count: temperatures.missedCount },
      { type: 'temperatures_pending', severity: 'warning', count: pendingCount },
      {
        type: 'cleaning_incomplete',
        severity: 'warning',
        count: cleaning.dueCount - cleaning.doneCount,
      },
    ]),
    ...listUnsignedPhases(recordSet, businessDate).map((phase) => ({
      type: `${phase}_unsigned`,
      severity: 'warning',
    })),
  ];
}

function createProgressFinding(type, count, total) {
  if (total === 0) return { type: 'nothing_due', severity: 'neutral' };
  return { type, severity: count === total ? 'success' : 'warning', count, total };
}

function getTemperatureFindings(recordSet, businessDate, now) {
  const statuses = getEquipmentStatuses(recordSet, now);
  const doneCount = countChecks(statuses, 'done');
  const pendingCount = statuses.filter(isCheckPending).length;
  const { missedCount } = getTemperatureDayProgress(recordSet, businessDate, now);
  const openFlags = getOpenFlags(recordSet, now).filter(({ logType }) => logType === 'temperature');
  return [
    createProgressFinding('temperature_progress', doneCount, doneCount + pendingCount),
    ...omitZeroCounts([
      { type: 'open_flags', severity: 'error', count: openFlags.length },
      { type: 'missed', severity: 'error', count: missedCount },
    ]),
  ];
}

function getCleaningFindings(recordSet, businessDate) {
  const { dueCount, doneCount, overdueCount } = getCleaningDayProgress(recordSet, businessDate);
  return [
    createProgressFinding('cleaning_progress', doneCount, dueCount),
    ...omitZeroCounts([{ type: 'overdue', severity: 'error', count: overdueCount }]),
  ];
}

function getProveItFindings(recordSet, businessDate) {
  const entries = getDayRecords(recordSet, 'diaryEntries', businessDate);
  const count = entries.filter(({ type }) => type === 'prove_it').length;
  if (count === 0) return [{ type: 'nothing_recorded', severity: 'neutral' }];
  return [{ type: 'recorded', severity: 'success', count }];
}

/** Maps each `linkedLog` of a check item to today's findings. */
export function getLinkedLogFindings(recordSet, now) {
  const businessDate = getBusinessDate(now, getKitchen(recordSet));
  return {
    temperature: getTemperatureFindings(recordSet, businessDate, now),
    cleaning: getCleaningFindings(recordSet, businessDate),
    prove_it: getProveItFindings(recordSet, businessDate),
  };
}

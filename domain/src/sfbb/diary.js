import { getCleaningDayProgress } from '../cleaning/summary.js';
import { CHECK_PHASES, DIARY_ENTRY_TYPES } from '../codes.js';
import { getDayFlags } from '../flags.js';
import { getKitchen, getKitchenOnDate, getOpenDateOverride, isKitchenOpen } from '../kitchen.js';
import { getTemperatureDayProgress } from '../monitoring/checks.js';
import { getPercentage } from '../percentage.js';
import { getDayRecords, getPeriodRecords } from '../records/queries.js';
import { getBusinessDate } from '../time/businessDate.js';
import { listOpenDays } from './openDays.js';
import { getDaySignoff } from './signoffs.js';

/** True from the day of Setup to today. A closed day can take entries, such as a deep clean. */
function canWriteDiary(recordSet, businessDate, now) {
  return (
    businessDate <= getBusinessDate(now, getKitchen(recordSet)) &&
    getKitchenOnDate(recordSet, businessDate) !== null
  );
}

/** True when `entry` was created after its business day had ended. */
export function isDiaryEntryLate(recordSet, { createdAt, businessDate }) {
  const kitchen = getKitchenOnDate(recordSet, businessDate) ?? getKitchen(recordSet);
  return getBusinessDate(createdAt, kitchen) > businessDate;
}

function getFirstSignature(recordSet, businessDate) {
  const entries = getDayRecords(recordSet, 'diaryEntries', businessDate);
  return entries.find(({ type }) => type === 'signature');
}

/** Returns 'future', 'before_setup', 'closed', 'signed', 'today' (not signed yet) or 'unsigned'. */
export function getDiaryDayStatus(recordSet, businessDate, now) {
  const currentDate = getBusinessDate(now, getKitchen(recordSet));
  if (businessDate > currentDate) return 'future';
  if (!getKitchenOnDate(recordSet, businessDate)) return 'before_setup';
  if (!isKitchenOpen(recordSet, businessDate)) return 'closed';
  if (getFirstSignature(recordSet, businessDate)) return 'signed';
  return businessDate === currentDate ? 'today' : 'unsigned';
}

/** Maps each diary entry type to the period's valid entries, oldest first, each with `isLate`. */
export function getDiaryEntriesByType(recordSet, period) {
  const entries = getPeriodRecords(recordSet, 'diaryEntries', period).map((entry) => ({
    ...entry,
    isLate: isDiaryEntryLate(recordSet, entry),
  }));
  return Object.fromEntries(
    DIARY_ENTRY_TYPES.map((type) => [type, entries.filter((entry) => entry.type === type)]),
  );
}

/**
 * Returns the diary page of `businessDate`. `openDateOverride` is the record that marked it open or
 * closed, or null. `temperatures` and `cleaning` are null for a future day and before Setup.
 */
export function getDiaryDay(recordSet, businessDate, now) {
  const canWrite = canWriteDiary(recordSet, businessDate, now);
  const isOpen = isKitchenOpen(recordSet, businessDate);
  const period = { fromDate: businessDate, toDate: businessDate };
  return {
    businessDate,
    status: getDiaryDayStatus(recordSet, businessDate, now),
    isOpen,
    openDateOverride: getOpenDateOverride(recordSet, businessDate) ?? null,
    canWrite,
    canSign: canWrite && isOpen,
    signoffs: Object.fromEntries(
      CHECK_PHASES.map((phase) => [phase, getDaySignoff(recordSet, businessDate, phase)]),
    ),
    temperatures: canWrite ? getTemperatureDayProgress(recordSet, businessDate, now) : null,
    cleaning: canWrite ? getCleaningDayProgress(recordSet, businessDate) : null,
    flags: getDayFlags(recordSet, businessDate, now),
    signatures: getDiaryEntriesByType(recordSet, period).signature,
  };
}

/**
 * Returns `{ openDayCount, signedDayCount, completionPercentage, unsignedDates, lateSignedDates,
 * entriesByType }`. Today counts only once it is signed.
 */
export function getDiarySummary(recordSet, period) {
  const days = listOpenDays(recordSet, period)
    .map((day) => ({ ...day, signature: getFirstSignature(recordSet, day.businessDate) }))
    .filter(({ hasEnded, signature }) => hasEnded || signature);
  const signatures = days.map(({ signature }) => signature).filter(Boolean);
  return {
    openDayCount: days.length,
    signedDayCount: signatures.length,
    completionPercentage: getPercentage(signatures.length, days.length),
    unsignedDates: days.filter(({ signature }) => !signature).map((day) => day.businessDate),
    lateSignedDates: signatures
      .filter((signature) => isDiaryEntryLate(recordSet, signature))
      .map(({ businessDate }) => businessDate),
    entriesByType: getDiaryEntriesByType(recordSet, period),
  };
}

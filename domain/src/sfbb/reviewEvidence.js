import { getCleaningSummary } from '../cleaning/summary.js';
import { groupBy, splitIntoChunks } from '../collections.js';
import { getKitchen, isKitchenOpen } from '../kitchen.js';
import { getLatestRecords, getPeriodRecords, getRecords } from '../records/queries.js';
import { getTrainingSummary } from '../summaries/trainingSummary.js';
import { normalizeText } from '../text.js';
import { getBusinessDate } from '../time/businessDate.js';
import { countDaysBetween, listDates, WEEKDAYS } from '../time/calendar.js';
import { getConfigurationChanges } from './configurationChanges.js';
import { getDiaryEntriesByType } from './diary.js';
import { getProbeCheckVerdict } from './probeChecks.js';
import { getReadConfirmationSummary } from './readConfirmations.js';
import { REVIEW_INTERVAL_DAYS } from './reviewSchedule.js';
import { getSignoffSummary } from './signoffs.js';

// Matches the English and Turkish stems of "complaint" after `normalizeText`.
const COMPLAINT_PATTERN = /complain|sikayet/;

function getStaffEvidence(recordSet, period, currentDate) {
  const readSummary = getReadConfirmationSummary(recordSet);
  const { byStaff } = getTrainingSummary(recordSet, currentDate);
  const entriesByStaffId = new Map(byStaff.map((row) => [row.staffMember.id, row.entries]));
  const addedStaffIds = getConfigurationChanges(recordSet, 'staff', period)
    .filter(({ change }) => change === 'added')
    .map(({ record }) => record.id);

  const newStaff = readSummary.staff
    .filter(({ staffMember }) => addedStaffIds.includes(staffMember.id))
    .map(({ staffMember, outstanding }) => ({
      staffMember,
      unreadMethodCount: outstanding.length,
      trainingRecordCount: entriesByStaffId.get(staffMember.id).length,
    }));
  const expiringTraining = byStaff.flatMap(({ staffMember, entries }) =>
    entries
      .filter(
        ({ status, isRenewed }) => !isRenewed && ['expired', 'expiring_soon'].includes(status),
      )
      .map(({ record, status }) => ({ staffMember, record, status })),
  );
  const { unreviewedMethodCount, outstandingStaffCount } = readSummary;
  return {
    methods_reviewed: { methodCount: readSummary.methods.length, unreviewedMethodCount },
    new_staff_trained: { newStaff },
    refresher_training: { expiringTraining, outstandingStaffCount },
  };
}

function listUnrecordedSupplierNames(recordSet, period) {
  const recordedNames = getRecords(recordSet, 'contacts').map(({ name }) => normalizeText(name));
  const deliveryNames = getPeriodRecords(recordSet, 'logEntries', period)
    .filter(({ type }) => type === 'delivery')
    .map(({ details }) => details.supplier);
  return [...groupBy(deliveryNames, normalizeText)]
    .filter(([normalizedName]) => !recordedNames.includes(normalizedName))
    .map(([, spellings]) => spellings[0]);
}

function getProbeEvidence(recordSet, currentDate) {
  const latestQuery = { keyField: 'type', toDate: currentDate };
  const lastCheck = getLatestRecords(recordSet, 'diaryEntries', latestQuery).get('probe_check');
  if (!lastCheck) return { lastCheck: null, isRecent: false, isAccurate: null };
  return {
    lastCheck,
    isRecent: countDaysBetween(lastCheck.businessDate, currentDate) <= REVIEW_INTERVAL_DAYS,
    isAccurate: getProbeCheckVerdict(lastCheck.details).isAccurate,
  };
}

/** Weeks start on `fromDate`. A partial or fully closed week counts only if it has a check. */
function getExtraCheckEvidence(recordSet, { fromDate, toDate }, extraChecks) {
  const checkDates = new Set(extraChecks.map(({ businessDate }) => businessDate));
  const weeks = splitIntoChunks(listDates(fromDate, toDate), WEEKDAYS.length).map((dates) => ({
    hasCheck: dates.some((date) => checkDates.has(date)),
    isDue: dates.length === WEEKDAYS.length && dates.some((date) => isKitchenOpen(recordSet, date)),
  }));
  return {
    checkCount: extraChecks.length,
    weekCount: weeks.filter(({ hasCheck, isDue }) => hasCheck || isDue).length,
    recordedWeekCount: weeks.filter(({ hasCheck }) => hasCheck).length,
  };
}

/**
 * Maps each review question key to its evidence for `{ fromDate, toDate, now }`. Methods, training
 * and the probe check are as of `now`, so that work done during the review is reflected at once.
 */
export function getReviewEvidence(recordSet, period) {
  const currentDate = getBusinessDate(period.now, getKitchen(recordSet));
  const entriesByType = getDiaryEntriesByType(recordSet, period);
  const { tasks, ...cleaningFigures } = getCleaningSummary(recordSet, period);
  const { dueCount, signedCount } = getSignoffSummary(recordSet, period);
  return {
    ...getStaffEvidence(recordSet, period, currentDate),
    allergens_updated: { changes: getConfigurationChanges(recordSet, 'dishes', period) },
    equipment_changed: { changes: getConfigurationChanges(recordSet, 'equipment', period) },
    suppliers_recorded: {
      changes: getConfigurationChanges(recordSet, 'contacts', period).filter(
        ({ record }) => record.type === 'supplier',
      ),
      unrecordedNames: listUnrecordedSupplierNames(recordSet, period),
    },
    cleaning_schedule_update: cleaningFigures,
    more_checks_needed: { dueCount, signedCount },
    complaints_investigated: {
      notes: entriesByType.note.filter(({ details }) =>
        COMPLAINT_PATTERN.test(normalizeText(details.description)),
      ),
    },
    probes_checked: getProbeEvidence(recordSet, currentDate),
    extra_checks_recorded: getExtraCheckEvidence(recordSet, period, entriesByType.extra_check),
    prove_it_recorded: { recordCount: entriesByType.prove_it.length },
  };
}

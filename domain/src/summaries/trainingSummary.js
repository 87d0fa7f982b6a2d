import { compareValues, groupBy } from '../collections.js';
import { getTrainingStatus } from '../monitoring/training.js';
import { getRecords } from '../records/queries.js';
import { getActiveStaff } from '../staff.js';
import { normalizeText, sortByText } from '../text.js';

/** Returns one person's `entries`, as in `getTrainingSummary`, even if they are deactivated. */
export function getTrainingEntries(recordSet, staffId, businessDate) {
  const sortedRecords = getRecords(recordSet, 'trainingRecords')
    .filter((record) => record.staffId === staffId)
    .sort((first, second) => compareValues(first.completedOn, second.completedOn))
    .reverse();
  const recordsByCourse = groupBy(sortedRecords, ({ course }) => normalizeText(course));
  return sortedRecords.map((record) => ({
    record,
    status: getTrainingStatus(record, businessDate),
    isRenewed: recordsByCourse.get(normalizeText(record.course))[0] !== record,
  }));
}

/**
 * Returns `byStaff`, which lists `{ staffMember, entries }` for the active staff, with entries
 * `{ record, status, isRenewed }` newest first. A course that was taken again is renewed, and its
 * earlier record counts as neither expired nor expiring.
 */
export function getTrainingSummary(recordSet, businessDate) {
  const byStaff = sortByText(getActiveStaff(recordSet), ({ name }) => name).map((staffMember) => ({
    staffMember,
    entries: getTrainingEntries(recordSet, staffMember.id, businessDate),
  }));
  const allEntries = byStaff.flatMap(({ entries }) => entries);
  const latestEntries = allEntries.filter(({ isRenewed }) => !isRenewed);
  return {
    byStaff,
    recordCount: allEntries.length,
    expiredCount: latestEntries.filter(({ status }) => status === 'expired').length,
    expiringSoonCount: latestEntries.filter(({ status }) => status === 'expiring_soon').length,
    staffWithoutRecordsCount: byStaff.filter(({ entries }) => entries.length === 0).length,
  };
}

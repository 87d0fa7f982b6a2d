// A check is one equipment item in one window:
//   { equipmentId, businessDate, opensAt, dueAt, overdueAt, endsAt, status, record }
// `status` is 'upcoming', 'due', 'overdue', 'done' or 'missed'.
// `record` is the reading or "not in use" record that satisfied it, or null.

import { groupBy } from '../collections.js';
import { getKitchen } from '../kitchen.js';
import { getDayRecords, getLatestRecords, getRecords } from '../records/queries.js';
import { getBusinessDate } from '../time/businessDate.js';
import { getDaySchedule } from './checkSchedule.js';

export function groupByEquipmentId(items) {
  return groupBy(items, ({ equipmentId }) => equipmentId);
}

export function countChecks(checks, expectedStatus) {
  return checks.filter(({ status }) => status === expectedStatus).length;
}

/** True for a check, or an equipment status, that needs a reading now. */
export function isCheckPending({ status }) {
  return status === 'due' || status === 'overdue';
}

function findWindowRecord(records, { opensAt, endsAt }, dayStartsAt) {
  // A record keeps its `businessDate` when `dayStartTime` is later moved past its timestamp.
  const earliestTimestamp = opensAt === dayStartsAt ? '' : opensAt;
  const record = records.find(
    ({ meta }) => meta.timestamp >= earliestTimestamp && meta.timestamp < endsAt,
  );
  return record ?? null;
}

function getCheckStatus({ opensAt, overdueAt, endsAt }, record, now) {
  if (now < opensAt) return 'upcoming';
  if (record) return 'done';
  if (now >= endsAt) return 'missed';
  return now >= overdueAt ? 'overdue' : 'due';
}

/** Lists the checks of `businessDate` in equipment order, and in time order within an item. */
export function getDayChecks(recordSet, businessDate, now) {
  // Readings come first, so that one takes precedence over a "not in use" record of its window.
  const recordsByEquipmentId = groupByEquipmentId([
    ...getDayRecords(recordSet, 'temperatureReadings', businessDate),
    ...getDayRecords(recordSet, 'skippedChecks', businessDate),
  ]);
  const checks = [];
  for (const { equipment, dayStartsAt, windows } of getDaySchedule(recordSet, businessDate)) {
    const equipmentId = equipment.id;
    const records = recordsByEquipmentId.get(equipmentId) ?? [];
    for (const checkWindow of windows) {
      const { opensAt, dueAt, overdueAt, endsAt, isOptional } = checkWindow;
      const record = findWindowRecord(records, checkWindow, dayStartsAt);
      const status = getCheckStatus(checkWindow, record, now);
      if (status === 'missed' && isOptional) continue;
      checks.push({ equipmentId, businessDate, opensAt, dueAt, overdueAt, endsAt, status, record });
    }
  }
  return checks;
}

/**
 * Lists each current item as `{ equipment, status, dueAt, check, nextDueAt, missedCount,
 * lastReading, lastSkippedCheck, isNotInUse }`. `check` is its first check today that has not
 * ended. Without one, `status` is 'unscheduled'.
 */
export function getEquipmentStatuses(recordSet, now) {
  const businessDate = getBusinessDate(now, getKitchen(recordSet));
  const checksByEquipmentId = groupByEquipmentId(getDayChecks(recordSet, businessDate, now));
  const latestQuery = { keyField: 'equipmentId', toDate: businessDate };
  const lastReadings = getLatestRecords(recordSet, 'temperatureReadings', latestQuery);
  const lastSkippedChecks = getLatestRecords(recordSet, 'skippedChecks', latestQuery);

  return getRecords(recordSet, 'equipment').map((equipment) => {
    const checks = checksByEquipmentId.get(equipment.id) ?? [];
    const check = checks.find(({ endsAt }) => endsAt > now) ?? null;
    const lastReading = lastReadings.get(equipment.id) ?? null;
    const lastSkippedCheck = lastSkippedChecks.get(equipment.id) ?? null;
    return {
      equipment,
      status: check?.status ?? 'unscheduled',
      dueAt: check?.dueAt ?? null,
      check,
      nextDueAt: checks.find(({ status }) => status === 'upcoming')?.dueAt ?? null,
      missedCount: countChecks(checks, 'missed'),
      lastReading,
      lastSkippedCheck,
      isNotInUse: (lastSkippedCheck?.createdAt ?? '') > (lastReading?.takenAt ?? ''),
    };
  });
}

function getEarliestDueTime(checks) {
  return checks.map(({ dueAt }) => dueAt).sort()[0] ?? null;
}

/** Counts one day's checks. `dueAt` is the earliest pending time, else the next one, else null. */
export function getTemperatureDayProgress(recordSet, businessDate, now) {
  const checks = getDayChecks(recordSet, businessDate, now);
  const upcomingChecks = checks.filter(({ status }) => status === 'upcoming');
  const readings = getDayRecords(recordSet, 'temperatureReadings', businessDate);
  return {
    scheduledCount: checks.length,
    doneCount: countChecks(checks, 'done'),
    upcomingCount: upcomingChecks.length,
    dueCount: countChecks(checks, 'due'),
    overdueCount: countChecks(checks, 'overdue'),
    missedCount: countChecks(checks, 'missed'),
    readingCount: readings.length,
    failureCount: readings.filter(({ inRange }) => !inRange).length,
    dueAt: getEarliestDueTime(checks.filter(isCheckPending)) ?? getEarliestDueTime(upcomingChecks),
  };
}

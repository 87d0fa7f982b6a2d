import { getPercentage } from '../percentage.js';
import { getAllRecords, getPeriodRecords } from '../records/queries.js';
import { listDates } from '../time/calendar.js';
import { countChecks, getDayChecks, groupByEquipmentId } from './checks.js';

function computeFigures({ readings, skippedChecks, checks }) {
  const inRangeCount = readings.filter(({ inRange }) => inRange).length;
  const completedCheckCount = countChecks(checks, 'done');
  const missedCheckCount = countChecks(checks, 'missed');
  // A window that is still open counts only once it is done.
  const dueCheckCount = completedCheckCount + missedCheckCount;
  return {
    readingCount: readings.length,
    inRangeCount,
    compliancePercentage: getPercentage(inRangeCount, readings.length),
    dueCheckCount,
    completedCheckCount,
    missedCheckCount,
    completionPercentage: getPercentage(completedCheckCount, dueCheckCount),
    notInUseCount: skippedChecks.length,
  };
}

function getValueRange(readings) {
  if (readings.length === 0) return { lowestC: null, highestC: null };
  return {
    lowestC: readings.reduce((lowestC, { valueC }) => Math.min(lowestC, valueC), Infinity),
    highestC: readings.reduce((highestC, { valueC }) => Math.max(highestC, valueC), -Infinity),
  };
}

/**
 * Returns the period's figures, and in `byEquipment` the same figures with
 * `{ equipment, lowestC, highestC }` for each current item and each archived one with activity.
 */
export function getTemperatureSummary(recordSet, { fromDate, toDate, now }) {
  const readings = getPeriodRecords(recordSet, 'temperatureReadings', { fromDate, toDate });
  const skippedChecks = getPeriodRecords(recordSet, 'skippedChecks', { fromDate, toDate });
  const checks = listDates(fromDate, toDate).flatMap((date) => getDayChecks(recordSet, date, now));
  const readingsById = groupByEquipmentId(readings);
  const skippedChecksById = groupByEquipmentId(skippedChecks);
  const checksById = groupByEquipmentId(checks);

  const byEquipment = getAllRecords(recordSet, 'equipment')
    .filter(
      ({ id, archived }) =>
        !archived || readingsById.has(id) || skippedChecksById.has(id) || checksById.has(id),
    )
    .map((equipment) => {
      const activity = {
        readings: readingsById.get(equipment.id) ?? [],
        skippedChecks: skippedChecksById.get(equipment.id) ?? [],
        checks: checksById.get(equipment.id) ?? [],
      };
      return { equipment, ...computeFigures(activity), ...getValueRange(activity.readings) };
    });
  return { ...computeFigures({ readings, skippedChecks, checks }), byEquipment };
}

import { compareValues } from '../collections.js';
import { getFlag } from '../flags.js';
import { getKitchen } from '../kitchen.js';
import { getAllDayRecords, getDayRecords } from '../records/queries.js';
import { TEMPERATURE_LIMITS } from '../temperature.js';
import { getBusinessDayRange } from '../time/businessDate.js';
import { listDates } from '../time/calendar.js';
import { getDayChecks } from './checks.js';

const MAX_DETAILED_POINT_COUNT = 200;

function filterByEquipment(items, equipment) {
  return items.filter(({ equipmentId }) => equipmentId === equipment.id);
}

function buildRecordEntry(type, record, flag = null) {
  return { id: record.id, type, timestamp: record.meta.timestamp, record, flag };
}

function buildMissedEntry({ equipmentId, dueAt }) {
  const id = `${equipmentId}/${dueAt}`;
  return { id, type: 'missed_check', timestamp: dueAt, record: null, flag: null };
}

function getReadingEntries(recordSet, reading, now) {
  const flag = getFlag(recordSet, reading, now);
  return [
    buildRecordEntry('reading', reading, flag),
    ...(flag?.actions ?? []).map((action) => buildRecordEntry('action', action, flag)),
  ];
}

function getDayEntries(recordSet, equipment, businessDate, now) {
  const readings = getAllDayRecords(recordSet, 'temperatureReadings', businessDate);
  const skippedChecks = getAllDayRecords(recordSet, 'skippedChecks', businessDate);
  const checks = filterByEquipment(getDayChecks(recordSet, businessDate, now), equipment);
  return [
    ...filterByEquipment(readings, equipment).flatMap((reading) =>
      getReadingEntries(recordSet, reading, now),
    ),
    ...filterByEquipment(skippedChecks, equipment).map((skippedCheck) =>
      buildRecordEntry('not_in_use', skippedCheck),
    ),
    ...checks.filter(({ status }) => status === 'missed').map(buildMissedEntry),
  ]
    .sort((first, second) => compareValues(first.timestamp, second.timestamp))
    .reverse();
}

/**
 * Lists `{ businessDate, entries }` for the days that have entries, newest first. An entry is
 * `{ id, type: 'reading' | 'action' | 'not_in_use' | 'missed_check', timestamp, record, flag }`.
 * Readings and "not in use" records that were entered in error stay listed, with `record.voided`.
 */
export function getEquipmentHistory(recordSet, equipment, { fromDate, toDate, now }) {
  return listDates(fromDate, toDate)
    .reverse()
    .map((businessDate) => ({
      businessDate,
      entries: getDayEntries(recordSet, equipment, businessDate, now),
    }))
    .filter(({ entries }) => entries.length > 0);
}

function selectExtremeReadings(readings) {
  const sortedReadings = [...readings].sort((first, second) => first.valueC - second.valueC);
  const extremeReadings = [sortedReadings[0], sortedReadings.at(-1)];
  return readings.filter((reading) => extremeReadings.includes(reading));
}

/**
 * Returns `{ startsAt, endsAt, limitC, direction, points }`, with points oldest first. Above 200
 * readings, each day keeps only its lowest and highest, so that a day with a failure still shows it.
 */
export function getEquipmentChartSeries(recordSet, equipment, { fromDate, toDate }) {
  const readingsPerDay = listDates(fromDate, toDate).map((date) =>
    filterByEquipment(getDayRecords(recordSet, 'temperatureReadings', date), equipment),
  );
  const allReadings = readingsPerDay.flat();
  const readings =
    allReadings.length > MAX_DETAILED_POINT_COUNT
      ? readingsPerDay.flatMap(selectExtremeReadings)
      : allReadings;
  const kitchen = getKitchen(recordSet);
  return {
    startsAt: getBusinessDayRange(fromDate, kitchen).startsAt,
    endsAt: getBusinessDayRange(toDate, kitchen).endsAt,
    ...TEMPERATURE_LIMITS[equipment.kind],
    points: readings.map(({ id, takenAt, valueC, inRange }) => ({ id, takenAt, valueC, inRange })),
  };
}

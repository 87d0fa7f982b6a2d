// Decides which business dates are in memory. A date in a record set always holds all of its
// stored writes.

import {
  addDays,
  addWrites,
  findRecheckReading,
  getAllRecords,
  getCoolingInProgress,
  getDayRecords,
  getLatestRecords,
  getLinkedRecords,
  getLoadedDates,
  getOpenFlags,
  getRecords,
} from '@apronlog/domain';

const RECENT_DAY_COUNT = 35;

/** The logs of which screens show the latest record per configuration item, however old it is. */
const ITEM_LOGS = [
  { itemTable: 'cleaningTasks', logTable: 'cleaningCompletions', keyField: 'taskId' },
  { itemTable: 'equipment', logTable: 'temperatureReadings', keyField: 'equipmentId' },
];

export function getRecentStartDate(businessDate) {
  return addDays(businessDate, 1 - RECENT_DAY_COUNT);
}

export function getWriteDates(writes) {
  return writes.map((write) => write.payload.businessDate).filter(Boolean);
}

/** Lists the dates that start-up loads in addition to the recent ones. */
export function getPreloadDates(recordSet, { businessDate, now }) {
  const latestRecords = ITEM_LOGS.flatMap(({ itemTable, logTable, keyField }) => {
    const recordsByItemId = getLatestRecords(recordSet, logTable, {
      keyField,
      toDate: businessDate,
    });
    return getRecords(recordSet, itemTable).flatMap((item) => recordsByItemId.get(item.id) ?? []);
  });
  const openFlags = getOpenFlags(recordSet, now);
  // A flag that a changed re-check reading reopened appears resolved without that reading's day.
  const recheckReadings = openFlags
    .flatMap(({ record }) => getLinkedRecords(recordSet, 'correctiveActions', record))
    .flatMap((action) => findRecheckReading(recordSet, action) ?? []);
  const entries = [
    ...openFlags,
    ...recheckReadings,
    ...getCoolingInProgress(recordSet),
    ...latestRecords,
  ];
  return [...new Set(entries.map((entry) => entry.businessDate))].sort();
}

/** True when `write` can make an item's latest record one that is not in memory. */
export function canChangeLatestRecord({ table, parentIds, payload }) {
  if (payload.voided || payload.changes?.voided) return true;
  // An edit that conflicts with a deletion makes the item current again.
  return parentIds.length > 0 && ITEM_LOGS.some(({ itemTable }) => itemTable === table);
}

/** Returns `recordSet` with the stored writes of `dates`. */
export async function addStoredDays(recordSet, kitchenStorage, dates) {
  const missingDates = [...new Set(dates)].filter((date) => !recordSet.days[date]);
  return addWrites(recordSet, await kitchenStorage.readDayWrites(missingDates));
}

function listItemQueries(recordSet, beforeDate) {
  return ITEM_LOGS.flatMap(({ itemTable, logTable, keyField }) =>
    getAllRecords(recordSet, itemTable)
      .filter((item) => !item.archived || item.meta.currentVersion.createdAt >= beforeDate)
      .map((item) => ({
        logTable,
        keyField,
        itemId: item.id,
        // A business date can be one day before the UTC date.
        earliestDate: addDays(item.meta.timestamp.slice(0, 10), -1),
      })),
  );
}

function hasMatchingRecord(recordSet, date, { logTable, keyField, itemId }) {
  return getDayRecords(recordSet, logTable, date).some((record) => record[keyField] === itemId);
}

/** Returns `recordSet` with each item's last valid completion or reading before `beforeDate`. */
export async function addPrecedingRecords(recordSet, kitchenStorage, beforeDate) {
  const storedDates = await kitchenStorage.listStoredDates();
  const dates = [...new Set([...storedDates, ...getLoadedDates(recordSet)])]
    .filter((date) => date < beforeDate)
    .sort()
    .reverse();

  let result = recordSet;
  let queries = listItemQueries(recordSet, beforeDate);
  for (const date of dates) {
    queries = queries.filter((query) => query.earliestDate <= date);
    if (queries.length === 0) break;
    if (!result.days[date]) {
      const itemIds = queries.map((query) => query.itemId);
      result = addWrites(result, await kitchenStorage.readDayWritesContaining(date, itemIds));
    }
    queries = queries.filter((query) => !hasMatchingRecord(result, date, query));
  }
  return result;
}

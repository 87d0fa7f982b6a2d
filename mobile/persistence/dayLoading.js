// Decides which business dates are in memory. A date in a record set always holds all of its
// stored writes, and the set also holds the readings that the date's actions count as re-checks.

import {
  addDays,
  addWrites,
  filterDays,
  findRecheckReading,
  getAllDayRecords,
  getAllRecords,
  getCoolingInProgress,
  getDayRecords,
  getLatestRecords,
  getLinkedRecords,
  getLoadedDates,
  getOpenFlags,
  getRecords,
  listDates,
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
  return [...new Set(writes.map((write) => write.payload.businessDate).filter(Boolean))];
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
function canChangeLatestRecord({ table, parentIds, payload }) {
  if (payload.voided || payload.changes?.voided) return true;
  // An edit that conflicts with a deletion makes the item current again.
  return parentIds.length > 0 && ITEM_LOGS.some(({ itemTable }) => itemTable === table);
}

function getChangedReadingIds(writes) {
  return writes.flatMap(({ table, parentIds, payload }) => {
    if (payload.targetTable === 'temperatureReadings') return payload.targetId;
    return table === 'temperatureReadings' && parentIds.length > 0 ? payload.id : [];
  });
}

async function addDayContaining(recordSet, kitchenStorage, date, ids) {
  if (recordSet.days[date]) return recordSet;
  const writes = await kitchenStorage.readDayWritesContaining(date, ids);
  return addRecheckDays(addWrites(recordSet, writes), kitchenStorage, [date]);
}

/** Returns `recordSet` with the days of the readings that the actions of `dates` name. */
async function addRecheckDays(recordSet, kitchenStorage, dates) {
  const actions = dates
    .flatMap((date) => getAllDayRecords(recordSet, 'correctiveActions', date))
    .filter((action) => action.recheckReadingId);

  let result = recordSet;
  for (const action of actions) {
    // The reading is saved just before the action, so the search starts from the action's time.
    const lastDate = addDays(action.createdAt.slice(0, 10), 1);
    for (const date of listDates(action.businessDate, lastDate).reverse()) {
      if (findRecheckReading(result, action)) break;
      result = await addDayContaining(result, kitchenStorage, date, [action.recheckReadingId]);
    }
  }
  return result;
}

/** Returns `recordSet` with the stored writes of `dates`. */
export async function addStoredDays(recordSet, kitchenStorage, dates) {
  const missingDates = [...new Set(dates)].filter((date) => !recordSet.days[date]);
  const writes = await kitchenStorage.readDayWrites(missingDates);
  return addRecheckDays(addWrites(recordSet, writes), kitchenStorage, missingDates);
}

/** Unloads the days for which `isDateRequired(businessDate)` is false. */
export function unloadDays(recordSet, kitchenStorage, isDateRequired) {
  const result = filterDays(recordSet, isDateRequired);
  return addRecheckDays(result, kitchenStorage, getLoadedDates(result));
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
    const itemIds = queries.map((query) => query.itemId);
    result = await addDayContaining(result, kitchenStorage, date, itemIds);
    queries = queries.filter((query) => !hasMatchingRecord(result, date, query));
  }
  return result;
}

/** Returns `recordSet` with the other days that matter once `writes` were added or removed. */
export async function addAffectedDays(recordSet, kitchenStorage, { writes, businessDate }) {
  const flagDates = await kitchenStorage.listRecheckedFlagDates(getChangedReadingIds(writes));
  const flagSet = await addStoredDays(recordSet, kitchenStorage, flagDates);
  const result = await addRecheckDays(flagSet, kitchenStorage, getWriteDates(writes));
  if (!writes.some(canChangeLatestRecord)) return result;
  return addPrecedingRecords(result, kitchenStorage, addDays(businessDate, 1));
}

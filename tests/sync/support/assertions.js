import assert from 'node:assert/strict';
import {
  compareBySequence,
  createRecordSet,
  filterDays,
  getBusinessDate,
  getKitchen,
  getLatestRecords,
  getOpenFlags,
  getRecords,
} from '@apronlog/domain';
import { getRecentStartDate } from '../../../mobile/persistence/dayLoading.js';
import { getIds } from '../../backend/support/apiClient.js';
import { readServerWrites } from './accounts.js';

export function listRecords({ undated, days }) {
  return [undated, ...Object.values(days)].flatMap((tables) => Object.values(tables).flat());
}

function indexRecords(recordSet) {
  return Object.fromEntries(listRecords(recordSet).map((record) => [record.id, record]));
}

function listLatestRecords(recordSet, toDate) {
  return [
    ['equipment', 'temperatureReadings', 'equipmentId'],
    ['cleaningTasks', 'cleaningCompletions', 'taskId'],
  ].flatMap(([itemTable, logTable, keyField]) => {
    const recordsByItemId = getLatestRecords(recordSet, logTable, { keyField, toDate });
    return getRecords(recordSet, itemTable).map(({ id }) => recordsByItemId.get(id));
  });
}

/** Asserts that `device` has an empty queue, and exactly `serverWrites` in storage and memory. */
export async function assertDeviceMatches(device, serverWrites) {
  const { kitchenStorage } = device.services;
  const { undatedWrites, pendingWrites } = await kitchenStorage.readUndatedState();
  const dayWrites = await kitchenStorage.readDayWrites(await kitchenStorage.listStoredDates());
  assert.deepEqual([...pendingWrites, ...device.pendingWrites], []);
  assert.deepEqual([...undatedWrites, ...dayWrites].sort(compareBySequence), serverWrites);

  const { recordSet } = device;
  const fullSet = createRecordSet(serverWrites);
  const now = new Date().toISOString();
  const businessDate = getBusinessDate(now, getKitchen(fullSet));
  const startDate = getRecentStartDate(businessDate);
  const expectedSet = filterDays(fullSet, (date) => date >= startDate || date in recordSet.days);
  assert.deepEqual(indexRecords(recordSet), indexRecords(expectedSet));
  assert.deepEqual(getOpenFlags(recordSet, now), getOpenFlags(fullSet, now));
  assert.deepEqual(
    listLatestRecords(recordSet, businessDate),
    listLatestRecords(fullSet, businessDate),
  );
}

/** Asserts that the server holds one original for each of `readings`, and no other reading. */
export async function assertServerReadings(server, account, readings) {
  const writes = await readServerWrites(server, account);
  const readingIds = writes
    .filter(({ table, parentIds }) => table === 'temperatureReadings' && parentIds.length === 0)
    .map(({ payload }) => payload.id);
  assert.deepEqual(readingIds.sort(), getIds(readings).sort());
}

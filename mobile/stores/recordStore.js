import {
  addWrites,
  createRecordSet,
  EMPTY_RECORD_SET,
  findRecord,
  getBusinessDate,
  getKitchen,
  isNewLogWrite,
  listDates,
  removeWrites,
} from '@apronlog/domain';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import {
  addAffectedDays,
  addPrecedingRecords,
  addStoredDays,
  getPreloadDates,
  getRecentStartDate,
  getWriteDates,
  unloadDays,
} from '../persistence/dayLoading.js';
import { INITIAL_SYNC_STATE } from '../persistence/kitchenStorage.js';

/** A failed new log stays in every list. Any other failed write appears only in the failed list. */
function isVisible({ write, error }) {
  return !error || isNewLogWrite(write);
}

/** True when `recordSet` holds the server's copy of `write`. */
export function isWriteSynced(recordSet, { id, table, payload }) {
  const reference = { table, recordId: payload.id, businessDate: payload.businessDate };
  const versions = findRecord(recordSet, reference)?.meta.versions ?? [];
  return versions.some((version) => version.id === id && version.sequence !== undefined);
}

function removeUnsyncedWrites(recordSet, writes) {
  return removeWrites(
    recordSet,
    writes.filter((write) => !isWriteSynced(recordSet, write)),
  );
}

/**
 * Holds one kitchen's `recordSet` (synced plus pending writes), its queue of `pendingWrites`
 * (`{ write, queueIndex, attempts, error }`) and its `syncState`. State changes only after storage.
 */
export function createRecordStore({ kitchenStorage, getNow }) {
  const store = createStore(() => ({
    recordSet: EMPTY_RECORD_SET,
    pendingWrites: [],
    syncState: INITIAL_SYNC_STATE,
  }));
  const { getState, setState } = store;

  // Each action reads state, awaits storage and sets state, so two must never interleave.
  const runExclusively = pLimit(1);
  function serializeCalls(action) {
    return (...args) => runExclusively(action, ...args);
  }

  function getCurrentDate(recordSet) {
    return getBusinessDate(getNow(), getKitchen(recordSet));
  }

  /** A clock that is ahead must not leave the real recent days unloaded once it is corrected. */
  function getStartDate(recordSet, { serverTime }) {
    const now = getNow();
    const timestamp = serverTime && serverTime < now ? serverTime : now;
    return getRecentStartDate(getBusinessDate(timestamp, getKitchen(recordSet)));
  }

  function addDaysAffectedBy(recordSet, writes) {
    const businessDate = getCurrentDate(recordSet);
    return addAffectedDays(recordSet, kitchenStorage, { writes, businessDate });
  }

  /** Returns `recordSet` with `writes`, and with the stored days that they depend on. */
  async function addWritesWithDays(recordSet, writes) {
    const baseSet = await addStoredDays(recordSet, kitchenStorage, getWriteDates(writes));
    return addDaysAffectedBy(addWrites(baseSet, writes), writes);
  }

  async function loadRecords() {
    const { syncState, pendingWrites, undatedWrites, storedDates } =
      await kitchenStorage.readUndatedState();
    const undatedSet = createRecordSet(undatedWrites);
    const startDate = getStartDate(undatedSet, syncState);
    const recentDates = storedDates.filter((date) => date >= startDate);
    const dates = [...recentDates, ...syncState.preloadDates];
    const syncedSet = await addStoredDays(undatedSet, kitchenStorage, dates);
    const visibleWrites = pendingWrites.filter(isVisible).map(({ write }) => write);
    const recordSet = await addWritesWithDays(syncedSet, visibleWrites);
    setState({ recordSet, pendingWrites, syncState });
  }

  async function loadDays(dates) {
    setState({ recordSet: await addStoredDays(getState().recordSet, kitchenStorage, dates) });
  }

  /** Loads all that a summary of the period reads, and returns the resulting record set. */
  async function loadPeriod({ fromDate, toDate }) {
    const dates = listDates(fromDate, toDate);
    const periodSet = await addStoredDays(getState().recordSet, kitchenStorage, dates);
    const recordSet = await addPrecedingRecords(periodSet, kitchenStorage, fromDate);
    setState({ recordSet });
    return recordSet;
  }

  /** Stores `writes` in order, so that a crash never leaves one without those before it. */
  async function enqueueWrites(writes) {
    const { recordSet: previousSet, pendingWrites } = getState();
    const recordSet = await addWritesWithDays(previousSet, writes);
    const firstIndex = (pendingWrites.at(-1)?.queueIndex ?? 0) + 1;
    const newItems = writes.map((write, index) => ({
      write,
      queueIndex: firstIndex + index,
      attempts: 0,
      error: null,
    }));
    try {
      for (const item of newItems) await kitchenStorage.writePendingWrite(item);
    } catch (error) {
      // The form keeps its values, so saving again would duplicate the writes that were stored.
      await kitchenStorage.removePendingWrites(writes.map((write) => write.id));
      throw error;
    }
    setState({ recordSet, pendingWrites: [...pendingWrites, ...newItems] });
  }

  /** Applies `getChanges(pendingWrite)` to each pending write whose id is in `writeIds`. */
  async function updatePendingWrites(writeIds, getChanges) {
    const idSet = new Set(writeIds);
    const pendingWrites = getState().pendingWrites.map((item) =>
      idSet.has(item.write.id) ? { ...item, ...getChanges(item) } : item,
    );
    const changedItems = pendingWrites.filter(({ write }) => idSet.has(write.id));
    if (changedItems.length === 0) return;
    await kitchenStorage.updatePendingWrites(changedItems);

    const visibleWrites = changedItems.filter(isVisible).map(({ write }) => write);
    const hiddenWrites = changedItems.filter((item) => !isVisible(item)).map(({ write }) => write);
    const mergedSet = await addWritesWithDays(getState().recordSet, visibleWrites);
    const visibleSet = removeUnsyncedWrites(mergedSet, hiddenWrites);
    setState({ recordSet: await addDaysAffectedBy(visibleSet, hiddenWrites), pendingWrites });
  }

  /** Removes the pending writes for which `shouldRemove(pendingWrite)` is true. */
  async function removePendingWrites(shouldRemove) {
    const writeIds = new Set(
      getState()
        .pendingWrites.filter(shouldRemove)
        .map(({ write }) => write.id),
    );
    if (writeIds.size === 0) return;
    await kitchenStorage.removePendingWrites([...writeIds]);
    setState({
      pendingWrites: getState().pendingWrites.filter(({ write }) => !writeIds.has(write.id)),
    });
  }

  function dismissFailedWrite(writeId) {
    return removePendingWrites((item) => item.write.id === writeId && !isVisible(item));
  }

  function requeueFailedWrites() {
    const failedItems = getState().pendingWrites.filter(({ error }) => error);
    return updatePendingWrites(
      failedItems.map(({ write }) => write.id),
      () => ({ error: null }),
    );
  }

  /** Stores a response of `GET /sync`. A crash between its steps only repeats work. */
  async function applyPulledPage({ writes, cursor, hasMore, entitlement, serverTime }, syncedAt) {
    const previousState = getState();
    const mergedSet = await addWritesWithDays(previousState.recordSet, writes);
    const businessDate = getCurrentDate(mergedSet);
    const preloadDates = getPreloadDates(mergedSet, { businessDate, now: syncedAt });
    const isFirstPullComplete = previousState.syncState.isFirstPullComplete || !hasMore;
    const syncState = {
      ...previousState.syncState,
      cursor,
      isFirstPullComplete,
      preloadDates,
      entitlement,
      serverTime,
      syncedAt,
    };

    await kitchenStorage.mergeSyncedWrites(writes);
    await kitchenStorage.writeSyncState(syncState);

    // No screen is open during a first pull, so memory keeps only what start-up would load.
    const startDate = getStartDate(mergedSet, syncState);
    const requiredDates = new Set([
      ...preloadDates,
      ...getWriteDates(previousState.pendingWrites.map(({ write }) => write)),
    ]);
    const recordSet = previousState.syncState.isFirstPullComplete
      ? mergedSet
      : await unloadDays(
          mergedSet,
          kitchenStorage,
          (date) => date >= startDate || requiredDates.has(date),
        );
    setState({ recordSet, syncState });

    const pulledIds = new Set(writes.map((write) => write.id));
    await removePendingWrites(({ write }) => pulledIds.has(write.id));
  }

  async function clearCursor() {
    const syncState = { ...getState().syncState, cursor: null };
    await kitchenStorage.writeSyncState(syncState);
    setState({ syncState });
  }

  return {
    ...store,
    loadRecords: serializeCalls(loadRecords),
    loadDays: serializeCalls(loadDays),
    loadPeriod: serializeCalls(loadPeriod),
    enqueueWrites: serializeCalls(enqueueWrites),
    updatePendingWrites: serializeCalls(updatePendingWrites),
    removePendingWrites: serializeCalls(removePendingWrites),
    dismissFailedWrite: serializeCalls(dismissFailedWrite),
    requeueFailedWrites: serializeCalls(requeueFailedWrites),
    applyPulledPage: serializeCalls(applyPulledPage),
    clearCursor: serializeCalls(clearCursor),
  };
}

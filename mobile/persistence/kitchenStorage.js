// One kitchen's keys, under `kitchen/<kitchenId>/`. No step relies on two keys changing together.

import { groupBy, mergeWrites } from '@apronlog/domain';
import { AppError } from '../errors/AppError.js';
import { createJsonStorage } from './jsonStorage.js';

const FORMAT_VERSION = 1;

const SYNC_STATE_KEY = 'syncState';
const PENDING_PREFIX = 'pending/';
const DAY_PREFIX = 'day/';
const RECORD_PREFIX = 'record/';
const RECHECK_PREFIX = 'recheck/';
const UPLOAD_PREFIX = 'upload/';
const LOCAL_PREFIX = 'local/';

export const INITIAL_SYNC_STATE = {
  formatVersion: FORMAT_VERSION,
  cursor: null,
  isFirstPullComplete: false,
  preloadDates: [],
  entitlement: { plan: 'trial', trialEndsAt: null },
  serverTime: null,
  syncedAt: null,
};

function getSyncedKey({ table, payload }) {
  if (payload.businessDate) return DAY_PREFIX + payload.businessDate;
  return `${RECORD_PREFIX}${table}/${payload.id}`;
}

function getKeyPrefix(key) {
  return key.slice(0, key.indexOf('/') + 1);
}

function getKeyDate(dayKey) {
  return dayKey.slice(DAY_PREFIX.length);
}

export function createKitchenStorage(storage, kitchenId) {
  const json = createJsonStorage(storage, `kitchen/${kitchenId}/`);

  async function readSyncState() {
    const syncState = (await json.readValue(SYNC_STATE_KEY)) ?? INITIAL_SYNC_STATE;
    if (syncState.formatVersion > FORMAT_VERSION) {
      throw new AppError(
        'update_required',
        `formatVersion must be <= ${FORMAT_VERSION}, received ${syncState.formatVersion}`,
      );
    }
    return syncState;
  }

  function readRecheckLinks(readingIds) {
    return json.readValues(readingIds.map((readingId) => RECHECK_PREFIX + readingId));
  }

  /** A reading does not name the flags that count it as their re-check, so this index does. */
  async function indexRecheckLinks(writes) {
    const actions = writes.map(({ payload }) => payload).filter((item) => item.recheckReadingId);
    const storedLinks = await readRecheckLinks(actions.map((action) => action.recheckReadingId));
    const linksById = new Map(storedLinks.map((link) => [link.readingId, link]));
    for (const { recheckReadingId: readingId, businessDate } of actions) {
      const flagDates = new Set(linksById.get(readingId)?.flagDates).add(businessDate);
      linksById.set(readingId, { readingId, flagDates: [...flagDates] });
    }
    await json.writeValues([...linksById].map(([id, link]) => [RECHECK_PREFIX + id, link]));
  }

  return {
    /** Reads everything that is not stored by date, and lists the `storedDates` in no order. */
    async readUndatedState() {
      const syncState = await readSyncState();
      const keysByPrefix = groupBy(await json.listKeys(), getKeyPrefix);
      const pendingWrites = await json.readValues(keysByPrefix.get(PENDING_PREFIX) ?? []);
      const recordVersions = await json.readValues(keysByPrefix.get(RECORD_PREFIX) ?? []);
      return {
        syncState,
        pendingWrites: pendingWrites.sort((first, second) => first.queueIndex - second.queueIndex),
        undatedWrites: recordVersions.flat(),
        storedDates: (keysByPrefix.get(DAY_PREFIX) ?? []).map(getKeyDate),
      };
    },

    /** Lists the business dates that have synced writes, oldest first. */
    async listStoredDates() {
      return (await json.listKeys(DAY_PREFIX)).map(getKeyDate).sort();
    },

    async readDayWrites(dates) {
      return (await json.readValues(dates.map((date) => DAY_PREFIX + date))).flat();
    },

    /** Returns the writes of `date` if its JSON contains one of `ids`. Otherwise it parses nothing. */
    async readDayWritesContaining(date, ids) {
      const text = (await json.readText(DAY_PREFIX + date)) ?? '';
      return ids.some((id) => text.includes(id)) ? JSON.parse(text) : [];
    },

    /** Lists the dates of the synced actions that count one of `readingIds` as their re-check. */
    async listRecheckedFlagDates(readingIds) {
      return (await readRecheckLinks(readingIds)).flatMap(({ flagDates }) => flagDates);
    },

    async mergeSyncedWrites(writes) {
      await indexRecheckLinks(writes);
      const writesByKey = groupBy(writes, getSyncedKey);
      const storedValues = await json.readValues([...writesByKey.keys()]);
      const storedByKey = new Map(storedValues.map((value) => [getSyncedKey(value[0]), value]));
      await json.writeValues(
        [...writesByKey].map(([key, keyWrites]) => [
          key,
          mergeWrites(storedByKey.get(key) ?? [], keyWrites),
        ]),
      );
    },

    writeSyncState(syncState) {
      return json.writeValue(SYNC_STATE_KEY, syncState);
    },

    writePendingWrite(pendingWrite) {
      return json.writeValue(PENDING_PREFIX + pendingWrite.write.id, pendingWrite);
    },

    updatePendingWrites(pendingWrites) {
      return json.writeValues(pendingWrites.map((item) => [PENDING_PREFIX + item.write.id, item]));
    },

    removePendingWrites(writeIds) {
      return json.removeValues(writeIds.map((writeId) => PENDING_PREFIX + writeId));
    },

    async readPendingUploads() {
      return json.readValues(await json.listKeys(UPLOAD_PREFIX));
    },

    writePendingUpload(upload) {
      return json.writeValue(UPLOAD_PREFIX + upload.fileKey, upload);
    },

    removePendingUpload(fileKey) {
      return json.removeValues([UPLOAD_PREFIX + fileKey]);
    },

    /** Local values are device state that is never synced, such as the lock and form drafts. */
    readLocalValue(name) {
      return json.readValue(LOCAL_PREFIX + name);
    },

    writeLocalValue(name, value) {
      return json.writeValue(LOCAL_PREFIX + name, value);
    },

    async removeAllValues() {
      await json.removeValues(await json.listKeys());
    },
  };
}

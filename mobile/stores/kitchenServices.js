import { v4 as createUuid } from 'uuid';
import { createKitchenStorage } from '../persistence/kitchenStorage.js';
import { createLockStore } from './lockStore.js';
import { createRecordStore } from './recordStore.js';
import { createRecordWriter } from './recordWriter.js';
import { createSyncStore } from './syncStore.js';
import { createUploadStore } from './uploadStore.js';

/** Builds the stores of one signed-in kitchen. Nothing in them is shared with another account. */
export function createKitchenServices({ adapters, sessionStore, clockStore, getNow }, kitchenId) {
  const client = sessionStore.createKitchenClient(kitchenId);
  const kitchenStorage = createKitchenStorage(adapters.storage, kitchenId);
  const recordStore = createRecordStore({ kitchenStorage, getNow });
  const uploadStore = createUploadStore({
    kitchenId,
    kitchenStorage,
    fileStore: adapters.fileStore,
  });
  const lockStore = createLockStore({ kitchenId, kitchenStorage, getNow });
  const syncStore = createSyncStore({ client, recordStore, uploadStore, kitchenStorage, getNow });
  const recordWriter = createRecordWriter({
    recordStore,
    getNow,
    getStaffId: () => lockStore.getState().activeStaffId,
    // Hermes has no global `crypto`.
    createId: () => createUuid({ random: adapters.getRandomBytes(16) }),
    onSaved: syncStore.requestSync,
  });

  // A record that has just been saved must not be later than the `now` that it is rendered with.
  recordStore.subscribe((state, previousState) => {
    if (state.recordSet !== previousState.recordSet) clockStore.updateClock();
  });

  async function loadKitchen() {
    await Promise.all([recordStore.loadRecords(), uploadStore.loadUploads(), lockStore.loadLock()]);
  }

  async function retryFailedItems() {
    await recordStore.requeueFailedWrites();
    await uploadStore.requeueFailedUploads();
    await syncStore.syncNow();
  }

  /** Pending writes stay under the kitchen's keys, and are sent when its owner signs in again. */
  async function signOut() {
    await syncStore.stopSync();
    // The last sync can have ended the session, and must then not be started again.
    if (!sessionStore.getState().session) return;
    try {
      await sessionStore.endSession();
    } catch (error) {
      syncStore.startSync();
      throw error;
    }
  }

  return {
    kitchenId,
    client,
    kitchenStorage,
    recordStore,
    uploadStore,
    lockStore,
    syncStore,
    recordWriter,
    loadKitchen,
    retryFailedItems,
    signOut,
  };
}

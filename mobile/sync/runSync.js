import { isWriteSynced } from '../stores/recordStore.js';
import { pullWrites } from './pullWrites.js';
import { pushPendingWrites } from './pushWrites.js';

/** Pushes the queue, pulls, then uploads files. Rejects on the first error that needs a retry. */
export async function runSync(dependencies) {
  const { client, recordStore, uploadStore, acceptedIds } = dependencies;
  await pushPendingWrites(dependencies);
  await pullWrites(dependencies);

  // After a crash between saving the cursor and clearing the queue, no pull returns these again.
  await recordStore.removePendingWrites(
    ({ write }) =>
      acceptedIds.has(write.id) && isWriteSynced(recordStore.getState().recordSet, write),
  );
  // A restore has lost any accepted write that is still queued, so the next sync sends it again.
  acceptedIds.clear();
  await uploadStore.uploadPendingFiles(client);
}

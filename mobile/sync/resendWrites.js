import { compareBySequence, getWriteContent, splitIntoChunks } from '@apronlog/domain';
import { postWrites } from '../api/syncApi.js';
import { pushPendingWrites } from './pushWrites.js';
import { splitIntoBatches } from './writeBatches.js';

const DAYS_PER_READ = 30;

async function resendWrites({ client, recordStore }, storedWrites) {
  const orderedWrites = storedWrites.sort(compareBySequence).map(getWriteContent);
  for (const writes of splitIntoBatches(orderedWrites)) {
    const results = await postWrites(client, writes);
    // A rejected write joins the queue, where it is retried and then shown to the manager.
    const queuedIds = new Set(recordStore.getState().pendingWrites.map(({ write }) => write.id));
    await recordStore.enqueueWrites(
      writes.filter(({ id }, index) => results[index].status === 'rejected' && !queuedIds.has(id)),
    );
  }
}

/**
 * Gives a server that was restored from a backup every write that this device holds. Undated
 * writes go first, since a day depends only on them and on itself. The cursor is cleared last,
 * so an interrupted recovery starts again.
 */
export async function resendStoredWrites(dependencies) {
  const { recordStore, kitchenStorage, acceptedIds } = dependencies;
  acceptedIds.clear();
  const { undatedWrites } = await kitchenStorage.readUndatedState();
  await resendWrites(dependencies, undatedWrites);
  for (const dates of splitIntoChunks(await kitchenStorage.listStoredDates(), DAYS_PER_READ)) {
    await resendWrites(dependencies, await kitchenStorage.readDayWrites(dates));
  }
  await recordStore.requeueFailedWrites();
  await pushPendingWrites(dependencies);
  await recordStore.clearCursor();
}

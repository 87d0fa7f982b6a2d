import { isPermanentError } from '../api/ApiError.js';
import { postWrites } from '../api/syncApi.js';
import { splitIntoBatches } from './writeBatches.js';

async function pushBatch({ client, recordStore }, writes) {
  try {
    return await postWrites(client, writes);
  } catch (error) {
    if (isPermanentError(error)) {
      const { code, message } = error;
      return writes.map(({ id }) => ({ id, status: 'rejected', error: { code, message } }));
    }
    await recordStore.updatePendingWrites(
      writes.map((write) => write.id),
      ({ attempts }) => ({ attempts: attempts + 1 }),
    );
    throw error;
  }
}

/**
 * Sends the queue once, and marks rejected writes as failed. Accepted writes join `acceptedIds`, and
 * stay in the queue until a pull has stored the server's copy.
 */
export async function pushPendingWrites({ client, recordStore, acceptedIds }) {
  const queuedItems = recordStore.getState().pendingWrites.filter(({ error }) => !error);

  for (const writes of splitIntoBatches(queuedItems.map(({ write }) => write))) {
    // On a link that keeps dropping, starting from the first batch would never reach the last.
    if (writes.every(({ id }) => acceptedIds.has(id))) continue;
    const errorsById = new Map();
    for (const { id, status, error } of await pushBatch({ client, recordStore }, writes)) {
      if (status === 'accepted') acceptedIds.add(id);
      else errorsById.set(id, error);
    }
    await recordStore.updatePendingWrites([...errorsById.keys()], ({ write, attempts }) => ({
      attempts: attempts + 1,
      error: errorsById.get(write.id),
    }));
  }
  return acceptedIds;
}

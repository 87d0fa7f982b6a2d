import { evaluateBatch, listMissingRecordIds, parseBatch } from '@apronlog/domain';
import { StateConflictError } from '../errors/httpErrors.js';
import * as writeRepository from '../repositories/writeRepository.js';
import { enforceStaffLimit, getEntitlement } from './planService.js';
import { getSessionKitchen, runInKitchenTransaction } from './sessionService.js';
import { decodeCursor, encodeCursor, INITIAL_POSITION } from './syncCursor.js';

const PAGE_LIMITS = { maxWriteCount: 2000, maxBytes: 1024 * 1024 };

/** Returns the stored writes that `evaluateBatch` needs for `batch`, in sequence order. */
async function findStoredWrites(client, kitchenId, batch) {
  const storedWrites = await writeRepository.findRelatedWrites(client, kitchenId, batch);
  const missingIds = listMissingRecordIds(batch, storedWrites);
  if (missingIds.length === 0) return storedWrites;
  const recordIds = [...batch.recordIds, ...missingIds];
  return writeRepository.findRelatedWrites(client, kitchenId, { ...batch, recordIds });
}

/**
 * Stores the acceptable writes of a parsed `batch`, and returns one result per write, in order.
 * `client` holds the row lock of `kitchen`. That makes sequence order equal commit order, so a
 * cursor never skips a write.
 */
export async function storeBatch(client, kitchen, batch) {
  const { id: kitchenId, ownerUserId } = kitchen;
  const storedWrites = await findStoredWrites(client, kitchenId, batch);
  const { results, newWrites } = evaluateBatch(batch, { kitchenId, ownerUserId, storedWrites });
  await writeRepository.appendWrites(client, kitchenId, newWrites);
  if (newWrites.some(({ table }) => table === 'staff')) await enforceStaffLimit(client, kitchen);
  return results;
}

export function pushWrites(pool, session, writes) {
  const batch = parseBatch(writes);
  return runInKitchenTransaction(pool, session, (client, kitchen) =>
    storeBatch(client, kitchen, batch),
  );
}

/** A cursor stops matching when the database is restored from an older backup. */
async function assertPositionExists(pool, kitchenId, { sequence, receivedAt }) {
  if (sequence === INITIAL_POSITION.sequence) return;
  const write = await writeRepository.findWrite(pool, kitchenId, sequence);
  if (write?.receivedAt !== receivedAt) {
    throw new StateConflictError(
      'cursor_invalid',
      `no write has sequence ${sequence} and receivedAt ${receivedAt}`,
    );
  }
}

/** Returns the page of writes after `cursor`, or the first page when `cursor` is undefined. */
export async function pullWrites(pool, session, cursor) {
  const position = cursor ? decodeCursor(cursor) : INITIAL_POSITION;
  const kitchen = await getSessionKitchen(pool, session);
  await assertPositionExists(pool, kitchen.id, position);

  const writes =
    position.sequence < kitchen.lastSequence
      ? await writeRepository.findWritePage(pool, kitchen.id, position.sequence, PAGE_LIMITS)
      : [];
  const endPosition = writes.at(-1) ?? position;
  const serverTime = new Date().toISOString();
  return {
    writes,
    cursor: encodeCursor(endPosition),
    hasMore: endPosition.sequence < kitchen.lastSequence,
    entitlement: getEntitlement(kitchen, serverTime),
    serverTime,
  };
}

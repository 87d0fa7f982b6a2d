import { evaluateBatch, getEffectivePlan, parseBatch } from '@apronlog/domain';
import { runInTransaction } from '../database/pool.js';
import { AuthenticationError, StateConflictError } from '../errors/httpErrors.js';
import * as kitchenRepository from '../repositories/kitchenRepository.js';
import * as writeRepository from '../repositories/writeRepository.js';
import { decodeCursor, encodeCursor, INITIAL_POSITION } from './syncCursor.js';

const PAGE_WRITE_COUNT = 2000;

function assertKitchenExists(kitchen, kitchenId) {
  if (!kitchen) throw new AuthenticationError('invalid_token', `kitchen ${kitchenId} was deleted`);
}

/** Stores the acceptable `writes` in one transaction. Returns one result per write, in order. */
export async function pushWrites(pool, kitchenId, writes) {
  const batch = parseBatch(writes);
  return runInTransaction(pool, async (client) => {
    // The row lock makes sequence order equal commit order, so a cursor never skips a write.
    const kitchen = await kitchenRepository.lockKitchen(client, kitchenId);
    assertKitchenExists(kitchen, kitchenId);

    const storedWrites = await writeRepository.findRelatedWrites(client, kitchenId, batch);
    const { ownerUserId } = kitchen;
    const { results, newWrites } = evaluateBatch(batch, { kitchenId, ownerUserId, storedWrites });
    await writeRepository.appendWrites(client, kitchenId, newWrites);
    return results;
  });
}

/** A cursor stops matching when the database is restored from an older backup. */
async function assertPositionExists(pool, kitchenId, { sequence, receivedAt }) {
  if (sequence === INITIAL_POSITION.sequence) return;
  const [write] = await writeRepository.findWriteRange(pool, kitchenId, sequence, sequence);
  if (write?.receivedAt !== receivedAt) {
    throw new StateConflictError(
      'cursor_invalid',
      `no write has sequence ${sequence} and receivedAt ${receivedAt}`,
    );
  }
}

/** Returns the page of writes after `cursor`, or the first page when `cursor` is undefined. */
export async function pullWrites(pool, kitchenId, cursor) {
  const position = cursor ? decodeCursor(cursor) : INITIAL_POSITION;
  const kitchen = await kitchenRepository.findKitchen(pool, kitchenId);
  assertKitchenExists(kitchen, kitchenId);
  await assertPositionExists(pool, kitchenId, position);

  const { sequence } = position;
  const writes = await writeRepository.findWriteRange(
    pool,
    kitchenId,
    sequence + 1,
    sequence + PAGE_WRITE_COUNT,
  );
  const endPosition = writes.at(-1) ?? position;
  const serverTime = new Date().toISOString();
  return {
    writes,
    cursor: encodeCursor(endPosition),
    hasMore: endPosition.sequence < kitchen.lastSequence,
    entitlement: { plan: getEffectivePlan(kitchen, serverTime), trialEndsAt: kitchen.trialEndsAt },
    serverTime,
  };
}

import { runInTransaction } from '@apronlog/backend/src/database/pool.js';
import { markEmailConfirmed } from '@apronlog/backend/src/repositories/accountRepository.js';
import { insertFile } from '@apronlog/backend/src/repositories/fileRepository.js';
import { lockKitchen } from '@apronlog/backend/src/repositories/kitchenRepository.js';
import { createAccount } from '@apronlog/backend/src/services/accountService.js';
import { parseFile } from '@apronlog/backend/src/services/fileService.js';
import { hashPassword } from '@apronlog/backend/src/services/passwords.js';
import { setPlan } from '@apronlog/backend/src/services/planService.js';
import { storeBatch } from '@apronlog/backend/src/services/syncService.js';
import { MAX_BATCH_WRITE_COUNT, parseBatch, splitIntoChunks } from '@apronlog/domain';

async function storeWrites(client, kitchen, writes) {
  for (const chunk of splitIntoChunks(writes, MAX_BATCH_WRITE_COUNT)) {
    const results = await storeBatch(client, kitchen, parseBatch(chunk));
    const index = results.findIndex((result) => result.error);
    if (index !== -1) {
      const { code, message } = results[index].error;
      throw new Error(`a seed write to ${chunk[index].table} was rejected: ${code}: ${message}`);
    }
  }
}

/**
 * Creates a confirmed account on Pro in one transaction, unless `email` has an account.
 * `buildKitchen({ kitchenId, ownerUserId, now })` returns `{ writes, files: [{ bytes }] }`.
 */
export async function seedKitchen(pool, { email, password }, buildKitchen) {
  const passwordHash = await hashPassword(password);
  await runInTransaction(pool, async (client) => {
    const account = await createAccount(client, { email, passwordHash });
    if (!account) return;

    const { kitchenId, userId: ownerUserId } = account;
    const kitchen = await lockKitchen(client, kitchenId);
    await markEmailConfirmed(client, ownerUserId);
    await setPlan(client, kitchen, 'pro');

    const now = new Date().toISOString();
    const { writes, files } = await buildKitchen({ kitchenId, ownerUserId, now });
    await storeWrites(client, kitchen, writes);
    for (const { bytes } of files) await insertFile(client, kitchenId, await parseFile(bytes));
  });
}

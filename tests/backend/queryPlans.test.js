import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { parseBatch } from '@apronlog/domain';
import {
  findRelatedWrites,
  findStaffWrites,
  findWrite,
  findWritePage,
} from '../../backend/src/repositories/writeRepository.js';
import { startTestServer } from '../support/testServer.js';
import { setUpKitchen } from './support/apiClient.js';

// Scanning this history reads about 300 blocks.
const HISTORY_WRITE_COUNT = 5000;
const MAX_BLOCK_COUNT = 25;
const PAGE_LIMITS = { maxWriteCount: 10, maxBytes: 10_000 };

/** Counts the blocks that PostgreSQL reads for the query of `runQuery(database)`. */
async function countBlocks(pool, runQuery) {
  const [row] = [
    await runQuery({
      query: (sql, values) => pool.query(`EXPLAIN (ANALYZE, BUFFERS, FORMAT JSON) ${sql}`, values),
    }),
  ].flat();
  const [{ Plan: plan }] = row['QUERY PLAN'];
  return plan['Shared Hit Blocks'] + plan['Shared Read Blocks'];
}

for (const statistics of ['absent', 'stale', 'fresh']) {
  describe(`with ${statistics} statistics`, () => {
    let server;
    let kitchenId;
    let batch;

    before(async () => {
      server = await startTestServer();
      await server.pool.query('ALTER TABLE record_versions SET (autovacuum_enabled = false)');
      await setUpKitchen(server);
      if (statistics === 'stale') await server.pool.query('ANALYZE record_versions');
      const { account, api, buildReadings } = await setUpKitchen(server);
      await api.pushAllWrites(buildReadings(HISTORY_WRITE_COUNT));
      if (statistics === 'fresh') await server.pool.query('ANALYZE record_versions');
      kitchenId = account.kitchenId;
      batch = parseBatch(buildReadings(1));
    });
    after(() => server.stop());

    for (const [description, runQuery] of [
      ['a push', (database) => findRelatedWrites(database, kitchenId, batch)],
      ['the staff limit', (database) => findStaffWrites(database, kitchenId)],
      ['an empty poll', (database) => findWrite(database, kitchenId, HISTORY_WRITE_COUNT)],
      ['a pull page', (database) => findWritePage(database, kitchenId, 2500, PAGE_LIMITS)],
    ]) {
      test(`${description} does not scan the kitchen's history`, async () => {
        const blockCount = await countBlocks(server.pool, runQuery);
        assert.ok(blockCount <= MAX_BLOCK_COUNT, `blockCount is ${blockCount}`);
      });
    }
  });
}

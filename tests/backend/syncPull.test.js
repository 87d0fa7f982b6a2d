import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { startTestServer } from '../support/testServer.js';
import { assertError, getIds, registerApiClient, setUpKitchen } from './support/apiClient.js';

const server = await startTestServer();
after(server.stop);

describe('GET /sync', () => {
  test('numbers the writes from 1, without a gap for a rejected one', async () => {
    const { api, buildReading } = await setUpKitchen(server);
    await api.pushBatch([null, buildReading()]);
    assert.deepEqual(
      (await api.pullAllWrites()).map(({ sequence }) => sequence),
      [1, 2, 3, 4],
    );
  });

  test('returns only the writes after the cursor', async () => {
    const { api, buildReadings } = await setUpKitchen(server);
    const cursor = await api.getCursor();
    const writes = buildReadings(2);
    await api.pushBatch(writes);
    assert.deepEqual(getIds(await api.pullAllWrites(cursor)), getIds(writes));
  });

  test('keeps the cursor when nothing is new', async () => {
    const { api } = await setUpKitchen(server);
    const cursor = await api.getCursor();
    const { body } = await api.pullPage(cursor);
    assert.deepEqual([body.writes, body.cursor, body.hasMore], [[], cursor, false]);
  });

  test('accepts the cursor of an empty kitchen', async () => {
    const api = await registerApiClient(server);
    assert.deepEqual(await api.pullAllWrites(await api.getCursor()), []);
  });

  test('refuses a malformed cursor', async () => {
    const api = await registerApiClient(server);
    assertError(await api.pullPage('yesterday'), 400, 'invalid_request');
  });

  test('compresses with gzip', async () => {
    const { api } = await setUpKitchen(server);
    const response = await api.pullPage().set('Accept-Encoding', 'gzip');
    assert.equal(response.headers['content-encoding'], 'gzip');
  });

  test('skips no write while pushes overlap', async () => {
    const { api, setupWrites, buildReadings } = await setUpKitchen(server);
    const batches = Array.from({ length: 24 }, (_, index) => buildReadings(index % 2 ? 1 : 100));
    const pulledWrites = [];
    let cursor;
    let isPushing = true;

    const pushes = Promise.all(batches.map(api.pushBatch)).finally(() => (isPushing = false));
    while (isPushing) {
      const { body } = await api.pullPage(cursor);
      pulledWrites.push(...body.writes);
      cursor = body.cursor;
    }
    await pushes;
    pulledWrites.push(...(await api.pullAllWrites(cursor)));

    const expectedIds = getIds([...setupWrites, ...batches.flat()]);
    assert.deepEqual(getIds(pulledWrites).sort(), expectedIds.sort());
  });
});

for (const [description, writeCount, fields, expectedPageLength] of [
  ['small writes', 2100, {}, 2000],
  ['writes of 120 KB', 20, { futureField: 'ş'.repeat(60_000) }, 9],
]) {
  describe(`a history of ${description}`, async () => {
    const { api, buildReadings } = await setUpKitchen(server);
    const cursor = await api.getCursor();
    const writes = buildReadings(writeCount, fields);
    await api.pushAllWrites(writes, writeCount / 5);

    test(`fills a page with ${expectedPageLength} of them`, async () => {
      const { body } = await api.pullPage(cursor);
      assert.deepEqual([body.writes.length, body.hasMore], [expectedPageLength, true]);
    });

    test('arrives whole and in order over several pages', async () => {
      assert.deepEqual(getIds(await api.pullAllWrites(cursor)), getIds(writes));
    });
  });
}

describe('after a restore from an older backup', () => {
  async function setUpRestoredKitchen() {
    const { api, buildReadings } = await setUpKitchen(server);
    const earlierCursor = await api.getCursor();
    await server.database.createBackup();
    await api.pushAllWrites(buildReadings(2));
    const { writes, cursor } = (await api.pullPage()).body;
    await server.database.restoreBackup();
    return { api, buildReadings, writes, cursor, earlierCursor };
  }

  test('refuses a cursor beyond the last write', async () => {
    const { api, cursor } = await setUpRestoredKitchen();
    assertError(await api.pullPage(cursor), 409, 'cursor_invalid');
  });

  test('refuses a cursor whose sequence now belongs to another write', async () => {
    const { api, cursor, buildReadings } = await setUpRestoredKitchen();
    await api.pushAllWrites(buildReadings(5));
    assertError(await api.pullPage(cursor), 409, 'cursor_invalid');
  });

  test('delivers the re-sent writes to a device whose cursor predates the backup', async () => {
    const { api, writes, earlierCursor } = await setUpRestoredKitchen();
    await api.pushAllWrites(writes);
    assert.deepEqual(getIds(await api.pullAllWrites(earlierCursor)), getIds(writes.slice(-2)));
  });
});

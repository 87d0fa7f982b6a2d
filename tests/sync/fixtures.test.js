import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { compareBySequence, CONFIGURATION_TABLES, LOG_TIMESTAMP_FIELDS } from '@apronlog/domain';
import { runMigrations } from '../../backend/src/database/migrations.js';
import { createLogger } from '../../backend/src/logger.js';
import { createMemoryStorage } from '../../dev/mobile/fakes/index.js';
import { createFakeSecureStore } from '../../dev/mobile/fakes/secureStore.js';
import { createKitchenStorage } from '../../mobile/persistence/kitchenStorage.js';
import { createPreferenceStore } from '../../mobile/stores/preferenceStore.js';
import { getFileKey, getIds, redeemLink } from '../backend/support/apiClient.js';
import { startTestServer } from '../support/testServer.js';
import { connectApiClient, readServerWrites } from './support/accounts.js';
import { assertDeviceMatches, listRecords } from './support/assertions.js';
import { createDevice } from './support/device.js';
import { dropRequest } from './support/faults.js';

const FIXTURE_NAMES = ['v1'];
const OFFLINE_SERVER = { httpAdapter: dropRequest };

function readFixtureFile(fixtureName, fileName) {
  return readFileSync(new URL(`../fixtures/${fixtureName}/${fileName}`, import.meta.url), 'utf8');
}

async function openDevice(fixtureName, server = OFFLINE_SERVER) {
  const { storage, secureStore, files } = JSON.parse(readFixtureFile(fixtureName, 'device.json'));
  const device = createDevice(server, {
    storage: createMemoryStorage(storage),
    secureStore: createFakeSecureStore(createMemoryStorage(secureStore)),
  });
  for (const [path, text] of Object.entries(files)) {
    device.adapters.fileStore.storedFiles.set(path, Buffer.from(text));
  }
  await device.restartApp();
  return device;
}

async function openServer(testContext, fixtureName) {
  const server = await startTestServer();
  testContext.after(server.stop);
  await server.pool.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  await server.pool.query(readFixtureFile(fixtureName, 'database.sql'));
  await runMigrations(server.database.databaseUrl, createLogger({ level: 'silent' }));
  return server;
}

async function loadSyncedWrites(device) {
  const { recordStore, kitchenStorage } = device.services;
  await recordStore.loadDays(await kitchenStorage.listStoredDates());
  return listRecords(device.recordSet)
    .flatMap(({ meta }) => meta.versions)
    .filter(({ sequence }) => sequence)
    .sort(compareBySequence);
}

async function syncFixtureDevice(testContext, fixtureName) {
  const server = await openServer(testContext, fixtureName);
  const device = await openDevice(fixtureName, server);
  await device.services.retryFailedItems();
  await device.completeSync();
  return { server, device };
}

test('the newest fixture has a record of every table', async () => {
  const writes = await loadSyncedWrites(await openDevice(FIXTURE_NAMES.at(-1)));

  assert.deepEqual(
    new Set(writes.map(({ table }) => table)),
    new Set([...CONFIGURATION_TABLES, ...Object.keys(LOG_TIMESTAMP_FIELDS)]),
  );
});

for (const fixtureName of FIXTURE_NAMES) {
  const expected = JSON.parse(readFixtureFile(fixtureName, 'expected.json'));

  describe(`device storage ${fixtureName}`, () => {
    test('holds every synced write', async () => {
      const writes = await loadSyncedWrites(await openDevice(fixtureName));

      assert.deepEqual(getIds(writes), expected.syncedWriteIds);
    });

    test('holds the pending and failed writes, in order', async () => {
      const { pendingWrites } = await openDevice(fixtureName);

      assert.deepEqual(
        pendingWrites.map(({ write, error }) => ({ id: write.id, isFailed: Boolean(error) })),
        expected.pendingWrites,
      );
    });

    test('holds the pending and failed uploads', async () => {
      const { pendingUploads } = await openDevice(fixtureName);

      assert.deepEqual(
        pendingUploads.map(({ fileKey, error }) => ({ fileKey, isFailed: Boolean(error) })),
        expected.pendingUploads,
      );
    });

    for (const [name, expectedValue] of Object.entries(expected.localValues)) {
      test(`holds the local value ${name}`, async () => {
        const { storage } = JSON.parse(readFixtureFile(fixtureName, 'device.json'));
        const { kitchenId } = expected.account;

        const kitchenStorage = createKitchenStorage(createMemoryStorage(storage), kitchenId);

        assert.deepEqual(await kitchenStorage.readLocalValue(name), expectedValue);
      });
    }

    test('holds the preferences', async () => {
      const preferenceStore = createPreferenceStore((await openDevice(fixtureName)).adapters);

      await preferenceStore.loadPreferences();

      const { themeMode, language } = preferenceStore.getState();
      assert.deepEqual({ themeMode, language }, expected.preferences);
    });

    test('delivers its queue with the stored session, and then matches the database', async (testContext) => {
      const { server, device } = await syncFixtureDevice(testContext, fixtureName);

      const serverWrites = await readServerWrites(server, expected.account);
      assert.deepEqual(getIds(serverWrites), [
        ...expected.syncedWriteIds,
        ...getIds(expected.pendingWrites),
      ]);
      await assertDeviceMatches(device, serverWrites);
    });

    test('delivers its uploads', async (testContext) => {
      const { device } = await syncFixtureDevice(testContext, fixtureName);

      assert.deepEqual(device.pendingUploads, []);
    });
  });

  describe(`database ${fixtureName}`, () => {
    test("returns every write for the owner's password", async (testContext) => {
      const writes = await readServerWrites(
        await openServer(testContext, fixtureName),
        expected.account,
      );

      assert.deepEqual(getIds(writes), expected.syncedWriteIds);
    });

    test('returns the stored file', async (testContext) => {
      const api = await connectApiClient(
        await openServer(testContext, fixtureName),
        expected.account,
      );

      const { body } = await api.downloadFile(expected.storedFileKey);

      assert.equal(getFileKey(body), expected.storedFileKey);
    });

    test('redeems the stored sign-in link', async (testContext) => {
      const server = await openServer(testContext, fixtureName);

      const { body } = await redeemLink(server, { token: expected.magicLinkToken });

      assert.equal(body.kitchenId, expected.account.kitchenId);
    });
  });
}

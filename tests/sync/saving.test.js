import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import {
  addMinutes,
  getLoadedDates,
  getRecord,
  getWriteContent,
  hasClockSkew,
} from '@apronlog/domain';
import { appendWrites } from '../../backend/src/repositories/writeRepository.js';
import { startTestServer } from '../support/testServer.js';
import {
  readServerWrites,
  saveReadings,
  setUpDevice,
  storeServerWrites,
} from './support/accounts.js';
import { assertDeviceMatches, assertServerReadings } from './support/assertions.js';
import { failStorageCall, fillStorage } from './support/faults.js';

const server = await startTestServer();
after(() => server.stop());

describe('device storage', () => {
  test('neither confirms nor shows a save that storage refused', async () => {
    const { device, fridge } = await setUpDevice(server);
    fillStorage(device);

    await assert.rejects(device.saveReading(fridge), { code: 'storage_failed' });

    assert.deepEqual([device.pendingWrites, getLoadedDates(device.recordSet)], [[], []]);
  });

  test('stores nothing twice when a save of several writes fails midway and is repeated', async () => {
    const { account, device, fridge } = await setUpDevice(server);
    fillStorage(device, 1);
    await assert.rejects(saveReadings(device, fridge, 2));
    device.clearFaults();

    const readings = await saveReadings(device, fridge, 2);
    await device.restartApp();
    await device.completeSync();

    await assertServerReadings(server, account, readings);
  });

  test('delivers pending writes while storage is full', async () => {
    const { account, device, fridge } = await setUpDevice(server);
    const reading = await device.saveReading(fridge);
    fillStorage(device);

    await device.attemptSync();

    await assertServerReadings(server, account, [reading]);
  });

  test('empties the queue after a crash that followed saving the cursor', async () => {
    const { account, device, fridge } = await setUpDevice(server);
    await device.saveReading(fridge);
    device.faults.interceptStorageCall = (call, callStorage) =>
      call.method === 'multiRemove'
        ? failStorageCall(call, callStorage)
        : callStorage(...call.args);
    await device.attemptSync();
    device.clearFaults();

    await device.restartApp();
    await device.completeSync();

    await assertDeviceMatches(device, await readServerWrites(server, account));
  });
});

describe('data from a newer release', () => {
  test('stores a record of an unknown table', async () => {
    const { account, kitchen, device } = await setUpDevice(server);
    const payload = { id: randomUUID(), acidity: 4.2 };
    const write = {
      ...getWriteContent(kitchen.writes[0]),
      id: randomUUID(),
      table: 'oilChecks',
      payload,
    };
    await appendWrites(server.pool, account.kitchenId, [write]);

    await device.completeSync();
    await device.restartApp();

    assert.equal(getRecord(device.recordSet, 'oilChecks', payload.id).acidity, 4.2);
  });

  test('keeps an unknown field in an edit', async () => {
    const { account, kitchen, device, fridge } = await setUpDevice(server);
    const { payload } = kitchen.updateRecord(fridge, { service: { months: 6 } }).meta
      .currentVersion;
    await storeServerWrites(server, account, kitchen.writes);
    await device.completeSync();
    await device.restartApp();

    const record = getRecord(device.recordSet, 'equipment', fridge.id);
    await device.services.recordWriter.updateRecord(record, { name: 'Dairy fridge' });
    await device.completeSync();

    const serverWrites = await readServerWrites(server, account);
    assert.deepEqual(serverWrites.at(-1).payload, { ...payload, name: 'Dairy fridge' });
  });

  test('refuses to open storage in a newer format', async () => {
    const { device } = await setUpDevice(server);
    const { syncState } = device.services.recordStore.getState();
    await device.services.kitchenStorage.writeSyncState({
      formatVersion: syncState.formatVersion + 1,
    });

    await assert.rejects(device.restartApp(), { code: 'update_required' });
  });
});

describe('the device clock', () => {
  async function setUpSkewedDevice(offsetMinutes) {
    const clock = { offsetMinutes };
    const getNow = () => addMinutes(new Date().toISOString(), clock.offsetMinutes);
    return { clock, ...(await setUpDevice(server, { getNow })) };
  }

  for (const [offsetMinutes, isExpected] of [
    [-6, true],
    [4, false],
    [6, true],
  ]) {
    test(`${isExpected ? 'reports' : 'ignores'} an offset of ${offsetMinutes} minutes`, async () => {
      const { device } = await setUpSkewedDevice(offsetMinutes);

      assert.equal(hasClockSkew(device.services.recordStore.getState().syncState), isExpected);
    });
  }

  test('blocks saving when it is over a day behind the last server time', async () => {
    const { device, fridge } = await setUpSkewedDevice(-25 * 60);
    await device.restartApp();

    await assert.rejects(device.saveReading(fridge), { code: 'clock_behind' });
  });

  for (const offsetHours of [-23, 48]) {
    test(`delivers a reading at an offset of ${offsetHours} hours`, async () => {
      const { account, device, fridge } = await setUpSkewedDevice(offsetHours * 60);
      const reading = await device.saveReading(fridge);

      await device.completeSync();

      await assertServerReadings(server, account, [reading]);
    });
  }

  test('loads the real recent days when it is a year ahead at start-up', async () => {
    const { clock, account, kitchen, device, fridge } = await setUpSkewedDevice(0);
    kitchen.addReading(fridge, 3, { now: addMinutes(new Date().toISOString(), -3 * 1440) });
    await storeServerWrites(server, account, kitchen.writes);
    await device.saveReading(fridge);
    await device.completeSync();

    clock.offsetMinutes = 365 * 1440;
    await device.restartApp();

    await assertDeviceMatches(device, await readServerWrites(server, account));
  });
});

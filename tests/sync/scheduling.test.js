import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createTestKitchen } from '../support/testKitchen.js';
import { dropRequest, injectRequestFault } from './support/faults.js';
import { connectMemoryDevice } from './support/memoryDevice.js';

/** The memory server needs no I/O, so one turn of the event loop completes a sync. */
async function setUpScheduledDevice(testContext, randomFraction = 0) {
  testContext.mock.timers.enable({ apis: ['setTimeout'] });
  testContext.mock.method(Math, 'random', () => randomFraction);
  const kitchen = createTestKitchen();
  const fridge = kitchen.addEquipment();
  const device = await connectMemoryDevice(kitchen);
  const { syncStore } = device.services;
  testContext.after(syncStore.stopSync);

  /** Returns the delay in seconds before each sync that starts within `totalSeconds`. */
  async function listSyncDelays(totalSeconds) {
    const delays = [];
    let lastSyncSecond = 0;
    for (let second = 1; second <= totalSeconds; second += 1) {
      device.clearRequests();
      testContext.mock.timers.tick(1000);
      await setImmediate();
      if (device.listRequests('GET /sync').length === 0) continue;
      delays.push(second - lastSyncSecond);
      lastSyncSecond = second;
    }
    return delays;
  }

  return { device, fridge, syncStore, listSyncDelays };
}

test('syncs every minute', async (testContext) => {
  const { syncStore, listSyncDelays } = await setUpScheduledDevice(testContext);

  await syncStore.startSync();

  assert.deepEqual(await listSyncDelays(190), [60, 60, 60]);
});

for (const [randomFraction, expectedDelays] of [
  [0, [1, 2, 4, 8, 16, 30, 30, 30]],
  [1, [2, 4, 8, 16, 32, 60]],
]) {
  test(`backs off exponentially with a jitter of ${randomFraction}`, async (testContext) => {
    const { device, syncStore, listSyncDelays } = await setUpScheduledDevice(
      testContext,
      randomFraction,
    );
    device.faults.interceptRequest = dropRequest;

    await syncStore.startSync();

    assert.deepEqual(await listSyncDelays(125), expectedDelays);
  });
}

test('returns to one sync a minute after a successful retry', async (testContext) => {
  const { device, syncStore, listSyncDelays } = await setUpScheduledDevice(testContext);
  injectRequestFault(device, 'GET /sync', dropRequest);

  await syncStore.startSync();

  assert.deepEqual(await listSyncDelays(70), [1, 60]);
});

test('stops syncing after sign-out', async (testContext) => {
  const { device, syncStore, listSyncDelays } = await setUpScheduledDevice(testContext);
  await syncStore.startSync();

  await device.services.signOut();

  assert.deepEqual([await listSyncDelays(70), syncStore.getState().error], [[], null]);
});

test('syncs after a save', async (testContext) => {
  const { device, fridge, syncStore } = await setUpScheduledDevice(testContext);
  await syncStore.startSync();

  await device.saveReading(fridge);
  await setImmediate();

  assert.deepEqual(device.pendingWrites, []);
});

test('does not cut the backoff short for a save', async (testContext) => {
  const { device, fridge, syncStore } = await setUpScheduledDevice(testContext);
  injectRequestFault(device, 'GET /sync', dropRequest);
  await syncStore.startSync();

  await device.saveReading(fridge);
  await setImmediate();

  assert.deepEqual(device.listRequests('POST /sync'), []);
});

test('runs one more sync, after the running one, for any number of requests', async (testContext) => {
  const { device, syncStore } = await setUpScheduledDevice(testContext);
  const events = [];
  device.faults.interceptRequest = async (request, sendRequest) => {
    events.push('start');
    await setImmediate();
    events.push('end');
    return sendRequest();
  };

  await Promise.all([syncStore.startSync(), syncStore.syncNow(), syncStore.syncNow()]);

  assert.deepEqual(events, ['start', 'end', 'start', 'end']);
});

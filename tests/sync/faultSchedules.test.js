// SYNC_SCHEDULE_COUNT and SYNC_SEED select a longer or a different run.

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getWriteContent, MINUTE_MS } from '@apronlog/domain';
import fc from 'fast-check';
import { getIds } from '../backend/support/apiClient.js';
import { startTestServer } from '../support/testServer.js';
import { readServerWrites, setUpDevice, storeServerWrites } from './support/accounts.js';
import { assertDeviceMatches } from './support/assertions.js';
import { connectDevice } from './support/device.js';
import { TASK_FIELDS } from './support/saveActions.js';
import {
  DEVICE_COUNT,
  runSchedule,
  scheduleArbitrary,
  syncAllDevices,
} from './support/schedule.js';

const numRuns = Number(process.env.SYNC_SCHEDULE_COUNT ?? 25);
const seed = Number(process.env.SYNC_SEED ?? 1);

const server = await startTestServer();
after(() => server.stop());

async function setUpDevices() {
  const { account, kitchen, device } = await setUpDevice(server);
  kitchen.createRecord('cleaningTasks', TASK_FIELDS);
  await storeServerWrites(server, account, kitchen.writes);
  await device.completeSync();
  const devices = [device];
  while (devices.length < DEVICE_COUNT) devices.push(await connectDevice(server, account));
  return { account, devices, setupWrites: kitchen.writes };
}

function assertStoredOnce(storedWrites, { attemptedWrites, confirmedWrites }) {
  for (const write of confirmedWrites) {
    assert.deepEqual(storedWrites.filter(({ id }) => id === write.id).map(getWriteContent), [
      write,
    ]);
  }
  const attemptedIds = new Set(getIds(attemptedWrites));
  assert.deepEqual(
    storedWrites.filter(({ id }) => !attemptedIds.has(id)),
    [],
  );
}

test('stores every confirmed save once, and three devices agree, whatever fails', async (testContext) => {
  // The devices and the API share this process, and so this clock.
  testContext.mock.timers.enable({ apis: ['Date'] });
  const advanceClock = (minuteCount) => testContext.mock.timers.tick(minuteCount * MINUTE_MS);
  let confirmedCount = 0;

  const property = fc.asyncProperty(scheduleArbitrary, async (steps) => {
    testContext.mock.timers.setTime(Date.parse('2027-01-07T10:00:00.000Z'));
    const { account, devices, setupWrites } = await setUpDevices();

    const saves = await runSchedule({ server, account, devices, advanceClock }, steps);
    await syncAllDevices({ account, devices }, steps);

    const serverWrites = await readServerWrites(server, account);
    assertStoredOnce(serverWrites.slice(setupWrites.length), saves);
    for (const device of devices) {
      await assertDeviceMatches(device, serverWrites);
      await device.restartApp();
      await assertDeviceMatches(device, serverWrites);
    }
    confirmedCount += saves.confirmedWrites.length;
  });

  // Shrinking would replay thousands of schedules against the database.
  await fc.assert(property, { numRuns, seed, unbiased: true, endOnFailure: true });
  testContext.diagnostic(`${numRuns} schedules, seed ${seed}, ${confirmedCount} confirmed writes`);
});

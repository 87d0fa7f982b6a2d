import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getIds } from '../backend/support/apiClient.js';
import { startTestServer } from '../support/testServer.js';
import { readServerWrites, setUpDevice } from './support/accounts.js';
import { assertDeviceMatches, assertServerReadings } from './support/assertions.js';
import { connectDevice } from './support/device.js';
import {
  createStatusFault,
  dropRequest,
  dropResponse,
  failStorageCall,
  injectRequestFault,
} from './support/faults.js';

const server = await startTestServer();
after(() => server.stop());

/** Restores a backup that lacks a synced freezer, its reading, and that reading's edit. */
async function setUpRestoredServer() {
  const { account, device } = await setUpDevice(server);
  const secondDevice = await connectDevice(server, account);
  await server.database.createBackup();

  const { recordWriter } = device.services;
  const freezer = await recordWriter.createRecord('equipment', { name: 'Chest', kind: 'freezer' });
  const reading = await device.saveReading(freezer, -20);
  await recordWriter.updateRecord(reading, { valueC: -21 });
  await device.completeSync();
  await secondDevice.completeSync();
  const originalWrites = await readServerWrites(server, account);

  await server.database.restoreBackup();
  return { account, device, secondDevice, freezer, reading, originalWrites };
}

async function assertRecovered({ account, device, originalWrites }) {
  const serverWrites = await readServerWrites(server, account);
  assert.deepEqual(getIds(serverWrites), getIds(originalWrites));
  await assertDeviceMatches(device, serverWrites);
}

test('puts back the writes that the backup lacks', async () => {
  const setup = await setUpRestoredServer();

  await setup.device.completeSync();

  await assertRecovered(setup);
});

test('delivers a new write that depends on a missing one, without Retry all', async () => {
  const { account, device, freezer, reading } = await setUpRestoredServer();
  const newReading = await device.saveReading(freezer, -19);

  await device.completeSync();

  await assertServerReadings(server, account, [reading, newReading]);
});

test('lets two devices with new writes recover at once', async () => {
  const { account, device, secondDevice, freezer, reading } = await setUpRestoredServer();
  const devices = [device, secondDevice];
  const newReadings = await Promise.all(devices.map((item) => item.saveReading(freezer, -19)));

  await Promise.all(devices.map((item) => item.completeSync()));
  await Promise.all(devices.map((item) => item.completeSync()));

  await assertServerReadings(server, account, [reading, ...newReadings]);
  const serverWrites = await readServerWrites(server, account);
  for (const item of devices) await assertDeviceMatches(item, serverWrites);
});

for (const [route, skipCount] of [
  ['POST /sync', 0],
  ['POST /sync', 1],
  ['GET /sync', 1],
]) {
  test(`recovers after a restart at request ${skipCount + 1} to ${route}`, async () => {
    const setup = await setUpRestoredServer();
    injectRequestFault(setup.device, route, dropResponse, skipCount);
    await setup.device.attemptSync();

    await setup.device.restartApp();
    await setup.device.completeSync();

    await assertRecovered(setup);
  });
}

test('recovers when each attempt crashes one storage call later than the last', async () => {
  const setup = await setUpRestoredServer();
  const { device } = setup;

  let error;
  let callLimit = 0;
  do {
    let callCount = 0;
    device.faults.interceptStorageCall = (call, callStorage) => {
      callCount += 1;
      return callCount > callLimit
        ? failStorageCall(call, callStorage, 1)
        : callStorage(...call.args);
    };
    error = await device.attemptSync();
    device.clearFaults();
    await device.restartApp();
    callLimit += 1;
  } while (error?.code === 'storage_failed');

  await assertRecovered(setup);
});

test('sends a write again that was accepted, but lost before a pull returned it', async () => {
  const { account, device, fridge } = await setUpDevice(server);
  await server.database.createBackup();
  const reading = await device.saveReading(fridge);
  injectRequestFault(device, 'GET /sync', dropRequest);
  await device.attemptSync();
  await server.database.restoreBackup();

  await device.completeSync();
  await device.completeSync();

  await assertServerReadings(server, account, [reading]);
});

test('recovers from a device whose session is newer than the backup, once it signs in', async () => {
  const { account, fridge } = await setUpDevice(server);
  await server.database.createBackup();
  const device = await connectDevice(server, account);
  const reading = await device.saveReading(fridge);
  await device.completeSync();
  await server.database.restoreBackup();
  injectRequestFault(device, 'GET /sync', createStatusFault(401));
  await device.attemptSync();

  await device.signIn(account);
  await device.completeSync();

  await assertServerReadings(server, account, [reading]);
});

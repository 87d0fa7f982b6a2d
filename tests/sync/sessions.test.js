import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { getLoadedDates, MINUTE_MS } from '@apronlog/domain';
import { getWritePage } from '../../mobile/api/syncApi.js';
import { startTestServer } from '../support/testServer.js';
import { revokeSessions, setUpDevice } from './support/accounts.js';
import { assertServerReadings } from './support/assertions.js';
import {
  createStatusFault,
  dropRequest,
  dropResponse,
  injectRequestFault,
} from './support/faults.js';

const server = await startTestServer();
after(() => server.stop());

/** Moves the clock of the device and the API. An access token lasts 15 minutes. */
function advanceClock(testContext, minuteCount) {
  testContext.mock.timers.enable({ apis: ['Date'], now: Date.now() + minuteCount * MINUTE_MS });
}

/** Starts a sync, signs out once it requests `route`, and waits for both to end. */
async function signOutDuringRequest(device, route, finishRequest) {
  let runningSignOut;
  injectRequestFault(device, route, (request, sendRequest) => {
    const response = finishRequest(request, sendRequest);
    runningSignOut = device.services.signOut();
    return response;
  });
  await device.services.syncStore.startSync();
  await runningSignOut;
}

async function switchAccountWithPendingReading() {
  const { account, device, fridge } = await setUpDevice(server);
  const { account: otherAccount } = await setUpDevice(server);
  const reading = await device.saveReading(fridge);
  const previousServices = device.services;
  await previousServices.signOut();
  await device.signIn(otherAccount);
  await device.completeSync();
  return { account, device, reading, previousServices };
}

for (const [minuteCount, expectedCount] of [
  [13, 0],
  [14.5, 1],
]) {
  test(`sends ${expectedCount} refresh requests for a token aged ${minuteCount} minutes`, async (testContext) => {
    const { device } = await setUpDevice(server);
    advanceClock(testContext, minuteCount);

    await device.completeSync();

    assert.equal(device.listRequests('POST /auth/refresh').length, expectedCount);
  });
}

test('shares one refresh between concurrent requests', async (testContext) => {
  const { device } = await setUpDevice(server);
  advanceClock(testContext, 20);

  await Promise.all([1, 2, 3].map(() => getWritePage(device.services.client)));

  assert.equal(device.listRequests('POST /auth/refresh').length, 1);
});

test('repeats a request after a 401, in the same sync', async () => {
  const { account, device, fridge } = await setUpDevice(server);
  const reading = await device.saveReading(fridge);
  injectRequestFault(device, 'POST /sync', createStatusFault(401));

  await device.completeSync();

  await assertServerReadings(server, account, [reading]);
});

test('refreshes only once for a request that keeps getting 401', async () => {
  const { device } = await setUpDevice(server);
  device.faults.interceptRequest = ({ route }, sendRequest) =>
    route === 'GET /sync' ? createStatusFault(401)() : sendRequest();

  await device.attemptSync();

  assert.equal(device.listRequests('POST /auth/refresh').length, 1);
});

test('stays signed in when the response to a refresh is lost', async (testContext) => {
  const { device } = await setUpDevice(server);
  advanceClock(testContext, 20);
  injectRequestFault(device, 'POST /auth/refresh', dropResponse);
  await device.attemptSync();

  assert.equal(await device.attemptSync(), null);
});

test('signs out when the refresh gets a 401', async () => {
  const { account, device } = await setUpDevice(server);
  await revokeSessions(server, account);

  await device.attemptSync();
  await device.restartApp();

  assert.equal(device.session, null);
});

test('aborts the running request on sign-out, and keeps its write', async () => {
  const { device, fridge } = await setUpDevice(server);
  await device.saveReading(fridge);

  await signOutDuringRequest(device, 'POST /sync', ({ config }) =>
    once(config.signal, 'abort').then(dropRequest),
  );

  const { pendingWrites } = await device.services.kitchenStorage.readUndatedState();
  assert.deepEqual(
    pendingWrites.map(({ error }) => error),
    [null],
  );
});

test('leaves sync stopped when the session is revoked during sign-out', async (testContext) => {
  const { account, device } = await setUpDevice(server);
  testContext.after(device.services.syncStore.stopSync);
  await revokeSessions(server, account);

  await signOutDuringRequest(device, 'POST /auth/refresh', (request, sendRequest) => sendRequest());
  await device.services.syncStore.syncNow();

  assert.equal(device.services.syncStore.getState().failureCount, 1);
});

test('hides pending writes from another account', async () => {
  const { device } = await switchAccountWithPendingReading();

  assert.deepEqual([device.pendingWrites, getLoadedDates(device.recordSet)], [[], []]);
});

test("never sends pending writes with another account's token", async () => {
  const { device, previousServices } = await switchAccountWithPendingReading();

  await previousServices.syncStore.startSync();
  await previousServices.syncStore.stopSync();

  assert.deepEqual(device.listRequests('POST /sync'), []);
});

test('sends pending writes when their owner signs in again', async () => {
  const { account, device, reading } = await switchAccountWithPendingReading();
  await device.services.signOut();

  await device.signIn(account);
  await device.completeSync();

  await assertServerReadings(server, account, [reading]);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_BATCH_BYTES } from '@apronlog/domain';
import { startTestServer } from '../support/testServer.js';
import { saveReadings, setUpDevice } from './support/accounts.js';
import { assertServerReadings } from './support/assertions.js';
import { createDevice } from './support/device.js';
import {
  createStatusFault,
  dropRequest,
  dropResponse,
  injectRequestFault,
  respondAsCaptivePortal,
  timeOutRequest,
} from './support/faults.js';

const server = await startTestServer();
after(() => server.stop());

const RETRYABLE_FAULTS = {
  'a network error': dropRequest,
  'a lost response': dropResponse,
  'a timeout': timeOutRequest,
  'a 408': createStatusFault(408),
  'a 429': createStatusFault(429),
  'a 500': createStatusFault(500),
  'a 503': createStatusFault(503),
  "a captive portal's 200": respondAsCaptivePortal,
};

async function attemptSyncs(device, syncCount) {
  for (let index = 0; index < syncCount; index += 1) await device.attemptSync();
}

function delayRequests(device, route, durationMs) {
  device.faults.interceptRequest = (request, sendRequest) =>
    request.route === route && request.config.timeout < durationMs
      ? timeOutRequest()
      : sendRequest();
}

for (const [faultName, fault] of Object.entries(RETRYABLE_FAULTS)) {
  test(`counts each attempt that ends in ${faultName}, without failing the write`, async () => {
    const { device, fridge } = await setUpDevice(server);
    await device.saveReading(fridge);
    device.faults.interceptRequest = fault;

    await attemptSyncs(device, 3);
    await device.restartApp();

    assert.deepEqual(
      device.pendingWrites.map(({ attempts, error }) => [attempts, error]),
      [[3, null]],
    );
  });
}

test('stores offline readings once, after a restart and a lost response', async () => {
  const { account, device, fridge } = await setUpDevice(server);
  const readings = await saveReadings(device, fridge, 3);
  await device.restartApp();
  injectRequestFault(device, 'POST /sync', dropResponse);

  await attemptSyncs(device, 2);

  await assertServerReadings(server, account, readings);
});

test("does not take a captive portal's 200 for a first pull", async () => {
  const { account } = await setUpDevice(server);
  const device = createDevice(server);
  await device.signIn(account);
  device.faults.interceptRequest = respondAsCaptivePortal;

  const error = await device.attemptSync();

  assert.equal(error.code, 'unreachable');
});

test('sends at most 500 writes in a batch', async () => {
  const { device, fridge } = await setUpDevice(server);
  await saveReadings(device, fridge, 501);

  await device.completeSync();

  assert.deepEqual(
    device.listRequests('POST /sync').map(({ body }) => body.writes.length),
    [500, 1],
  );
});

test('delivers over 2 MB of three-byte characters', async () => {
  const { account, device, fridge } = await setUpDevice(server);
  const text = '€'.repeat(60_000);
  const readingCount = Math.ceil(MAX_BATCH_BYTES / Buffer.byteLength(text));
  const readings = await saveReadings(device, fridge, readingCount, { text });

  await device.completeSync();

  await assertServerReadings(server, account, readings);
});

test('delivers a batch that takes a minute to send', async () => {
  const { account, device, fridge } = await setUpDevice(server);
  const readings = await saveReadings(device, fridge, 3);
  delayRequests(device, 'POST /sync', 60_000);

  await attemptSyncs(device, 4);

  await assertServerReadings(server, account, readings);
});

test('completes a first pull whose page takes a minute to arrive', async () => {
  const { account } = await setUpDevice(server);
  const device = createDevice(server);
  await device.signIn(account);
  delayRequests(device, 'GET /sync', 60_000);

  await attemptSyncs(device, 4);

  assert.equal(device.services.recordStore.getState().syncState.isFirstPullComplete, true);
});

test('doubles the timeout up to 160 s, and resets it after a successful sync', async () => {
  const { device } = await setUpDevice(server);
  device.faults.interceptRequest = timeOutRequest;

  await attemptSyncs(device, 5);
  device.clearFaults();
  await attemptSyncs(device, 2);

  assert.deepEqual(
    device.listRequests('GET /sync').map(({ config }) => config.timeout / 1000),
    [10, 20, 40, 80, 160, 160, 10],
  );
});

test('delivers a backlog over a link that drops every second request', async () => {
  const { account, device, fridge } = await setUpDevice(server);
  const readings = await saveReadings(device, fridge, 1001);
  device.faults.interceptRequest = (request, sendRequest) =>
    device.listRequests('POST /sync').length % 2 === 0 ? dropRequest() : sendRequest();

  await attemptSyncs(device, 3);

  await assertServerReadings(server, account, readings);
});

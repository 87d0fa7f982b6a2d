import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createPdf } from '../backend/support/apiClient.js';
import { startTestServer } from '../support/testServer.js';
import { setUpDevice } from './support/accounts.js';
import {
  createStatusFault,
  dropResponse,
  injectRequestFault,
  respondAsCaptivePortal,
  timeOutRequest,
} from './support/faults.js';

const server = await startTestServer();
after(() => server.stop());

function enqueueFile(device, bytes = createPdf()) {
  const file = { uri: 'memory://picked', name: 'Certificate', mime: 'application/pdf' };
  device.adapters.fileStore.sourceFiles.set(file.uri, bytes);
  return device.services.uploadStore.enqueueFile(file);
}

async function listServerFileKeys({ kitchenId }) {
  const { rows } = await server.pool.query('SELECT file_key FROM files WHERE kitchen_id = $1', [
    kitchenId,
  ]);
  return rows.map((row) => row.file_key);
}

function listErrorCodes(device) {
  return device.pendingUploads.map(({ error }) => error?.code);
}

test('sends a file once, however often it is picked and the app restarts', async () => {
  const { device } = await setUpDevice(server);
  const bytes = createPdf();
  await enqueueFile(device, bytes);
  await enqueueFile(device, bytes);

  await device.completeSync();
  await device.restartApp();
  await device.completeSync();

  assert.equal(device.listRequests('POST /files').length, 1);
});

for (const [faultName, fault] of [
  ['a lost response', dropResponse],
  ["a captive portal's 200", respondAsCaptivePortal],
]) {
  test(`stores a file once after ${faultName} and a restart`, async () => {
    const { account, device } = await setUpDevice(server);
    const fileKey = await enqueueFile(device);
    injectRequestFault(device, 'POST /files', fault);
    await device.attemptSync();

    await device.restartApp();
    await device.completeSync();

    assert.deepEqual([await listServerFileKeys(account), device.pendingUploads], [[fileKey], []]);
  });
}

test('marks a refused file as failed, and uploads the next one', async () => {
  const { device } = await setUpDevice(server);
  await enqueueFile(device);
  await enqueueFile(device);
  injectRequestFault(device, 'POST /files', createStatusFault(415));

  await device.completeSync();

  assert.deepEqual(listErrorCodes(device), ['status_415']);
});

test('uploads a failed file after Retry all', async () => {
  const { account, device } = await setUpDevice(server);
  const fileKey = await enqueueFile(device);
  injectRequestFault(device, 'POST /files', createStatusFault(413));
  await device.completeSync();

  await device.services.retryFailedItems();
  await device.completeSync();

  assert.deepEqual(await listServerFileKeys(account), [fileKey]);
});

test('marks a file as failed when it is no longer on the device', async () => {
  const { device } = await setUpDevice(server);
  await enqueueFile(device);
  device.adapters.fileStore.storedFiles.clear();

  await device.completeSync();

  assert.deepEqual(listErrorCodes(device), ['file_missing']);
});

test('uploads a small file that is queued behind one that always times out', async () => {
  const { account, device } = await setUpDevice(server);
  await enqueueFile(device, createPdf(5000));
  const smallFileKey = await enqueueFile(device, createPdf(100));
  device.faults.interceptRequest = ({ route, config }, sendRequest) =>
    route === 'POST /files' && config.data.get('file').size > 100
      ? timeOutRequest()
      : sendRequest();

  await device.attemptSync();
  await device.attemptSync();

  assert.deepEqual(await listServerFileKeys(account), [smallFileKey]);
});

test('does not upload a file that was removed during an earlier upload', async () => {
  const { account, device } = await setUpDevice(server);
  const firstFileKey = await enqueueFile(device);
  const secondFileKey = await enqueueFile(device);
  injectRequestFault(device, 'POST /files', (request, sendRequest) =>
    device.services.uploadStore.removeUpload(secondFileKey).then(sendRequest),
  );

  await device.completeSync();

  assert.deepEqual(await listServerFileKeys(account), [firstFileKey]);
});

test('does not queue a file again that was removed during its own failing upload', async () => {
  const { device } = await setUpDevice(server);
  const fileKey = await enqueueFile(device);
  injectRequestFault(device, 'POST /files', () =>
    device.services.uploadStore.removeUpload(fileKey).then(createStatusFault(415)),
  );

  await device.completeSync();

  assert.deepEqual(device.pendingUploads, []);
});

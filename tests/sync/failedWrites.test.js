import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { findRecord, getRecordReference } from '@apronlog/domain';
import { startTestServer } from '../support/testServer.js';
import { readServerWrites, setUpDevice } from './support/accounts.js';
import { assertDeviceMatches, assertServerReadings } from './support/assertions.js';
import { createStatusFault, injectRequestFault } from './support/faults.js';

const server = await startTestServer();
after(() => server.stop());

/** The server judges the reading by the real kind, and rejects it with `in_range_mismatch`. */
function saveInvalidReading(device, fridge) {
  return device.saveReading({ ...fridge, kind: 'freezer' });
}

function refusePendingWrites(device, status = 400) {
  injectRequestFault(device, 'POST /sync', createStatusFault(status));
  return device.completeSync();
}

function listErrorCodes(device) {
  return device.pendingWrites.map(({ error }) => error?.code);
}

function reloadRecord(device, record) {
  return findRecord(device.recordSet, getRecordReference(record));
}

async function saveEdit({ device, fridge }) {
  const reading = await device.saveReading(fridge, 3);
  await device.completeSync();
  return device.services.recordWriter.updateRecord(reading, { valueC: 4 });
}

function saveRename({ device, fridge }) {
  return device.services.recordWriter.updateRecord(fridge, { name: 'Dairy fridge' });
}

test('keeps a rejected write and its reason after a restart', async () => {
  const { device, fridge } = await setUpDevice(server);
  await saveInvalidReading(device, fridge);

  await device.completeSync();
  await device.restartApp();

  assert.deepEqual(listErrorCodes(device), ['in_range_mismatch']);
});

for (const status of [400, 403, 404, 413]) {
  test(`marks a write as failed after a ${status}`, async () => {
    const { device, fridge } = await setUpDevice(server);
    await device.saveReading(fridge);

    await refusePendingWrites(device, status);

    assert.deepEqual(listErrorCodes(device), [`status_${status}`]);
  });
}

test('delivers the writes that follow a failed one', async () => {
  const { account, device, fridge } = await setUpDevice(server);
  await saveInvalidReading(device, fridge);
  await device.completeSync();
  const reading = await device.saveReading(fridge);

  await device.completeSync();

  await assertServerReadings(server, account, [reading]);
});

test('does not send a failed write again by itself', async () => {
  const { device, fridge } = await setUpDevice(server);
  await saveInvalidReading(device, fridge);
  await device.completeSync();

  await device.completeSync();

  assert.equal(device.listRequests('POST /sync').length, 1);
});

test('delivers failed writes that depend on each other after Retry all', async () => {
  const { account, device, fridge } = await setUpDevice(server);
  await device.services.recordWriter.updateRecord(await device.saveReading(fridge), { valueC: 4 });
  await refusePendingWrites(device);

  await device.services.retryFailedItems();
  await device.completeSync();

  await assertDeviceMatches(device, await readServerWrites(server, account));
});

for (const shouldRestart of [false, true]) {
  const suffix = shouldRestart ? ' after a restart' : '';

  async function getRecordAfterRefusal(saveRecord) {
    const setup = await setUpDevice(server);
    const record = await saveRecord(setup);
    await refusePendingWrites(setup.device);
    if (shouldRestart) await setup.device.restartApp();
    return reloadRecord(setup.device, record);
  }

  test(`shows a failed new log as not synced${suffix}`, async () => {
    const reading = await getRecordAfterRefusal(({ device, fridge }) => device.saveReading(fridge));

    assert.equal(reading.meta.isSynced, false);
  });

  test(`hides a failed edit${suffix}`, async () => {
    assert.equal((await getRecordAfterRefusal(saveEdit)).valueC, 3);
  });

  test(`hides a failed configuration change${suffix}`, async () => {
    assert.equal((await getRecordAfterRefusal(saveRename)).name, 'Salad fridge');
  });
}

const DISMISSAL_CASES = [
  ['dismisses a failed edit', saveEdit, 0],
  ['dismisses a failed configuration change', saveRename, 0],
  ['refuses to dismiss a failed new log', ({ device, fridge }) => device.saveReading(fridge), 1],
];

for (const [name, saveRecord, expectedCount] of DISMISSAL_CASES) {
  test(name, async () => {
    const { device, fridge } = await setUpDevice(server);
    await saveRecord({ device, fridge });
    await refusePendingWrites(device);

    await device.services.recordStore.dismissFailedWrite(device.pendingWrites[0].write.id);
    await device.restartApp();

    assert.equal(device.pendingWrites.length, expectedCount);
  });
}

test('refuses to dismiss a change that has not failed', async () => {
  const { device, fridge } = await setUpDevice(server);
  await saveRename({ device, fridge });

  await device.services.recordStore.dismissFailedWrite(device.pendingWrites[0].write.id);

  assert.equal(device.pendingWrites.length, 1);
});

import { DeviceEventEmitter } from 'react-native';

import {
  buildNativeError,
  flushPromises,
  HEALTH_THERMOMETER_SERVICE,
  nativeModule,
  setUpProbe,
} from './nativeBleModule.js';

async function startScan(probe = setUpProbe()) {
  const controller = new AbortController();
  const foundProbes = [];
  const completion = probe.scanForProbes({
    onProbeFound: (foundProbe) => foundProbes.push(foundProbe),
    signal: controller.signal,
  });
  await flushPromises();
  return { completion, foundProbes, abort: () => controller.abort() };
}

function emitAdvertisement(fields) {
  const device = {
    id: 'a',
    name: null,
    localName: null,
    serviceUUIDs: null,
    manufacturerData: null,
  };
  DeviceEventEmitter.emit('ScanEvent', [null, { ...device, ...fields }]);
}

test.each([
  ['service', { name: 'T1', serviceUUIDs: [HEALTH_THERMOMETER_SERVICE.uuid] }, 'T1'],
  ['manufacturer data', { manufacturerData: Buffer.from('7603', 'hex').toString('base64') }, 'a'],
  ['model name', { localName: '1234 ThermapenBlue' }, '1234 ThermapenBlue'],
])('finds a probe by its %s', async (_description, fields, expectedName) => {
  const { foundProbes } = await startScan();

  emitAdvertisement(fields);

  expect(foundProbes).toEqual([{ id: 'a', name: expectedName }]);
});

test('ignores a device that is not a probe', async () => {
  const { foundProbes } = await startScan();

  emitAdvertisement({ name: 'Speaker', manufacturerData: 'TAA=' });

  expect(foundProbes).toEqual([]);
});

test('reports a repeated advertisement once', async () => {
  const { foundProbes } = await startScan();
  emitAdvertisement({ name: 'BlueTherm' });

  emitAdvertisement({ name: 'BlueTherm' });

  expect(foundProbes).toHaveLength(1);
});

test('stops the native scan before it resolves on abort', async () => {
  const scan = await startScan();

  scan.abort();
  await scan.completion;

  expect(nativeModule.stopDeviceScan).toHaveBeenCalledTimes(1);
});

test('keeps a scan running that starts while the previous one stops', async () => {
  const probe = setUpProbe();
  (await startScan(probe)).abort();
  const { foundProbes } = await startScan(probe);

  emitAdvertisement({ name: 'BlueTherm' });

  expect(foundProbes).toHaveLength(1);
});

test.each([
  ['BluetoothPoweredOff', 'bluetooth_off'],
  ['LocationServicesDisabled', 'probe_permission_denied'],
  ['ScanStartFailed', 'bluetooth_unavailable'],
])('maps the scan error %s to %s', async (codeName, code) => {
  const { completion } = await startScan();

  DeviceEventEmitter.emit('ScanEvent', [buildNativeError(codeName).message, null]);

  await expect(completion).rejects.toMatchObject({ code });
});

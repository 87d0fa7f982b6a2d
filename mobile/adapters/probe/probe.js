import pLimit from 'p-limit';
import { BleErrorCode, ScanMode } from 'react-native-ble-plx';

import { convertBleError, prepareBluetooth } from './bluetooth.js';
import { measureTemperature } from './measureTemperature.js';
import { isSupportedProbe } from './protocols.js';
import { startReadTimeout } from './readTimeout.js';
import { runOperation } from './runOperation.js';

const NO_CONNECTION_ERROR_CODES = [
  BleErrorCode.DeviceNotConnected,
  BleErrorCode.DeviceNotFound,
  BleErrorCode.OperationCancelled,
];

// A failed cleanup must not replace the reading or the error that the caller is about to get.
function logCleanupError(error) {
  if (NO_CONNECTION_ERROR_CODES.includes(error.errorCode)) return;
  console.warn('Bluetooth cleanup failed', error);
}

async function scanUntilStopped(operation, onProbeFound) {
  const manager = await prepareBluetooth(operation);
  const foundIds = new Set();

  function handleScanResult(error, device) {
    if (error) {
      operation.fail(error);
    } else if (!foundIds.has(device.id) && isSupportedProbe(device)) {
      foundIds.add(device.id);
      onProbeFound({ id: device.id, name: device.localName || device.name || device.id });
    }
  }

  operation.addCleanup(() => manager.stopDeviceScan().catch(logCleanupError));
  await operation.waitFor(
    manager.startDeviceScan(null, { scanMode: ScanMode.LowLatency }, handleScanResult),
  );
  await operation.waitUntilStopped();
}

export function createProbe() {
  // BleManager tracks one scan, so a scan that is stopping would also stop its successor.
  const runScanExclusively = pLimit(1);
  let lastDisconnection = Promise.resolve();

  async function connectUntilStopped(operation, manager, deviceId) {
    let isStopped = false;

    // This also cancels a connection attempt, which iOS would otherwise continue forever.
    function disconnectDevice() {
      isStopped = true;
      lastDisconnection = manager.cancelDeviceConnection(deviceId).catch(logCleanupError);
    }

    operation.addCleanup(disconnectDevice);
    const device = await manager.connectToDevice(deviceId);
    // On Android the attempt starts only after another native call, so it can miss a cancellation.
    if (isStopped) disconnectDevice();
    return device;
  }

  async function connectAndMeasure(operation, deviceId) {
    const manager = await prepareBluetooth(operation);
    startReadTimeout(operation, deviceId);

    await operation.waitFor(lastDisconnection);
    const device = await operation.waitFor(connectUntilStopped(operation, manager, deviceId));

    const subscription = manager.onDeviceDisconnected(deviceId, (error) =>
      operation.fail(error ?? new Error(`deviceId ${deviceId} disconnected`)),
    );
    operation.addCleanup(() => subscription.remove());
    return measureTemperature(device, operation);
  }

  return {
    async scanForProbes({ onProbeFound, signal }) {
      try {
        await runScanExclusively(() =>
          runOperation(signal, (operation) => scanUntilStopped(operation, onProbeFound)),
        );
      } catch (error) {
        throw convertBleError(error, 'bluetooth_unavailable');
      }
    },

    async readTemperature(deviceId, { signal } = {}) {
      try {
        return await runOperation(signal, (operation) => connectAndMeasure(operation, deviceId));
      } catch (error) {
        throw convertBleError(error, 'probe_disconnected');
      }
    },
  };
}

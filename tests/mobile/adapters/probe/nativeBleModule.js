import { DeviceEventEmitter, NativeModules, PermissionsAndroid } from 'react-native';

// Replaces only the native side, so that react-native-ble-plx's own JavaScript runs. The library
// reads this object when it loads, so the adapter is required after it exists.
export const nativeModule = {};
NativeModules.BlePlx = nativeModule;
const { BleErrorCode, BleManager } = require('react-native-ble-plx');
const { createProbe } = require('@/adapters/probe/probe');

export const DEVICE_ID = 'probe-1';
export const EVENT_NAMES = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'];

export const HEALTH_THERMOMETER_SERVICE = {
  uuid: '00001809-0000-1000-8000-00805f9b34fb',
  characteristics: [
    { id: 'measurement', uuid: '00002a1c-0000-1000-8000-00805f9b34fb' },
    { id: 'intermediate', uuid: '00002a1e-0000-1000-8000-00805f9b34fb' },
  ],
};

export const ETI_SERVICE = {
  uuid: '45544942-4c55-4554-4845-524db87ad700',
  characteristics: [
    { id: 'sensor', uuid: '45544942-4c55-4554-4845-524db87ad701' },
    { id: 'command', uuid: '45544942-4c55-4554-4845-524db87ad705' },
  ],
};

const monitorsByTransactionId = new Map();

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);
export const buildNativeError = (codeName) =>
  new Error(JSON.stringify({ errorCode: BleErrorCode[codeName] }));

export function emitValue(characteristicId, hex) {
  const value = Buffer.from(hex, 'hex').toString('base64');
  monitorsByTransactionId.forEach(({ id }, transactionId) => {
    if (id === characteristicId)
      DeviceEventEmitter.emit('ReadEvent', [null, { value }, transactionId]);
  });
}

export function answerPermissionPrompt(result) {
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, result])));
}

/** Returns the adapter, with Bluetooth on and one device in range that offers `service`. */
export function setUpProbe(service = HEALTH_THERMOMETER_SERVICE) {
  jest.useFakeTimers();
  BleManager.sharedInstance = null;
  monitorsByTransactionId.clear();
  answerPermissionPrompt('granted');
  EVENT_NAMES.forEach((eventName) => {
    nativeModule[eventName] = eventName;
    DeviceEventEmitter.removeAllListeners(eventName);
  });
  Object.assign(nativeModule, {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    state: jest.fn(async () => 'PoweredOn'),
    startDeviceScan: jest.fn(),
    stopDeviceScan: jest.fn(),
    isDeviceConnected: async () => false,
    connectToDevice: jest.fn(async (id) => ({ id })),
    cancelDeviceConnection: jest.fn(async (id) => ({ id })),
    discoverAllServicesAndCharacteristicsForDevice: async (id) => ({ id }),
    servicesForDevice: async () => [{ uuid: service.uuid }],
    characteristicsForDevice: async () => service.characteristics,
    writeCharacteristic: jest.fn(async () => ({})),
    monitorCharacteristic: (id, transactionId) =>
      new Promise((_resolve, reject) => monitorsByTransactionId.set(transactionId, { id, reject })),
    cancelTransaction: (transactionId) =>
      monitorsByTransactionId.get(transactionId).reject(buildNativeError('OperationCancelled')),
  });
  return createProbe();
}

import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';

import {
  answerPermissionPrompt,
  buildNativeError,
  DEVICE_ID,
  emitValue,
  ETI_SERVICE,
  EVENT_NAMES,
  flushPromises,
  nativeModule,
  setUpProbe,
} from './nativeBleModule.js';

/** `outcome` resolves to `{ valueC }` or `{ errorCode }`. */
async function startRead(probe) {
  const controller = new AbortController();
  const outcome = probe.readTemperature(DEVICE_ID, { signal: controller.signal }).then(
    (valueC) => ({ valueC }),
    (error) => ({ errorCode: error.code }),
  );
  await flushPromises();
  return { outcome, abort: () => controller.abort() };
}

const emitDisconnection = () =>
  DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: DEVICE_ID }]);

afterEach(() => jest.restoreAllMocks());

test('creates no Bluetooth client before the first use', () => {
  setUpProbe();

  expect(nativeModule.createClient).not.toHaveBeenCalled();
});

test.each(['measurement', 'intermediate'])(
  'returns the %s value of a Health Thermometer',
  async (characteristicId) => {
    const { outcome } = await startRead(setUpProbe());

    emitValue(characteristicId, '00740100ff');

    expect(await outcome).toEqual({ valueC: 37.2 });
  },
);

describe('an ETI probe', () => {
  test('receives the measure command and no other', async () => {
    await startRead(setUpProbe(ETI_SERVICE));

    expect(nativeModule.writeCharacteristic.mock.calls).toEqual([
      ['command', Buffer.from('1000', 'hex').toString('base64'), false, expect.any(String)],
    ]);
  });

  test('is asked to measure again when its button is pressed', async () => {
    await startRead(setUpProbe(ETI_SERVICE));

    emitValue('command', '0100');

    expect(nativeModule.writeCharacteristic).toHaveBeenCalledTimes(2);
  });

  test('gives an unrounded value', async () => {
    const { outcome } = await startRead(setUpProbe(ETI_SERVICE));

    emitValue('sensor', 'd7b7ac41');

    expect((await outcome).valueC).toBeCloseTo(21.5898, 4);
  });
});

describe.each([
  ['a value', () => emitValue('measurement', '00740100ff'), { valueC: 37.2 }],
  [
    'a malformed value',
    () => emitValue('measurement', '0074'),
    { errorCode: 'probe_malformed_value' },
  ],
  ['a disconnection', emitDisconnection, { errorCode: 'probe_disconnected' }],
  ['10 s of silence', () => jest.advanceTimersByTime(10_000), { errorCode: 'probe_timeout' }],
  ['an abort', (read) => read.abort(), { valueC: null }],
])('after %s', (_description, endRead, expectedOutcome) => {
  let read;

  beforeEach(async () => {
    read = await startRead(setUpProbe());
    endRead(read);
    await flushPromises();
  });

  test(`ends with ${JSON.stringify(expectedOutcome)}`, async () => {
    expect(await read.outcome).toEqual(expectedOutcome);
  });

  test('disconnects once', () => {
    expect(nativeModule.cancelDeviceConnection.mock.calls).toEqual([[DEVICE_ID]]);
  });

  test('leaves no event listener', () => {
    expect(EVENT_NAMES.filter((name) => DeviceEventEmitter.listenerCount(name) > 0)).toEqual([]);
  });

  test('leaves no timer', () => {
    expect(jest.getTimerCount()).toBe(0);
  });
});

test.each([
  ['PoweredOff', 'bluetooth_off'],
  ['Unauthorized', 'probe_permission_denied'],
  ['Unsupported', 'bluetooth_unavailable'],
])('maps the Bluetooth state %s to %s', async (state, errorCode) => {
  const probe = setUpProbe();
  nativeModule.state.mockResolvedValue(state);

  const { outcome } = await startRead(probe);

  expect(await outcome).toEqual({ errorCode });
});

test.each([
  ['BluetoothPoweredOff', 'bluetooth_off'],
  ['DeviceConnectionFailed', 'probe_disconnected'],
  ['OperationTimedOut', 'probe_timeout'],
])('maps the connection error %s to %s', async (codeName, errorCode) => {
  const probe = setUpProbe();
  nativeModule.connectToDevice.mockRejectedValue(buildNativeError(codeName));
  nativeModule.cancelDeviceConnection.mockRejectedValue(buildNativeError('DeviceNotConnected'));

  const { outcome } = await startRead(probe);

  expect(await outcome).toEqual({ errorCode });
});

test('reports bluetooth_unavailable when the native client cannot be created', async () => {
  const probe = setUpProbe();
  delete nativeModule.createClient;

  const { outcome } = await startRead(probe);

  expect(await outcome).toEqual({ errorCode: 'bluetooth_unavailable' });
});

test('reports probe_malformed_value for a device without a thermometer service', async () => {
  const { outcome } = await startRead(setUpProbe({ uuid: 'battery', characteristics: [] }));

  expect(await outcome).toEqual({ errorCode: 'probe_malformed_value' });
});

test('starts the timeout only after the permission prompt', async () => {
  const probe = setUpProbe();
  nativeModule.state.mockResolvedValue('Unknown');
  const { outcome } = await startRead(probe);
  await jest.advanceTimersByTimeAsync(60_000);
  DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOn');
  await jest.advanceTimersByTimeAsync(9_999);

  emitValue('measurement', '00740100ff');

  expect(await outcome).toEqual({ valueC: 37.2 });
});

test('times out while a connection attempt is pending', async () => {
  const probe = setUpProbe();
  nativeModule.connectToDevice.mockReturnValue(new Promise(() => {}));
  const { outcome } = await startRead(probe);

  jest.advanceTimersByTime(10_000);

  expect(await outcome).toEqual({ errorCode: 'probe_timeout' });
});

test('closes a connection that opens after the abort', async () => {
  const probe = setUpProbe();
  let completeConnection;
  nativeModule.connectToDevice.mockReturnValue(
    new Promise((resolve) => (completeConnection = resolve)),
  );
  const read = await startRead(probe);
  read.abort();
  await read.outcome;
  nativeModule.cancelDeviceConnection.mockClear();

  completeConnection({ id: DEVICE_ID });
  await flushPromises();

  expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE_ID);
});

test('does not reconnect before the previous disconnection has finished', async () => {
  const probe = setUpProbe();
  nativeModule.cancelDeviceConnection.mockReturnValue(new Promise(() => {}));
  const firstRead = await startRead(probe);
  firstRead.abort();

  await startRead(probe);

  expect(nativeModule.connectToDevice).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('on API %i requests %j', async (apiLevel, expectedPermissions) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    await startRead(setUpProbe());

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });

  test.each(['denied', 'never_ask_again'])(
    'maps the answer %s to probe_permission_denied',
    async (result) => {
      const probe = setUpProbe();
      answerPermissionPrompt(result);

      const { outcome } = await startRead(probe);

      expect(await outcome).toEqual({ errorCode: 'probe_permission_denied' });
    },
  );
}

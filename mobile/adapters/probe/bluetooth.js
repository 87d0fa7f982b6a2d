import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager, State } from 'react-native-ble-plx';

import { AppError } from '../../errors/AppError.js';

const NEARBY_DEVICES_API_LEVEL = 31;

const CODES_BY_STATE = {
  [State.PoweredOff]: 'bluetooth_off',
  [State.Unauthorized]: 'probe_permission_denied',
  [State.Unsupported]: 'bluetooth_unavailable',
};

const CODES_BY_BLE_ERROR = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetooth_off',
  [BleErrorCode.BluetoothUnauthorized]: 'probe_permission_denied',
  [BleErrorCode.LocationServicesDisabled]: 'probe_permission_denied',
  [BleErrorCode.BluetoothUnsupported]: 'bluetooth_unavailable',
  [BleErrorCode.OperationTimedOut]: 'probe_timeout',
};

export function convertBleError(error, defaultCode) {
  if (error instanceof AppError) return error;
  const code = CODES_BY_BLE_ERROR[error.errorCode] ?? defaultCode;
  return new AppError(code, error.message, { cause: error });
}

async function requestAndroidPermissions() {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const permissions =
    Platform.Version >= NEARBY_DEVICES_API_LEVEL
      ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
      : [ACCESS_FINE_LOCATION];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  const deniedPermission = permissions.find(
    (permission) => results[permission] !== PermissionsAndroid.RESULTS.GRANTED,
  );
  if (deniedPermission) {
    throw new AppError('probe_permission_denied', `${deniedPermission} was denied`);
  }
}

// BleManager is a singleton. Its first construction shows the permission prompt on iOS, and throws
// where the native module is missing, as in Expo Go.
function getManager() {
  try {
    return new BleManager();
  } catch (cause) {
    throw new AppError('bluetooth_unavailable', 'Cannot create BleManager', { cause });
  }
}

// There is no timeout, because the state stays Unknown while iOS shows its permission prompt.
function waitUntilPoweredOn(manager, operation) {
  return new Promise((resolve, reject) => {
    const subscription = manager.onStateChange((state) => {
      if (state === State.PoweredOn) resolve();
      const code = CODES_BY_STATE[state];
      if (code) reject(new AppError(code, `Bluetooth state is ${state}`));
    }, true);
    operation.addCleanup(() => subscription.remove());
  });
}

/** Returns the BleManager once permission is granted and the radio is on. */
export async function prepareBluetooth(operation) {
  if (Platform.OS === 'android') await operation.waitFor(requestAndroidPermissions());
  const manager = getManager();
  await operation.waitFor(waitUntilPoweredOn(manager, operation));
  return manager;
}

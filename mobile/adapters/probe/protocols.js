import {
  decodeBase64,
  decodeEtiValue,
  decodeHealthThermometerValue,
  isEtiManufacturerData,
} from './decoders.js';

// react-native-ble-plx reports every UUID in its 128-bit lower-case form.
const HEALTH_THERMOMETER = {
  serviceUuid: '00001809-0000-1000-8000-00805f9b34fb',
  valueUuids: ['00002a1c-0000-1000-8000-00805f9b34fb', '00002a1e-0000-1000-8000-00805f9b34fb'],
  decodeValue: decodeHealthThermometerValue,
};

const ETI = {
  serviceUuid: '45544942-4c55-4554-4845-524db87ad700',
  valueUuids: ['45544942-4c55-4554-4845-524db87ad701'],
  decodeValue: decodeEtiValue,
};

const ETI_MODEL_NAMES = /thermapen|bluetherm/i;

export const ETI_COMMAND_UUID = '45544942-4c55-4554-4845-524db87ad705';

/** The bytes 10 00 in base64. No other command may be written: some of them reset the probe. */
export const ETI_MEASURE_COMMAND = 'EAA=';

export function findProtocol(serviceUuids) {
  return [ETI, HEALTH_THERMOMETER].find(({ serviceUuid }) => serviceUuids?.includes(serviceUuid));
}

/** An ETI probe advertises no service, so its manufacturer data or its name identifies it. */
export function isSupportedProbe({ serviceUUIDs, manufacturerData, name, localName }) {
  return (
    findProtocol(serviceUUIDs) !== undefined ||
    isEtiManufacturerData(decodeBase64(manufacturerData)) ||
    [name, localName].some((text) => ETI_MODEL_NAMES.test(text ?? ''))
  );
}

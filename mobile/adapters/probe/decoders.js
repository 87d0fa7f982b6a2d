const FAHRENHEIT_FLAG = 0x01;

// IEEE 11073 reserves the mantissas 0x7FFFFE to 0x800002 for infinities and "not a number".
const MAX_MANTISSA = 0x7ffffd;

// No contact thermometer measures outside this range.
const MIN_VALUE_C = -273.15;
const MAX_VALUE_C = 2000;

const ETI_COMPANY_ID = [0x76, 0x03];
const ETI_BUTTON_PRESSED = 1;

function createView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function filterMeasurable(valueC) {
  return valueC >= MIN_VALUE_C && valueC <= MAX_VALUE_C ? valueC : null;
}

/** A missing value decodes to no bytes. */
export function decodeBase64(text) {
  return Uint8Array.from(atob(text ?? ''), (character) => character.charCodeAt(0));
}

/**
 * Decodes a Health Thermometer measurement: a flags byte, a signed 24-bit little-endian mantissa
 * and a signed power of ten. Returns °C, or null when `bytes` hold no temperature.
 */
export function decodeHealthThermometerValue(bytes) {
  if (bytes.length < 5) return null;
  const view = createView(bytes);
  const mantissa = view.getInt8(3) * 0x10000 + view.getUint16(1, true);
  if (Math.abs(mantissa) > MAX_MANTISSA) return null;
  // Parsing is exact where multiplying is not: 3 * 10 ** -1 is 0.30000000000000004.
  const value = Number(`${mantissa}e${view.getInt8(4)}`);
  return filterMeasurable(bytes[0] & FAHRENHEIT_FLAG ? ((value - 32) * 5) / 9 : value);
}

/** Decodes ETI's little-endian float32. Returns °C, or null, as for the sensor error ff ff ff ff. */
export function decodeEtiValue(bytes) {
  return bytes.length === 4 ? filterMeasurable(createView(bytes).getFloat32(0, true)) : null;
}

export function isEtiButtonPress(bytes) {
  return bytes[0] === ETI_BUTTON_PRESSED;
}

export function isEtiManufacturerData(bytes) {
  return ETI_COMPANY_ID.every((byte, index) => bytes[index] === byte);
}

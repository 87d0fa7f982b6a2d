import fc from 'fast-check';

import {
  decodeBase64,
  decodeEtiValue,
  decodeHealthThermometerValue,
} from '@/adapters/probe/decoders';

const PROPERTY_OPTIONS = { seed: 1809, numRuns: 1000 };
const parseHex = (hex) => Uint8Array.from(Buffer.from(hex, 'hex'));

test.each([
  ['00740100ff', 37.2],
  ['0040ffffff', -19.2],
  ['019a0100ff', 5],
  ['02740100ffe7070101000000', 37.2],
  ['00feff7ff9', null],
  ['00ffff7ff9', null],
  ['00000080f9', null],
  ['00010080f9', null],
  ['00020080f9', null],
  ['007401007f', null],
  ['00740100', null],
])('decodes the Health Thermometer bytes %s as %p', (hex, expectedValueC) => {
  expect(decodeHealthThermometerValue(parseHex(hex))).toBe(expectedValueC);
});

test.each([
  ['00009cc1', -19.5],
  ['ffffffff', null],
  ['0000807f', null],
  ['d7b7ac', null],
])('decodes the ETI bytes %s as %p', (hex, expectedValueC) => {
  expect(decodeEtiValue(parseHex(hex))).toBe(expectedValueC);
});

test('decodes any Health Thermometer value in tenths of a degree exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: -500, max: 3000 }), (tenthCount) => {
      const bytes = Buffer.from('00000000ff', 'hex');
      bytes.writeIntLE(tenthCount, 1, 3);

      expect(decodeHealthThermometerValue(bytes)).toBe(tenthCount / 10);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['Health Thermometer', decodeHealthThermometerValue],
  ['ETI', decodeEtiValue],
])('the %s decoder gives a finite number or null for any bytes', (_protocolName, decodeValue) => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 8 }), (bytes) => {
      const valueC = decodeValue(bytes);

      expect(valueC === null || Number.isFinite(valueC)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test('decodeBase64 restores any bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => {
      expect(decodeBase64(Buffer.from(bytes).toString('base64'))).toEqual(bytes);
    }),
    PROPERTY_OPTIONS,
  );
});

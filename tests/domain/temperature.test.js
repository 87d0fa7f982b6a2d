import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { isTemperatureInRange, parseTemperature } from '@apronlog/domain';
import fc from 'fast-check';
import { PROPERTY_OPTIONS } from './support/fixtures.js';

describe('parseTemperature', () => {
  for (const [text, expectedValueC] of [
    ['3,5', 3.5],
    ['3.', 3],
    ['.5', 0.5],
    ['-,5', -0.5],
    ['+4', 4],
    ['\u221219.2', -19.2],
    ['\u201318', -18],
    ['- 18', -18],
    ['  4\n', 4],
    ['4°C', 4],
    ['4\u00A0° c', 4],
    ['4ºC', 4],
    ['4°', 4],
    ['4c', 4],
    ['4℃', 4],
    ['\u200E-19', -19],
    ['\u2066-19\u2069', -19],
    ['-\u00A019', -19],
    ['3.5°\u202FC', 3.5],
    ['\uFEFF3.5\r\n', 3.5],
    ['04', 4],
    ['-0.0', 0],
    ['-40', -40],
    ['120', 120],
  ]) {
    it(`reads ${JSON.stringify(text)} as ${expectedValueC}`, () => {
      assert.deepEqual(parseTemperature(text), { valueC: expectedValueC });
    });
  }

  for (const [text, expectedErrorCode] of [
    ['', 'empty'],
    ['  ', 'empty'],
    ['-', 'empty'],
    [null, 'empty'],
    ['4.95', 'too_many_decimals'],
    ['4.50', 'too_many_decimals'],
    ['1,000', 'too_many_decimals'],
    ['-40.1', 'out_of_bounds'],
    ['120.1', 'out_of_bounds'],
    ['39°F', 'not_a_number'],
    ['1e1', 'not_a_number'],
    ['0x10', 'not_a_number'],
    ['3 5', 'not_a_number'],
    ['3-5', 'not_a_number'],
    ['--3', 'not_a_number'],
    ['3.5.1', 'not_a_number'],
    ['Infinity', 'not_a_number'],
  ]) {
    it(`refuses ${JSON.stringify(text)} as ${expectedErrorCode}`, () => {
      assert.deepEqual(parseTemperature(text), { errorCode: expectedErrorCode });
    });
  }

  it('reads any valid value the same in every spelling', () => {
    const spellingArbitrary = fc.record({
      minus: fc.constantFrom('-', '\u2212'),
      separator: fc.constantFrom('.', ','),
      suffix: fc.constantFrom('', ' ', '°C', ' °c '),
    });
    const property = fc.property(
      fc.integer({ min: -400, max: 1200 }),
      spellingArbitrary,
      (tenths, { minus, separator, suffix }) => {
        const valueC = tenths / 10;
        const text = valueC.toFixed(1).replace('-', minus).replace('.', separator) + suffix;
        assert.deepEqual(parseTemperature(text), { valueC });
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns an error or a value in bounds with one decimal place, for any text', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom(...'0123456789.,-+ e°C'),
      maxLength: 6,
    });
    const property = fc.property(textArbitrary, (text) => {
      const { valueC, errorCode } = parseTemperature(text);
      assert.ok(
        errorCode || (valueC >= -40 && valueC <= 120 && Number(valueC.toFixed(1)) === valueC),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('isTemperatureInRange', () => {
  for (const [kind, valueC, expected] of [
    ['fridge', 4.9, true],
    ['fridge', 5, false],
    ['freezer', -18.1, true],
    ['freezer', -18, false],
    ['hot_hold', 63.1, true],
    ['hot_hold', 63, false],
  ]) {
    it(`returns ${expected} for a ${kind} at ${valueC}`, () => {
      assert.equal(isTemperatureInRange(kind, valueC), expected);
    });
  }
});

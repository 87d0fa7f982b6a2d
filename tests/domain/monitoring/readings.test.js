import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  buildReadingFields,
  isTemperatureImplausible,
  roundProbeValue,
  shouldSuggestEngineer,
} from '@apronlog/domain';
import fc from 'fast-check';
import { createScheduledKitchen, PROPERTY_OPTIONS } from '../support/fixtures.js';

describe('isTemperatureImplausible', () => {
  for (const [kind, valueC, expected] of [
    ['freezer', 19, true],
    ['fridge', 35, true],
    ['fridge', -18, true],
    ['hot_hold', 7, true],
    ['fridge', 5, false],
    ['fridge', 9, false],
    ['fridge', -1, false],
    ['freezer', -10, false],
    ['hot_hold', 55, false],
  ]) {
    it(`returns ${expected} for a ${kind} at ${valueC}`, () => {
      assert.equal(isTemperatureImplausible(kind, valueC), expected);
    });
  }
});

describe('roundProbeValue', () => {
  for (const [valueC, expectedValueC] of [
    [4.94, 4.9],
    [4.95, 5],
    [-18.05, -18.1],
    [-18.04, -18],
    [21.589765, 21.6],
    [-0.04, 0],
    [-0, 0],
  ]) {
    it(`rounds ${valueC} to ${expectedValueC}`, () => {
      assert.equal(roundProbeValue(valueC), expectedValueC);
    });
  }

  it('rounds every half away from zero', () => {
    const property = fc.property(fc.nat(1199), fc.constantFrom(1, -1), (tenths, sign) => {
      assert.equal(roundProbeValue((sign * (tenths * 10 + 5)) / 100), (sign * (tenths + 1)) / 10);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('buildReadingFields', () => {
  it('flags a fridge reading of exactly 5.0', () => {
    const { kitchen, fridge } = createScheduledKitchen();
    const fields = buildReadingFields(fridge, { valueC: 5, note: '  ' });
    const { inRange, source, note } = kitchen.createRecord('temperatureReadings', fields);
    assert.deepEqual([inRange, source, note], [false, 'manual', null]);
  });

  it('keeps the probe source and the trimmed note', () => {
    const { fridge } = createScheduledKitchen();
    const { source, note } = buildReadingFields(fridge, {
      valueC: 3,
      source: 'probe',
      note: ' Full ',
    });
    assert.deepEqual([source, note], ['probe', 'Full']);
  });
});

describe('shouldSuggestEngineer', () => {
  for (const [description, values, businessDate, expected] of [
    ['three failures in 28 days', [6, 7, 8], '2027-01-28', true],
    ['two failures', [6, 7, 3], '2027-01-28', false],
    ['three failures before the 28 days', [6, 7, 8], '2027-01-29', false],
  ]) {
    it(`returns ${expected} for ${description}`, () => {
      const { kitchen, fridge } = createScheduledKitchen();
      for (const valueC of values) kitchen.addReading(fridge, valueC);
      assert.equal(shouldSuggestEngineer(kitchen.recordSet, fridge.id, businessDate), expected);
    });
  }

  it('ignores the failures of other items', () => {
    const { kitchen, fridge } = createScheduledKitchen();
    const otherFridge = kitchen.addEquipment();
    for (const valueC of [6, 7, 8]) kitchen.addReading(otherFridge, valueC);
    assert.equal(shouldSuggestEngineer(kitchen.recordSet, fridge.id, '2027-01-04'), false);
  });
});

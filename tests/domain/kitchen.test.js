import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  EMPTY_RECORD_SET,
  getConfigurationOnDate,
  getKitchen,
  getKitchenStartDate,
  isKitchenOpen,
  KITCHEN_DEFAULTS,
} from '@apronlog/domain';
import { createTestKitchen } from '../support/testKitchen.js';
import { createScheduledKitchen, getJanuaryTime } from './support/fixtures.js';

const MONDAY = '2027-01-04';

describe('isKitchenOpen', () => {
  for (const [description, date, expected] of [
    ['an opening weekday', MONDAY, true],
    ['another weekday', '2027-01-05', false],
    ['an opening weekday before setup', '2026-12-28', false],
  ]) {
    it(`returns ${expected} on ${description}`, () => {
      const { recordSet } = createTestKitchen({ openWeekdays: [1] });
      assert.equal(isKitchenOpen(recordSet, date), expected);
    });
  }

  for (const expected of [true, false]) {
    it(`follows the latest override, with open ${expected}`, () => {
      const kitchen = createTestKitchen({ openWeekdays: expected ? [] : [1] });
      kitchen.createRecord('openDateOverrides', { date: MONDAY, open: !expected });
      kitchen.createRecord('openDateOverrides', { date: MONDAY, open: expected });
      assert.equal(isKitchenOpen(kitchen.recordSet, MONDAY), expected);
    });
  }

  it('judges each date by the weekdays in force then', () => {
    const kitchen = createTestKitchen();
    kitchen.updateRecord(
      getKitchen(kitchen.recordSet),
      { openWeekdays: [] },
      { now: getJanuaryTime(5, '09:00') },
    );
    assert.deepEqual(
      [MONDAY, '2027-01-11'].map((date) => isKitchenOpen(kitchen.recordSet, date)),
      [true, false],
    );
  });
});

describe('kitchen configuration', () => {
  it('has the defaults before Setup', () => {
    assert.deepEqual(getKitchen(EMPTY_RECORD_SET), KITCHEN_DEFAULTS);
  });

  it('starts on the previous date when set up at 00:40', () => {
    const { recordSet } = createTestKitchen({ createdAt: getJanuaryTime(5, '00:40') });
    assert.equal(getKitchenStartDate(recordSet), MONDAY);
  });

  for (const [date, expectedNames] of [
    ['2026-12-31', []],
    ['2027-01-03', ['Salad fridge']],
    [MONDAY, ['Main fridge']],
    ['2027-01-05', []],
  ]) {
    it(`lists the equipment in force on ${date}`, () => {
      const { kitchen, fridge } = createScheduledKitchen();
      const renamedFridge = kitchen.updateRecord(
        fridge,
        { name: 'Main fridge' },
        { now: getJanuaryTime(5, '00:40') },
      );
      kitchen.updateRecord(renamedFridge, { archived: true }, { now: getJanuaryTime(5, '09:00') });
      const payloads = getConfigurationOnDate(kitchen.recordSet, 'equipment', date);
      assert.deepEqual(
        payloads.map(({ name }) => name),
        expectedNames,
      );
    });
  }
});

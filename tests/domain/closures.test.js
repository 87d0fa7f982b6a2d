import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  buildClosureWrites,
  buildReopeningWrites,
  getClosureError,
  getClosures,
} from '@apronlog/domain';
import { createTestKitchen } from '../support/testKitchen.js';

function closePeriod(kitchen, fromDate, toDate, options) {
  const context = kitchen.createContext(options);
  kitchen.appendWrites(buildClosureWrites(context, kitchen.recordSet, { fromDate, toDate }));
}

function getClosureDates(kitchen) {
  return getClosures(kitchen.recordSet).map(({ dates }) => dates);
}

for (const [toDate, expectedError] of [
  ['2027-01-31', { code: 'end_before_start' }],
  ['2027-02-01', null],
  ['2027-05-01', null],
  ['2027-05-02', { code: 'too_long', count: 90 }],
]) {
  it(`validates a period from 2027-02-01 to ${toDate}`, () => {
    const { recordSet } = createTestKitchen();

    assert.deepEqual(getClosureError(recordSet, { fromDate: '2027-02-01', toDate }), expectedError);
  });
}

it('omits closed weekdays from a closure', () => {
  const kitchen = createTestKitchen({ openWeekdays: [1, 3] });

  closePeriod(kitchen, '2027-01-11', '2027-01-13');

  assert.deepEqual(getClosureDates(kitchen), [['2027-01-11', '2027-01-13']]);
});

it('lists one closure per save, earliest first', () => {
  const kitchen = createTestKitchen();
  closePeriod(kitchen, '2027-01-12', '2027-01-12');

  closePeriod(kitchen, '2027-01-11', '2027-01-11', { now: '2027-01-02T09:00:00.000Z' });

  assert.deepEqual(getClosureDates(kitchen), [['2027-01-11'], ['2027-01-12']]);
});

it('omits a reopened date from its closure', () => {
  const kitchen = createTestKitchen();
  closePeriod(kitchen, '2027-01-11', '2027-01-12');

  kitchen.appendWrites(buildReopeningWrites(kitchen.createContext(), ['2027-01-12']));

  assert.deepEqual(getClosureDates(kitchen), [['2027-01-11']]);
});

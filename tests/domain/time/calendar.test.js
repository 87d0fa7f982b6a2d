import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  addDays,
  addMonths,
  formatTimeOfDay,
  getWeekday,
  getWeekStartDate,
  listDates,
  parseTimeOfDay,
} from '@apronlog/domain';
import { setProcessTimeZone } from '../support/fixtures.js';

describe('calendar', () => {
  it('adds days across a leap day', () => {
    assert.equal(addDays('2028-02-28', 2), '2028-03-01');
  });

  for (const [date, monthCount, expectedDate] of [
    ['2027-08-31', -6, '2027-02-28'],
    ['2028-08-31', -6, '2028-02-29'],
    ['2027-01-15', -6, '2026-07-15'],
    ['2027-12-31', 1, '2028-01-31'],
  ]) {
    it(`adds ${monthCount} months to ${date}`, () => {
      assert.equal(addMonths(date, monthCount), expectedDate);
    });
  }

  it('lists each date once across a clock change of the process', (testContext) => {
    setProcessTimeZone(testContext, 'Europe/London');
    assert.deepEqual(listDates('2027-10-30', '2027-11-01'), [
      '2027-10-30',
      '2027-10-31',
      '2027-11-01',
    ]);
  });

  it('lists no dates for a reversed range', () => {
    assert.deepEqual(listDates('2027-01-05', '2027-01-01'), []);
  });

  it('finds the weekday in a process west of UTC', (testContext) => {
    setProcessTimeZone(testContext, 'America/Los_Angeles');
    assert.equal(getWeekday('2027-01-04'), 1);
  });

  for (const date of ['2027-01-04', '2027-01-10']) {
    it(`starts the week of ${date} on Monday`, () => {
      assert.equal(getWeekStartDate(date), '2027-01-04');
    });
  }

  it('wraps a time of day past midnight', () => {
    assert.equal(formatTimeOfDay(parseTimeOfDay('23:30') + 120), '01:30');
  });
});

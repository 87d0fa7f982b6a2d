import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  addMinutes,
  formatTimeOfDay,
  getBusinessDate,
  getBusinessDayRange,
  getBusinessTimestamp,
} from '@apronlog/domain';
import fc from 'fast-check';
import { getJanuaryTime, PROPERTY_OPTIONS, setProcessTimeZone } from '../support/fixtures.js';

const SETTINGS = { timeZone: 'Europe/London', dayStartTime: '04:00' };

describe('business dates', () => {
  for (const [description, timestamp, expectedDate] of [
    ['00:40', '2027-01-01T00:40:00.000Z', '2026-12-31'],
    ['04:00', '2027-01-01T04:00:00.000Z', '2027-01-01'],
    ['03:59 after clocks go forward', '2027-03-28T02:59:00.000Z', '2027-03-27'],
    ['04:00 after clocks go forward', '2027-03-28T03:00:00.000Z', '2027-03-28'],
    ['03:59 after clocks go back', '2027-10-31T03:59:00.000Z', '2027-10-30'],
    ['04:00 after clocks go back', '2027-10-31T04:00:00.000Z', '2027-10-31'],
  ]) {
    it(`assigns ${description} to ${expectedDate}`, () => {
      assert.equal(getBusinessDate(timestamp, SETTINGS), expectedDate);
    });
  }

  it('ignores the time zone of the process', (testContext) => {
    setProcessTimeZone(testContext, 'Asia/Tokyo');
    assert.equal(getBusinessDate('2027-07-04T23:40:00.000Z', SETTINGS), '2027-07-04');
  });

  it('places a time before the day start on the next calendar date', () => {
    assert.equal(getBusinessTimestamp('2027-01-04', '00:40', SETTINGS), getJanuaryTime(5, '00:40'));
  });

  it('puts any time inside the range of its business date, for any day start', () => {
    const dateArbitrary = fc.constantFrom('2027-03-28', '2027-10-31');
    const property = fc.property(
      dateArbitrary,
      fc.nat(47),
      fc.nat(47),
      (date, timeIndex, startIndex) => {
        const timestamp = addMinutes(`${date}T00:00:00.000Z`, timeIndex * 30);
        const settings = { ...SETTINGS, dayStartTime: formatTimeOfDay(startIndex * 30) };
        const { startsAt, endsAt } = getBusinessDayRange(
          getBusinessDate(timestamp, settings),
          settings,
        );
        assert.ok(startsAt <= timestamp && timestamp < endsAt);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

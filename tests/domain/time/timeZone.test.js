import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { addMinutes, getLocalDateTime, getUtcTimestamp } from '@apronlog/domain';
import fc from 'fast-check';
import { PROPERTY_OPTIONS, setProcessTimeZone } from '../support/fixtures.js';

const LONDON = 'Europe/London';

describe('getLocalDateTime', () => {
  for (const [timestamp, timeZone, date, timeOfDay] of [
    ['2027-03-28T00:59:00.000Z', LONDON, '2027-03-28', '00:59'],
    ['2027-03-28T01:00:00.000Z', LONDON, '2027-03-28', '02:00'],
    ['2027-10-31T00:59:00.000Z', LONDON, '2027-10-31', '01:59'],
    ['2027-10-31T01:00:00.000Z', LONDON, '2027-10-31', '01:00'],
    ['2027-01-04T22:00:00.000Z', 'Europe/Istanbul', '2027-01-05', '01:00'],
    ['2027-01-04T02:00:00.000Z', 'America/St_Johns', '2027-01-03', '22:30'],
  ]) {
    for (const processTimeZone of [LONDON, 'America/Los_Angeles']) {
      it(`converts ${timestamp} to ${timeZone} in a ${processTimeZone} process`, (testContext) => {
        setProcessTimeZone(testContext, processTimeZone);
        assert.deepEqual(getLocalDateTime(timestamp, timeZone), { date, timeOfDay });
      });
    }
  }

  it('agrees with Intl around clock changes', () => {
    const transitionArbitrary = fc.constantFrom(
      [LONDON, '2027-03-28'],
      [LONDON, '2027-10-31'],
      ['America/New_York', '2027-03-14'],
      ['Australia/Sydney', '2027-04-03'],
    );
    const property = fc.property(
      transitionArbitrary,
      fc.nat(95),
      ([timeZone, transitionDate], intervalIndex) => {
        const timestamp = addMinutes(`${transitionDate}T00:00:00.000Z`, intervalIndex * 15);
        const expectedText = new Date(timestamp).toLocaleString('sv-SE', { timeZone });
        const { date, timeOfDay } = getLocalDateTime(timestamp, timeZone);
        assert.equal(`${date} ${timeOfDay}:00`, expectedText);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('getUtcTimestamp', () => {
  for (const [description, date, timeOfDay, expectedTimestamp] of [
    ['converts summer time', '2027-07-01', '00:30', '2027-06-30T23:30:00.000Z'],
    ['moves a skipped time forward', '2027-03-28', '01:30', '2027-03-28T01:30:00.000Z'],
    ['takes the first of a repeated time', '2027-10-31', '01:30', '2027-10-31T00:30:00.000Z'],
  ]) {
    it(description, () => {
      assert.equal(getUtcTimestamp({ date, timeOfDay }, LONDON), expectedTimestamp);
    });
  }
});

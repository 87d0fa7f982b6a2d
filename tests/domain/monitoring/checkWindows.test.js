import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getDayChecks } from '@apronlog/domain';
import {
  addCheckTime,
  createScheduledKitchen,
  getJanuaryTime,
  setProcessTimeZone,
} from '../support/fixtures.js';

function getWindowTimes(kitchen, businessDate) {
  return getDayChecks(kitchen.recordSet, businessDate, getJanuaryTime(1, '09:00')).map(
    ({ opensAt, dueAt, endsAt }) =>
      [opensAt, dueAt, endsAt].map((timestamp) => timestamp.slice(5, 16)),
  );
}

describe('check windows', () => {
  it('opens the first window at the day start and a later one 2 hours before its time', () => {
    const { kitchen } = createScheduledKitchen({ checkTimes: ['20:00', '09:00'] });
    assert.deepEqual(getWindowTimes(kitchen, '2027-01-04'), [
      ['01-04T04:00', '01-04T09:00', '01-04T18:00'],
      ['01-04T18:00', '01-04T20:00', '01-05T04:00'],
    ]);
  });

  it('opens a window midway between times that are under 4 hours apart', () => {
    const { kitchen } = createScheduledKitchen({ checkTimes: ['12:00', '13:30'] });
    assert.deepEqual(getWindowTimes(kitchen, '2027-01-04')[1], [
      '01-04T12:45',
      '01-04T13:30',
      '01-05T04:00',
    ]);
  });

  it('orders a time after midnight last in its business day', () => {
    const { kitchen } = createScheduledKitchen({ checkTimes: ['00:30', '17:00'] });
    assert.deepEqual(getWindowTimes(kitchen, '2027-01-04')[1], [
      '01-04T22:30',
      '01-05T00:30',
      '01-05T04:00',
    ]);
  });

  it('merges two reminders with the same time', () => {
    const { kitchen } = createScheduledKitchen({ checkTimes: ['09:00', '09:00'] });
    assert.equal(getWindowTimes(kitchen, '2027-01-04').length, 1);
  });

  for (const [description, businessDate, expectedTimes] of [
    [
      'the night when clocks go forward',
      '2027-03-27',
      ['03-27T04:00', '03-27T09:00', '03-28T03:00'],
    ],
    ['the first day of summer time', '2027-03-28', ['03-28T03:00', '03-28T08:00', '03-29T03:00']],
    ['the night when clocks go back', '2027-10-30', ['10-30T03:00', '10-30T08:00', '10-31T04:00']],
    ['the first day of winter time', '2027-10-31', ['10-31T04:00', '10-31T09:00', '11-01T04:00']],
  ]) {
    it(`keeps wall-clock times on ${description}`, () => {
      const { kitchen } = createScheduledKitchen({ checkTimes: ['09:00'] });
      assert.deepEqual(getWindowTimes(kitchen, businessDate), [expectedTimes]);
    });
  }

  for (const [description, businessDate] of [
    ['skipped', '2027-03-27'],
    ['repeated', '2027-10-30'],
  ]) {
    it(`schedules one check for a time in the ${description} hour`, () => {
      const { kitchen } = createScheduledKitchen({ checkTimes: ['01:30'] });
      assert.equal(getWindowTimes(kitchen, businessDate).length, 1);
    });
  }

  it('ignores the time zone of the process', (testContext) => {
    setProcessTimeZone(testContext, 'Pacific/Auckland');
    const { kitchen } = createScheduledKitchen({ checkTimes: ['20:00'], openWeekdays: [1] });
    assert.deepEqual(getWindowTimes(kitchen, '2027-07-05'), [
      ['07-05T03:00', '07-05T19:00', '07-06T03:00'],
    ]);
  });

  for (const [description, fields] of [
    ['another equipment kind', { equipmentKinds: ['hot_hold'] }],
    ['another weekday', { weekdays: [2] }],
    ['another target', { target: 'cleaning' }],
  ]) {
    it(`ignores a reminder for ${description}`, () => {
      const { kitchen } = createScheduledKitchen({ checkTimes: [] });
      addCheckTime(kitchen, { timeOfDay: '00:30', ...fields });
      assert.deepEqual(getWindowTimes(kitchen, '2027-01-04'), []);
    });
  }
});

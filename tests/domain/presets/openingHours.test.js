import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  buildDefaultReminderWrites,
  EQUIPMENT_KINDS,
  formatTimeOfDay,
  getBusinessTimestamp,
  getDefaultDayStartTime,
  getDefaultReminders,
} from '@apronlog/domain';
import fc from 'fast-check';
import { completeSetup, createContext, KITCHEN_ID } from './setupKitchen.js';

/** `subject` is a reminder target or an equipment kind. */
function getTimes(reminders, subject) {
  return reminders
    .filter(({ target, equipmentKinds }) => (equipmentKinds?.join() ?? target) === subject)
    .map(({ timeOfDay }) => timeOfDay);
}

describe('getDefaultDayStartTime', () => {
  for (const [openingTime, closingTime, expectedTime] of [
    ['08:00', '17:00', '04:00'],
    ['12:00', '00:00', '04:00'],
    ['16:00', '02:00', '04:00'],
    ['16:00', '03:30', '05:30'],
    ['06:00', '05:00', '06:00'],
    ['03:00', '14:00', '03:00'],
    ['00:00', '00:00', '00:00'],
    ['07:00', '07:00', '07:00'],
  ]) {
    it(`is ${expectedTime} for ${openingTime} to ${closingTime}`, () => {
      assert.equal(getDefaultDayStartTime({ openingTime, closingTime }), expectedTime);
    });
  }
});

describe('getDefaultReminders', () => {
  for (const [openingTime, closingTime, subject, expectedTimes] of [
    ['08:00', '17:00', 'opening', ['07:30']],
    ['08:00', '17:00', 'fridge', ['08:00', '16:00']],
    ['08:00', '17:00', 'freezer', ['08:00', '16:00']],
    ['08:00', '17:00', 'hot_hold', ['10:00', '14:30']],
    ['08:00', '17:00', 'cleaning', ['16:15']],
    ['08:00', '17:00', 'closing', ['16:45']],
    ['17:00', '03:00', 'fridge', ['17:00', '02:00']],
    ['17:00', '03:00', 'hot_hold', ['19:30', '00:30']],
    ['12:00', '13:00', 'fridge', ['12:00']],
    ['12:00', '13:00', 'hot_hold', ['12:30']],
    ['06:00', '06:00', 'opening', ['06:00']],
    ['06:00', '06:00', 'fridge', ['06:00', '22:00']],
    ['06:00', '06:00', 'closing', ['05:45']],
  ]) {
    it(`schedules ${subject} at ${expectedTimes} for ${openingTime} to ${closingTime}`, () => {
      const reminders = getDefaultReminders({ openingTime, closingTime });
      assert.deepEqual(getTimes(reminders, subject), expectedTimes);
    });
  }

  it('never schedules the opening reminder before a custom dayStartTime', () => {
    const hours = { openingTime: '08:00', closingTime: '17:00', dayStartTime: '07:45' };
    assert.deepEqual(getTimes(getDefaultReminders(hours), 'opening'), ['07:45']);
  });

  it('orders opening, checks and closing within one business day for any hours', () => {
    const time = fc.nat(1439).map(formatTimeOfDay);
    const anyHours = fc.record({ openingTime: time, closingTime: time });
    const anySubject = fc.constantFrom(...EQUIPMENT_KINDS, 'cleaning');
    const property = fc.property(anyHours, anySubject, (hours, middleSubject) => {
      const kitchen = { timeZone: 'Europe/London', dayStartTime: getDefaultDayStartTime(hours) };
      const timestamps = ['opening', middleSubject, 'closing']
        .flatMap((subject) => getTimes(getDefaultReminders(hours), subject))
        .map((timeOfDay) => getBusinessTimestamp('2027-02-01', timeOfDay, kitchen));
      assert.deepEqual(timestamps, [...timestamps].sort());
    });
    fc.assert(property, { seed: 4, numRuns: 500 });
  });
});

describe('buildDefaultReminderWrites', () => {
  it('replaces the check times of the previous hours', () => {
    const kitchen = completeSetup();
    const hours = { openingTime: '18:00', closingTime: '21:00' };
    const options = { recordSet: kitchen.getRecordSet(), kitchenId: KITCHEN_ID, hours };
    kitchen.appendWrites(buildDefaultReminderWrites(createContext(), options));
    assert.deepEqual(getTimes(kitchen.listRecords('reminders'), 'fridge'), ['18:00']);
  });
});

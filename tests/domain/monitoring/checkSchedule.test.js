import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { addMinutes, formatTimeOfDay, getDayChecks, getKitchen } from '@apronlog/domain';
import fc from 'fast-check';
import {
  addCheckTime,
  createKitchenWithReading,
  createScheduledKitchen,
  getJanuaryTime,
  PROPERTY_OPTIONS,
} from '../support/fixtures.js';

const MONDAY = '2027-01-04';
const NEXT_DAY = getJanuaryTime(5, '12:00');

function formatChecks(kitchen, now) {
  return getDayChecks(kitchen.recordSet, MONDAY, now).map(
    ({ dueAt, status }) => `${dueAt.slice(11, 16)} ${status}`,
  );
}

describe('closed days', () => {
  it('has no checks on a closed weekday', () => {
    const { kitchen } = createScheduledKitchen({ openWeekdays: [2] });
    assert.deepEqual(formatChecks(kitchen, NEXT_DAY), []);
  });

  it('has no checks on a date that was marked closed afterwards', () => {
    const { kitchen } = createScheduledKitchen();
    kitchen.createRecord('openDateOverrides', { date: MONDAY, open: false }, { now: NEXT_DAY });
    assert.deepEqual(formatChecks(kitchen, NEXT_DAY), []);
  });

  it('is due, not overdue, just after trading starts on a closed day', () => {
    const { kitchen } = createScheduledKitchen({ openWeekdays: [] });
    const now = getJanuaryTime(4, '16:00');
    kitchen.createRecord('openDateOverrides', { date: MONDAY, open: true }, { now });
    assert.deepEqual(formatChecks(kitchen, now), ['16:00 due', '20:00 upcoming']);
  });

  it('counts a reading taken just before trading was declared', () => {
    const { kitchen, fridge } = createScheduledKitchen({ openWeekdays: [] });
    kitchen.addReading(fridge, 3, { now: getJanuaryTime(4, '15:55') });
    kitchen.createRecord(
      'openDateOverrides',
      { date: MONDAY, open: true },
      { now: getJanuaryTime(4, '16:00') },
    );
    assert.deepEqual(formatChecks(kitchen, NEXT_DAY), ['16:00 done', '20:00 missed']);
  });

  it('counts a check once when its day is closed and opened again', () => {
    const { kitchen } = createKitchenWithReading(3);
    kitchen.createRecord(
      'openDateOverrides',
      { date: MONDAY, open: false },
      { now: getJanuaryTime(4, '10:00') },
    );
    kitchen.createRecord(
      'openDateOverrides',
      { date: MONDAY, open: true },
      { now: getJanuaryTime(4, '10:05') },
    );
    assert.deepEqual(formatChecks(kitchen, getJanuaryTime(4, '10:05')), [
      '09:00 done',
      '20:00 upcoming',
    ]);
  });
});

describe('new and archived items', () => {
  it('has no checks before the kitchen existed', () => {
    const { kitchen } = createScheduledKitchen({ createdAt: NEXT_DAY });
    assert.deepEqual(formatChecks(kitchen, NEXT_DAY), []);
  });

  it('is due, not overdue, just after setup', () => {
    const { kitchen } = createScheduledKitchen({ createdAt: getJanuaryTime(4, '16:00') });
    assert.deepEqual(formatChecks(kitchen, getJanuaryTime(4, '16:01')), [
      '16:00 due',
      '20:00 upcoming',
    ]);
  });

  it('never misses a check whose time was before setup', () => {
    const { kitchen } = createScheduledKitchen({ createdAt: getJanuaryTime(4, '16:00') });
    assert.deepEqual(formatChecks(kitchen, NEXT_DAY), ['20:00 missed']);
  });

  it('has no checks for an item before it was added', () => {
    const { kitchen } = createScheduledKitchen();
    kitchen.addEquipment({ name: 'Drinks fridge' }, { now: getJanuaryTime(4, '19:00') });
    assert.deepEqual(formatChecks(kitchen, getJanuaryTime(4, '19:00')), [
      '09:00 missed',
      '20:00 due',
      '20:00 due',
    ]);
  });

  it('keeps only the ended checks of an archived item', () => {
    const { kitchen, fridge } = createScheduledKitchen();
    kitchen.updateRecord(fridge, { archived: true }, { now: getJanuaryTime(4, '19:00') });
    assert.deepEqual(formatChecks(kitchen, NEXT_DAY), ['09:00 missed']);
  });

  it('keeps a check that was done before its item was archived', () => {
    const { kitchen, fridge } = createKitchenWithReading(3);
    kitchen.updateRecord(fridge, { archived: true }, { now: getJanuaryTime(4, '11:00') });
    assert.deepEqual(formatChecks(kitchen, NEXT_DAY), ['09:00 done']);
  });

  it('stays overdue when its item is renamed', () => {
    const { kitchen, fridge } = createScheduledKitchen();
    kitchen.updateRecord(fridge, { name: 'Main fridge' }, { now: getJanuaryTime(4, '11:00') });
    assert.deepEqual(formatChecks(kitchen, getJanuaryTime(4, '11:00')), [
      '09:00 overdue',
      '20:00 upcoming',
    ]);
  });
});

describe('schedule changes', () => {
  it('judges a past day by the times in force then', () => {
    const { kitchen, reminders } = createScheduledKitchen();
    kitchen.updateRecord(reminders[0], { archived: true }, { now: NEXT_DAY });
    assert.deepEqual(formatChecks(kitchen, NEXT_DAY), ['09:00 missed', '20:00 missed']);
  });

  it('keeps a check missed earlier today when its time is deleted', () => {
    const { kitchen, reminders } = createScheduledKitchen();
    const now = getJanuaryTime(4, '19:00');
    kitchen.updateRecord(reminders[0], { archived: true }, { now });
    assert.deepEqual(formatChecks(kitchen, now), ['09:00 missed', '20:00 due']);
  });

  it('drops an open window when its future time is deleted', () => {
    const { kitchen, reminders } = createScheduledKitchen();
    kitchen.updateRecord(reminders[1], { archived: true }, { now: getJanuaryTime(4, '19:00') });
    assert.deepEqual(formatChecks(kitchen, NEXT_DAY), ['09:00 missed']);
  });

  it('adds no check today for a new time that has passed', () => {
    const { kitchen } = createKitchenWithReading(3);
    const now = getJanuaryTime(4, '15:00');
    addCheckTime(kitchen, { timeOfDay: '13:00' }, { now });
    assert.deepEqual(formatChecks(kitchen, now), ['09:00 done', '20:00 upcoming']);
  });

  it('adds a check today for a new time that is ahead', () => {
    const { kitchen } = createKitchenWithReading(3);
    const now = getJanuaryTime(4, '14:30');
    addCheckTime(kitchen, { timeOfDay: '15:00' }, { now });
    assert.deepEqual(formatChecks(kitchen, now), ['09:00 done', '15:00 due', '20:00 upcoming']);
  });

  it('keeps an early reading when the time of its window moves', () => {
    const { kitchen, fridge, reminders } = createScheduledKitchen();
    kitchen.addReading(fridge, 3, { now: getJanuaryTime(4, '18:10') });
    kitchen.updateRecord(reminders[1], { timeOfDay: '20:30' }, { now: getJanuaryTime(4, '19:00') });
    assert.deepEqual(formatChecks(kitchen, NEXT_DAY), ['09:00 missed', '20:30 done']);
  });

  it('keeps a reading when the day start moves past it', () => {
    const { kitchen, fridge } = createScheduledKitchen();
    kitchen.addReading(fridge, 3, { now: getJanuaryTime(4, '05:00') });
    kitchen.updateRecord(
      getKitchen(kitchen.recordSet),
      { dayStartTime: '06:00' },
      { now: getJanuaryTime(4, '12:00') },
    );
    assert.deepEqual(formatChecks(kitchen, NEXT_DAY), ['09:00 done', '20:00 missed']);
  });

  it('never changes an ended check, for any sequence of changes', () => {
    const changeArbitrary = fc.record({
      delayMinutes: fc.integer({ min: 1, max: 280 }),
      reminderIndex: fc.nat(2),
      timeOfDay: fc.nat(47).map((index) => formatTimeOfDay(index * 30)),
      archived: fc.boolean(),
    });
    const property = fc.property(
      fc.array(changeArbitrary, { minLength: 5, maxLength: 5 }),
      (changes) => {
        const { kitchen, reminders } = createScheduledKitchen({
          checkTimes: ['06:00', '12:00', '18:00'],
        });
        let now = getJanuaryTime(4, '04:00');
        const getEndedChecks = () =>
          getDayChecks(kitchen.recordSet, MONDAY, now).filter(({ endsAt }) => endsAt <= now);
        for (const { delayMinutes, reminderIndex, ...fields } of changes) {
          now = addMinutes(now, delayMinutes);
          const expectedChecks = getEndedChecks();
          kitchen.updateRecord(kitchen.reloadRecord(reminders[reminderIndex]), fields, { now });
          assert.deepEqual(getEndedChecks(), expectedChecks);
        }
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getDayChecks, getEquipmentStatuses, getTemperatureDayProgress } from '@apronlog/domain';
import {
  addSkippedCheck,
  createKitchenWithReading,
  createScheduledKitchen,
  getJanuaryTime,
} from '../support/fixtures.js';

const MONDAY = '2027-01-04';
const NOON = getJanuaryTime(4, '12:00');

describe('getDayChecks', () => {
  for (const [timeOfDay, expectedStatuses] of [
    ['04:00', ['due', 'upcoming']],
    ['09:59', ['due', 'upcoming']],
    ['10:00', ['overdue', 'upcoming']],
    ['17:59', ['overdue', 'upcoming']],
    ['18:00', ['missed', 'due']],
  ]) {
    it(`reports ${expectedStatuses.join(' and ')} at ${timeOfDay} without readings`, () => {
      const { kitchen } = createScheduledKitchen();
      const checks = getDayChecks(kitchen.recordSet, MONDAY, getJanuaryTime(4, timeOfDay));
      assert.deepEqual(
        checks.map(({ status }) => status),
        expectedStatuses,
      );
    });
  }

  it('is satisfied by an out-of-range reading', () => {
    const { kitchen, reading } = createKitchenWithReading(9);
    const [{ status, record }] = getDayChecks(kitchen.recordSet, MONDAY, NOON);
    assert.deepEqual([status, record], ['done', reading]);
  });

  it('is satisfied by a "not in use" record', () => {
    const { kitchen, fridge } = createScheduledKitchen();
    const skippedCheck = addSkippedCheck(kitchen, fridge, { now: NOON });
    const [{ status, record }] = getDayChecks(kitchen.recordSet, MONDAY, NOON);
    assert.deepEqual([status, record], ['done', skippedCheck]);
  });

  it('is not satisfied by a voided reading', () => {
    const { kitchen, reading } = createKitchenWithReading(3);
    kitchen.correctRecord(reading, { voided: true });
    assert.equal(getDayChecks(kitchen.recordSet, MONDAY, NOON)[0].status, 'overdue');
  });

  it('assigns a reading at 00:40 to the last window of the previous date', () => {
    const { kitchen, fridge } = createScheduledKitchen();
    const now = getJanuaryTime(5, '00:40');
    const reading = kitchen.addReading(fridge, 3, { now });
    assert.deepEqual(
      getDayChecks(kitchen.recordSet, MONDAY, now).map(({ record }) => record),
      [null, reading],
    );
  });
});

describe('getEquipmentStatuses', () => {
  it('reports the open window beside the count of missed checks', () => {
    const { kitchen } = createScheduledKitchen();
    const [{ status, dueAt, missedCount }] = getEquipmentStatuses(
      kitchen.recordSet,
      getJanuaryTime(4, '19:00'),
    );
    assert.deepEqual([status, dueAt, missedCount], ['due', getJanuaryTime(4, '20:00'), 1]);
  });

  it('reports the next due time of an item that is done', () => {
    const { kitchen } = createKitchenWithReading(3);
    const [{ status, nextDueAt }] = getEquipmentStatuses(kitchen.recordSet, NOON);
    assert.deepEqual([status, nextDueAt], ['done', getJanuaryTime(4, '20:00')]);
  });

  it('is due again after the day rolls over, and keeps the last reading', () => {
    const { kitchen, reading } = createKitchenWithReading(3);
    const [{ status, missedCount, lastReading }] = getEquipmentStatuses(
      kitchen.recordSet,
      getJanuaryTime(5, '04:00'),
    );
    assert.deepEqual([status, missedCount, lastReading], ['due', 0, reading]);
  });

  it('never takes a future date as the last reading', () => {
    const { kitchen, fridge, reading } = createKitchenWithReading(3);
    kitchen.addReading(fridge, 4, { now: getJanuaryTime(20, '09:00') });
    assert.equal(getEquipmentStatuses(kitchen.recordSet, NOON)[0].lastReading, reading);
  });

  it('is unscheduled on a closed day', () => {
    const { kitchen } = createScheduledKitchen({ openWeekdays: [] });
    assert.equal(getEquipmentStatuses(kitchen.recordSet, NOON)[0].status, 'unscheduled');
  });

  for (const [timeOfDay, expected] of [
    ['08:00', false],
    ['10:00', true],
  ]) {
    it(`sets isNotInUse to ${expected} for a skip at ${timeOfDay} and a reading at 09:00`, () => {
      const { kitchen, fridge } = createKitchenWithReading(3);
      addSkippedCheck(kitchen, fridge, { now: getJanuaryTime(4, timeOfDay) });
      assert.equal(getEquipmentStatuses(kitchen.recordSet, NOON)[0].isNotInUse, expected);
    });
  }

  it('omits archived items', () => {
    const { kitchen, fridge } = createScheduledKitchen();
    kitchen.updateRecord(fridge, { archived: true });
    assert.deepEqual(getEquipmentStatuses(kitchen.recordSet, NOON), []);
  });
});

describe('getTemperatureDayProgress', () => {
  it('counts the checks and readings of every item', () => {
    const { kitchen, fridge } = createScheduledKitchen();
    kitchen.addEquipment({ name: 'Chest freezer', kind: 'freezer' });
    kitchen.addReading(fridge, 7, { now: getJanuaryTime(4, '09:00') });
    kitchen.addReading(fridge, 4, { now: getJanuaryTime(4, '09:30') });
    assert.deepEqual(getTemperatureDayProgress(kitchen.recordSet, MONDAY, NOON), {
      scheduledCount: 4,
      doneCount: 1,
      upcomingCount: 2,
      dueCount: 0,
      overdueCount: 1,
      missedCount: 0,
      readingCount: 2,
      failureCount: 1,
      dueAt: getJanuaryTime(4, '09:00'),
    });
  });

  it('gives the next due time when nothing is pending', () => {
    const { kitchen } = createKitchenWithReading(3);
    assert.equal(
      getTemperatureDayProgress(kitchen.recordSet, MONDAY, NOON).dueAt,
      getJanuaryTime(4, '20:00'),
    );
  });

  it('has no due time once the day has ended', () => {
    const { kitchen } = createScheduledKitchen();
    assert.equal(getTemperatureDayProgress(kitchen.recordSet, '2027-01-03', NOON).dueAt, null);
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { listNotifications } from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';
import {
  addCheckTime,
  addSkippedCheck,
  createKitchenWithReading,
  createScheduledKitchen,
  getJanuaryTime,
  setProcessTimeZone,
} from '../support/fixtures.js';

const NOW = getJanuaryTime(4, '08:00');

function listKitchenNotifications(
  { recordSet },
  { now = NOW, entitlement = { plan: 'pro' } } = {},
) {
  return listNotifications(recordSet, { now, entitlement });
}

function listFireTimes(kitchen, expectedType, options) {
  return listKitchenNotifications(kitchen, options)
    .filter(({ type }) => type === expectedType)
    .map(({ fireAt }) => fireAt);
}

function createKitchenWithOpeningCheck() {
  const kitchen = createTestKitchen();
  addCheckTime(kitchen, { target: 'opening', timeOfDay: '08:30' });
  kitchen.createRecord('checkItems', { phase: 'opening', label: 'Hot water', sortIndex: 0 });
  return kitchen;
}

function createKitchenWithWeeklyTask(firstDueDate) {
  const kitchen = createTestKitchen();
  addCheckTime(kitchen, { target: 'cleaning', timeOfDay: '21:00' });
  const fields = { name: 'Drains', frequency: 'weekly', intervalDays: 7, sortIndex: 0 };
  return { kitchen, task: kitchen.createRecord('cleaningTasks', { ...fields, firstDueDate }) };
}

function createKitchenWithWaitingFlag() {
  const { kitchen, reading } = createKitchenWithReading(7.2);
  kitchen.addAction(reading, {}, { now: getJanuaryTime(4, '09:05') });
  return { kitchen, reading, now: getJanuaryTime(4, '09:20') };
}

describe('listNotifications', () => {
  it('lists at most 60', () => {
    assert.equal(listKitchenNotifications(createTestKitchen({ preset: 'takeaway' })).length, 60);
  });

  it('lists the soonest first', () => {
    const fireTimes = listKitchenNotifications(createTestKitchen({ preset: 'takeaway' })).map(
      ({ fireAt }) => fireAt,
    );

    assert.deepEqual(fireTimes, fireTimes.toSorted());
  });

  it('lists nothing for a kitchen with no open day', () => {
    assert.deepEqual(
      listKitchenNotifications(createScheduledKitchen({ openWeekdays: [] }).kitchen),
      [],
    );
  });

  it('skips a date that is marked as closed', () => {
    const kitchen = createKitchenWithOpeningCheck();
    kitchen.createRecord('openDateOverrides', { date: '2027-01-04', open: false });

    assert.equal(listFireTimes(kitchen, 'opening')[0], getJanuaryTime(5, '08:30'));
  });

  it('stops when the trial ends', () => {
    const { kitchen } = createScheduledKitchen();
    const entitlement = { plan: 'trial', trialEndsAt: getJanuaryTime(4, '12:00') };

    const fireTimes = listFireTimes(kitchen, 'temperature', { entitlement });

    assert.deepEqual(fireTimes, [getJanuaryTime(4, '09:00')]);
  });

  it('lists only re-checks on an expired plan', () => {
    const { kitchen, now } = createKitchenWithWaitingFlag();

    const notifications = listKitchenNotifications(kitchen, {
      now,
      entitlement: { plan: 'expired' },
    });

    assert.deepEqual(
      notifications.map(({ type }) => type),
      ['recheck'],
    );
  });

  it('keeps a notification that may not have been delivered yet', () => {
    const options = { now: getJanuaryTime(4, '08:31') };

    const [fireAt] = listFireTimes(createKitchenWithOpeningCheck(), 'opening', options);

    assert.equal(fireAt, getJanuaryTime(4, '08:30'));
  });

  it('drops a notification an hour after its time', () => {
    const options = { now: getJanuaryTime(4, '09:30') };

    const [fireAt] = listFireTimes(createKitchenWithOpeningCheck(), 'opening', options);

    assert.equal(fireAt, getJanuaryTime(5, '08:30'));
  });
});

describe('notification times', () => {
  it('puts a time after midnight in the night of its weekday', () => {
    const { kitchen } = createScheduledKitchen({ checkTimes: [] });
    addCheckTime(kitchen, { timeOfDay: '00:40', weekdays: [1] });

    assert.equal(listFireTimes(kitchen, 'temperature')[0], getJanuaryTime(5, '00:40'));
  });

  for (const [direction, now, expectedTimes] of [
    [
      'forward',
      '2027-03-27T07:00:00.000Z',
      ['2027-03-27T09:00:00.000Z', '2027-03-28T08:00:00.000Z'],
    ],
    ['back', '2027-10-30T07:00:00.000Z', ['2027-10-30T08:00:00.000Z', '2027-10-31T09:00:00.000Z']],
  ]) {
    it(`keeps the local time when the clocks go ${direction}`, () => {
      const { kitchen } = createScheduledKitchen({ checkTimes: ['09:00'] });

      assert.deepEqual(listFireTimes(kitchen, 'temperature', { now }).slice(0, 2), expectedTimes);
    });
  }

  it('ignores the time zone of the device', (testContext) => {
    setProcessTimeZone(testContext, 'Asia/Tokyo');

    const [fireAt] = listFireTimes(createKitchenWithOpeningCheck(), 'opening');

    assert.equal(fireAt, getJanuaryTime(4, '08:30'));
  });
});

describe('temperature notifications', () => {
  it('counts the unchecked items of one time in one notification', () => {
    const { kitchen, fridge } = createScheduledKitchen();
    kitchen.addEquipment({ kind: 'freezer' });
    kitchen.addEquipment({ kind: 'hot_hold' });
    kitchen.addReading(fridge, 3, { now: NOW });

    assert.equal(listKitchenNotifications(kitchen)[0].count, 2);
  });

  it('omits a check that is done', () => {
    const { kitchen, fridge } = createScheduledKitchen();
    kitchen.addReading(fridge, 3, { now: NOW });

    assert.equal(listFireTimes(kitchen, 'temperature')[0], getJanuaryTime(4, '20:00'));
  });

  it('omits a check of an item that is not in use', () => {
    const { kitchen, fridge } = createScheduledKitchen();
    addSkippedCheck(kitchen, fridge, { now: NOW });

    assert.equal(listFireTimes(kitchen, 'temperature')[0], getJanuaryTime(4, '20:00'));
  });

  it('omits the times of a kind that the kitchen does not have', () => {
    const { kitchen } = createScheduledKitchen({ checkTimes: [] });
    addCheckTime(kitchen, { timeOfDay: '12:00', equipmentKinds: ['hot_hold'] });

    assert.deepEqual(listKitchenNotifications(kitchen), []);
  });
});

describe('opening and closing notifications', () => {
  it('omits a phase that is signed off', () => {
    const kitchen = createKitchenWithOpeningCheck();
    kitchen.createRecord('checkSignoffs', { phase: 'opening', itemResults: [] }, { now: NOW });

    assert.equal(listFireTimes(kitchen, 'opening')[0], getJanuaryTime(5, '08:30'));
  });

  it('omits a phase that has no items', () => {
    const kitchen = createKitchenWithOpeningCheck();
    addCheckTime(kitchen, { target: 'closing', timeOfDay: '22:00' });

    assert.deepEqual(listFireTimes(kitchen, 'closing'), []);
  });

  it('lists one notification for two equal reminders', () => {
    const kitchen = createKitchenWithOpeningCheck();
    addCheckTime(kitchen, { target: 'opening', timeOfDay: '08:30' });

    assert.equal(listFireTimes(kitchen, 'opening')[1], getJanuaryTime(5, '08:30'));
  });
});

describe('cleaning notifications', () => {
  it('starts on the first day with a due task', () => {
    const { kitchen } = createKitchenWithWeeklyTask('2027-01-06');

    assert.equal(listFireTimes(kitchen, 'cleaning')[0], getJanuaryTime(6, '21:00'));
  });

  it('includes today for an overdue task', () => {
    const { kitchen } = createKitchenWithWeeklyTask('2027-01-02');

    assert.equal(listFireTimes(kitchen, 'cleaning')[0], getJanuaryTime(4, '21:00'));
  });

  it('waits for the next due date of a completed task', () => {
    const { kitchen, task } = createKitchenWithWeeklyTask('2027-01-04');
    kitchen.createRecord('cleaningCompletions', { taskId: task.id }, { now: NOW });

    assert.equal(listFireTimes(kitchen, 'cleaning')[0], getJanuaryTime(11, '21:00'));
  });
});

describe('re-check notifications', () => {
  it('fires 30 minutes after the action', () => {
    const { kitchen, now } = createKitchenWithWaitingFlag();

    assert.deepEqual(listFireTimes(kitchen, 'recheck', { now }), [getJanuaryTime(4, '09:35')]);
  });

  it('omits a resolved flag', () => {
    const { kitchen, reading, now } = createKitchenWithWaitingFlag();
    kitchen.addAction(reading, { recheckValueC: 3, resolved: true }, { now });

    assert.deepEqual(listFireTimes(kitchen, 'recheck', { now }), []);
  });
});

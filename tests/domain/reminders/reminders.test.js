import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getReminderErrors, getReminders } from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';
import { addCheckTime, createScheduledKitchen } from '../support/fixtures.js';

const FIELDS = {
  target: 'temperature',
  timeOfDay: '09:00',
  weekdays: [1],
  equipmentKinds: ['fridge'],
};

function listCheckTimes({ recordSet }, equipmentKind) {
  const reminders = getReminders(recordSet, { target: 'temperature', equipmentKind });
  return reminders.map(({ timeOfDay }) => timeOfDay);
}

function listErrorCodes({ recordSet }, changes) {
  const errors = getReminderErrors(recordSet, { ...FIELDS, ...changes });
  return Object.values(errors).flatMap((error) => error?.code ?? []);
}

describe('getReminders', () => {
  it('lists a time after midnight last', () => {
    const { kitchen } = createScheduledKitchen({ checkTimes: ['00:40', '20:00', '09:00'] });

    assert.deepEqual(listCheckTimes(kitchen), ['09:00', '20:00', '00:40']);
  });

  it('omits the times of other equipment kinds', () => {
    const { kitchen } = createScheduledKitchen({ checkTimes: ['20:00'] });
    addCheckTime(kitchen, FIELDS);

    assert.deepEqual(listCheckTimes(kitchen, 'freezer'), ['20:00']);
  });
});

describe('getReminderErrors', () => {
  for (const [behavior, changes, expectedCodes] of [
    ['requires a time', { timeOfDay: null }, ['time_required']],
    ['requires a weekday', { weekdays: [] }, ['weekday_required']],
    ['requires an equipment kind', { equipmentKinds: [] }, ['kind_required']],
    ['refuses the same time on a shared weekday', { weekdays: [1, 2] }, ['duplicate_time']],
    ['accepts the same time on other weekdays', { weekdays: [2] }, []],
    ['accepts the same time for another kind', { equipmentKinds: ['freezer'] }, []],
  ]) {
    it(behavior, () => {
      const kitchen = createTestKitchen();
      addCheckTime(kitchen, FIELDS);

      assert.deepEqual(listErrorCodes(kitchen, changes), expectedCodes);
    });
  }

  it('does not compare a reminder with itself', () => {
    const kitchen = createTestKitchen();
    const { id } = addCheckTime(kitchen, FIELDS);

    assert.deepEqual(listErrorCodes(kitchen, { id }), []);
  });
});

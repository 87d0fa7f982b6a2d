import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getDueTimes, getNextUpAction } from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';
import {
  addCheckItem,
  addDailyTask,
  addReminder,
  getJanuaryTime,
  signDiary,
  signPhase,
} from './fixtures.js';

function getTime(timeOfDay) {
  return getJanuaryTime(2, timeOfDay);
}

/** Open 09:00 to 22:00, with fridge checks at 09:00 and 17:00 and one daily task. */
function createKitchenWithSteps(completedSteps, firstDueDate = '2027-01-02') {
  const kitchen = createTestKitchen();
  const fridge = kitchen.addEquipment();
  const taskId = addDailyTask(kitchen, firstDueDate).id;
  addCheckItem(kitchen, 'opening');
  addCheckItem(kitchen, 'closing');
  addReminder(kitchen, 'temperature', '09:00');
  addReminder(kitchen, 'temperature', '17:00');
  const handlersByStep = {
    opening: () => signPhase(kitchen, 'opening', getTime('09:00')),
    firstReading: () => kitchen.addReading(fridge, 3, { now: getTime('09:10') }),
    secondReading: () => kitchen.addReading(fridge, 3, { now: getTime('17:00') }),
    cleaning: () =>
      kitchen.createRecord('cleaningCompletions', { taskId }, { now: getTime('20:00') }),
    closing: () => signPhase(kitchen, 'closing', getTime('22:00')),
    diary: () => signDiary(kitchen, getTime('22:01')),
  };
  completedSteps.forEach((step) => handlersByStep[step]());
  return kitchen;
}

const MORNING_STEPS = ['opening', 'firstReading'];
const AFTERNOON_STEPS = [...MORNING_STEPS, 'secondReading'];
const EVENING_STEPS = [...AFTERNOON_STEPS, 'cleaning'];

// Each row is [name, completedSteps, timeOfDay, expectedType].
const CASES = [
  ['starts with the opening checks', [], '08:30', 'opening'],
  ['offers temperatures after the opening checks', ['opening'], '09:05', 'temperature'],
  ['puts due temperatures before an overdue opening', [], '10:00', 'temperature'],
  ['returns to an unsigned opening', ['firstReading'], '12:00', 'opening'],
  ['offers temperatures when their window opens', MORNING_STEPS, '15:00', 'temperature'],
  ['offers cleaning 2 hours before it is due', AFTERNOON_STEPS, '20:00', 'cleaning'],
  ['does not offer closing more than an hour early', EVENING_STEPS, '20:59', 'none'],
  ['offers closing an hour before it is due', EVENING_STEPS, '21:00', 'closing'],
  ['puts a due closing before unfinished cleaning', AFTERNOON_STEPS, '22:00', 'closing'],
  ['drops an unsigned opening near closing', ['secondReading', 'cleaning'], '21:00', 'closing'],
  ['offers the diary straight after the closing checks', ['closing'], '22:00', 'diary'],
];

describe('getNextUpAction', () => {
  for (const [name, completedSteps, timeOfDay, expectedType] of CASES) {
    it(name, () => {
      const { recordSet } = createKitchenWithSteps(completedSteps);
      assert.equal(getNextUpAction(recordSet, getTime(timeOfDay)).type, expectedType);
    });
  }

  it('returns the next action and its time when nothing is due', () => {
    const { recordSet } = createKitchenWithSteps(MORNING_STEPS);
    assert.deepEqual(getNextUpAction(recordSet, getTime('12:30')), {
      type: 'none',
      next: { type: 'temperature', dueAt: getTime('17:00'), count: null, isOverdue: false },
    });
  });

  it('offers overdue cleaning in the morning', () => {
    const { recordSet } = createKitchenWithSteps(MORNING_STEPS, '2027-01-01');
    const { type, count, isOverdue } = getNextUpAction(recordSet, getTime('10:00'));
    assert.deepEqual([type, count, isOverdue], ['cleaning', 1, true]);
  });

  it('has no next action when the day is complete', () => {
    const { recordSet } = createKitchenWithSteps([...EVENING_STEPS, 'closing', 'diary']);
    assert.deepEqual(getNextUpAction(recordSet, getTime('22:05')), { type: 'none', next: null });
  });

  it('keeps the closing checks overdue after midnight', () => {
    const { recordSet } = createKitchenWithSteps(EVENING_STEPS);
    const { type, isOverdue } = getNextUpAction(recordSet, getJanuaryTime(3, '00:40'));
    assert.deepEqual([type, isOverdue], ['closing', true]);
  });

  it('offers the diary at closing time when there are no check items', () => {
    assert.equal(getNextUpAction(createTestKitchen().recordSet, getTime('22:00')).type, 'diary');
  });

  it('returns closed on a closed day', () => {
    const { recordSet } = createTestKitchen({ openWeekdays: [] });
    assert.deepEqual(getNextUpAction(recordSet, getTime('12:00')), { type: 'closed' });
  });
});

describe('getDueTimes', () => {
  it('uses opening hours that end after midnight', () => {
    const { recordSet } = createTestKitchen({ openingTime: '16:00', closingTime: '01:00' });
    assert.deepEqual(getDueTimes(recordSet, '2027-01-02'), {
      opening: getTime('16:00'),
      cleaning: getJanuaryTime(3, '01:00'),
      closing: getJanuaryTime(3, '01:00'),
    });
  });

  it("prefers that weekday's reminder to the opening hours", () => {
    const kitchen = createTestKitchen();
    addReminder(kitchen, 'opening', '07:00', [1]);
    addReminder(kitchen, 'opening', '10:30', [6]);
    assert.equal(getDueTimes(kitchen.recordSet, '2027-01-02').opening, getTime('10:30'));
  });

  it('closes a 24-hour kitchen at the end of its business day', () => {
    const { recordSet } = createTestKitchen({ openingTime: '04:00', closingTime: '04:00' });
    assert.equal(getDueTimes(recordSet, '2027-01-02').closing, getJanuaryTime(3, '04:00'));
  });
});

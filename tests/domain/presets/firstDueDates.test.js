import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getCleaningTaskStatuses, getWeekday } from '@apronlog/domain';
import { completeSetup, createNamedDraft, SETUP_DATE } from './setupKitchen.js';

function getDistinctDates(frequency, draftChanges, options) {
  const kitchen = completeSetup(createNamedDraft('takeaway', draftChanges), options);
  const tasks = kitchen.listRecords('cleaningTasks').filter((task) => task.frequency === frequency);
  return [...new Set(tasks.map(({ firstDueDate }) => firstDueDate))];
}

describe('first due dates in Setup', () => {
  it('makes only daily tasks due on the first day', () => {
    const rows = getCleaningTaskStatuses(completeSetup().getRecordSet(), SETUP_DATE);
    const statuses = new Set(rows.map(({ task, status }) => `${task.frequency} ${status}`));
    assert.deepEqual(statuses, new Set(['daily due', 'weekly upcoming', 'deep upcoming']));
  });

  it('starts daily tasks on the next day when Setup is after closing', () => {
    assert.deepEqual(getDistinctDates('daily', {}, { now: '2027-02-01T23:30:00.000Z' }), [
      '2027-02-02',
    ]);
  });

  it('starts daily tasks on the current business date while open after midnight', () => {
    const dates = getDistinctDates(
      'daily',
      { closingTime: '05:00' },
      { now: '2027-02-02T04:30:00.000Z' },
    );
    assert.deepEqual(dates, ['2027-02-01']);
  });

  it('uses only open weekdays', () => {
    const kitchen = completeSetup(createNamedDraft('cafe', { openWeekdays: [5, 6] }));
    const weekdays = kitchen
      .listRecords('cleaningTasks')
      .map((task) => getWeekday(task.firstDueDate));
    assert.deepEqual(new Set(weekdays), new Set([5, 6]));
  });

  it('gives seven weekly tasks seven dates', () => {
    assert.equal(getDistinctDates('weekly').length, 7);
  });

  for (const openWeekdays of [[0, 1, 2, 3, 4, 5, 6], [5, 6], []]) {
    it(`gives seven deep cleans seven dates with ${openWeekdays.length} open weekdays`, () => {
      assert.equal(getDistinctDates('deep', { openWeekdays }).length, 7);
    });
  }
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getCleaningTaskStatuses } from '@apronlog/domain';
import { createCleaningKitchen, getNoon } from './cleaningKitchen.js';

function getRowState(kitchen, businessDate) {
  const [row] = getCleaningTaskStatuses(kitchen.recordSet, businessDate);
  return [row.status, row.group, row.dueDate, row.daysLate];
}

describe('getCleaningTaskStatuses', () => {
  it('counts the days since an overdue task fell due', () => {
    const { kitchen } = createCleaningKitchen({ intervalDays: 7 });
    assert.deepEqual(getRowState(kitchen, '2027-02-04'), ['overdue', 'overdue', '2027-02-01', 3]);
  });

  it('keeps a task completed late in the overdue group', () => {
    const { kitchen, completeTask } = createCleaningKitchen({ intervalDays: 7 });
    completeTask('2027-02-04');
    assert.deepEqual(getRowState(kitchen, '2027-02-04'), ['done', 'overdue', '2027-02-11', 3]);
  });

  it('keeps a task completed early in the upcoming group', () => {
    const { kitchen, completeTask } = createCleaningKitchen({ intervalDays: 7 });
    completeTask('2027-02-01');
    completeTask('2027-02-04');
    assert.deepEqual(getRowState(kitchen, '2027-02-04'), ['done', 'upcoming', '2027-02-11', 0]);
  });

  it('keeps both completions of one day', () => {
    const { kitchen, completeTask } = createCleaningKitchen();
    const expectedCompletions = [completeTask('2027-02-01'), completeTask('2027-02-01')];
    const [row] = getCleaningTaskStatuses(kitchen.recordSet, '2027-02-01');
    assert.deepEqual(row.completions, expectedCompletions);
  });

  it('never takes a future completion as the last', () => {
    const { kitchen, completeTask } = createCleaningKitchen();
    const expectedCompletion = completeTask('2027-02-01');
    completeTask('2027-03-01');
    const [row] = getCleaningTaskStatuses(kitchen.recordSet, '2027-02-02');
    assert.equal(row.lastCompletion, expectedCompletion);
  });

  it('ignores a voided completion', () => {
    const { kitchen, completeTask } = createCleaningKitchen();
    kitchen.updateRecord(completeTask('2027-02-01'), { voided: true });
    assert.deepEqual(getRowState(kitchen, '2027-02-01'), ['due', 'due', '2027-02-01', 0]);
  });

  it('is not overdue for dates before the task existed', () => {
    const { kitchen, updateTask } = createCleaningKitchen();
    updateTask('2027-02-10', { archived: true });
    const fields = {
      name: 'Bins',
      frequency: 'daily',
      intervalDays: 1,
      firstDueDate: '2027-02-02',
    };
    kitchen.createRecord('cleaningTasks', fields);
    assert.deepEqual(getRowState(kitchen, '2027-02-10'), ['due', 'due', '2027-02-10', 0]);
  });

  it('is due on the first trading day of a kitchen with no fixed days', () => {
    const { kitchen } = createCleaningKitchen({ openWeekdays: [] });
    const date = '2027-02-20';
    kitchen.createRecord('openDateOverrides', { date, open: true }, { now: getNoon(date) });
    assert.deepEqual(getRowState(kitchen, date), ['due', 'due', date, 0]);
  });

  it('assigns a completion in the repeated hour of a clock change to the day before', () => {
    const { kitchen, completeTask } = createCleaningKitchen({ startDate: '2027-10-30' });
    completeTask('2027-10-30', { now: '2027-10-31T01:30:00.000Z' });
    assert.deepEqual(getRowState(kitchen, '2027-10-31'), ['due', 'due', '2027-10-31', 0]);
  });

  it('omits an archived task', () => {
    const { kitchen, updateTask } = createCleaningKitchen();
    updateTask('2027-02-02', { archived: true });
    assert.deepEqual(getCleaningTaskStatuses(kitchen.recordSet, '2027-02-02'), []);
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getCleaningTaskHistory, getCleaningWeekGrid } from '@apronlog/domain';
import { CLOSED_ON_WEDNESDAY, createCleaningKitchen, getNoon } from './cleaningKitchen.js';

const FRIDAY = '2027-02-05';

function getEntries(kitchen, task) {
  const period = { fromDate: '2027-02-01', toDate: FRIDAY, now: getNoon(FRIDAY) };
  const history = getCleaningTaskHistory(kitchen.recordSet, task, period);
  return history.map(({ date, type, daysLate }) => [date, type, daysLate]);
}

function getRows(kitchen, date = FRIDAY) {
  return getCleaningWeekGrid(kitchen.recordSet, { date, now: getNoon(date) }).rows;
}

function getCellStates(kitchen) {
  return getRows(kitchen)[0]
    .cells.map(({ state }) => state)
    .join(' ');
}

describe('getCleaningTaskHistory', () => {
  it('lists a late completion before its missed due date', () => {
    const { kitchen, task, completeTask } = createCleaningKitchen({ intervalDays: 7 });
    completeTask('2027-02-03');
    assert.deepEqual(getEntries(kitchen, task), [
      ['2027-02-03', 'done', 2],
      ['2027-02-01', 'missed', 0],
    ]);
  });

  it('does not list today as missed', () => {
    const { kitchen, task } = createCleaningKitchen({ firstDueDate: FRIDAY });
    assert.deepEqual(getEntries(kitchen, task), []);
  });

  it('hides a completion voided by an edit', () => {
    const { kitchen, task, completeTask } = createCleaningKitchen({ firstDueDate: FRIDAY });
    kitchen.updateRecord(completeTask(FRIDAY), { voided: true });
    assert.deepEqual(getEntries(kitchen, task), []);
  });

  it('lists a completion voided by a correction', () => {
    const { kitchen, task, completeTask } = createCleaningKitchen({ firstDueDate: FRIDAY });
    kitchen.correctRecord(completeTask(FRIDAY), { voided: true });
    assert.deepEqual(getEntries(kitchen, task), [[FRIDAY, 'voided', 0]]);
  });
});

describe('getCleaningWeekGrid', () => {
  it('gives each day from Monday to Sunday its state', () => {
    const { kitchen, completeTask } = createCleaningKitchen({ openWeekdays: CLOSED_ON_WEDNESDAY });
    completeTask('2027-02-01');
    assert.equal(getCellStates(kitchen), 'done missed closed missed due upcoming upcoming');
  });

  it('shows an overdue weekly task as missed once and due today', () => {
    const { kitchen } = createCleaningKitchen({ intervalDays: 7 });
    assert.equal(getCellStates(kitchen), 'missed not_due not_due not_due due not_due not_due');
  });

  it('lists each staff member who completed the task once', () => {
    const { kitchen, completeTask } = createCleaningKitchen();
    const staffId = kitchen.addStaff().id;
    completeTask('2027-02-01');
    completeTask('2027-02-01', { staffId });
    completeTask('2027-02-01', { staffId });
    assert.deepEqual(getRows(kitchen)[0].cells[0].staffIds, [kitchen.ownerUserId, staffId]);
  });

  it('omits a task archived before the week', () => {
    const { kitchen, updateTask } = createCleaningKitchen();
    updateTask(FRIDAY, { archived: true });
    assert.deepEqual(getRows(kitchen, '2027-02-08'), []);
  });
});

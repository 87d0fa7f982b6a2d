import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  addDays,
  getCleaningDayProgress,
  getCleaningSummary,
  getCleaningTaskStatuses,
  isKitchenOpen,
  WEEKDAYS,
} from '@apronlog/domain';
import fc from 'fast-check';
import { CLOSED_ON_WEDNESDAY, createCleaningKitchen, getNoon } from './cleaningKitchen.js';

const FIRST_WEEK = { fromDate: '2027-02-01', toDate: '2027-02-07', now: getNoon('2027-06-01') };

/** Returns the non-zero counts of the summary. */
function getCounts(kitchen, period) {
  const summary = getCleaningSummary(kitchen.recordSet, { ...FIRST_WEEK, ...period });
  const { tasks, completionPercentage, ...counts } = summary;
  return Object.fromEntries(Object.entries(counts).filter(([, count]) => count !== 0));
}

describe('getCleaningSummary', () => {
  it('counts a daily task skipped for a week seven times', () => {
    const { kitchen } = createCleaningKitchen();
    assert.deepEqual(getCounts(kitchen), { dueCount: 7, notDoneCount: 7 });
  });

  it('counts an incomplete weekly task once per interval', () => {
    const { kitchen } = createCleaningKitchen({ intervalDays: 7 });
    assert.deepEqual(getCounts(kitchen, { toDate: '2027-02-28' }), {
      dueCount: 4,
      notDoneCount: 4,
    });
  });

  it('repeats from the due date when the period starts later', () => {
    const { kitchen } = createCleaningKitchen({ intervalDays: 7 });
    assert.deepEqual(getCounts(kitchen, { fromDate: '2027-02-09', toDate: '2027-02-14' }), {});
  });

  it('counts nothing on a closed day', () => {
    const { kitchen } = createCleaningKitchen({ openWeekdays: CLOSED_ON_WEDNESDAY });
    assert.deepEqual(getCounts(kitchen), { dueCount: 6, notDoneCount: 6 });
  });

  it('counts nothing before the task existed', () => {
    const { kitchen } = createCleaningKitchen({
      startDate: '2027-02-06',
      firstDueDate: '2027-01-01',
    });
    assert.deepEqual(getCounts(kitchen), { dueCount: 2, notDoneCount: 2 });
  });

  it('has no percentage for a kitchen with no open days', () => {
    const { kitchen } = createCleaningKitchen({ openWeekdays: [] });
    assert.equal(getCleaningSummary(kitchen.recordSet, FIRST_WEEK).completionPercentage, null);
  });

  it('counts a completion after the due date as late', () => {
    const { kitchen, completeTask } = createCleaningKitchen({ intervalDays: 7 });
    completeTask('2027-02-03');
    assert.deepEqual(getCounts(kitchen), { dueCount: 1, lateCount: 1 });
  });

  it('counts an early completion as on time', () => {
    const { kitchen, completeTask } = createCleaningKitchen({
      intervalDays: 7,
      firstDueDate: '2027-02-05',
    });
    completeTask('2027-02-03');
    assert.deepEqual(getCounts(kitchen), { dueCount: 1, onTimeCount: 1 });
  });

  it('counts two completions on one day once', () => {
    const { kitchen, completeTask } = createCleaningKitchen({ intervalDays: 7 });
    completeTask('2027-02-01');
    completeTask('2027-02-01');
    assert.deepEqual(getCounts(kitchen), { dueCount: 1, onTimeCount: 1 });
  });

  it('ignores a completion voided by a correction', () => {
    const { kitchen, completeTask } = createCleaningKitchen({ intervalDays: 7 });
    kitchen.correctRecord(completeTask('2027-02-01'), { voided: true });
    assert.deepEqual(getCounts(kitchen), { dueCount: 1, notDoneCount: 1 });
  });

  it('ignores a future completion', () => {
    const { kitchen, completeTask } = createCleaningKitchen({ intervalDays: 7 });
    completeTask('2027-02-06');
    assert.deepEqual(getCounts(kitchen, { now: getNoon('2027-02-03') }), {
      dueCount: 1,
      notDoneCount: 1,
    });
  });

  it('does not fail a task until its business date ends', () => {
    const { kitchen } = createCleaningKitchen();
    assert.deepEqual(getCounts(kitchen, { now: '2027-02-02T03:59:00.000Z' }), {});
  });

  it('keeps earlier failures when the interval is increased', () => {
    const { kitchen, updateTask } = createCleaningKitchen();
    updateTask('2027-02-04', { intervalDays: 30 });
    assert.deepEqual(getCounts(kitchen), { dueCount: 3, notDoneCount: 3 });
  });

  it('adds no earlier failures when the interval is decreased', () => {
    const { kitchen, completeTask, updateTask } = createCleaningKitchen({ intervalDays: 7 });
    completeTask('2027-02-01');
    updateTask('2027-02-07', { intervalDays: 1 });
    completeTask('2027-02-07');
    assert.deepEqual(getCounts(kitchen), { dueCount: 2, onTimeCount: 2 });
  });

  it('judges past days by the opening days then in force', () => {
    const { kitchen } = createCleaningKitchen();
    const [record] = kitchen.recordSet.undated.kitchens;
    kitchen.updateRecord(record, { openWeekdays: [] }, { now: getNoon('2027-02-04') });
    assert.deepEqual(getCounts(kitchen), { dueCount: 3, notDoneCount: 3 });
  });

  it('keeps the history of an archived task', () => {
    const { kitchen, completeTask, updateTask } = createCleaningKitchen();
    completeTask('2027-02-02');
    updateTask('2027-02-02', { archived: true });
    assert.deepEqual(getCounts(kitchen), { dueCount: 2, onTimeCount: 1, notDoneCount: 1 });
  });

  it('rounds the percentage of each task down', () => {
    const { kitchen, completeTask } = createCleaningKitchen();
    completeTask('2027-02-01');
    completeTask('2027-02-03');
    const { tasks } = getCleaningSummary(kitchen.recordSet, FIRST_WEEK);
    assert.equal(tasks[0].completionPercentage, 28);
  });
});

describe('getCleaningDayProgress', () => {
  // Each row is [name, completionDates, businessDate, expected due, done and overdue counts].
  for (const [name, completionDates, businessDate, [dueCount, doneCount, overdueCount]] of [
    ['counts a due task', [], '2027-02-01', [1, 0, 0]],
    ['counts an overdue task as due too', [], '2027-02-02', [1, 0, 1]],
    ['stops counting a completed task as overdue', ['2027-02-02'], '2027-02-02', [1, 1, 0]],
    ['counts two completions once', ['2027-02-01', '2027-02-01'], '2027-02-01', [1, 1, 0]],
    ['omits an upcoming task', ['2027-02-01'], '2027-02-02', [0, 0, 0]],
    ['counts an early completion', ['2027-02-01', '2027-02-05'], '2027-02-05', [1, 1, 0]],
    ['counts nothing on a closed day', [], '2027-02-03', [0, 0, 0]],
    ['ignores later completions for a past date', ['2027-02-04'], '2027-02-02', [1, 0, 1]],
  ]) {
    it(name, () => {
      const { kitchen, completeTask } = createCleaningKitchen({
        intervalDays: 7,
        openWeekdays: CLOSED_ON_WEDNESDAY,
      });
      for (const date of completionDates) completeTask(date);
      const progress = getCleaningDayProgress(kitchen.recordSet, businessDate);
      assert.deepEqual(progress, { dueCount, doneCount, overdueCount });
    });
  }

  it('agrees with the task list on any open day', () => {
    const date = fc.nat(40).map((dayCount) => addDays('2027-02-01', dayCount));
    const options = fc.record({
      intervalDays: fc.integer({ min: 1, max: 10 }),
      firstDueDate: date,
      openWeekdays: fc.subarray(WEEKDAYS, { minLength: 1 }),
    });
    const property = fc.property(options, fc.array(date), date, (fields, dates, businessDate) => {
      const { kitchen, completeTask } = createCleaningKitchen(fields);
      fc.pre(isKitchenOpen(kitchen.recordSet, businessDate));
      for (const completionDate of dates) completeTask(completionDate);
      const [{ status }] = getCleaningTaskStatuses(kitchen.recordSet, businessDate);
      assert.deepEqual(getCleaningDayProgress(kitchen.recordSet, businessDate), {
        dueCount: Number(status !== 'upcoming'),
        doneCount: Number(status === 'done'),
        overdueCount: Number(status === 'overdue'),
      });
    });
    fc.assert(property, { seed: 4, numRuns: 60 });
  });
});

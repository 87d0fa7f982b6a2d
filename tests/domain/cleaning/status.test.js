import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getCleaningStatus } from '@apronlog/domain';

const DEFAULTS = {
  intervalDays: 7,
  firstDueDate: '2027-02-01',
  lastCompletionDate: null,
  businessDate: '2027-02-01',
  isOpenDate: () => true,
};
const isOpenFromThird = (date) => date >= '2027-02-03';

// Each row is [name, input, expectedStatus, expectedDueDate].
const CASES = [
  ['is upcoming before firstDueDate', { businessDate: '2027-01-31' }, 'upcoming', '2027-02-01'],
  ['is due on firstDueDate', {}, 'due', '2027-02-01'],
  ['is overdue after firstDueDate', { businessDate: '2027-02-02' }, 'overdue', '2027-02-01'],
  ['is done on the completion date', { lastCompletionDate: '2027-02-01' }, 'done', '2027-02-08'],
  [
    'counts from an early completion',
    { lastCompletionDate: '2027-01-30' },
    'upcoming',
    '2027-02-06',
  ],
  [
    'counts from a late completion',
    { lastCompletionDate: '2027-02-04', businessDate: '2027-02-08' },
    'upcoming',
    '2027-02-11',
  ],
  ['ignores a future completion', { lastCompletionDate: '2027-03-01' }, 'due', '2027-02-01'],
  [
    'moves a closed due date to the next open date',
    { businessDate: '2027-02-03', isOpenDate: isOpenFromThird },
    'due',
    '2027-02-03',
  ],
  [
    'is overdue after the moved due date',
    { businessDate: '2027-02-04', isOpenDate: isOpenFromThird },
    'overdue',
    '2027-02-03',
  ],
  [
    'stays overdue on a closed date',
    { businessDate: '2027-02-02', isOpenDate: (date) => date === '2027-02-01' },
    'overdue',
    '2027-02-01',
  ],
  [
    'stays upcoming when no date is open',
    { businessDate: '2027-06-01', isOpenDate: () => false },
    'upcoming',
    '2027-06-02',
  ],
  [
    'crosses the end of February',
    { intervalDays: 30, lastCompletionDate: '2027-01-31' },
    'upcoming',
    '2027-03-02',
  ],
  [
    'counts a leap day',
    { lastCompletionDate: '2028-02-23', businessDate: '2028-03-01' },
    'due',
    '2028-03-01',
  ],
  [
    'crosses the end of a year',
    { lastCompletionDate: '2027-12-28', businessDate: '2028-01-04' },
    'due',
    '2028-01-04',
  ],
  [
    'crosses the start of summer time',
    { lastCompletionDate: '2027-03-22', businessDate: '2027-03-29' },
    'due',
    '2027-03-29',
  ],
  [
    'crosses the end of summer time',
    { lastCompletionDate: '2027-10-25', businessDate: '2027-11-01' },
    'due',
    '2027-11-01',
  ],
];

describe('getCleaningStatus', () => {
  for (const [name, input, status, dueDate] of CASES) {
    it(name, () => {
      assert.deepEqual(getCleaningStatus({ ...DEFAULTS, ...input }), { status, dueDate });
    });
  }
});

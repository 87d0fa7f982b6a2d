import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getExportRangeError, getInspectionPeriod } from '@apronlog/domain';

describe('getInspectionPeriod', () => {
  it('covers 28 days, today included', () => {
    assert.deepEqual(getInspectionPeriod('2027-01-28'), {
      fromDate: '2027-01-01',
      toDate: '2027-01-28',
    });
  });
});

describe('getExportRangeError', () => {
  for (const [description, fromDate, toDate, expectedError] of [
    ['accepts one day', '2027-01-04', '2027-01-04', null],
    ['accepts 12 months', '2026-01-04', '2027-01-04', null],
    ['accepts 12 months that end on a leap day', '2027-02-28', '2028-02-29', null],
    ['refuses a longer range', '2026-01-03', '2027-01-04', { code: 'too_long', count: 12 }],
    ['refuses a reversed range', '2027-01-05', '2027-01-04', { code: 'reversed' }],
  ]) {
    it(description, () => {
      assert.deepEqual(getExportRangeError({ fromDate, toDate }), expectedError);
    });
  }
});

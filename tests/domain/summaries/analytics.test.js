import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getAnalytics } from '@apronlog/domain';
import { createKitchenWithReading, getJanuaryTime } from '../support/fixtures.js';

const PERIOD = { fromDate: '2027-01-03', toDate: '2027-01-11', now: getJanuaryTime(11, '12:00') };

describe('getAnalytics', () => {
  it('reports compliance and missed checks per week, within the period', () => {
    const { kitchen, fridge } = createKitchenWithReading(7);
    kitchen.addReading(fridge, 3, { now: getJanuaryTime(11, '00:40') });
    const rows = getAnalytics(kitchen.recordSet, PERIOD).byWeek.map((week) => [
      week.weekStartDate,
      week.compliancePercentage,
      week.missedCheckCount,
    ]);
    assert.deepEqual(rows, [
      ['2026-12-28', null, 2],
      ['2027-01-04', 50, 12],
      ['2027-01-11', null, 0],
    ]);
  });

  it('counts the flags of each item, except withdrawn ones', () => {
    const { kitchen } = createKitchenWithReading(7);
    kitchen.correctRecord(kitchen.addReading(kitchen.addEquipment(), 9), { voided: true });
    const { byEquipment } = getAnalytics(kitchen.recordSet, PERIOD);
    assert.deepEqual(
      byEquipment.map(({ flagCount }) => flagCount),
      [1, 0],
    );
  });
});

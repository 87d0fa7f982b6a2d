import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getFlagSummary } from '@apronlog/domain';
import {
  addDelivery,
  createKitchenWithReading,
  getIds,
  getJanuaryTime,
} from '../support/fixtures.js';

const PERIOD = { fromDate: '2027-01-04', toDate: '2027-01-05', now: getJanuaryTime(8, '12:00') };

describe('getFlagSummary', () => {
  it('counts the flags of every log by state', () => {
    const { kitchen, fridge } = createKitchenWithReading(7);
    kitchen.addAction(kitchen.addReading(fridge, 8));
    kitchen.addAction(addDelivery(kitchen, { valueC: 12 }));
    kitchen.correctRecord(kitchen.addReading(fridge, 35), { valueC: 3.5, inRange: true });
    const { openCount, resolvedCount, withdrawnCount } = getFlagSummary(kitchen.recordSet, PERIOD);
    assert.deepEqual([openCount, resolvedCount, withdrawnCount], [2, 1, 1]);
  });

  it('lists an earlier open flag apart, and ignores a later one', () => {
    const { kitchen, fridge, reading } = createKitchenWithReading(7);
    const earlierReading = kitchen.addReading(fridge, 9, { now: getJanuaryTime(3, '09:00') });
    kitchen.addReading(fridge, 9, { now: getJanuaryTime(6, '09:00') });
    const { openFlags, earlierOpenFlags } = getFlagSummary(kitchen.recordSet, PERIOD);
    assert.deepEqual([openFlags, earlierOpenFlags].map(getIds), [
      [reading.id],
      [earlierReading.id],
    ]);
  });

  it('lists an earlier flag whose re-check reading in the period was voided', () => {
    const { kitchen, fridge } = createKitchenWithReading(3);
    const earlierReading = kitchen.addReading(fridge, 9, { now: getJanuaryTime(3, '09:00') });
    const recheckReading = kitchen.addReading(fridge, 3, { now: getJanuaryTime(4, '09:00') });
    kitchen.addAction(earlierReading, { recheckValueC: 3, recheckReadingId: recheckReading.id });
    kitchen.updateRecord(recheckReading, { voided: true });
    const { earlierOpenFlags } = getFlagSummary(kitchen.recordSet, PERIOD);
    assert.deepEqual(getIds(earlierOpenFlags), [earlierReading.id]);
  });
});

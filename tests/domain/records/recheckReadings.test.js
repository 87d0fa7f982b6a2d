import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { filterDays, getFlag } from '@apronlog/domain';
import { createKitchenWithReading, getJanuaryTime } from '../support/fixtures.js';

const NOW = getJanuaryTime(6, '12:00');

function createRecheckedKitchen(recheckedAt) {
  const { kitchen, fridge, reading } = createKitchenWithReading(7);
  kitchen.addAction(reading);
  const routineReading = kitchen.addReading(fridge, 3, { now: recheckedAt });
  kitchen.addAction(reading, { recheckValueC: 3, recheckReadingId: routineReading.id });
  return { kitchen, reading, routineReading };
}

describe('a flag re-checked by a routine reading', () => {
  for (const [day, recheckedAt] of [
    ['the same day', getJanuaryTime(4, '20:00')],
    ['the next day', getJanuaryTime(5, '09:00')],
    ['the next day after midnight', getJanuaryTime(6, '00:40')],
  ]) {
    for (const [description, corrections, expectedState] of [
      ['unchanged', [], 'resolved'],
      ['voided', [{ voided: true }], 'awaiting_recheck'],
      ['corrected out of range', [{ valueC: 8, inRange: false }], 'awaiting_recheck'],
      ['corrected within range', [{ valueC: 4, inRange: true }], 'resolved'],
      ['voided and restored', [{ voided: true }, { voided: false }], 'resolved'],
    ]) {
      it(`is ${expectedState} when that reading of ${day} is ${description}`, () => {
        const { kitchen, reading, routineReading } = createRecheckedKitchen(recheckedAt);
        for (const changes of corrections) kitchen.correctRecord(routineReading, changes);
        assert.equal(getFlag(kitchen.recordSet, reading, NOW).state, expectedState);
      });
    }
  }

  it('uses the stored re-check value while the day of that reading is not loaded', () => {
    const { kitchen, reading } = createRecheckedKitchen(getJanuaryTime(5, '09:00'));
    const recordSet = filterDays(kitchen.recordSet, (date) => date === reading.businessDate);
    assert.equal(getFlag(recordSet, reading, NOW).state, 'resolved');
  });
});

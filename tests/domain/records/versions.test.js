import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getConflictingRecords, getPayloadBefore, getRecordHistory } from '@apronlog/domain';
import {
  createKitchenWithReading,
  createScheduledKitchen,
  getJanuaryTime,
} from '../support/fixtures.js';

function createConflict(firstName, secondName) {
  const { kitchen, fridge } = createScheduledKitchen();
  kitchen.updateRecord(fridge, { name: firstName }, { now: getJanuaryTime(4, '12:00') });
  const record = kitchen.updateRecord(
    fridge,
    { name: secondName },
    { now: getJanuaryTime(4, '11:00') },
  );
  return { kitchen, record };
}

describe('conflicts', () => {
  it('reports two heads with different payloads', () => {
    const { kitchen, record } = createConflict('Main', 'Back');
    assert.deepEqual(getConflictingRecords(kitchen.recordSet), [record]);
  });

  it('displays the highest sequence, not the latest device time', () => {
    assert.equal(createConflict('Main', 'Back').record.name, 'Back');
  });

  it('reports no conflict for two identical heads', () => {
    assert.equal(createConflict('Main', 'Main').record.meta.hasConflict, false);
  });

  it('resolves when the record is saved again', () => {
    const { kitchen, record } = createConflict('Main', 'Back');
    assert.equal(kitchen.updateRecord(record, {}).meta.hasConflict, false);
  });

  it('resolves a log conflict with a correction', () => {
    const { kitchen, reading } = createKitchenWithReading(3);
    kitchen.updateRecord(reading, { valueC: 2 });
    kitchen.updateRecord(reading, { valueC: 4 });
    kitchen.correctRecord(reading, { valueC: 2, inRange: true });
    assert.deepEqual(getConflictingRecords(kitchen.recordSet), []);
  });
});

describe('history', () => {
  it('applies each correction on top of the previous one', () => {
    const { kitchen, reading } = createKitchenWithReading(3);
    kitchen.correctRecord(reading, { valueC: 4, inRange: true, note: 'Top shelf' });
    const { valueC, note } = kitchen.correctRecord(reading, { note: null });
    assert.deepEqual([valueC, note], [4, null]);
  });

  it('lists the original, the edit and the correction with their values', () => {
    const { kitchen, reading } = createKitchenWithReading(3);
    kitchen.updateRecord(reading, { valueC: 2 });
    const record = kitchen.correctRecord(reading, { valueC: 4, inRange: true });
    const states = getRecordHistory(record).map(({ type, payload }) => `${type} ${payload.valueC}`);
    assert.deepEqual(states, ['original 3', 'edit 2', 'correction 4']);
  });

  it('returns the payload in force before a timestamp', () => {
    const { record } = createConflict('Main', 'Back');
    assert.equal(getPayloadBefore(record, getJanuaryTime(4, '11:00')).name, 'Salad fridge');
  });

  it('returns no payload before the record existed', () => {
    const { record } = createConflict('Main', 'Back');
    assert.equal(getPayloadBefore(record, getJanuaryTime(1, '08:00')), null);
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  addWrites,
  createRecordSet,
  EMPTY_RECORD_SET,
  filterDays,
  getAllDayRecords,
  getLoadedDates,
  getRecords,
  getWriteContent,
  removeWrites,
  splitIntoChunks,
} from '@apronlog/domain';
import fc from 'fast-check';
import { createTestKitchen } from '../../support/testKitchen.js';
import {
  addDelivery,
  createKitchenWithReading,
  getIds,
  getJanuaryTime,
  PROPERTY_OPTIONS,
} from '../support/fixtures.js';

const MONDAY = '2027-01-04';

function createVariedHistory() {
  const { kitchen, fridge, reading } = createKitchenWithReading(7);
  kitchen.updateRecord(fridge, { name: 'Main fridge' });
  kitchen.updateRecord(fridge, { name: 'Back fridge' });
  kitchen.updateRecord(reading, { valueC: 8 });
  kitchen.addAction(reading);
  kitchen.addReading(fridge, 3);
  kitchen.correctRecord(reading, { valueC: 4, inRange: true });
  kitchen.correctRecord(reading, { valueC: 2, inRange: true });
  kitchen.addReading(fridge, 3, { now: getJanuaryTime(5, '09:00') });
  return kitchen;
}

function getMondayReadings(recordSet) {
  return getAllDayRecords(recordSet, 'temperatureReadings', MONDAY);
}

describe('record set', () => {
  it('holds the same records for any arrival order, batch size and repetition', () => {
    const { writes, recordSet: expectedRecordSet } = createVariedHistory();
    const orderArbitrary = fc.shuffledSubarray([...writes, ...writes], {
      minLength: writes.length * 2,
    });
    const property = fc.property(
      orderArbitrary,
      fc.integer({ min: 1, max: 8 }),
      (shuffledWrites, batchSize) => {
        const batches = splitIntoChunks(shuffledWrites, batchSize);
        assert.deepEqual(batches.reduce(addWrites, EMPTY_RECORD_SET), expectedRecordSet);
      },
    );
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 50 });
  });

  it('keeps a synced write when its pending copy arrives later', () => {
    const { kitchen } = createKitchenWithReading(3);
    const recordSet = addWrites(kitchen.recordSet, [getWriteContent(kitchen.writes.at(-1))]);
    assert.equal(getMondayReadings(recordSet)[0].meta.isSynced, true);
  });

  it('marks a record with a pending write as not synced', () => {
    const { kitchen } = createKitchenWithReading(3);
    const recordSet = createRecordSet(kitchen.writes.map(getWriteContent));
    assert.equal(getMondayReadings(recordSet)[0].meta.isSynced, false);
  });

  it('keeps the identity of a corrected table when another table changes', () => {
    const { kitchen, reading } = createKitchenWithReading(3);
    kitchen.correctRecord(reading, { note: 'Top shelf' });
    const expectedReadings = getMondayReadings(kitchen.recordSet);
    addDelivery(kitchen);
    assert.equal(getMondayReadings(kitchen.recordSet), expectedReadings);
  });

  it('restores the earlier value when an edit is removed', () => {
    const { kitchen, reading } = createKitchenWithReading(3);
    kitchen.updateRecord(reading, { valueC: 4 });
    const recordSet = removeWrites(kitchen.recordSet, kitchen.writes.slice(-1));
    assert.deepEqual(getMondayReadings(recordSet), [reading]);
  });

  it('restores the earlier value when a correction is removed', () => {
    const { kitchen, reading } = createKitchenWithReading(3);
    kitchen.correctRecord(reading, { voided: true });
    const recordSet = removeWrites(kitchen.recordSet, kitchen.writes.slice(-1));
    assert.deepEqual(getMondayReadings(recordSet), [reading]);
  });

  it('drops a record whose only write is removed', () => {
    const { kitchen } = createKitchenWithReading(3);
    const recordSet = removeWrites(kitchen.recordSet, kitchen.writes.slice(-1));
    assert.deepEqual(getMondayReadings(recordSet), []);
  });

  it('stores a table that it does not know', () => {
    const write = { ...createTestKitchen().writes[0], table: 'futureTable' };
    assert.deepEqual(getIds(getRecords(createRecordSet([write]), 'futureTable')), [
      write.payload.id,
    ]);
  });

  it('keeps only the selected days', () => {
    const recordSet = filterDays(createVariedHistory().recordSet, (date) => date > MONDAY);
    assert.deepEqual(getLoadedDates(recordSet), ['2027-01-05']);
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  getAllPeriodRecords,
  getLatestRecords,
  getPeriodRecords,
  getRecord,
  getRecords,
} from '@apronlog/domain';
import {
  createKitchenWithReading,
  createScheduledKitchen,
  getJanuaryTime,
} from '../support/fixtures.js';

describe('queries', () => {
  it('omits an archived record from the current list', () => {
    const { kitchen, fridge } = createScheduledKitchen();
    kitchen.updateRecord(fridge, { archived: true });
    assert.deepEqual(getRecords(kitchen.recordSet, 'equipment'), []);
  });

  it('finds an archived record by id', () => {
    const { kitchen, fridge } = createScheduledKitchen();
    kitchen.updateRecord(fridge, { archived: true });
    assert.equal(getRecord(kitchen.recordSet, 'equipment', fridge.id).name, 'Salad fridge');
  });

  it('returns the same list while its table is unchanged', () => {
    const { kitchen, fridge } = createScheduledKitchen();
    const expectedRecords = getRecords(kitchen.recordSet, 'equipment');
    kitchen.addReading(fridge, 3);
    assert.equal(getRecords(kitchen.recordSet, 'equipment'), expectedRecords);
  });

  it('includes both ends of a period', () => {
    const { kitchen, fridge } = createScheduledKitchen();
    const readings = [3, 4, 5, 6].map((day) =>
      kitchen.addReading(fridge, 3, { now: getJanuaryTime(day, '09:00') }),
    );
    const period = { fromDate: '2027-01-04', toDate: '2027-01-05' };
    assert.deepEqual(
      getPeriodRecords(kitchen.recordSet, 'temperatureReadings', period),
      readings.slice(1, 3),
    );
  });

  it("includes a voided record among all of a period's records", () => {
    const { kitchen, reading } = createKitchenWithReading(3);
    const voidedReading = kitchen.correctRecord(reading, { voided: true });
    const period = { fromDate: reading.businessDate, toDate: reading.businessDate };
    assert.deepEqual(
      getAllPeriodRecords(kitchen.recordSet, ['skippedChecks', 'temperatureReadings'], period),
      [voidedReading],
    );
  });

  it('skips a voided record when finding the latest', () => {
    const { kitchen, fridge, reading } = createKitchenWithReading(3);
    kitchen.correctRecord(kitchen.addReading(fridge, 4, { now: getJanuaryTime(5, '09:00') }), {
      voided: true,
    });
    const query = { keyField: 'equipmentId', toDate: '2027-01-05' };
    assert.equal(
      getLatestRecords(kitchen.recordSet, 'temperatureReadings', query).get(fridge.id),
      reading,
    );
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getTemperatureSummary } from '@apronlog/domain';
import {
  addSkippedCheck,
  createKitchenWithReading,
  createScheduledKitchen,
  getJanuaryTime,
} from '../support/fixtures.js';

const PERIOD = { fromDate: '2027-01-04', toDate: '2027-01-05', now: getJanuaryTime(5, '22:00') };

describe('getTemperatureSummary', () => {
  it('computes the figures of a period, leaving out the window that is still open', () => {
    const { kitchen, fridge } = createKitchenWithReading(7);
    kitchen.addReading(fridge, 4, { now: getJanuaryTime(4, '09:30') });
    kitchen.addReading(fridge, 3, { now: getJanuaryTime(4, '10:00') });
    addSkippedCheck(kitchen, fridge, { now: getJanuaryTime(5, '09:00') });
    const { byEquipment, ...figures } = getTemperatureSummary(kitchen.recordSet, PERIOD);
    assert.deepEqual(figures, {
      readingCount: 3,
      inRangeCount: 2,
      compliancePercentage: 66,
      dueCheckCount: 3,
      completedCheckCount: 2,
      missedCheckCount: 1,
      completionPercentage: 66,
      notInUseCount: 1,
    });
  });

  it('has no compliance, lowest or highest without readings', () => {
    const { kitchen } = createScheduledKitchen();
    const [{ compliancePercentage, lowestC, highestC }] = getTemperatureSummary(
      kitchen.recordSet,
      PERIOD,
    ).byEquipment;
    assert.deepEqual([compliancePercentage, lowestC, highestC], [null, null, null]);
  });

  it('uses the corrected value', () => {
    const { kitchen, reading } = createKitchenWithReading(35);
    kitchen.correctRecord(reading, { valueC: 3.5, inRange: true });
    assert.equal(getTemperatureSummary(kitchen.recordSet, PERIOD).compliancePercentage, 100);
  });

  it('reports the lowest and highest value of each item', () => {
    const { kitchen } = createKitchenWithReading(3);
    const freezer = kitchen.addEquipment({ name: 'Chest freezer', kind: 'freezer' });
    kitchen.addReading(freezer, -19.2);
    kitchen.addReading(freezer, -22);
    const { byEquipment } = getTemperatureSummary(kitchen.recordSet, PERIOD);
    assert.deepEqual(
      byEquipment.map(({ lowestC, highestC }) => [lowestC, highestC]),
      [
        [3, 3],
        [-22, -19.2],
      ],
    );
  });

  it('includes an archived item that missed checks in the period', () => {
    const { kitchen, fridge } = createScheduledKitchen();
    kitchen.updateRecord(fridge, { archived: true }, { now: getJanuaryTime(5, '08:00') });
    assert.equal(
      getTemperatureSummary(kitchen.recordSet, PERIOD).byEquipment[0].missedCheckCount,
      2,
    );
  });

  it('omits an item that was archived before the period', () => {
    const { kitchen, fridge } = createScheduledKitchen();
    kitchen.updateRecord(fridge, { archived: true });
    assert.deepEqual(getTemperatureSummary(kitchen.recordSet, PERIOD).byEquipment, []);
  });
});

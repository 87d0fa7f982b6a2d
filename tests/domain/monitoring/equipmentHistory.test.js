import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getEquipmentChartSeries, getEquipmentHistory } from '@apronlog/domain';
import { addSkippedCheck, createKitchenWithReading, getJanuaryTime } from '../support/fixtures.js';

const PERIOD = { fromDate: '2027-01-04', toDate: '2027-01-06', now: getJanuaryTime(5, '12:00') };

describe('getEquipmentHistory', () => {
  it('groups the records and missed checks of one item by day, newest first', () => {
    const { kitchen, fridge, reading } = createKitchenWithReading(7);
    kitchen.addAction(reading);
    kitchen.addReading(kitchen.addEquipment(), 3);
    addSkippedCheck(kitchen, fridge, { now: getJanuaryTime(5, '09:00') });
    const days = getEquipmentHistory(kitchen.recordSet, fridge, PERIOD);
    assert.deepEqual(
      days.map(({ businessDate, entries }) => [businessDate, entries.map(({ type }) => type)]),
      [
        ['2027-01-05', ['not_in_use']],
        ['2027-01-04', ['missed_check', 'action', 'reading']],
      ],
    );
  });

  it('keeps a voided reading visible', () => {
    const { kitchen, fridge, reading } = createKitchenWithReading(3);
    kitchen.correctRecord(reading, { voided: true });
    const [{ entries }] = getEquipmentHistory(kitchen.recordSet, fridge, PERIOD);
    assert.equal(entries.find(({ id }) => id === reading.id).record.voided, true);
  });
});

describe('getEquipmentChartSeries', () => {
  it('returns the points with the limit and the time axis', () => {
    const { kitchen, fridge, reading } = createKitchenWithReading(7);
    assert.deepEqual(getEquipmentChartSeries(kitchen.recordSet, fridge, PERIOD), {
      startsAt: getJanuaryTime(4, '04:00'),
      endsAt: getJanuaryTime(7, '04:00'),
      direction: 'below',
      limitC: 5,
      points: [{ id: reading.id, takenAt: reading.takenAt, valueC: 7, inRange: false }],
    });
  });

  it('keeps the lowest and highest of each day in a series of over 200 readings', () => {
    const { kitchen, fridge } = createKitchenWithReading(3);
    for (const valueC of [9, 1, ...Array(198).fill(3)]) kitchen.addReading(fridge, valueC);
    const { points } = getEquipmentChartSeries(kitchen.recordSet, fridge, PERIOD);
    assert.deepEqual(
      points.map(({ valueC }) => valueC),
      [9, 1],
    );
  });
});

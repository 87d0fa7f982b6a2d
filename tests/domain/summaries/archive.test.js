import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getArchiveRecords } from '@apronlog/domain';
import {
  addDelivery,
  addReview,
  createKitchenWithReading,
  getJanuaryTime,
} from '../support/fixtures.js';

const MONDAY = '2027-01-04';
const NOW = getJanuaryTime(8, '12:00');

function getArchivedTypes(options) {
  const { kitchen, reading } = createKitchenWithReading(3);
  addDelivery(kitchen, {}, { now: getJanuaryTime(4, '10:00') });
  addReview(kitchen, { now: getJanuaryTime(5, '00:40') });
  addReview(kitchen, { now: getJanuaryTime(5, '04:00') });
  kitchen.correctRecord(reading, { voided: true }, { now: getJanuaryTime(6, '09:00') });
  return getArchiveRecords(kitchen.recordSet, MONDAY, options).map(
    ({ type, meta }) => type ?? meta.table,
  );
}

describe('getArchiveRecords', () => {
  it('lists the logs and reviews of one business day, newest first', () => {
    assert.deepEqual(getArchivedTypes({ now: NOW }), [
      'corrections',
      'periodicReviews',
      'delivery',
      'temperatureReadings',
    ]);
  });

  it('filters by record type', () => {
    assert.deepEqual(getArchivedTypes({ now: NOW, recordType: 'delivery' }), ['delivery']);
  });

  for (const [description, now, expectedCount] of [
    ['exactly 6 months', '2027-07-04T12:00:00.000Z', 4],
    ['6 months and a day', '2027-07-05T12:00:00.000Z', 0],
    ['8 months', '2027-09-04T12:00:00.000Z', 0],
  ]) {
    it(`returns ${expectedCount} records after ${description}`, () => {
      assert.equal(getArchivedTypes({ now }).length, expectedCount);
    });
  }
});

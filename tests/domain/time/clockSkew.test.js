import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { hasClockSkew, isClockTooFarBehind, isStampedAhead, resolveRecord } from '@apronlog/domain';
import { createKitchenWithReading, getJanuaryTime } from '../support/fixtures.js';

const SERVER_TIME = getJanuaryTime(4, '09:00');

describe('clock skew', () => {
  for (const [timeOfDay, expected] of [
    ['08:54', true],
    ['09:05', false],
    ['09:06', true],
  ]) {
    it(`is ${expected} for a device at ${timeOfDay} and a server at 09:00`, () => {
      assert.equal(
        hasClockSkew({ syncedAt: getJanuaryTime(4, timeOfDay), serverTime: SERVER_TIME }),
        expected,
      );
    });
  }

  for (const [description, now, serverTime, expected] of [
    ['allows saving exactly a day behind', getJanuaryTime(3, '09:00'), SERVER_TIME, false],
    ['blocks saving over a day behind', getJanuaryTime(3, '08:59'), SERVER_TIME, true],
    ['allows saving before the first sync', getJanuaryTime(3, '08:59'), null, false],
  ]) {
    it(description, () => {
      assert.equal(isClockTooFarBehind(now, serverTime), expected);
    });
  }

  for (const [description, receivedAt, expected] of [
    ['marks a record stamped 6 minutes ahead', getJanuaryTime(4, '08:54'), true],
    ['does not mark a record that synced late', getJanuaryTime(5, '09:00'), false],
    ['does not mark a pending record', undefined, false],
  ]) {
    it(description, () => {
      const { reading } = createKitchenWithReading(3);
      const record = resolveRecord([{ ...reading.meta.originalVersion, receivedAt }]);
      assert.equal(isStampedAhead(record), expected);
    });
  }
});

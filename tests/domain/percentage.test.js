import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getPercentage } from '@apronlog/domain';

describe('getPercentage', () => {
  for (const [count, total, expectedPercentage] of [
    [999, 1000, 99],
    [29, 100, 29],
    [3, 3, 100],
    [0, 0, null],
  ]) {
    it(`returns ${expectedPercentage} for ${count} of ${total}`, () => {
      assert.equal(getPercentage(count, total), expectedPercentage);
    });
  }
});

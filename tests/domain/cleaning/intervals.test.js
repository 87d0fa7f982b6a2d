import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseIntervalDays } from '@apronlog/domain';

describe('parseIntervalDays', () => {
  for (const [text, intervalDays] of [
    ['1', 1],
    ['365', 365],
    [' 14\u00A0', 14],
    ['07', 7],
  ]) {
    it(`parses "${text}" as ${intervalDays}`, () => {
      assert.deepEqual(parseIntervalDays(text), { intervalDays });
    });
  }

  for (const [text, expectedCode] of [
    [' ', 'required'],
    ['1,5', 'not_an_integer'],
    ['1.5', 'not_an_integer'],
    ['1 4', 'not_an_integer'],
    ['1e2', 'not_an_integer'],
    ['0', 'out_of_bounds'],
    ['-7', 'out_of_bounds'],
    ['366', 'out_of_bounds'],
  ]) {
    it(`refuses "${text}" with ${expectedCode}`, () => {
      assert.equal(parseIntervalDays(text).error.code, expectedCode);
    });
  }
});

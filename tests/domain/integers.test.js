import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parsePositiveInteger } from '@apronlog/domain';

describe('parsePositiveInteger', () => {
  for (const [text, value] of [
    ['1', 1],
    ['365', 365],
    [' 14\u00A0', 14],
    ['07', 7],
  ]) {
    it(`parses "${text}" as ${value}`, () => {
      assert.deepEqual(parsePositiveInteger(text, 365), { value });
    });
  }

  for (const text of [' ', '1,5', '1.5', '1 4', '1e2', '0', '-7', '366']) {
    it(`refuses "${text}"`, () => {
      assert.deepEqual(parsePositiveInteger(text, 365), {
        error: { code: 'integer_out_of_bounds', count: 365 },
      });
    });
  }
});

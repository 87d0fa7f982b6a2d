import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isInRangePrefix } from '@apronlog/domain';

const CASES = [
  ['fridge', '5', false],
  ['fridge', '9', false],
  ['freezer', '−1', true],
  ['freezer', '−4', true],
  ['freezer', '−9', false],
  ['freezer', '−17', false],
  ['freezer', '−18', true],
  ['freezer', '−18,', true],
  ['freezer', '−18.0', false],
  ['hot_hold', '1', true],
  ['hot_hold', '5', false],
  ['hot_hold', '6', true],
  ['hot_hold', '62', false],
  ['hot_hold', '63', true],
];

for (const [kind, text, expectedResult] of CASES) {
  test(`${expectedResult ? 'accepts' : 'rejects'} ${text} as the start of an in-range ${kind} value`, () => {
    assert.equal(isInRangePrefix(kind, text), expectedResult);
  });
}

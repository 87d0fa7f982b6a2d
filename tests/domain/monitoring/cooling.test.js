import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getCoolingTimeErrors } from '@apronlog/domain';
import { getJanuaryTime } from '../support/fixtures.js';

const PAST = getJanuaryTime(4, '23:30');
const NOW = getJanuaryTime(5, '00:40');
const FUTURE = getJanuaryTime(5, '00:41');

describe('getCoolingTimeErrors', () => {
  for (const [description, startedAt, endedAt, expectedErrors] of [
    ['accepts a cooling in progress', NOW, null, {}],
    ['accepts an end after midnight', PAST, NOW, {}],
    ['refuses an end before the start', NOW, PAST, { endedAt: { code: 'end_before_start' } }],
    ['refuses a future start', FUTURE, null, { startedAt: { code: 'in_future' } }],
    ['refuses a future end', PAST, FUTURE, { endedAt: { code: 'in_future' } }],
  ]) {
    it(description, () => {
      assert.deepEqual(getCoolingTimeErrors({ startedAt, endedAt }, NOW), expectedErrors);
    });
  }
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getTrainingStatus } from '@apronlog/domain';

describe('getTrainingStatus on 2027-01-04', () => {
  for (const [expiresOn, expectedStatus] of [
    [null, 'no_expiry'],
    ['2027-01-03', 'expired'],
    ['2027-01-04', 'expiring_soon'],
    ['2027-02-03', 'expiring_soon'],
    ['2027-02-04', 'valid'],
  ]) {
    it(`returns ${expectedStatus} for expiresOn ${expiresOn}`, () => {
      assert.equal(getTrainingStatus({ expiresOn }, '2027-01-04'), expectedStatus);
    });
  }
});

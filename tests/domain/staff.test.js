import assert from 'node:assert/strict';
import { pbkdf2Sync, randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { findStaffByPin, getActiveStaff, getDuplicatePinGroups, hashPin } from '@apronlog/domain';
import { createTestKitchen } from '../support/testKitchen.js';

describe('PINs', () => {
  it('hashes with PBKDF2-SHA256, salted with the kitchen id', () => {
    const kitchenId = randomUUID();
    const expectedDigest = pbkdf2Sync('0123', kitchenId, 1000, 32, 'sha256').toString('hex');
    assert.equal(hashPin('0123', kitchenId), `pbkdf2-sha256$1000$${expectedDigest}`);
  });

  it('finds a staff member whose hash has another iteration count', () => {
    const { kitchenId, owner, addStaff } = createTestKitchen();
    const staffMember = addStaff({ pinHash: hashPin('0042', kitchenId, 10) });
    assert.deepEqual(findStaffByPin([owner, staffMember], '0042', kitchenId), [staffMember]);
  });

  it('finds nobody for a wrong PIN', () => {
    const { kitchenId, owner } = createTestKitchen();
    assert.deepEqual(findStaffByPin([owner], '0000', kitchenId), []);
  });

  it('never matches a malformed hash', () => {
    assert.deepEqual(findStaffByPin([{ pinHash: '1234' }], '1234', randomUUID()), []);
  });

  it('groups the active staff who share a PIN', () => {
    const kitchen = createTestKitchen();
    const expectedGroup = [kitchen.addStaff({ pin: '1111' }), kitchen.addStaff({ pin: '1111' })];
    kitchen.addStaff({ pin: '1111', active: false });
    assert.deepEqual(getDuplicatePinGroups(kitchen.recordSet), [expectedGroup]);
  });
});

describe('getActiveStaff', () => {
  it('omits someone who is inactive in one conflicting version', () => {
    const kitchen = createTestKitchen();
    const staffMember = kitchen.addStaff();
    kitchen.updateRecord(staffMember, { active: false });
    kitchen.updateRecord(staffMember, { name: 'Samuel' });
    assert.deepEqual(getActiveStaff(kitchen.recordSet), [kitchen.owner]);
  });
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import {
  buildStaffDeactivationWrites,
  countTrialDaysLeft,
  getActiveStaff,
  getEffectivePlan,
  isWriteAllowedByPlan,
} from '@apronlog/domain';
import { createTestKitchen } from '../support/testKitchen.js';
import { getJanuaryTime } from './support/fixtures.js';

const TRIAL_ENDS_AT = getJanuaryTime(31, '09:00');

describe('plans', () => {
  for (const [plan, timeOfDay, expectedPlan] of [
    ['trial', '08:59', 'trial'],
    ['trial', '09:00', 'expired'],
    ['lite', '09:00', 'lite'],
  ]) {
    it(`treats ${plan} as ${expectedPlan} at ${timeOfDay} when the trial ends at 09:00`, () => {
      const entitlement = { plan, trialEndsAt: TRIAL_ENDS_AT };
      assert.equal(getEffectivePlan(entitlement, getJanuaryTime(31, timeOfDay)), expectedPlan);
    });
  }

  for (const [now, expectedDayCount] of [
    [getJanuaryTime(1, '09:00'), 30],
    [getJanuaryTime(31, '08:00'), 1],
    ['2027-03-01T09:00:00.000Z', 0],
  ]) {
    it(`counts ${expectedDayCount} trial days left at ${now}`, () => {
      assert.equal(countTrialDaysLeft({ trialEndsAt: TRIAL_ENDS_AT }, now), expectedDayCount);
    });
  }

  for (const [description, plan, table, parentIds, expected] of [
    ['allows a reading on Lite', 'lite', 'temperatureReadings', [], true],
    ['refuses a reading once expired', 'expired', 'temperatureReadings', [], false],
    ['allows an action once expired', 'expired', 'correctiveActions', [], true],
    ['allows a PIN reset once expired', 'expired', 'staff', [randomUUID()], true],
    ['refuses new staff once expired', 'expired', 'staff', [], false],
  ]) {
    it(description, () => {
      assert.equal(isWriteAllowedByPlan(plan, { table, parentIds }), expected);
    });
  }

  it('deactivates everyone but the owner for Lite', () => {
    const kitchen = createTestKitchen();
    kitchen.addStaff({ role: 'manager' });
    kitchen.appendWrites(buildStaffDeactivationWrites(kitchen.createContext(), kitchen.recordSet));
    assert.deepEqual(getActiveStaff(kitchen.recordSet), [kitchen.owner]);
  });

  it('writes nothing for staff who are already inactive', () => {
    const kitchen = createTestKitchen();
    kitchen.addStaff({ active: false });
    assert.deepEqual(buildStaffDeactivationWrites(kitchen.createContext(), kitchen.recordSet), []);
  });
});

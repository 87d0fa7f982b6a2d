import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getTrainingSummary } from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';

const TODAY = '2027-01-04';

function addTraining(kitchen, fields) {
  const defaults = {
    staffId: kitchen.ownerUserId,
    course: 'Food hygiene',
    completedOn: '2023-06-01',
    expiresOn: '2026-06-01',
    fileIds: [],
  };
  return kitchen.createRecord('trainingRecords', { ...defaults, ...fields });
}

describe('getTrainingSummary', () => {
  it('counts expired and expiring records, and staff without any', () => {
    const kitchen = createTestKitchen();
    kitchen.addStaff();
    addTraining(kitchen);
    addTraining(kitchen, { course: 'Allergens', expiresOn: '2027-01-20' });
    const { byStaff, ...counts } = getTrainingSummary(kitchen.recordSet, TODAY);
    assert.deepEqual(counts, {
      recordCount: 2,
      expiredCount: 1,
      expiringSoonCount: 1,
      staffWithoutRecordsCount: 1,
    });
  });

  it('does not count a renewed course as expired', () => {
    const kitchen = createTestKitchen();
    addTraining(kitchen, { course: 'food Hygiene ', completedOn: '2026-05-01', expiresOn: null });
    addTraining(kitchen);
    assert.equal(getTrainingSummary(kitchen.recordSet, TODAY).expiredCount, 0);
  });

  it('omits inactive staff', () => {
    const kitchen = createTestKitchen();
    addTraining(kitchen, { staffId: kitchen.addStaff({ active: false }).id });
    assert.equal(getTrainingSummary(kitchen.recordSet, TODAY).recordCount, 0);
  });
});

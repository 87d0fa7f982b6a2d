import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { CONTROL_POINT_LINKED_LOGS, getControlPointStatuses } from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';
import {
  addDelivery,
  createKitchenWithReading,
  getJanuaryTime,
  startCooling,
} from '../support/fixtures.js';

const NOW = getJanuaryTime(4, '12:00');

function getLinkedStatus(kitchen, linkedLog) {
  const texts = { step: 'Storage', hazard: 'Bacteria', limit: 'Cold', action: 'Move the food' };
  kitchen.createRecord('controlPoints', { ...texts, linkedLog });
  return getControlPointStatuses(kitchen.recordSet, NOW)[0].status;
}

describe('getControlPointStatuses', () => {
  for (const linkedLog of [...CONTROL_POINT_LINKED_LOGS, 'unknown_log']) {
    const expectedStatus = linkedLog === 'fridge' ? 'in_range' : 'no_records';
    it(`reports ${expectedStatus} for ${linkedLog} after one good fridge reading`, () => {
      const { kitchen } = createKitchenWithReading(3);
      assert.equal(getLinkedStatus(kitchen, linkedLog), expectedStatus);
    });
  }

  it('keeps an open flag in view after a good reading of another item', () => {
    const { kitchen } = createKitchenWithReading(9);
    kitchen.addReading(kitchen.addEquipment(), 3, { now: NOW });
    assert.equal(getLinkedStatus(kitchen, 'fridge'), 'flag_open');
  });

  it('reports a resolved flag on the latest delivery', () => {
    const kitchen = createTestKitchen();
    kitchen.addAction(addDelivery(kitchen, { valueC: 12 }));
    assert.equal(getLinkedStatus(kitchen, 'delivery'), 'flag_resolved');
  });

  it('reports an unfinished cooling as in progress', () => {
    const kitchen = createTestKitchen();
    startCooling(kitchen, NOW);
    assert.equal(getLinkedStatus(kitchen, 'cooling'), 'in_progress');
  });

  it('gives no verdict on a Prove it record', () => {
    const kitchen = createTestKitchen();
    const details = { methodId: randomUUID(), food: 'Chicken', description: 'Probed the centre' };
    kitchen.createRecord('diaryEntries', { type: 'prove_it', details });
    assert.equal(getLinkedStatus(kitchen, 'prove_it'), 'recorded');
  });

  it('ignores a record with a future date', () => {
    const kitchen = createTestKitchen();
    addDelivery(kitchen, {}, { now: getJanuaryTime(20, '09:00') });
    assert.equal(getLinkedStatus(kitchen, 'delivery'), 'no_records');
  });
});

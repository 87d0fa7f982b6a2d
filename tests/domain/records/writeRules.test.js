import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import {
  buildCorrectionWrite,
  buildCreateWrite,
  buildReadingFields,
  buildUpdateWrite,
  evaluateBatch,
  listMissingRecordIds,
  parseBatch,
} from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';
import {
  createKitchenWithReading,
  createScheduledKitchen,
  getJanuaryTime,
} from '../support/fixtures.js';

const VALUE_CHANGES = { valueC: 4, inRange: true };

/** Evaluates `writes` as the server does: against only the stored writes that the batch selects. */
function evaluateWrites({ kitchenId, ownerUserId, writes: allWrites }, writes) {
  const batch = parseBatch(writes);
  const selectWrites = (recordIds) =>
    allWrites.filter(
      ({ id, payload }) => batch.writeIds.includes(id) || recordIds.includes(payload.id),
    );
  const missingIds = listMissingRecordIds(batch, selectWrites(batch.recordIds));
  const storedWrites = selectWrites([...batch.recordIds, ...missingIds]);
  return evaluateBatch(batch, { kitchenId, ownerUserId, storedWrites });
}

function getOutcome(kitchen, write) {
  const [{ status, error }] = evaluateWrites(kitchen, [write]).results;
  return error?.code ?? status;
}

function buildDishWrite(kitchen, options) {
  return buildCreateWrite(kitchen.createContext(options), 'dishes', {
    name: 'Pide',
    allergens: [],
  });
}

describe('authors', () => {
  it('rejects an unknown staffId', () => {
    const kitchen = createTestKitchen();
    const write = buildDishWrite(kitchen, { staffId: randomUUID() });
    assert.equal(getOutcome(kitchen, write), 'unknown_staff');
  });

  it('rejects configuration from someone who was never a manager', () => {
    const kitchen = createTestKitchen();
    const write = buildDishWrite(kitchen, { staffId: kitchen.addStaff().id });
    assert.equal(getOutcome(kitchen, write), 'manager_required');
  });

  it('accepts configuration from a manager who was demoted and deactivated since', () => {
    const kitchen = createTestKitchen();
    const manager = kitchen.addStaff({ role: 'manager' });
    kitchen.updateRecord(manager, { role: 'staff', active: false });
    assert.equal(getOutcome(kitchen, buildDishWrite(kitchen, { staffId: manager.id })), 'accepted');
  });

  for (const changes of [{ role: 'staff' }, { active: false }, { archived: true }]) {
    it(`rejects ${JSON.stringify(changes)} on the owner`, () => {
      const kitchen = createTestKitchen();
      const write = buildUpdateWrite(kitchen.createContext(), kitchen.owner, changes);
      assert.equal(getOutcome(kitchen, write), 'invalid_write');
    });
  }

  it('rejects a second kitchen record', () => {
    const kitchen = createTestKitchen();
    const write = buildCreateWrite(kitchen.createContext(), 'kitchens', {
      name: 'Other',
      type: 'cafe',
    });
    assert.equal(getOutcome(kitchen, write), 'invalid_write');
  });
});

describe('edits', () => {
  for (const [description, changes, timeOfDay, expectedOutcome] of [
    ['after exactly 15 minutes', VALUE_CHANGES, '09:15', 'accepted'],
    ['after 16 minutes', VALUE_CHANGES, '09:16', 'edit_not_allowed'],
    ['with a wrong inRange', { valueC: 5, inRange: true }, '09:01', 'in_range_mismatch'],
    ['of takenAt', { takenAt: getJanuaryTime(4, '08:00') }, '09:01', 'immutable_field'],
    ['of businessDate', { businessDate: '2027-01-03' }, '09:01', 'immutable_field'],
    ['of staffId', { staffId: randomUUID() }, '09:01', 'invalid_write'],
  ]) {
    it(`answers ${expectedOutcome} to an edit ${description}`, () => {
      const { kitchen, reading } = createKitchenWithReading(3);
      const context = kitchen.createContext({ now: getJanuaryTime(4, timeOfDay) });
      const write = buildUpdateWrite(context, reading, changes);
      assert.equal(getOutcome(kitchen, write), expectedOutcome);
    });
  }

  it('rejects an edit by another person', () => {
    const { kitchen, reading } = createKitchenWithReading(3);
    const staffId = kitchen.addStaff().id;
    const write = buildUpdateWrite(kitchen.createContext({ staffId }), reading, { staffId });
    assert.equal(getOutcome(kitchen, write), 'edit_not_allowed');
  });

  it('measures the edit window from the original, not the last edit', () => {
    const { kitchen, reading } = createKitchenWithReading(3);
    const editedReading = kitchen.updateRecord(
      reading,
      { valueC: 2 },
      { now: getJanuaryTime(4, '09:10') },
    );
    const context = kitchen.createContext({ now: getJanuaryTime(4, '09:20') });
    const write = buildUpdateWrite(context, editedReading, VALUE_CHANGES);
    assert.equal(getOutcome(kitchen, write), 'edit_not_allowed');
  });

  it('rejects a change of equipment kind', () => {
    const { kitchen, fridge } = createScheduledKitchen();
    const write = buildUpdateWrite(kitchen.createContext(), fridge, { kind: 'freezer' });
    assert.equal(getOutcome(kitchen, write), 'immutable_field');
  });

  it('rejects an unknown parent', () => {
    const kitchen = createTestKitchen();
    const write = { ...buildDishWrite(kitchen), parentIds: [randomUUID()] };
    assert.equal(getOutcome(kitchen, write), 'unknown_parent');
  });
});

describe('corrections', () => {
  for (const [description, changes, expectedOutcome] of [
    ['a new value', VALUE_CHANGES, 'accepted'],
    ['entered in error', { voided: true }, 'accepted'],
    ['a wrong inRange', { valueC: 9, inRange: true }, 'in_range_mismatch'],
    ['inRange without valueC', { inRange: false }, 'invalid_write'],
    ['a value out of bounds', { valueC: 500, inRange: false }, 'invalid_write'],
    ['another time', { takenAt: getJanuaryTime(4, '08:00') }, 'immutable_field'],
  ]) {
    it(`answers ${expectedOutcome} to a reading corrected to ${description}`, () => {
      const { kitchen, reading } = createKitchenWithReading(3);
      const context = kitchen.createContext({ now: getJanuaryTime(9, '09:00') });
      const write = buildCorrectionWrite(context, reading, changes, { reason: 'Misread' });
      assert.equal(getOutcome(kitchen, write), expectedOutcome);
    });
  }

  it('rejects a correction on another business date than its target', () => {
    const { kitchen, reading } = createKitchenWithReading(3);
    const target = { ...reading, businessDate: '2027-01-05' };
    const write = buildCorrectionWrite(kitchen.createContext(), target, VALUE_CHANGES, {
      reason: 'Misread',
    });
    assert.equal(getOutcome(kitchen, write), 'unknown_target');
  });
});

describe('batches', () => {
  function buildEquipmentAndReading(kitchen) {
    const context = kitchen.createContext();
    const equipmentWrite = buildCreateWrite(context, 'equipment', { name: 'Bar', kind: 'fridge' });
    const fields = buildReadingFields(equipmentWrite.payload, { valueC: 3 });
    return [equipmentWrite, buildCreateWrite(context, 'temperatureReadings', fields)];
  }

  it('accepts a reading of equipment created earlier in the batch', () => {
    const kitchen = createTestKitchen();
    const writes = buildEquipmentAndReading(kitchen);
    assert.deepEqual(evaluateWrites(kitchen, writes).newWrites, writes);
  });

  it('rejects a reading of unknown equipment', () => {
    const kitchen = createTestKitchen();
    assert.equal(getOutcome(kitchen, buildEquipmentAndReading(kitchen)[1]), 'unknown_equipment');
  });

  it('accepts an identical repeat without storing it again', () => {
    const kitchen = createTestKitchen();
    const [write] = kitchen.writes;
    assert.deepEqual(evaluateWrites(kitchen, [write]), {
      results: [{ id: write.id, status: 'accepted' }],
      newWrites: [],
    });
  });

  it('rejects a stored write id with other content', () => {
    const kitchen = createTestKitchen();
    const write = { ...buildDishWrite(kitchen), id: kitchen.writes[0].id };
    assert.equal(getOutcome(kitchen, write), 'write_id_reused');
  });

  it('accepts the write after a malformed one', () => {
    const kitchen = createTestKitchen();
    const write = buildDishWrite(kitchen);
    assert.deepEqual(evaluateWrites(kitchen, [null, write]).newWrites, [write]);
  });
});

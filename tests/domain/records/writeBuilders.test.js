import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  buildReorderWrites,
  canEditLog,
  getNextSortIndex,
  getRecords,
  isNewLogWrite,
} from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';
import { createKitchenWithReading, getIds } from '../support/fixtures.js';

describe('write builders', () => {
  it('lets the author edit a fresh log', () => {
    const { kitchen, reading } = createKitchenWithReading(3);
    assert.equal(canEditLog(reading, kitchen.createContext()), true);
  });

  it('requires a correction once a log has one', () => {
    const { kitchen, reading } = createKitchenWithReading(3);
    const record = kitchen.correctRecord(reading, { note: 'Top shelf' });
    assert.equal(canEditLog(record, kitchen.createContext()), false);
  });

  it('keeps an unknown field in an update', () => {
    const kitchen = createTestKitchen();
    const fridge = kitchen.addEquipment({ serialNumber: 'A1' });
    assert.equal(kitchen.updateRecord(fridge, { name: 'Main' }).serialNumber, 'A1');
  });

  it('identifies only the first version of a log as a new log', () => {
    const { kitchen, reading } = createKitchenWithReading(3);
    kitchen.updateRecord(reading, { valueC: 4 });
    assert.deepEqual(kitchen.writes.filter(isNewLogWrite), [reading.meta.originalVersion]);
  });

  it('reorders records', () => {
    const kitchen = createTestKitchen();
    const records = [0, 1, 2].map((sortIndex) => kitchen.addEquipment({ sortIndex })).reverse();
    kitchen.appendWrites(buildReorderWrites(kitchen.createContext(), records));
    assert.deepEqual(getIds(getRecords(kitchen.recordSet, 'equipment')), getIds(records));
  });

  it('writes nothing for an unchanged order', () => {
    const kitchen = createTestKitchen();
    const records = [0, 1].map((sortIndex) => kitchen.addEquipment({ sortIndex }));
    assert.deepEqual(buildReorderWrites(kitchen.createContext(), records), []);
  });

  it('puts a new record after the highest sortIndex', () => {
    assert.equal(getNextSortIndex([{ sortIndex: 4 }, { sortIndex: 1 }]), 5);
  });
});

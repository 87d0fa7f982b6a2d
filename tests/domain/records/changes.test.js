import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  buildConflictResolutionWrite,
  getPrecedingPayload,
  pickChangedFields,
} from '@apronlog/domain';
import { createKitchenWithReading } from '../support/fixtures.js';

function createConflict(kitchen, record, firstChanges, secondChanges) {
  kitchen.updateRecord(record, firstChanges);
  return kitchen.updateRecord(record, secondChanges);
}

function resolveConflict(kitchen, record, headIndex) {
  const head = record.meta.heads[headIndex];
  kitchen.appendWrites([buildConflictResolutionWrite(kitchen.createContext(), record, head)]);
  return kitchen.reloadRecord(record);
}

describe('pickChangedFields', () => {
  for (const [description, payload, fields, expectedChanges] of [
    [
      'drops an equal field',
      { note: 'a', reason: 'b' },
      { note: 'a', reason: 'c' },
      { reason: 'c' },
    ],
    ['treats null as an absent value', {}, { note: null }, {}],
    ['treats nested empty values as equal', { details: { a: '' } }, { details: { a: null } }, {}],
    ['keeps a cleared field', { note: 'a' }, { note: null }, { note: null }],
    ['keeps a new value of 0', {}, { recheckValueC: 0 }, { recheckValueC: 0 }],
    [
      'pairs an unchanged inRange with a changed valueC',
      { valueC: 3, inRange: true },
      { valueC: 4, inRange: true },
      { valueC: 4, inRange: true },
    ],
  ]) {
    it(description, () => {
      assert.deepEqual(pickChangedFields(payload, fields), expectedChanges);
    });
  }
});

describe('getPrecedingPayload', () => {
  it('compares a conflicting edit with its parent, not with the other edit', () => {
    const { kitchen, reading } = createKitchenWithReading(1);
    const record = createConflict(kitchen, reading, { valueC: 2 }, { valueC: 3 });
    assert.equal(getPrecedingPayload(record, record.meta.currentVersion.id).valueC, 1);
  });
});

describe('buildConflictResolutionWrite', () => {
  for (const [headIndex, expectedValueC] of [
    [0, 2],
    [1, 9],
  ]) {
    it(`resolves a reading to the head at index ${headIndex}`, () => {
      const { kitchen, reading } = createKitchenWithReading(1);
      const record = createConflict(kitchen, reading, { valueC: 2 }, { valueC: 9, inRange: false });
      const { valueC, meta } = resolveConflict(kitchen, record, headIndex);
      assert.deepEqual([valueC, meta.hasConflict], [expectedValueC, false]);
    });
  }

  it('clears the log fields that only the other head has', () => {
    const { kitchen, reading } = createKitchenWithReading(1);
    const record = createConflict(kitchen, reading, { valueC: 2 }, { note: 'Door', voided: true });
    const { note, voided } = resolveConflict(kitchen, record, 0);
    assert.deepEqual({ note, voided }, { note: null, voided: false });
  });

  it('restores a configuration record that only the other head archived', () => {
    const { kitchen, fridge } = createKitchenWithReading(1);
    const record = createConflict(kitchen, fridge, { name: 'Milk fridge' }, { archived: true });
    const { name, archived } = resolveConflict(kitchen, record, 0);
    assert.deepEqual({ name, archived }, { name: 'Milk fridge', archived: undefined });
  });
});

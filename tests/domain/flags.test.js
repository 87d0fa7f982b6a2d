import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  findUrgentFlag,
  getCoolingInProgress,
  getFlag,
  getKitchen,
  getOpenFlags,
} from '@apronlog/domain';
import { createTestKitchen } from '../support/testKitchen.js';
import {
  addDelivery,
  createKitchenWithReading,
  finishCooling,
  getIds,
  getJanuaryTime,
  startCooling,
} from './support/fixtures.js';

const NOW = getJanuaryTime(6, '12:00');

function getState(kitchen, record, now = NOW) {
  return getFlag(kitchen.recordSet, kitchen.reloadRecord(record), now)?.state ?? 'unflagged';
}

describe('findUrgentFlag', () => {
  for (const [states, expectedIndex] of [
    [['awaiting_recheck', 'needs_action', 'needs_action'], 1],
    [['awaiting_recheck', 'awaiting_recheck'], 0],
  ]) {
    it(`returns index ${expectedIndex} of ${states.join(', ')}`, () => {
      const flags = states.map((state) => ({ state }));

      assert.equal(findUrgentFlag(flags), flags[expectedIndex]);
    });
  }
});

describe('temperature flags', () => {
  it('does not flag an in-range reading', () => {
    const { kitchen, reading } = createKitchenWithReading(4.9);
    assert.equal(getState(kitchen, reading), 'unflagged');
  });

  for (const [description, actions, expectedState] of [
    ['no action', [], 'needs_action'],
    ['an action without a re-check', [{}], 'awaiting_recheck'],
    [
      'a failed re-check that claims to resolve',
      [{ recheckValueC: 5, resolved: true }],
      'awaiting_recheck',
    ],
    ['a later re-check of 3.0', [{}, { recheckValueC: 3 }], 'resolved'],
    ['an impossible re-check', [{ recheckImpossible: true }], 'resolved'],
    ['a voided re-check', [{ recheckValueC: 3, voided: true }], 'needs_action'],
  ]) {
    it(`is ${expectedState} after ${description}`, () => {
      const { kitchen, reading } = createKitchenWithReading(5);
      for (const fields of actions) kitchen.addAction(reading, fields);
      assert.equal(getState(kitchen, reading), expectedState);
    });
  }

  it('is raised by a correction that puts the reading out of range', () => {
    const { kitchen, reading } = createKitchenWithReading(3);
    kitchen.correctRecord(reading, { valueC: 8, inRange: false });
    assert.equal(getState(kitchen, reading), 'needs_action');
  });

  it('is withdrawn by an edit that brings the reading into range', () => {
    const { kitchen, reading } = createKitchenWithReading(8);
    kitchen.updateRecord(reading, { valueC: 3, inRange: true });
    assert.equal(getState(kitchen, reading), 'withdrawn');
  });

  it('is withdrawn when the reading was entered in error', () => {
    const { kitchen, reading } = createKitchenWithReading(8);
    kitchen.correctRecord(reading, { voided: true });
    assert.equal(getState(kitchen, reading), 'withdrawn');
  });

  it('lists the open flags of every day, oldest first', () => {
    const { kitchen, fridge, reading } = createKitchenWithReading(8);
    kitchen.addAction(kitchen.addReading(fridge, 7), { recheckValueC: 3 });
    const earlierReading = kitchen.addReading(fridge, 9, { now: getJanuaryTime(2, '09:00') });
    assert.deepEqual(getIds(getOpenFlags(kitchen.recordSet, NOW)), [earlierReading.id, reading.id]);
  });
});

describe('delivery flags', () => {
  for (const [storageType, valueC, expectedState] of [
    ['chilled', 8, 'unflagged'],
    ['chilled', 8.1, 'needs_action'],
    ['frozen', -15, 'unflagged'],
    ['frozen', -14.9, 'needs_action'],
    ['frozen', null, 'unflagged'],
    ['ambient', 25, 'unflagged'],
  ]) {
    it(`is ${expectedState} for ${storageType} goods at ${valueC}`, () => {
      const kitchen = createTestKitchen();
      assert.equal(getState(kitchen, addDelivery(kitchen, { storageType, valueC })), expectedState);
    });
  }

  it('resolves when its action is saved', () => {
    const kitchen = createTestKitchen();
    const delivery = addDelivery(kitchen, { valueC: 10 });
    kitchen.addAction(delivery);
    assert.equal(getState(kitchen, delivery), 'resolved');
  });
});

describe('flags of a cooling that started at 23:00', () => {
  function createCooling() {
    const kitchen = createTestKitchen();
    return { kitchen, entry: startCooling(kitchen, getJanuaryTime(4, '23:00')) };
  }

  for (const [timeOfDay, endValueC, expectedState] of [
    ['00:30', 7.9, 'unflagged'],
    ['00:30', 8, 'needs_action'],
    ['00:31', 5, 'needs_action'],
  ]) {
    it(`is ${expectedState} when it ends at ${timeOfDay} and ${endValueC}°C`, () => {
      const { kitchen, entry } = createCooling();
      finishCooling(kitchen, entry, { endedAt: getJanuaryTime(5, timeOfDay), endValueC });
      assert.equal(getState(kitchen, entry), expectedState);
    });
  }

  for (const [timeOfDay, expectedState] of [
    ['00:30', 'unflagged'],
    ['00:31', 'needs_action'],
  ]) {
    it(`is ${expectedState} while still in progress at ${timeOfDay}`, () => {
      const { kitchen, entry } = createCooling();
      assert.equal(getState(kitchen, entry, getJanuaryTime(5, timeOfDay)), expectedState);
    });
  }

  it('keeps its verdict when the kitchen thresholds change', () => {
    const { kitchen, entry } = createCooling();
    finishCooling(kitchen, entry, { endedAt: getJanuaryTime(5, '00:20'), endValueC: 7 });
    kitchen.updateRecord(getKitchen(kitchen.recordSet), { coolingLimitC: 5 });
    assert.equal(getState(kitchen, entry), 'unflagged');
  });

  it('is flagged when one of two completions failed', () => {
    const { kitchen, entry } = createCooling();
    finishCooling(kitchen, entry, { endedAt: getJanuaryTime(5, '00:10'), endValueC: 6 });
    finishCooling(kitchen, entry, { endedAt: getJanuaryTime(5, '00:20'), endValueC: 12 });
    assert.equal(getState(kitchen, entry), 'needs_action');
  });

  it('is never flagged when it was voided before its time limit', () => {
    const { kitchen, entry } = createCooling();
    kitchen.correctRecord(entry, { voided: true });
    assert.equal(getState(kitchen, entry), 'unflagged');
  });

  it('is withdrawn when it is voided after its time limit', () => {
    const { kitchen, entry } = createCooling();
    kitchen.correctRecord(entry, { voided: true }, { now: getJanuaryTime(5, '00:45') });
    assert.equal(getState(kitchen, entry), 'withdrawn');
  });

  it('is withdrawn when its start is moved later after its time limit', () => {
    const { kitchen, entry } = createCooling();
    const now = getJanuaryTime(5, '00:45');
    const details = { ...entry.details, startedAt: getJanuaryTime(4, '23:50') };
    kitchen.correctRecord(entry, { details }, { now });
    assert.equal(getState(kitchen, entry, now), 'withdrawn');
  });

  it('is withdrawn when the failed end temperature is corrected', () => {
    const { kitchen, entry } = createCooling();
    const completion = finishCooling(kitchen, entry, {
      endedAt: getJanuaryTime(5, '00:20'),
      endValueC: 65,
    });
    kitchen.correctRecord(completion, { endValueC: 6.5 });
    assert.equal(getState(kitchen, entry), 'withdrawn');
  });

  it('stays listed as withdrawn when an end within the limit is entered after its action', () => {
    const { kitchen, entry } = createCooling();
    kitchen.addAction(entry, {}, { now: getJanuaryTime(5, '00:45') });
    finishCooling(kitchen, entry, { endedAt: getJanuaryTime(5, '00:20'), endValueC: 6, now: NOW });
    assert.equal(getState(kitchen, entry), 'withdrawn');
  });

  it('is in progress until it has a completion', () => {
    const { kitchen, entry } = createCooling();
    const laterEntry = startCooling(kitchen, getJanuaryTime(4, '23:10'));
    finishCooling(kitchen, entry, { endedAt: getJanuaryTime(5, '00:20'), endValueC: 6 });
    assert.deepEqual(getCoolingInProgress(kitchen.recordSet), [laterEntry]);
  });
});

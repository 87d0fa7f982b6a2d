import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  addCustomDraftItem,
  findStaffByPin,
  getKitchen,
  getLocalizedText,
  KITCHEN_TYPES,
  LANGUAGES,
  removeDraftItem,
  renameDraftItem,
} from '@apronlog/domain';
import {
  completeSetup,
  createEmptyKitchen,
  createNamedDraft,
  getPresetKeys,
  KITCHEN_ID,
  OWNER_USER_ID,
} from './setupKitchen.js';

const DRAFT = createNamedDraft();

/** Stores the first `writeCount` writes of `draft`, by default all but the owner's staff record. */
function interruptSetup(draft, writeCount = -1) {
  const kitchen = createEmptyKitchen();
  kitchen.appendWrites(kitchen.buildWrites(draft).slice(0, writeCount));
  return kitchen;
}

function getPayloads(writes) {
  return writes.map(({ payload }) => payload);
}

function createTruckDraft(listName, customFields) {
  return addCustomDraftItem(createNamedDraft('food_truck'), listName, customFields);
}

describe('buildSetupWrites', () => {
  for (const type of KITCHEN_TYPES) {
    for (const language of LANGUAGES) {
      it(`passes the server's checks for a ${type} in ${language}`, () => {
        assert.doesNotThrow(() => completeSetup(createNamedDraft(type), { language }));
      });
    }
  }

  it('writes the kitchen first and the owner last', () => {
    const writes = createEmptyKitchen().buildWrites(DRAFT);
    const tables = [...new Set(writes.map(({ table }) => table))];
    assert.deepEqual(tables, [
      'kitchens',
      'equipment',
      'cleaningTasks',
      'reminders',
      'safeMethods',
      'checkItems',
      'controlPoints',
      'staff',
    ]);
  });

  it('stores preset equipment with a deterministic id and both languages', () => {
    const [, { payload }] = createEmptyKitchen().buildWrites(DRAFT, { language: 'tr' });
    assert.deepEqual(payload, {
      id: '4a798276-c30e-5bb5-9227-b79061b1f2f8',
      presetKey: 'raw_fridge',
      sortIndex: 0,
      archived: false,
      kind: 'fridge',
      name: 'Çiğ et dolabı',
      translations: { en: { name: 'Raw meat fridge' }, tr: { name: 'Çiğ et dolabı' } },
    });
  });

  it('gives the owner the PIN', () => {
    const [owner] = findStaffByPin(completeSetup().listRecords('staff'), '1234', KITCHEN_ID);
    assert.equal(owner.id, OWNER_USER_ID);
  });

  it('derives dayStartTime from the opening hours', () => {
    const kitchen = completeSetup({ ...DRAFT, closingTime: '03:00' });
    assert.equal(getKitchen(kitchen.getRecordSet()).dayStartTime, '05:00');
  });

  it('gives a custom task the default interval of its frequency', () => {
    const kitchen = completeSetup(createTruckDraft('tasks', { name: 'Roof', frequency: 'deep' }));
    assert.equal(kitchen.listRecords('cleaningTasks')[0].intervalDays, 30);
  });

  it('keeps the translated method of a renamed task', () => {
    const draft = renameDraftItem(DRAFT, 'tasks', 'grill', { name: 'Mangal', language: 'tr' });
    const [task] = completeSetup(draft, { language: 'tr' }).listRecords('cleaningTasks');
    assert.match(getLocalizedText(task, 'method', 'en'), /^Scrape the bars/);
  });
});

describe('buildSetupWrites after an earlier attempt', () => {
  for (const writeCount of [1, 3, 20, 60, -1]) {
    it(`builds only the writes from index ${writeCount}`, () => {
      const expectedWrites = createEmptyKitchen().buildWrites(DRAFT).slice(writeCount);
      const writes = interruptSetup(DRAFT, writeCount).buildWrites(DRAFT);
      assert.deepEqual(getPayloads(writes), getPayloads(expectedWrites));
    });
  }

  it('updates a renamed item without a conflict', () => {
    const kitchen = interruptSetup(DRAFT);
    const draft = renameDraftItem(DRAFT, 'equipment', 'raw_fridge', {
      name: 'Meat',
      language: 'en',
    });
    kitchen.appendWrites(kitchen.buildWrites(draft));
    const headNames = kitchen
      .listRecords('equipment')[0]
      .meta.heads.map(({ payload }) => payload.name);
    assert.deepEqual(headNames, ['Meat']);
  });

  it('archives the items of the previous type', () => {
    const kitchen = interruptSetup(DRAFT);
    const draft = createNamedDraft('cafe');
    kitchen.appendWrites(kitchen.buildWrites(draft));
    assert.deepEqual(
      getPresetKeys(kitchen.listRecords('cleaningTasks')),
      getPresetKeys(draft.tasks),
    );
  });

  it('restores an item that an earlier attempt archived', () => {
    const kitchen = interruptSetup(DRAFT);
    const reducedDraft = removeDraftItem(DRAFT, 'equipment', 'freezer');
    kitchen.appendWrites(kitchen.buildWrites(reducedDraft).slice(0, -1));
    kitchen.appendWrites(kitchen.buildWrites(DRAFT));
    assert.equal(kitchen.listRecords('equipment').length, 4);
  });

  it('replaces custom equipment whose kind changed', () => {
    const kitchen = interruptSetup(createTruckDraft('equipment', { name: 'Box', kind: 'fridge' }));
    const draft = createTruckDraft('equipment', { name: 'Box', kind: 'freezer' });
    kitchen.appendWrites(kitchen.buildWrites(draft));
    const kinds = kitchen.listRecords('equipment').map(({ kind }) => kind);
    assert.deepEqual(kinds, ['freezer']);
  });

  it('never overwrites a kitchen whose Setup is complete', () => {
    assert.deepEqual(completeSetup().buildWrites(createNamedDraft('cafe')), []);
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  addCustomDraftItem,
  addDraftSuggestions,
  changeDraftType,
  CLEANING_FREQUENCIES,
  createSetupDraft,
  getDraftItems,
  getLocalizedText,
  removeDraftItem,
  renameDraftItem,
  restoreDraftItem,
} from '@apronlog/domain';
import { getPresetKeys } from './setupKitchen.js';

const TAKEAWAY = createSetupDraft('takeaway');
const TRUCK = createSetupDraft('food_truck');

function getNames(draft, listName, language = 'en') {
  return getDraftItems(draft, listName).map((item) => getLocalizedText(item, 'name', language));
}

describe('createSetupDraft', () => {
  it('gives a takeaway two fridges, a freezer and a hot-hold', () => {
    const kinds = TAKEAWAY.equipment.map(({ kind }) => kind);
    assert.deepEqual(kinds, ['fridge', 'fridge', 'freezer', 'hot_hold']);
  });

  it('gives a food truck no equipment, tasks or fixed days', () => {
    assert.deepEqual([TRUCK.equipment, TRUCK.tasks, TRUCK.openWeekdays], [[], [], []]);
  });

  for (const type of ['takeaway', 'restaurant', 'cafe']) {
    it(`gives a ${type} 20 to 30 tasks`, () => {
      const taskCount = createSetupDraft(type).tasks.length;
      assert.ok(taskCount >= 20 && taskCount <= 30, `taskCount is ${taskCount}`);
    });

    it(`gives a ${type} tasks of every frequency`, () => {
      const frequencies = createSetupDraft(type).tasks.map(({ frequency }) => frequency);
      assert.deepEqual(new Set(frequencies), new Set(CLEANING_FREQUENCIES));
    });
  }

  it('is JSON-serializable', () => {
    assert.deepEqual(JSON.parse(JSON.stringify(TAKEAWAY)), TAKEAWAY);
  });
});

describe('editing a draft', () => {
  it('removes an item', () => {
    const draft = removeDraftItem(TAKEAWAY, 'equipment', 'salad_fridge');
    assert.deepEqual(getPresetKeys(getDraftItems(draft, 'equipment')), [
      'raw_fridge',
      'freezer',
      'hot_hold',
    ]);
  });

  it('restores a removed item at its index', () => {
    const draft = restoreDraftItem(removeDraftItem(TAKEAWAY, 'tasks', 'sinks'), 'tasks', 'sinks');
    assert.deepEqual(getNames(draft, 'tasks'), getNames(TAKEAWAY, 'tasks'));
  });

  it('shows a typed name in the other language too', () => {
    const draft = renameDraftItem(TAKEAWAY, 'equipment', 'raw_fridge', {
      name: ' Back fridge ',
      language: 'en',
    });
    assert.equal(getNames(draft, 'equipment', 'tr')[0], 'Back fridge');
  });

  it('keeps the translation of a name saved unchanged', () => {
    const draft = renameDraftItem(TAKEAWAY, 'equipment', 'raw_fridge', {
      name: 'Çiğ et dolabı ',
      language: 'tr',
    });
    assert.equal(getNames(draft, 'equipment')[0], 'Raw meat fridge');
  });

  it('numbers a repeated equipment suggestion', () => {
    const draft = addDraftSuggestions(TRUCK, { equipmentKeys: ['fridge', 'fridge'] });
    assert.deepEqual(getNames(draft, 'equipment', 'tr'), ['Buzdolabı', 'Buzdolabı 2']);
  });

  it('adds no equipment for an appliance', () => {
    assert.deepEqual(addDraftSuggestions(TRUCK, { equipmentKeys: ['generator'] }), TRUCK);
  });

  it('does not add an existing task again', () => {
    assert.deepEqual(addDraftSuggestions(TAKEAWAY, { taskKeys: ['floors'] }), TAKEAWAY);
  });

  it('has one copy of a task that is removed, added and restored', () => {
    const suggestions = { taskKeys: ['floors'] };
    const removed = removeDraftItem(addDraftSuggestions(TRUCK, suggestions), 'tasks', 'floors');
    const draft = restoreDraftItem(addDraftSuggestions(removed, suggestions), 'tasks', 'floors');
    assert.deepEqual(getNames(draft, 'tasks'), ['Floors']);
  });

  it('throws for a key that is not in the catalogue', () => {
    assert.throws(() => addDraftSuggestions(TRUCK, { taskKeys: ['roof'] }), /presetKey roof/);
  });

  it('keeps edits when the same type is selected again', () => {
    const draft = removeDraftItem(TAKEAWAY, 'tasks', 'sinks');
    assert.equal(changeDraftType(draft, 'takeaway'), draft);
  });

  it('keeps only custom items when the type changes', () => {
    const draft = addCustomDraftItem(TAKEAWAY, 'equipment', { name: 'Cool box', kind: 'fridge' });
    assert.deepEqual(getNames(changeDraftType(draft, 'food_truck'), 'equipment'), ['Cool box']);
  });
});

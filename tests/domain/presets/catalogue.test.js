import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  getMissingSuggestions,
  getMissingTaskSuggestions,
  getStarterRecords,
  searchEquipmentSuggestions,
  searchTaskSuggestions,
} from '@apronlog/domain';
import { completeSetup, getPresetKeys } from './setupKitchen.js';

const ALL_EQUIPMENT = searchEquipmentSuggestions('');
const ALL_TASKS = searchTaskSuggestions('', []);

function isTranslated({ en, tr }) {
  return Boolean(en && tr) && en !== tr;
}

describe('catalogue data', () => {
  for (const [listName, items, fields] of [
    ['equipment', ALL_EQUIPMENT, ['name']],
    ['task', ALL_TASKS, ['name', 'method', 'precautions']],
  ]) {
    for (const field of fields) {
      it(`has every ${listName} ${field} in both languages`, () => {
        assert.deepEqual(
          items.filter((item) => !isTranslated(item[field])),
          [],
        );
      });
    }

    it(`has unique ${listName} keys and names`, () => {
      const values = items.flatMap(({ presetKey, name }) => [presetKey, name.en, name.tr]);
      assert.equal(new Set(values).size, values.length);
    });
  }

  it('links every task to a starter safe method', () => {
    const keys = getPresetKeys(getStarterRecords().filter(({ table }) => table === 'safeMethods'));
    assert.deepEqual(
      ALL_TASKS.filter(({ safeMethodKey }) => !keys.includes(safeMethodKey)),
      [],
    );
  });

  it('offers a cleaning task for every equipment item', () => {
    const hasNoTask = ({ taskKeys }) => getMissingTaskSuggestions(taskKeys, []).length === 0;
    assert.deepEqual(ALL_EQUIPMENT.filter(hasNoTask), []);
  });
});

describe('searchEquipmentSuggestions', () => {
  for (const [query, expectedKeys] of [
    ['  OVEN pizza ', ['pizza_oven']],
    ['DÖNER', ['doner_grill']],
    ['izgara', ['grill']],
    ['sut buzdolabi', ['milk_fridge']],
    ['forklift', []],
  ]) {
    it(`finds [${expectedKeys}] for "${query}"`, () => {
      assert.deepEqual(getPresetKeys(searchEquipmentSuggestions(query)), expectedKeys);
    });
  }
});

describe('searchTaskSuggestions', () => {
  it('finds a task by its Turkish name', () => {
    assert.deepEqual(getPresetKeys(searchTaskSuggestions('MİKRODALGA', [])), ['microwave']);
  });

  it('omits an existing task that was renamed', () => {
    const existingTasks = [{ presetKey: 'microwave', name: 'Small oven' }];
    assert.deepEqual(searchTaskSuggestions('microwave', existingTasks), []);
  });

  it('omits a task whose name a custom task has', () => {
    assert.deepEqual(searchTaskSuggestions('microwave', [{ name: 'mikrodalga firin' }]), []);
  });
});

describe('getMissingSuggestions', () => {
  it('offers nothing for the type that was set up', () => {
    const suggestions = getMissingSuggestions(completeSetup().getRecordSet(), 'takeaway');
    assert.deepEqual(suggestions, { equipment: [], tasks: [] });
  });

  it('offers only the equipment that the new type adds', () => {
    const { equipment } = getMissingSuggestions(completeSetup().getRecordSet(), 'cafe');
    assert.deepEqual(getPresetKeys(equipment), ['milk_fridge', 'display_chiller', 'soup_kettle']);
  });

  it('offers only the tasks that the new type adds', () => {
    const { tasks } = getMissingSuggestions(completeSetup().getRecordSet(), 'restaurant');
    const weeklyTasks = tasks.filter(({ frequency }) => frequency === 'weekly');
    assert.deepEqual(getPresetKeys(weeklyTasks), ['ovens', 'walk_in']);
  });
});

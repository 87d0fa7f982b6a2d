import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { filterDishes, getDishAllergens, getDishes } from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';

function createMenu() {
  const kitchen = createTestKitchen();
  kitchen.createRecord('dishes', { name: 'Pide', allergens: ['gluten'] });
  kitchen.createRecord('dishes', { name: 'İşkembe çorbası', allergens: ['milk'] });
  const chips = kitchen.createRecord('dishes', { name: 'Chips', allergens: [] });
  return { kitchen, chips };
}

function findDishNames(kitchen, filter) {
  return filterDishes(getDishes(kitchen.recordSet), filter).map(({ name }) => name);
}

describe('dishes', () => {
  for (const [description, filter, expectedNames] of [
    ['every dish by name', {}, ['Chips', 'İşkembe çorbası', 'Pide']],
    [
      'the dishes free from gluten',
      { excludedAllergens: ['gluten'] },
      ['Chips', 'İşkembe çorbası'],
    ],
    ['the dishes free from two allergens', { excludedAllergens: ['gluten', 'milk'] }, ['Chips']],
    ['a Turkish name searched in ASCII', { query: ' CORBASI isk' }, ['İşkembe çorbası']],
  ]) {
    it(`lists ${description}`, () => {
      assert.deepEqual(findDishNames(createMenu().kitchen, filter), expectedNames);
    });
  }

  it('omits an archived dish', () => {
    const { kitchen, chips } = createMenu();
    kitchen.updateRecord(chips, { archived: true });
    assert.deepEqual(findDishNames(kitchen, { query: 'chips' }), []);
  });

  it('is not free from an allergen that only the hidden conflicting version has', () => {
    const { kitchen, chips } = createMenu();
    kitchen.updateRecord(chips, { allergens: ['fish'] });
    kitchen.updateRecord(chips, { notes: 'Thick cut' });
    assert.deepEqual(findDishNames(kitchen, { query: 'chips', excludedAllergens: ['fish'] }), []);
  });

  it('lists a dish with all its allergens while only one conflicting version is archived', () => {
    const { kitchen, chips } = createMenu();
    kitchen.updateRecord(chips, { allergens: ['fish'] });
    kitchen.updateRecord(chips, { allergens: ['celery'], archived: true });
    assert.deepEqual(getDishes(kitchen.recordSet)[0].allergens, ['celery', 'fish']);
  });

  it('drops an allergen that a later version removed', () => {
    const { kitchen, chips } = createMenu();
    const editedChips = kitchen.updateRecord(chips, { allergens: ['fish'] });
    assert.deepEqual(getDishAllergens(kitchen.updateRecord(editedChips, { allergens: [] })), []);
  });
});

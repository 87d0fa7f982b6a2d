import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestKitchen } from '../support/testKitchen.js';
import { buildMatrix, getText, listRows } from './fixtures.js';

function createDishKitchen(fields) {
  const kitchen = createTestKitchen();
  const dish = kitchen.createRecord('dishes', { name: 'Baklava', allergens: [], ...fields });
  return { kitchen, dish };
}

/** Lists `{ allergens, notes }` for each row of the dish, with the headings of its marked cells. */
function listDishRows(kitchen) {
  const rows = listRows(buildMatrix(kitchen));
  const headings = rows.find(([label]) => label === 'Dish');
  return rows
    .filter(([name]) => name === 'Baklava')
    .map((cells) => ({
      allergens: headings.filter((_, index) => cells[index] === 'X'),
      notes: cells.at(-1),
    }));
}

test('marks the allergens of a dish beside its notes', () => {
  const { kitchen } = createDishKitchen({ allergens: ['tree_nuts', 'milk'], notes: 'Walnuts' });

  assert.deepEqual(listDishRows(kitchen), [{ allergens: ['Milk', 'Tree nuts'], notes: 'Walnuts' }]);
});

test('says so when a dish has none of the allergens', () => {
  const { kitchen } = createDishKitchen();

  assert.deepEqual(listDishRows(kitchen), [{ allergens: [], notes: 'None of the 14 allergens' }]);
});

test('marks the allergens of every conflicting version', () => {
  const { kitchen, dish } = createDishKitchen();
  kitchen.updateRecord(dish, { allergens: ['peanuts'] });
  kitchen.updateRecord(dish, { allergens: ['eggs'] });

  assert.deepEqual(listDishRows(kitchen)[0].allergens, ['Eggs', 'Peanuts']);
});

test('prints the notes of every conflicting version', () => {
  const { kitchen, dish } = createDishKitchen();
  kitchen.updateRecord(dish, { notes: 'Walnuts' });
  kitchen.updateRecord(dish, { notes: 'Pistachios' });

  assert.match(listDishRows(kitchen)[0].notes, /more than one device.*\nWalnuts\nPistachios/);
});

test('repeats the allergens where a note continues on the next page', () => {
  const { kitchen } = createDishKitchen({ allergens: ['milk'], notes: 'Butter\n'.repeat(50) });

  assert.deepEqual(
    listDishRows(kitchen).map(({ allergens }) => allergens),
    [['Milk'], ['Milk']],
  );
});

test('says who printed it and when', () => {
  const { kitchen } = createDishKitchen();

  assert.match(getText(buildMatrix(kitchen).html), /Printed by Elif, 7 Jan 2027 10:41/);
});

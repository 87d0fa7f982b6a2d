import { screen } from '@testing-library/react-native';
import { createTestKitchen } from '../../support/testKitchen.js';
import { renderApp } from '../support/renderApp.jsx';
import { openMoreItem, pressButton, pressRole, typeText } from '../support/userActions.js';

const GLUTEN = 'Cereals containing gluten';
const DISHES = [
  { name: 'Lahmacun', allergens: ['gluten'] },
  { name: 'İskender', allergens: ['gluten', 'milk'] },
  { name: 'Ayran', allergens: ['milk'], notes: 'Made with sheep milk' },
  { name: 'Chips', allergens: [] },
];

function createKitchenWithDishes(dishes = DISHES) {
  const kitchen = createTestKitchen();
  for (const dish of dishes) kitchen.createRecord('dishes', dish);
  return kitchen;
}

function createKitchenWithConflict(latestChanges = { allergens: ['milk'] }) {
  const kitchen = createTestKitchen();
  const dish = kitchen.createRecord('dishes', { name: 'Chips', allergens: [] });
  kitchen.updateRecord(dish, { allergens: ['gluten'], notes: 'Wheat coating' });
  kitchen.updateRecord(dish, latestChanges);
  return kitchen;
}

async function openDishes(kitchen = createKitchenWithDishes(), options = {}) {
  const app = await renderApp({ kitchen, ...options });
  await openMoreItem('Dishes and allergens');
  return app;
}

function listDishNames() {
  return screen
    .queryAllByText(/^(Lahmacun|İskender|Ayran|Chips|Dish \d+)$/)
    .map(({ props }) => props.children);
}

describe('list', () => {
  test('sorts dishes by name', async () => {
    await openDishes();

    expect(listDishNames()).toEqual(['Ayran', 'Chips', 'İskender', 'Lahmacun']);
  });

  test('searches without regard to case or the dotted İ', async () => {
    await openDishes();

    await typeText('Search dishes', 'isk');

    expect(listDishNames()).toEqual(['İskender']);
  });

  test('renders only a window of 300 dishes', async () => {
    const dishes = Array.from({ length: 300 }, (_, index) => ({
      name: `Dish ${index}`,
      allergens: [],
    }));

    await openDishes(createKitchenWithDishes(dishes));

    expect(listDishNames()).toContain('Dish 0');
    expect(listDishNames().length).toBeLessThan(100);
  });

  test('shows no editing control to a staff member', async () => {
    const kitchen = createKitchenWithDishes();
    kitchen.addStaff({ pin: '5678' });

    await openDishes(kitchen, { pin: '5678' });

    expect(screen.queryByRole('button', { name: /Ayran|Add a dish/ })).toBeNull();
  });
});

describe('editor', () => {
  async function fillNewDish(name, kitchen = createTestKitchen()) {
    const app = await openDishes(kitchen);
    await pressButton('Add a dish');
    await typeText('Dish name', name);
    return app;
  }

  test('saves confirmed allergens and notes', async () => {
    const { getServerPayloads } = await fillNewDish('Baklava');
    await pressRole('checkbox', 'Tree nuts');
    await pressRole('checkbox', GLUTEN);
    await pressRole('checkbox', /These are all of its allergens/);
    await typeText('Notes (optional)', 'Wheat, walnut');

    await pressButton('Save');

    expect(getServerPayloads('dishes')).toMatchObject([
      { name: 'Baklava', allergens: ['gluten', 'tree_nuts'], notes: 'Wheat, walnut' },
    ]);
  });

  test('refuses a dish whose allergens are not confirmed', async () => {
    const { getServerPayloads } = await fillNewDish('Baklava');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/tick this to confirm/);
    expect(getServerPayloads('dishes')).toEqual([]);
  });

  test('saves a dish that is confirmed to contain none of the 14', async () => {
    await fillNewDish('Chips');
    await pressRole('checkbox', /none of the 14/);

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Chips' })).toHaveTextContent(/None of the 14/);
  });

  test('refuses the name of another dish', async () => {
    await fillNewDish(' ISKENDER', createKitchenWithDishes());

    await pressButton('Save');

    expect(screen.getByText('Another dish has this name.')).toBeOnTheScreen();
  });

  test('clears the confirmation when an allergen changes', async () => {
    await openDishes();
    await pressButton(/Ayran/);

    await pressRole('checkbox', 'Milk');

    expect(screen.getByRole('checkbox', { name: /none of the 14/ })).not.toBeChecked();
  });

  test('removes a deleted dish from the list', async () => {
    await openDishes();
    await pressButton(/Ayran/);

    await pressButton('Delete');
    await pressButton('Delete');

    expect(listDishNames()).toEqual(['Chips', 'İskender', 'Lahmacun']);
  });

  test('opens a conflicting dish with the allergens of every version', async () => {
    await openDishes(createKitchenWithConflict());

    await pressButton(/Chips/);

    expect(screen.getByText(/The allergens of every version are ticked/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: GLUTEN })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeChecked();
  });

  test('opens a conflicting dish with the notes of every version', async () => {
    await openDishes(createKitchenWithConflict({ notes: 'Thick cut' }));

    await pressButton(/Chips/);

    expect(screen.getByLabelText('Notes (optional)')).toHaveDisplayValue(
      /Wheat coating\sThick cut/,
    );
  });

  test('keeps a dish that is saved while in conflict with its deletion', async () => {
    await openDishes(createKitchenWithConflict({ archived: true }));
    await pressButton(/Chips/);
    await pressRole('checkbox', /These are all of its allergens/);

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Chips/ })).not.toHaveTextContent(/Conflicting/);
  });
});

describe('free from', () => {
  async function filterByAllergens(allergenLabels, kitchen) {
    await openDishes(kitchen);
    await pressButton(/Free from/);
    for (const label of allergenLabels) await pressRole('checkbox', label);
    await pressButton(/^(Show \d|Done)/);
  }

  test('lists only the dishes without gluten', async () => {
    await filterByAllergens([GLUTEN]);

    expect(listDishNames()).toEqual(['Ayran', 'Chips']);
  });

  test('lists only the dishes without any of several allergens', async () => {
    await filterByAllergens([GLUTEN, 'Milk']);

    expect(listDishNames()).toEqual(['Chips']);
  });

  test('lists no dish until an allergen is chosen', async () => {
    await filterByAllergens([]);

    expect(listDishNames()).toEqual([]);
  });

  test.each([
    ['the notes of a dish', 'Made with sheep milk'],
    ['the last sync time', /Last synced: Today 10:41/],
    ['the cross-contamination caution', /ingredients only, not cross-contamination/],
  ])('shows %s with the results', async (_, expectedText) => {
    await filterByAllergens([GLUTEN]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the notes of every conflicting version', async () => {
    await filterByAllergens(['Milk'], createKitchenWithConflict({ notes: 'Thick cut' }));

    expect(screen.getByText(/Wheat coating\sThick cut/)).toBeOnTheScreen();
  });

  test('excludes a dish when any conflicting version contains the allergen', async () => {
    await filterByAllergens([GLUTEN], createKitchenWithConflict());

    expect(screen.getByText('No dish is free from these')).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/useDoubleTapGuard';
import { advanceSetup, openSetupStep } from '../support/setupActions.js';
import { advanceTime, pressButton, pressRole, typeText } from '../support/userActions.js';

function getRemoveButtons() {
  return screen.queryAllByRole('button', { name: /^Remove / });
}

/** Returns the number of items that it removed. */
async function removeEachItem() {
  const buttons = getRemoveButtons();
  for (const button of buttons) {
    fireEvent.press(button);
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  }
  return buttons.length;
}

async function searchEquipment(query) {
  const app = await openSetupStep('equipment');
  await pressButton('Add');
  await typeText('Search equipment', query);
  return app;
}

describe('the takeaway preset', () => {
  test('lists two fridges, a freezer and a hot-hold', async () => {
    await openSetupStep('equipment');

    expect(
      screen.getAllByText(/^(Raw meat fridge|Salad fridge|Freezer|Hot-hold cabinet)$/),
    ).toHaveLength(4);
  });

  test('lets each equipment item be removed', async () => {
    await openSetupStep('equipment');

    const removedCount = await removeEachItem();

    expect(removedCount).toBe(4);
    expect(screen.getByText('No equipment yet')).toBeOnTheScreen();
  });

  test.each([
    ['Daily', 14],
    ['Weekly', 7],
    ['Deep clean', 7],
  ])('lets each %s task be removed', async (tabName, expectedCount) => {
    await openSetupStep('tasks');
    await pressRole('tab', new RegExp(tabName));

    const removedCount = await removeEachItem();

    expect(removedCount).toBe(expectedCount);
    expect(screen.getByText('No tasks here yet')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('restores a removed item on Undo', async () => {
    await openSetupStep('equipment');
    await pressButton('Remove Salad fridge');

    await pressButton('Undo');

    expect(screen.getByText('Salad fridge')).toBeOnTheScreen();
  });

  test('keeps the next item on a double tap on Remove', async () => {
    await openSetupStep('equipment');

    await pressButton('Remove Salad fridge');
    await pressButton('Remove Freezer');

    expect(screen.getByText('Freezer')).toBeOnTheScreen();
  });

  test('saves the list as it was edited', async () => {
    const { getServerRecords } = await openSetupStep('equipment');
    await pressButton('Remove Salad fridge');
    await pressButton('Rename Freezer');
    await typeText('Name', ' Back freezer ');
    await pressButton('Save');

    await advanceSetup('equipment', 'home');

    expect(getServerRecords('equipment').map(({ name }) => name)).toEqual([
      'Raw meat fridge',
      'Back freezer',
      'Hot-hold cabinet',
    ]);
  });

  test('refuses the name of another item', async () => {
    await openSetupStep('equipment');
    await pressButton('Rename Freezer');
    await typeText('Name', 'SALAD FRIDGE');

    await pressButton('Save');

    expect(screen.getByText('You already have one with this name.')).toBeOnTheScreen();
  });
});

describe('adding', () => {
  test('offers suggestions from the empty equipment list of a food truck', async () => {
    await openSetupStep('equipment', { typeLabel: 'Food truck' });

    await pressButton('Add equipment');

    expect(screen.getByRole('button', { name: 'Add Fridge' })).toBeOnTheScreen();
  });

  test('says what to add to the empty cleaning list of a food truck', async () => {
    await openSetupStep('equipment', { typeLabel: 'Food truck' });

    await pressButton('Skip for now');

    expect(screen.getByText(/Add what you clean every day/)).toBeOnTheScreen();
  });

  test('adds only the ticked cleaning tasks of a suggested item', async () => {
    const { getServerRecords } = await searchEquipment('DÖNER');
    await pressButton('Add Doner kebab grill');
    await pressRole('checkbox', /Doner burners/);
    await pressButton('Add');
    await pressButton('Done');

    await advanceSetup('equipment', 'home');

    const names = getServerRecords('cleaningTasks').map(({ name }) => name);
    expect(names.filter((name) => name.startsWith('Doner'))).toEqual(['Doner grill and knife']);
  });

  test('numbers a second item of the same suggestion', async () => {
    await searchEquipment('freezer');

    await pressButton('Add Freezer');
    await pressButton('Add');
    await pressButton('Done');

    expect(screen.getByText('Freezer 2')).toBeOnTheScreen();
  });

  test('adds custom equipment named after the search text', async () => {
    await searchEquipment('Meze counter');
    await pressButton('Type your own');
    await pressRole('radio', 'Fridge');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Remove Meze counter' })).toBeOnTheScreen();
  });

  test('requires the kind of custom equipment', async () => {
    await searchEquipment('Meze counter');
    await pressButton('Type your own');

    await pressButton('Save');

    expect(screen.getByText('Choose one.')).toBeOnTheScreen();
  });

  test('adds a custom task with the frequency of the open tab', async () => {
    await openSetupStep('tasks');
    await pressRole('tab', /Weekly/);
    await pressButton('Add');
    await pressButton('Type your own');
    await typeText('Name', 'Shop window');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Remove Shop window' })).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { createTestKitchen } from '../../support/testKitchen.js';
import { renderApp } from '../support/renderApp.jsx';
import { openMoreItem, pressButton, pressRole, typeText } from '../support/userActions.js';

async function openEquipment(options) {
  const app = await renderApp({ kitchen: createTestKitchen({ preset: 'takeaway' }), ...options });
  await openMoreItem('Settings');
  await pressButton(/^Equipment/);
  return app;
}

async function openFridgeForm(options) {
  const app = await openEquipment(options);
  await pressButton(/^Salad fridge/);
  return app;
}

describe('adding', () => {
  async function searchEquipment(query) {
    const app = await openEquipment();
    await pressButton('Add equipment');
    await typeText('Search equipment', query);
    return app;
  }

  test('stores a suggested item with its missing cleaning task', async () => {
    const { account } = await searchEquipment('drinks fridge');
    await pressButton('Add Drinks fridge');

    await pressButton('Add');

    expect(account.writes.slice(-2)).toMatchObject([
      { table: 'equipment', payload: { name: 'Drinks fridge', kind: 'fridge' } },
      { table: 'cleaningTasks', payload: { name: 'Fridge and freezer condensers' } },
    ]);
  });

  test('stores a suggested item once when a partly failed save is retried', async () => {
    const { adapters, getServerPayloads } = await searchEquipment('drinks fridge');
    const { setItem } = adapters.storage;
    await pressButton('Add Drinks fridge');
    jest
      .spyOn(adapters.storage, 'setItem')
      .mockImplementationOnce(setItem)
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressButton('Add');

    await pressButton('Add');

    expect(getServerPayloads('equipment')).toHaveLength(5);
  });

  test('stores only the cleaning task of an appliance', async () => {
    const { getServerPayloads } = await searchEquipment('pizza oven');
    await pressButton('Add Pizza oven');

    await pressButton('Add');

    expect(getServerPayloads('cleaningTasks').at(-1).name).toBe('Pizza oven and peels');
    expect(getServerPayloads('equipment')).toHaveLength(4);
  });

  test('appends a custom item named after the search text', async () => {
    const { getServerPayloads } = await searchEquipment('Meze counter');
    await pressButton('Type your own');
    await pressRole('radio', 'Fridge');

    await pressButton('Save');

    expect(getServerPayloads('equipment').at(-1)).toMatchObject({
      name: 'Meze counter',
      kind: 'fridge',
      sortIndex: 4,
    });
  });

  test('requires the kind of a custom item', async () => {
    await searchEquipment('Meze counter');
    await pressButton('Type your own');

    await pressButton('Save');

    expect(screen.getByText('Choose one.')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('renames an item in both languages', async () => {
    const { getServerPayloads } = await openFridgeForm();
    await typeText('Name', 'Front fridge');
    await typeText('Name (Turkish)', 'Ön dolap');

    await pressButton('Save');

    expect(getServerPayloads('equipment').at(-1).translations).toEqual({
      en: { name: 'Front fridge' },
      tr: { name: 'Ön dolap' },
    });
  });

  test('refuses the name of another item', async () => {
    await openFridgeForm();
    await typeText('Name', ' freezer');

    await pressButton('Save');

    expect(screen.getByText('You already have one with this name.')).toBeOnTheScreen();
  });

  test('offers no choice of kind for a stored item', async () => {
    await openFridgeForm();

    expect(screen.getByText(/The type cannot change/)).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  test('moves an item up the list', async () => {
    await openEquipment();

    await pressButton('Move Salad fridge up');

    expect(screen.getAllByText(/ fridge$/)[0]).toHaveTextContent('Salad fridge');
  });

  test('assigns a probe', async () => {
    const { getServerPayloads } = await openFridgeForm();
    await pressButton('Probe (optional)');
    await pressButton(/^Thermapen Blue/);

    await pressButton('Save');

    expect(getServerPayloads('equipment').at(-1).probeDeviceId).toBe('fake-probe-fridge');
  });

  test('has no probe field on Lite', async () => {
    await openFridgeForm({ plan: 'lite' });

    expect(screen.queryByRole('button', { name: 'Probe (optional)' })).toBeNull();
  });
});

describe('deleting', () => {
  async function deleteFridgeWithReading() {
    const kitchen = createTestKitchen();
    kitchen.addReading(kitchen.addEquipment(), 3.4, { now: '2027-01-06T12:00:00.000Z' });
    const app = await openFridgeForm({ kitchen });
    await pressButton('Delete');
    await pressButton('Delete');
    return app;
  }

  test('archives the item', async () => {
    const { getServerPayloads } = await deleteFridgeWithReading();

    expect(getServerPayloads('equipment').at(-1).archived).toBe(true);
  });

  test('keeps the readings of an archived item reachable', async () => {
    await deleteFridgeWithReading();

    await pressButton(/^Salad fridge/);

    expect(screen.getAllByText(/3\.4°C/)[0]).toBeOnTheScreen();
  });
});

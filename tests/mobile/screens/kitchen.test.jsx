import { createRecordSet, getRecords } from '@apronlog/domain';
import { screen } from '@testing-library/react-native';
import { createTestKitchen } from '../../support/testKitchen.js';
import { renderApp } from '../support/renderApp.jsx';
import {
  openMoreItem,
  pickDateTime,
  pressButton,
  pressRole,
  typeText,
} from '../support/userActions.js';

async function openKitchenForm(name, kitchenFields) {
  const app = await renderApp({
    kitchen: createTestKitchen({ preset: 'takeaway', ...kitchenFields }),
  });
  await openMoreItem('Settings');
  await pressButton(/^Kitchen details/);
  await pressButton(name);
  const getServerRecords = (table) => getRecords(createRecordSet(app.account.writes), table);
  return { ...app, getServerRecords };
}

describe('name, type and language', () => {
  async function changeTypeToCafe() {
    const app = await openKitchenForm(/^Name, type/);
    await pressRole('radio', 'Café');
    await pressButton('Save');
    return app;
  }

  test('shows a new name in the menu', async () => {
    await openKitchenForm(/^Name, type/);
    await typeText('Kitchen name', ' Quay Grill ');

    await pressButton('Save');

    expect(screen.getByText('Quay Grill · Takeaway · English')).toBeOnTheScreen();
  });

  test('applies the default language to a manager without their own', async () => {
    await openKitchenForm(/^Name, type/);
    await pressRole('tab', 'Türkçe');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Mutfak bilgileri' })).toBeOnTheScreen();
  });

  test('adds the ticked suggestions of a new type and removes nothing', async () => {
    const { getServerRecords } = await changeTypeToCafe();
    await pressRole('checkbox', /^Display chiller/);

    await pressButton(/^Add \d+ items/);

    expect(getServerRecords('equipment').map(({ name }) => name)).toEqual([
      'Raw meat fridge',
      'Salad fridge',
      'Freezer',
      'Hot-hold cabinet',
      'Milk fridge',
      'Soup kettle',
    ]);
  });

  test('keeps the new type when its suggestions are declined', async () => {
    const { getServerRecords } = await changeTypeToCafe();

    await pressButton('Not now');

    expect(getServerRecords('kitchens')).toMatchObject([{ type: 'cafe' }]);
    expect(getServerRecords('equipment')).toHaveLength(4);
  });

  test('adds each suggestion once when a partly failed save is retried', async () => {
    const { adapters, getServerRecords } = await changeTypeToCafe();
    const { setItem } = adapters.storage;
    jest
      .spyOn(adapters.storage, 'setItem')
      .mockImplementationOnce(setItem)
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressButton(/^Add \d+ items/);

    await pressButton(/^Add \d+ items/);

    expect(getServerRecords('equipment')).toHaveLength(7);
  });
});

describe('opening days and hours', () => {
  function getClosingReminderTime(getServerRecords) {
    return getServerRecords('reminders').find(({ target }) => target === 'closing').timeOfDay;
  }

  async function changeClosingTime(closingTime) {
    const app = await openKitchenForm(/^Opening days/);
    await pickDateTime('Closes: 23:00', closingTime);
    return app;
  }

  test('saves the opening days', async () => {
    await openKitchenForm(/^Opening days/);
    await pressRole('checkbox', 'Mon');

    await pressButton('Save');

    expect(screen.getByText('Tue, Wed, Thu, Fri, Sat, Sun · 12:00–23:00')).toBeOnTheScreen();
  });

  test('derives reminder times from new hours', async () => {
    const { getServerRecords } = await changeClosingTime('01:00');

    await pressButton('Save');

    expect(getClosingReminderTime(getServerRecords)).toBe('00:45');
  });

  test('keeps the reminder times when the update is switched off', async () => {
    const { getServerRecords } = await changeClosingTime('01:00');
    await pressRole('switch', /^Update check times/);

    await pressButton('Save');

    expect(getClosingReminderTime(getServerRecords)).toBe('22:45');
  });

  test('moves the day start past a later closing time', async () => {
    const { getServerRecords } = await changeClosingTime('05:00');

    await pressButton('Save');

    expect(getServerRecords('kitchens')).toMatchObject([{ dayStartTime: '07:00' }]);
  });
});

describe('day start', () => {
  test('saves a time between closing and opening', async () => {
    const { getServerRecords } = await openKitchenForm(/^Start of the day/);
    await pickDateTime(/^A new day starts at/, '06:00');

    await pressButton('Save');

    expect(getServerRecords('kitchens')).toMatchObject([{ dayStartTime: '06:00' }]);
  });

  test.each([
    ['12:30', /cannot start after you open at 12:00/],
    ['00:30', /cannot start before you close at 01:00/],
    ['11:45', /11:30 check would fall on the wrong day/],
  ])('refuses %s for a kitchen open from 12:00 to 01:00', async (time, expectedMessage) => {
    await openKitchenForm(/^Start of the day/, { closingTime: '01:00' });
    await pickDateTime(/^A new day starts at/, time);

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('cooling limits', () => {
  test('saves both thresholds', async () => {
    await openKitchenForm(/^Cooling limits/);
    await typeText('Time allowed (minutes)', ' 120 ');
    await pressButton(/^Must cool to below/);
    await typeText('Temperature in °C', '5');
    await pressButton('Done');

    await pressButton('Save');

    expect(screen.getByText('Below 5°C within 120 min')).toBeOnTheScreen();
  });

  test.each(['', '0', '1441', '1.5'])('refuses "%s" minutes', async (text) => {
    await openKitchenForm(/^Cooling limits/);
    await typeText('Time allowed (minutes)', text);

    await pressButton('Save');

    expect(screen.getByText('Enter a whole number from 1 to 1440.')).toBeOnTheScreen();
  });
});

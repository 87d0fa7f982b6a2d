import { screen } from '@testing-library/react-native';
import { getPreloadDates } from '@/persistence/dayLoading';
import { finishCooling, startCooling } from '../../domain/support/fixtures.js';
import { createTestKitchen } from '../../support/testKitchen.js';
import {
  createReadingKitchen,
  openArchive,
  openRecord,
  OUTSIDE_EDIT_WINDOW,
} from '../support/recordActions.js';
import { renderApp, TEST_NOW } from '../support/renderApp.jsx';
import { openMoreItem, pickDateTime, pressButton } from '../support/userActions.js';

function createCorrectedKitchen() {
  const { kitchen, reading, staffMember } = createReadingKitchen();
  const options = { now: '2027-01-07T09:15:00.000Z', staffId: staffMember.id };
  kitchen.correctRecord(reading, { valueC: 4, inRange: true }, options);
  return kitchen;
}

describe('the detail screen', () => {
  test('shows who logged the record and when', async () => {
    await openRecord('Salad fridge', { kitchen: createReadingKitchen().kitchen });

    expect(screen.getByText('Elif · Today 08:41')).toBeOnTheScreen();
  });

  test.each(['3.0°C → 4.0°C', 'Typing mistake', 'Sam', 'Today 09:15'])(
    'shows "%s" in the history of a corrected reading',
    async (expectedText) => {
      await openRecord('Salad fridge', { kitchen: createCorrectedKitchen() });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('shows the flag of a failed reading', async () => {
    await openRecord('Salad fridge', { kitchen: createReadingKitchen({ valueC: 9 }).kitchen });

    expect(screen.getByRole('button', { name: /Needs action/ })).toBeOnTheScreen();
  });

  test('opens the target of a correction', async () => {
    await openRecord('Correction', { kitchen: createCorrectedKitchen() });

    await pressButton(/Salad fridge · 4.0°C/);

    expect(screen.getByRole('heading', { name: 'Temperature reading' })).toBeOnTheScreen();
  });

  test('links a cooling entry to its completion', async () => {
    const kitchen = createTestKitchen();
    const entry = startCooling(kitchen, '2027-01-07T08:00:00.000Z');
    finishCooling(kitchen, entry, { endedAt: '2027-01-07T09:00:00.000Z', endValueC: 5 });

    await openRecord('Rice(?! ·)', { kitchen });

    expect(screen.getByRole('button', { name: /Rice · End of cooling/ })).toBeOnTheScreen();
  });

  test.each([
    ['Opening checks', 'checkSignoffs', { phase: 'opening', itemResults: [] }],
    ['Diary signature', 'diaryEntries', { type: 'signature', details: {} }],
  ])('lets "%s" only be marked as entered in error', async (title, table, fields) => {
    const kitchen = createTestKitchen();
    kitchen.createRecord(table, fields, OUTSIDE_EDIT_WINDOW);

    await openRecord(title, { kitchen });

    expect(screen.getByRole('button', { name: /record$|error$/ })).toHaveTextContent(
      'Mark as entered in error',
    );
  });

  test('offers no change on an expired plan', async () => {
    await openRecord('Salad fridge', { kitchen: createReadingKitchen().kitchen, plan: 'expired' });

    expect(screen.queryByRole('button', { name: /record$|error$/ })).toBeNull();
  });
});

describe('an old flag re-checked by a reading of the next day', () => {
  function createRecheckedKitchen() {
    const kitchen = createTestKitchen({ createdAt: '2026-10-01T09:00:00.000Z' });
    const fridge = kitchen.addEquipment();
    const failedReading = kitchen.addReading(fridge, 9);
    const recheckReading = kitchen.addReading(fridge, 3, { now: '2026-10-02T09:00:00.000Z' });
    kitchen.addAction(failedReading, { recheckValueC: 3, recheckReadingId: recheckReading.id });
    // A full first page keeps the archive from loading October.
    for (let index = 0; index < 50; index += 1) kitchen.addReading(fridge, 2, { now: TEST_NOW });
    return { kitchen, recheckReading };
  }

  test('loads the day of that reading on demand', async () => {
    await openArchive({ kitchen: createRecheckedKitchen().kitchen });
    await pickDateTime(/^Up to/, '2026-10-01');

    await pressButton(/Moved food/);

    expect(screen.getByRole('button', { name: /Salad fridge · 3.0°C/ })).toBeOnTheScreen();
  });

  test('preloads both days once that reading is voided', () => {
    const { kitchen, recheckReading } = createRecheckedKitchen();
    kitchen.correctRecord(recheckReading, { voided: true });

    const dates = getPreloadDates(kitchen.recordSet, { businessDate: '2027-01-07', now: TEST_NOW });

    expect(dates).toEqual(['2026-10-01', '2026-10-02', '2027-01-07']);
  });
});

describe('a conflicting reading', () => {
  function openConflict({ valueC = 2, inRange = true, ...appOptions } = {}) {
    const { kitchen, reading } = createReadingKitchen();
    kitchen.updateRecord(reading, { valueC, inRange }, { now: '2027-01-07T08:43:00.000Z' });
    kitchen.updateRecord(reading, { valueC: 4 }, { now: '2027-01-07T08:44:00.000Z' });
    return openRecord('Salad fridge', { kitchen, ...appOptions });
  }

  test('shows the version that lists do not display', async () => {
    await openConflict();

    expect(screen.getByText('2.0°C')).toBeOnTheScreen();
  });

  test('is resolved to the version that a manager keeps', async () => {
    await openConflict();

    await pressButton('Keep version 1');

    expect(screen.getByText('Salad fridge · 2.0°C')).toBeOnTheScreen();
    expect(screen.queryByText('Conflicting versions')).toBeNull();
  });

  test('asks for a corrective action when the kept version is out of range', async () => {
    await openConflict({ valueC: 9, inRange: false });

    await pressButton('Keep version 1');

    expect(screen.getByRole('heading', { name: 'Salad fridge is too warm' })).toBeOnTheScreen();
  });

  test('offers no choice to a staff member', async () => {
    await openConflict({ pin: '5678' });

    expect(screen.queryByRole('button', { name: /^Keep version/ })).toBeNull();
  });
});

describe('a conflicting dish', () => {
  async function openConflict() {
    const kitchen = createTestKitchen();
    const dish = kitchen.createRecord('dishes', { name: 'Lahmacun', allergens: [] });
    kitchen.updateRecord(dish, { allergens: ['gluten'] });
    kitchen.updateRecord(dish, { allergens: ['gluten', 'milk'] });
    const app = await renderApp({ kitchen });
    await openMoreItem('Settings');
    await pressButton(/Sync/);
    await pressButton(/Lahmacun/);
    return app;
  }

  test('names the allergen that a version leaves out', async () => {
    await openConflict();

    expect(screen.getByText('Leaves out: Milk')).toBeOnTheScreen();
  });

  test('keeps the allergen when its removal is cancelled', async () => {
    const { getServerPayloads } = await openConflict();
    await pressButton('Keep version 1');

    await pressButton('Cancel');

    expect(getServerPayloads('dishes')).toHaveLength(3);
  });

  test('drops the allergen once its removal is confirmed', async () => {
    const { getServerPayloads } = await openConflict();
    await pressButton('Keep version 1');

    await pressButton('Remove and keep this version');

    expect(getServerPayloads('dishes').at(-1).allergens).toEqual(['gluten']);
  });

  test('opens the dish form with the allergens of every version', async () => {
    await openConflict();

    await pressButton('Edit Lahmacun');

    expect(screen.getByRole('checkbox', { name: /Milk/ })).toBeChecked();
  });

  test('asks nothing for the version that has every allergen', async () => {
    await openConflict();

    await pressButton('Keep version 2');

    expect(screen.getByText('Version 2 kept')).toBeOnTheScreen();
  });
});

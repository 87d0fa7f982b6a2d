import { fireEvent, screen } from '@testing-library/react-native';
import { addDelivery, getJanuaryTime } from '../../domain/support/fixtures.js';
import { createTestKitchen } from '../../support/testKitchen.js';
import { openLog, openOtherLogs } from '../support/logActions.js';
import { flushUpdates, pressButton, pressRole, typeText } from '../support/userActions.js';

function createKitchenWithDeliveries() {
  const kitchen = createTestKitchen();
  addDelivery(kitchen, { supplier: 'Supplier A' }, { now: getJanuaryTime(6, '09:00') });
  addDelivery(kitchen, { supplier: 'Supplier B' }, { now: getJanuaryTime(7, '08:00') });
  addDelivery(kitchen, { supplier: 'Supplier C' }, { now: getJanuaryTime(7, '09:00') });
  return kitchen;
}

describe('lists', () => {
  test("counts only today's entries of a log", async () => {
    await openOtherLogs({ kitchen: createKitchenWithDeliveries() });

    expect(screen.getByRole('button', { name: 'Deliveries' })).toHaveTextContent(/2 entries today/);
  });

  test('lists entries newest first', async () => {
    await openLog('Deliveries', { kitchen: createKitchenWithDeliveries() });

    expect(screen.getAllByText(/^Supplier \w/).map(({ props }) => props.children)).toEqual([
      'Supplier C · 3.0°C',
      'Supplier B · 3.0°C',
      'Supplier A · 3.0°C',
    ]);
  });

  test('shows the empty state when only another log has entries', async () => {
    await openLog('Waste', { kitchen: createKitchenWithDeliveries() });

    expect(screen.getByText('Nothing in the last 28 days')).toBeOnTheScreen();
  });

  test('opens Archive for older entries', async () => {
    await openLog('Prep');

    await pressButton('Older entries are in Archive');

    expect(screen.getByRole('heading', { name: 'Archive' })).toBeOnTheScreen();
  });

  test('replaces the add button with an explanation on an expired plan', async () => {
    await openLog('Prep', { plan: 'expired' });

    expect(screen.queryByRole('button', { name: 'Add prep' })).toBeNull();
    expect(screen.getByText(/until a manager chooses a plan/)).toBeOnTheScreen();
  });
});

describe('prep', () => {
  async function fillPrepForm() {
    const app = await openLog('Prep');
    await pressButton('Add prep');
    await typeText('Food', ' Garlic sauce ');
    return app;
  }

  test('saves the trimmed item and its notes', async () => {
    const { getServerPayloads } = await fillPrepForm();
    await typeText('Notes (optional)', 'Use by Saturday');

    await pressButton('Save');

    expect(getServerPayloads('logEntries')).toMatchObject([
      { type: 'prep', flagged: false, details: { item: 'Garlic sauce', notes: 'Use by Saturday' } },
    ]);
  });

  test('lists a saved entry with its time and author', async () => {
    await fillPrepForm();

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Garlic sauce' })).toHaveTextContent(/10:41.*Elif/);
  });

  test('saves once on a double tap', async () => {
    const { getServerPayloads } = await fillPrepForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(getServerPayloads('logEntries')).toHaveLength(1);
  });

  test('keeps the typed item when storage is full', async () => {
    const { adapters } = await fillPrepForm();
    jest.spyOn(adapters.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressButton('Save');

    expect(screen.getByLabelText('Food')).toHaveDisplayValue(/Garlic sauce/);
    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  });
});

describe('waste', () => {
  async function fillWasteForm() {
    const app = await openLog('Waste');
    await pressButton('Add waste');
    await typeText('Food', 'Lettuce');
    await typeText('Quantity', '2 kg');
    return app;
  }

  test('stores a one-tap reason in both languages', async () => {
    const { getServerPayloads } = await fillWasteForm();
    await pressRole('radio', 'Gone off');

    await pressButton('Save');

    expect(getServerPayloads('logEntries')[0].details).toEqual({
      item: 'Lettuce',
      quantity: '2 kg',
      reason: 'Gone off',
      translations: { en: { reason: 'Gone off' }, tr: { reason: 'Bozuldu' } },
    });
  });

  test('stores an edited reason only as typed', async () => {
    const { getServerPayloads } = await fillWasteForm();
    await pressRole('radio', 'Gone off');
    await typeText('Reason', 'Gone off overnight');

    await pressButton('Save');

    expect(getServerPayloads('logEntries')[0].details).toMatchObject({
      reason: 'Gone off overnight',
      translations: null,
    });
  });

  test('requires a reason', async () => {
    await fillWasteForm();

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Fill this in.');
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { addDelivery } from '../../domain/support/fixtures.js';
import { createTestKitchen } from '../../support/testKitchen.js';
import { openArchive } from '../support/recordActions.js';
import { flushUpdates, pickDateTime, pressButton, pressRole } from '../support/userActions.js';

/** Creates a kitchen with one delivery per date, whose supplier is "Supplier <date>". */
function createKitchenWithDeliveries(dates) {
  const kitchen = createTestKitchen({ createdAt: '2026-05-01T09:00:00.000Z' });
  for (const date of dates) {
    const details = { supplier: `Supplier ${date}`, storageType: 'ambient', valueC: null };
    addDelivery(kitchen, details, { now: `${date}T09:00:00.000Z` });
  }
  return kitchen;
}

function openArchiveWithDeliveries(dates) {
  return openArchive({ kitchen: createKitchenWithDeliveries(dates), plan: 'pro' });
}

function getListedDates() {
  return screen.queryAllByText(/^Supplier \d/).map(({ props }) => props.children.slice(-10));
}

test('lists records newest first, past months of empty days', async () => {
  await openArchiveWithDeliveries(['2026-08-03', '2027-01-06', '2027-01-07']);

  expect(getListedDates()).toEqual(['2027-01-07', '2027-01-06', '2026-08-03']);
});

test('starts at the picked date', async () => {
  await openArchiveWithDeliveries(['2026-10-01', '2026-10-02', '2026-10-03']);

  await pickDateTime(/^Up to/, '2026-10-02');

  expect(getListedDates()).toEqual(['2026-10-02', '2026-10-01']);
});

test('says when the picked date itself has no records', async () => {
  await openArchiveWithDeliveries(['2026-10-01']);

  await pickDateTime(/^Up to/, '2026-10-02');

  expect(screen.getByText(/^Nothing on 2 Oct 2026/)).toBeOnTheScreen();
});

test('stops at exactly 6 calendar months', async () => {
  await openArchiveWithDeliveries(['2026-07-06', '2026-07-07']);

  expect(getListedDates()).toEqual(['2026-07-07']);
});

test('does not return records from 8 months ago in a date search on Pro', async () => {
  await openArchiveWithDeliveries(['2026-05-07', '2027-01-07']);

  await pickDateTime(/^Up to/, '2026-05-07');

  expect(getListedDates()).toEqual([]);
});

test('explains the limit and offers Export for a date before it', async () => {
  await openArchiveWithDeliveries(['2026-05-07']);

  await pickDateTime(/^Up to/, '2026-05-07');

  expect(screen.getByText(/^Records before 7 Jul 2026 are kept/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Export/ })).toBeOnTheScreen();
});

test('explains the limit at the end of the list', async () => {
  await openArchiveWithDeliveries(['2027-01-07']);

  expect(screen.getByRole('button', { name: /The archive goes back 6 months/ })).toBeOnTheScreen();
});

test('lists only the chosen record type', async () => {
  const kitchen = createKitchenWithDeliveries(['2027-01-07']);
  kitchen.addReading(kitchen.addEquipment(), 3);
  await openArchive({ kitchen });
  await pressButton(/^Record type/);

  await pressRole('radio', 'Temperature reading');

  expect(screen.getByRole('button', { name: /Elif/ })).toHaveTextContent(/Salad fridge · 3.0°C/);
});

test('says when no record matches', async () => {
  await openArchiveWithDeliveries([]);

  expect(screen.getByText('No records found')).toBeOnTheScreen();
});

test('opens a record from a day that start-up does not load', async () => {
  await openArchiveWithDeliveries(['2026-08-03']);

  await pressButton(/Supplier 2026-08-03/);

  expect(screen.getByText('Elif · 3 Aug 2026 10:00')).toBeOnTheScreen();
});

test('loads again after a storage failure', async () => {
  const { adapters } = await openArchiveWithDeliveries(['2026-10-01']);
  jest.spyOn(adapters.storage, 'multiGet').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await pickDateTime(/^Up to/, '2026-10-02');

  await pressButton('Try again');

  expect(getListedDates()).toEqual(['2026-10-01']);
});

describe('with a full first page', () => {
  const DATES = ['2026-10-01', ...Array(50).fill('2027-01-07')];

  test('does not load earlier days before scrolling', async () => {
    await openArchiveWithDeliveries(DATES);

    expect(screen.queryByText('The archive goes back 6 months')).toBeNull();
  });

  test('loads the remaining days when the list reaches its end', async () => {
    await openArchiveWithDeliveries(DATES);

    fireEvent(screen.getByRole('heading', { name: 'Today' }), 'endReached');
    await flushUpdates();

    expect(screen.getByText('The archive goes back 6 months')).toBeOnTheScreen();
  });
});

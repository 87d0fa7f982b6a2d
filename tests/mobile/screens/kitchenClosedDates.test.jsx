import { buildClosureWrites } from '@apronlog/domain';
import { screen } from '@testing-library/react-native';
import { createTestKitchen } from '../../support/testKitchen.js';
import { renderApp } from '../support/renderApp.jsx';
import { openMoreItem, pickDateTime, pressButton, pressRole } from '../support/userActions.js';

async function openClosedDates(kitchen) {
  const app = await renderApp({ kitchen });
  await openMoreItem('Settings');
  await pressButton(/^Kitchen details/);
  await pressButton(/^Closed dates/);
  return app;
}

async function markClosed(fromDate, toDate) {
  await pressButton('Add closed dates');
  await pickDateTime(/^First day closed/, fromDate);
  if (toDate) await pickDateTime(/^Last day closed/, toDate);
  await pressButton('Mark as closed');
}

describe('closed dates', () => {
  test('closes one date when only the first day is picked', async () => {
    const { getServerPayloads } = await openClosedDates();

    await markClosed('2027-01-11');

    expect(getServerPayloads('openDateOverrides')).toMatchObject([
      { date: '2027-01-11', open: false },
    ]);
  });

  test('lists a closed period with its author and time', async () => {
    await openClosedDates();

    await markClosed('2027-01-11', '2027-01-13');

    expect(screen.getByRole('button', { name: /^Mon 11 Jan – Wed 13 Jan/ })).toHaveTextContent(
      /Marked by Elif · Today 10:41/,
    );
  });

  test('refuses a date that is already closed', async () => {
    await openClosedDates(createTestKitchen({ openWeekdays: [4] }));

    await markClosed('2027-01-11');

    expect(screen.getByText('You are already closed then.')).toBeOnTheScreen();
  });

  test('reopens a period from today and leaves its past dates closed', async () => {
    const kitchen = createTestKitchen();
    const period = { fromDate: '2027-01-05', toDate: '2027-01-08' };
    kitchen.appendWrites(buildClosureWrites(kitchen.createContext(), kitchen.recordSet, period));
    await openClosedDates(kitchen);
    await pressButton(/Reopen$/);

    await pressButton('Reopen 2 days');

    expect(screen.getByText('Tue 5 Jan – Yesterday')).toBeOnTheScreen();
  });
});

describe('the closed-day notice', () => {
  async function openNotice({ openWeekdays = [1], plan } = {}) {
    const kitchen = createTestKitchen({ openWeekdays });
    kitchen.addEquipment();
    const staffMember = kitchen.addStaff({ pin: '5678' });
    const app = await renderApp({ kitchen, pin: '5678', plan });
    await pressRole('tab', 'Temperatures');
    return { ...app, staffMember };
  }

  test('lets a staff member mark today as open', async () => {
    const { getServerPayloads, staffMember } = await openNotice();

    await pressButton('Trading today');

    expect(getServerPayloads('openDateOverrides')).toMatchObject([
      { date: '2027-01-07', open: true, staffId: staffMember.id },
    ]);
    expect(screen.queryByText('Closed today')).toBeNull();
  });

  test('returns after Undo', async () => {
    await openNotice();
    await pressButton('Trading today');

    await pressButton('Undo');

    expect(screen.getByText('Closed today')).toBeOnTheScreen();
  });

  test('asks a kitchen with no fixed days whether it is trading', async () => {
    await openNotice({ openWeekdays: [] });

    expect(screen.getByText('Are you trading today?')).toBeOnTheScreen();
  });

  test('has no button on an expired plan', async () => {
    await openNotice({ plan: 'expired' });

    expect(screen.getByText('Closed today')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Trading today' })).toBeNull();
  });
});

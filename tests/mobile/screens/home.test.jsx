import { WEEKDAYS } from '@apronlog/domain';
import { screen } from '@testing-library/react-native';
import { createTestKitchen } from '../../support/testKitchen.js';
import { renderApp } from '../support/renderApp.jsx';
import { advanceTime, pressButton, pressKeys } from '../support/userActions.js';

function getTimestamp(timeOfDay) {
  return `2027-01-07T${timeOfDay}:00.000Z`;
}

function createKitchenWithFridge() {
  const kitchen = createTestKitchen();
  kitchen.addEquipment();
  for (const timeOfDay of ['10:00', '18:00']) {
    kitchen.createRecord('reminders', { target: 'temperature', timeOfDay, weekdays: WEEKDAYS });
  }
  return kitchen;
}

function createKitchenWithCheck(phase) {
  const kitchen = createTestKitchen();
  kitchen.createRecord('checkItems', { phase, label: 'Floors are clean' });
  return kitchen;
}

test('starts the opening checks first', async () => {
  await renderApp({ kitchen: createKitchenWithCheck('opening'), now: getTimestamp('08:50') });

  await pressButton('Start opening checks');

  expect(screen.getByRole('checkbox', { name: 'Floors are clean' })).toBeOnTheScreen();
});

test('does not ask for opening checks that were due before Setup', async () => {
  const kitchen = createTestKitchen({ createdAt: getTimestamp('14:00') });
  kitchen.createRecord('checkItems', { phase: 'opening', label: 'Floors are clean' });

  await renderApp({ kitchen, now: getTimestamp('14:05') });

  expect(screen.queryByText(/Start opening checks|Not signed/)).toBeNull();
});

test('shows who signed the opening checks and when', async () => {
  const kitchen = createKitchenWithCheck('opening');
  kitchen.createRecord(
    'checkSignoffs',
    { phase: 'opening', itemResults: [] },
    { now: getTimestamp('09:05') },
  );

  await renderApp({ kitchen });

  expect(screen.getByText('Signed by Elif at 09:05')).toBeOnTheScreen();
});

test('counts a reading saved offline as not synced', async () => {
  const { server, launchApp } = await renderApp({ kitchen: createKitchenWithFridge() });
  server.faults.isOffline = true;
  await pressButton('Start checks');
  await pressKeys('3');
  await pressButton(/^Save/);

  await launchApp();
  await pressKeys('1234');

  expect(screen.getByRole('button', { name: '1 not synced' })).toBeOnTheScreen();
});

test('turns a due check overdue as time passes', async () => {
  await renderApp({ kitchen: createKitchenWithFridge(), now: getTimestamp('10:59') });

  await advanceTime(60_000);

  expect(screen.getByText('1 overdue')).toBeOnTheScreen();
});

test('shows a missed check beside the progress', async () => {
  await renderApp({ kitchen: createKitchenWithFridge(), now: getTimestamp('16:30') });

  expect(screen.getByText('0 of 2 checked · 1 missed')).toBeOnTheScreen();
});

test('stays on the previous business day after midnight', async () => {
  await renderApp({ now: '2027-01-08T00:40:00.000Z' });

  expect(screen.getByText('Thursday 7 January')).toBeOnTheScreen();
});

test('rolls over at the day start time', async () => {
  await renderApp({ now: '2027-01-08T03:59:00.000Z' });

  await advanceTime(60_000);

  expect(screen.getByText('Friday 8 January')).toBeOnTheScreen();
});

test('opens the cleaning list that has an overdue task', async () => {
  const kitchen = createTestKitchen();
  kitchen.createRecord('cleaningTasks', {
    name: 'Grease trap',
    frequency: 'weekly',
    intervalDays: 7,
    firstDueDate: '2027-01-05',
  });
  await renderApp({ kitchen });

  await pressButton('Start cleaning');

  expect(screen.getByRole('checkbox', { name: /Grease trap/ })).toBeOnTheScreen();
});

test('names the next task when nothing is due yet', async () => {
  await renderApp({ kitchen: createKitchenWithCheck('closing'), now: getTimestamp('13:00') });

  expect(screen.getByText('Next: closing checks at 22:00')).toBeOnTheScreen();
});

test('ends the day with the diary signature', async () => {
  await renderApp({ now: getTimestamp('22:05') });

  await pressButton("Sign today's diary");
  await pressButton('Sign as Elif');

  expect(screen.getByText('Nothing more to do today')).toBeOnTheScreen();
});

test('makes checks due on a closed day once someone taps Trading today', async () => {
  const kitchen = createKitchenWithFridge();
  kitchen.createRecord('openDateOverrides', { date: '2027-01-07', open: false });
  await renderApp({ kitchen });

  await pressButton('Trading today');

  expect(screen.getByText('Check 1 temperature')).toBeOnTheScreen();
});

test('tells a manager that the review is due after 28 days', async () => {
  await renderApp({ now: '2027-01-29T10:00:00.000Z' });

  expect(screen.getByRole('button', { name: '4-weekly review is due' })).toBeOnTheScreen();
});

test('does not mention the review before it is due', async () => {
  await renderApp({ now: '2027-01-28T10:00:00.000Z' });

  expect(screen.queryByText(/4-weekly review/)).toBeNull();
});

test('switches to another person and their language', async () => {
  const kitchen = createTestKitchen();
  kitchen.addStaff({ name: 'Mehmet', pin: '5678', locale: 'tr' });
  await renderApp({ kitchen });

  await pressButton('Switch user: Elif');
  await pressKeys('5678');

  expect(screen.getByRole('button', { name: 'Kullanıcı değiştir: Mehmet' })).toBeOnTheScreen();
});

test.each(['Safe methods', 'Free from', 'Other logs'])('opens %s in one tap', async (name) => {
  await renderApp();

  await pressButton(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

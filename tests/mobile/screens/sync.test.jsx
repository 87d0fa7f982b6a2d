import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/memoryServer/responses.js';
import { OWNER_PIN } from '../../support/testKitchen.js';
import { createKitchenWithStaff, saveSupplier, STAFF_PIN } from '../support/accountActions.js';
import { renderApp } from '../support/renderApp.jsx';
import {
  createKitchenWithConflict,
  REJECTION,
  renderAppWithQueue,
} from '../support/syncFixtures.js';
import { openMoreItem, pressButton } from '../support/userActions.js';

const READING_TITLE = 'Salad fridge · 3.0°C';
const UPLOAD = { fileKey: 'a'.repeat(64), mime: 'application/pdf', name: 'Pests.pdf', error: null };
const FAILED_UPLOAD = { ...UPLOAD, error: { code: 'quota_exceeded', message: 'quota is used' } };

async function openSync() {
  await openMoreItem('Settings');
  await pressButton('Sync');
}

async function openSyncWithQueue(queue) {
  const app = await renderAppWithQueue(queue);
  await openSync();
  return app;
}

async function openDismissalQuestion() {
  const { server } = await renderApp();
  server.faults.getResponse = (routeName) =>
    routeName === 'POST /sync' && createErrorResponse(400, 'invalid_request');
  await saveSupplier('Aegean Meats');
  await openSync();
  await pressButton('Dismiss: Aegean Meats');
}

test('shows the last sync time', async () => {
  await renderApp();

  await openSync();

  expect(screen.getByText('Last synced: Today 10:41')).toBeOnTheScreen();
});

test('says why the last sync failed', async () => {
  await openSyncWithQueue({});

  expect(screen.getByText(/Apronlog cannot be reached/)).toBeOnTheScreen();
});

test.each([
  ['subject', READING_TITLE],
  ['author', /· Elif$/],
  ['time', 'Today 09:15'],
])("shows a pending write's %s to a manager", async (_, expectedText) => {
  await openSyncWithQueue({ readingCount: 1 });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('sends the queue on Sync now', async () => {
  const { server, getServerPayloads } = await openSyncWithQueue({ readingCount: 3 });
  server.faults.isOffline = false;

  await pressButton('Sync now');

  expect(getServerPayloads('temperatureReadings')).toHaveLength(3);
});

test('renders only the visible rows of 2,000 pending writes', async () => {
  await openSyncWithQueue({ readingCount: 2000 });

  expect(screen.getAllByText(READING_TITLE).length).toBeLessThan(100);
});

test("translates a failed write's reason", async () => {
  await openSyncWithQueue({ readingCount: 1, error: REJECTION });

  expect(screen.getByText('Something in this record is not valid.')).toBeOnTheScreen();
});

test('sends failed writes on Retry all', async () => {
  const { server } = await openSyncWithQueue({ readingCount: 2, error: REJECTION });
  server.faults.isOffline = false;

  await pressButton('Retry all');

  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});

test.each([
  ['a failed new log', { readingCount: 1, error: REJECTION }],
  ['an upload that has not failed', { uploads: [UPLOAD] }],
])('cannot dismiss %s', async (_, queue) => {
  await openSyncWithQueue(queue);

  expect(screen.queryByRole('button', { name: /^Dismiss/ })).toBeNull();
});

test('dismisses a failed configuration change', async () => {
  await openDismissalQuestion();

  await pressButton('Dismiss');

  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});

test('keeps a failed change when the question is declined', async () => {
  await openDismissalQuestion();

  await pressButton('Cancel');

  expect(screen.getByText('1 failed to sync')).toBeOnTheScreen();
});

test("translates a failed upload's reason", async () => {
  await openSyncWithQueue({ uploads: [FAILED_UPLOAD] });

  expect(screen.getByText("Your kitchen's space for files is full.")).toBeOnTheScreen();
});

test('dismisses a failed upload', async () => {
  await openSyncWithQueue({ uploads: [FAILED_UPLOAD] });
  await pressButton('Dismiss: File: Pests.pdf');

  await pressButton('Dismiss');

  expect(screen.queryByText('File: Pests.pdf')).toBeNull();
});

test('lists no writes to a staff member', async () => {
  await openSyncWithQueue({ readingCount: 1, error: REJECTION, pin: STAFF_PIN });

  expect(screen.queryByText(READING_TITLE)).toBeNull();
});

test('asks a staff member to report a failure', async () => {
  await openSyncWithQueue({ readingCount: 1, error: REJECTION, pin: STAFF_PIN });

  expect(screen.getByText(/Tell a manager/)).toBeOnTheScreen();
});

test("opens a conflict's record with its other version", async () => {
  await renderApp({ kitchen: createKitchenWithConflict() });
  await openSync();

  await pressButton('Drinks fridge');

  expect(await screen.findAllByText(/Dairy fridge/)).not.toHaveLength(0);
});

test('opens a staff member who shares a PIN', async () => {
  const kitchen = createKitchenWithStaff();
  kitchen.addStaff({ name: 'Ayşe', pin: STAFF_PIN });
  await renderApp({ kitchen, pin: OWNER_PIN });
  await openSync();

  await pressButton(/Has the same PIN as Sam/);

  expect(screen.getByRole('heading', { name: 'Ayşe' })).toBeOnTheScreen();
});

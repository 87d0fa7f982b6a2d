import { screen } from '@testing-library/react-native';
import { DARK_COLORS } from '@/constants/colors';
import { OWNER_PIN } from '../../support/testKitchen.js';
import { createKitchenWithStaff, openSettings, STAFF_PIN } from '../support/accountActions.js';
import { pressButton, pressKeys, pressRole, resumeAppAt } from '../support/userActions.js';

const COMMON_ROWS = ['Reminders', 'Bluetooth probe', 'Sync', 'Plan'];
const CONFIGURATION_ROWS = ['Kitchen details', 'Equipment', 'Check times'];
const MANAGER_ROWS = [...COMMON_ROWS, ...CONFIGURATION_ROWS, 'Sign out'];
const OWNER_ROWS = [...MANAGER_ROWS, 'Change password', 'Delete account'];

function listVisibleRows() {
  return OWNER_ROWS.filter((name) => screen.queryByRole('button', { name }));
}

test('shows every row to the owner', async () => {
  await openSettings();

  expect(listVisibleRows()).toEqual(OWNER_ROWS);
});

test.each([
  ['manager', MANAGER_ROWS],
  ['staff', COMMON_ROWS],
])('limits the rows of the %s role', async (role, expectedRows) => {
  await openSettings({ kitchen: createKitchenWithStaff({ role }), pin: STAFF_PIN });

  expect(listVisibleRows()).toEqual(expectedRows);
});

test('hides configuration on an expired plan', async () => {
  await openSettings({ plan: 'expired' });

  expect(listVisibleRows()).toEqual(
    OWNER_ROWS.filter((name) => !CONFIGURATION_ROWS.includes(name)),
  );
});

test.each([...COMMON_ROWS, ...CONFIGURATION_ROWS])('opens %s', async (name) => {
  await openSettings();

  await pressButton(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test.each([
  ['the trial days left', 'Free trial: 30 days left'],
  ['the sync status', 'Everything is synced'],
  ['the disclaimer', /does not replace your legal duties/],
  ['that the FSA does not endorse the app', /not made or endorsed by the Food Standards Agency/],
])('shows %s', async (_, expectedText) => {
  await openSettings();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['the owner', OWNER_PIN],
  ['a staff member', STAFF_PIN],
])('switches the language of %s', async (_, pin) => {
  await openSettings({ kitchen: createKitchenWithStaff(), pin });

  await pressRole('tab', 'Türkçe');

  expect(screen.getByRole('heading', { name: 'Ayarlar' })).toBeOnTheScreen();
});

test("leaves another person's language unchanged", async () => {
  const { launchApp } = await openSettings({ kitchen: createKitchenWithStaff(), pin: STAFF_PIN });
  await pressRole('tab', 'Türkçe');
  await launchApp();

  await pressKeys(OWNER_PIN);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('explains a denied notification permission', async () => {
  const { adapters } = await openSettings();
  adapters.notifier.permissionStatus = 'denied';

  await resumeAppAt('2027-01-07T10:42:00.000Z');

  expect(screen.getByText(/Notifications for Apronlog are turned off/)).toBeOnTheScreen();
});

test('keeps the dark theme after a restart', async () => {
  const { launchApp } = await openSettings();
  await pressRole('tab', 'Dark');

  await launchApp();

  expect(await screen.findByText('Harbour Grill')).toHaveStyle({ color: DARK_COLORS.text });
});

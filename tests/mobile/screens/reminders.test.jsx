import { screen } from '@testing-library/react-native';
import { addCheckTime, createScheduledKitchen } from '../../domain/support/fixtures.js';
import { renderApp, TEST_NOW } from '../support/renderApp.jsx';
import {
  openMoreItem,
  pickDateTime,
  pressButton,
  pressRole,
  resumeAppAt,
} from '../support/userActions.js';

const SWITCH_NAME = /Notifications on this device/;

async function openReminders(renderOptions) {
  const { kitchen } = createScheduledKitchen({ checkTimes: [] });
  addCheckTime(kitchen, { timeOfDay: '20:00', equipmentKinds: ['fridge'] });
  addCheckTime(kitchen, { target: 'closing', timeOfDay: '21:45' });
  kitchen.addStaff({ pin: '5678' });
  const app = await renderApp({ kitchen, ...renderOptions });
  await openMoreItem('Settings');
  await pressButton(/^Reminders/);
  return app;
}

async function openCheckSchedule() {
  const app = await openReminders();
  await pressButton(/Check times/);
  return app;
}

async function setPermissionStatus({ notifier }, permissionStatus) {
  notifier.permissionStatus = permissionStatus;
  await resumeAppAt(TEST_NOW);
}

describe('the times', () => {
  test('adds a check time for one kind of equipment', async () => {
    const { getServerPayloads } = await openCheckSchedule();
    await pressButton('Add a time: Freezer');
    await pickDateTime('Time', '15:30');
    await pressRole('checkbox', 'Sun');

    await pressButton('Save');

    expect(getServerPayloads('reminders').at(-1)).toMatchObject({
      target: 'temperature',
      timeOfDay: '15:30',
      weekdays: [1, 2, 3, 4, 5, 6],
      equipmentKinds: ['freezer'],
    });
  });

  test('lists a changed time after it is saved', async () => {
    await openReminders();
    await pressButton(/^Closing checks: 21:45/);
    await pickDateTime('Time: 21:45', '22:15');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Closing checks: 22:15/ })).toBeOnTheScreen();
  });

  test('explains which day a time after midnight belongs to', async () => {
    await openReminders();
    await pressButton('Add a time: Cleaning');

    await pickDateTime('Time', '00:30');

    expect(screen.getByText(/Monday means Monday night/)).toBeOnTheScreen();
  });

  test('requires a time', async () => {
    await openReminders();
    await pressButton('Add a time: Opening checks');

    await pressButton('Save');

    expect(screen.getByText('Choose a time.')).toBeOnTheScreen();
  });

  test('refuses a time that is already set', async () => {
    await openCheckSchedule();
    await pressButton('Add a time: Fridge');
    await pickDateTime('Time', '20:00');

    await pressButton('Save');

    expect(screen.getByText('This time is already set for one of these days.')).toBeOnTheScreen();
  });

  test('cancels the notifications of a deleted time', async () => {
    const { adapters } = await openCheckSchedule();
    await pressButton(/^Fridge: 20:00/);
    await pressButton('Delete');

    await pressButton('Delete');

    expect(adapters.notifier.scheduled.size).toBe(0);
  });

  test.each([
    ['to staff', { pin: '5678' }],
    ['on an expired plan', { plan: 'expired' }],
  ])('offers no changes %s', async (_, renderOptions) => {
    await openReminders(renderOptions);

    expect(screen.queryByRole('button', { name: /Add a time|21:45/ })).toBeNull();
  });
});

describe('notifications on this device', () => {
  test('are cancelled by the switch', async () => {
    const { adapters } = await openReminders();

    await pressRole('switch', SWITCH_NAME);

    expect(adapters.notifier.scheduled.size).toBe(0);
  });

  test('are turned off without a change to the schedule', async () => {
    const { account } = await openReminders();
    const expectedWriteCount = account.writes.length;

    await pressRole('switch', SWITCH_NAME);

    expect(account.writes).toHaveLength(expectedWriteCount);
  });

  test('return when the switch is turned on again', async () => {
    const { adapters } = await openReminders();
    await pressRole('switch', SWITCH_NAME);

    await pressRole('switch', SWITCH_NAME);

    expect(adapters.notifier.scheduled.size).toBeGreaterThan(0);
  });

  test('lead to the system settings when permission is denied', async () => {
    const { adapters } = await openReminders();
    await setPermissionStatus(adapters, 'denied');

    await pressButton('Open device settings');

    expect(adapters.links.settingsOpenCount).toBe(1);
  });

  test('lose their warning once permission is granted in the system settings', async () => {
    const { adapters } = await openReminders();
    await setPermissionStatus(adapters, 'denied');

    await setPermissionStatus(adapters, 'granted');

    expect(screen.queryByText('Reminders cannot be shown')).toBeNull();
  });

  test('can be allowed while the system still prompts', async () => {
    const { adapters } = await openReminders();
    await setPermissionStatus(adapters, 'undetermined');

    await pressButton('Allow notifications');

    expect(adapters.notifier.scheduled.size).toBeGreaterThan(0);
  });

  test('report a failure to schedule', async () => {
    const { adapters } = await openReminders();
    jest.spyOn(adapters.notifier, 'getScheduledIds').mockRejectedValue(new Error('unavailable'));

    await resumeAppAt(TEST_NOW);

    expect(screen.getByText('This device could not set its reminders.')).toBeOnTheScreen();
  });
});

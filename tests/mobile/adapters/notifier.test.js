import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from '@/adapters/notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOW = '2027-01-07T10:00:00.000Z';
const REMINDER = {
  id: 'recheck-1',
  title: 'Re-check',
  body: 'Salad fridge',
  fireAt: '2027-01-07T10:30:00.000Z',
  data: { screen: 'Flags' },
};
const TAP_RESPONSE = {
  notification: { date: 1, request: { identifier: REMINDER.id, content: { data: REMINDER.data } } },
};

const emitTap = () =>
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](TAP_RESPONSE);

function launchByTap() {
  Notifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
}

let notifier;

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: new Date(NOW) });
  notifier = createNotifier();
});

test('shows a notification while the app is in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('schedules a one-shot date trigger under the given id', async () => {
  await notifier.schedule(REMINDER);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'recheck-1',
    content: { title: 'Re-check', body: 'Salad fridge', data: REMINDER.data, sound: true },
    trigger: { type: 'date', date: Date.parse(REMINDER.fireAt), channelId: 'reminders' },
  });
});

test('schedules nothing when fireAt has passed', async () => {
  await notifier.schedule({ ...REMINDER, fireAt: NOW });

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('cancels the notification with the same id when fireAt has passed', async () => {
  await notifier.schedule({ ...REMINDER, fireAt: NOW });

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('recheck-1');
});

test('lists the ids of scheduled notifications', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'a' }]);

  expect(await notifier.getScheduledIds()).toEqual(['a']);
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('maps the prompt result granted: %p to %s', async (granted, expectedStatus) => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await notifier.registerDevice({ channelName: 'Reminders' })).toBe(expectedStatus);
});

if (Platform.OS === 'android') {
  test('creates the named channel before the permission prompt', async () => {
    const steps = [];
    Notifications.setNotificationChannelAsync.mockImplementation(async (_id, { name }) =>
      steps.push(name),
    );
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      steps.push('prompt');
      return { granted: true };
    });

    await notifier.registerDevice({ channelName: 'Hatırlatıcılar' });

    expect(steps).toEqual(['Hatırlatıcılar', 'prompt']);
  });
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false, status: 'denied' }, 'denied'],
])('maps the permission %j to %s', async (permission, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await notifier.getPermissionStatus()).toBe(expectedStatus);
});

test('delivers the data of a tapped notification', () => {
  const listener = jest.fn();
  notifier.subscribeToTaps(listener);

  emitTap();

  expect(listener.mock.calls).toEqual([[REMINDER.data]]);
});

test('delivers the launch tap to the first subscription only', () => {
  launchByTap();
  const listener = jest.fn();
  notifier.subscribeToTaps(listener);

  notifier.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[REMINDER.data]]);
});

test('ignores the launch tap when it arrives again as an event', () => {
  launchByTap();
  const listener = jest.fn();
  notifier.subscribeToTaps(listener);

  emitTap();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('removes the tap listener on unsubscribe', () => {
  const remove = jest.fn();
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  const unsubscribe = notifier.subscribeToTaps(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});

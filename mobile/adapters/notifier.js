import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

// iOS truncates a trigger's date to whole seconds, and throws unless the result is in the future.
const MIN_LEAD_TIME_MS = 2000;

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function cancelNotification(id) {
  return Notifications.cancelScheduledNotificationAsync(id);
}

/** Replaces the notification that has the same `id`. A `fireAt` in the past only cancels it. */
async function scheduleNotification({ id, title, body, fireAt, data }) {
  const date = Date.parse(fireAt);
  if (date - Date.now() < MIN_LEAD_TIME_MS) {
    await cancelNotification(id);
    return;
  }
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

async function registerDevice({ channelName }) {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
    android: {},
  });
  return granted ? 'granted' : 'denied';
}

// From API 33, Android's own `status` is 'denied' before the first prompt.
async function getPermissionStatus() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function getScheduledIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

function subscribeToTaps(listener) {
  // The tap that launched the app can arrive both as the last response and as an event.
  let lastTapKey = null;

  function handleResponse({ notification: { request, date } }) {
    Notifications.clearLastNotificationResponse();
    const tapKey = `${request.identifier}:${date}`;
    if (tapKey === lastTapKey) return;
    lastTapKey = tapKey;
    listener(request.content.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createNotifier() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  return {
    schedule: scheduleNotification,
    cancel: cancelNotification,
    registerDevice,
    getPermissionStatus,
    getScheduledIds,
    subscribeToTaps,
  };
}

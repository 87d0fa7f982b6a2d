import { createEmitter } from './emitter.js';

export function createFakeNotifier() {
  const taps = createEmitter();
  const launchTaps = [];

  const notifier = {
    permissionStatus: 'undetermined',
    channelName: null,
    /** The pending notifications by id. */
    scheduled: new Map(),
    cancelledIds: [],

    /** Without a subscriber, this is the tap that launches the app. */
    emitTap(data) {
      if (taps.hasListeners()) taps.emit(data);
      else launchTaps.push(data);
    },

    async schedule(notification) {
      notifier.scheduled.set(notification.id, notification);
    },

    async cancel(id) {
      notifier.scheduled.delete(id);
      notifier.cancelledIds.push(id);
    },

    async registerDevice({ channelName }) {
      notifier.channelName = channelName;
      if (notifier.permissionStatus === 'undetermined') notifier.permissionStatus = 'granted';
      return notifier.permissionStatus;
    },

    getPermissionStatus: async () => notifier.permissionStatus,
    getScheduledIds: async () => [...notifier.scheduled.keys()],

    subscribeToTaps(listener) {
      launchTaps.splice(0).forEach((data) => listener(data));
      return taps.subscribe(listener);
    },
  };
  return notifier;
}

import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

/**
 * Updates the `Notifier`. Holds the `permissionStatus` (null until read), the `error` of the
 * last failed update, and the `pendingTap` whose screen has not been opened yet.
 */
export function createNotificationStore({ adapters: { notifier }, preferenceStore, getNow }) {
  const store = createStore(() => ({ permissionStatus: null, error: null, pendingTap: null }));
  const { setState } = store;
  // Each run reads the pending ids and then changes them, so two must never interleave.
  const runExclusively = pLimit(1);
  let listRequests = null;

  async function applyDifferences() {
    const permissionStatus = await notifier.getPermissionStatus();
    setState({ permissionStatus });
    const scheduledIds = await notifier.getScheduledIds();
    const isEnabled =
      permissionStatus === 'granted' && preferenceStore.getState().areNotificationsEnabled;
    const requests = isEnabled && listRequests ? listRequests(getNow()) : [];

    // Cancelling comes first, so that the pending count stays within the limit of iOS.
    for (const id of scheduledIds) {
      if (!requests.some((request) => request.id === id)) await notifier.cancel(id);
    }
    for (const request of requests) {
      const isMissing = request.fireAt > getNow() && !scheduledIds.includes(request.id);
      if (isMissing) await notifier.schedule(request);
    }
  }

  async function reconcileNotifications() {
    // A queued run reads the latest state when it starts.
    if (runExclusively.pendingCount > 0) return;
    try {
      await runExclusively(applyDifferences);
      setState({ error: null });
    } catch (error) {
      setState({ error });
    }
  }

  async function requestPermission(channelName) {
    await notifier.registerDevice({ channelName });
    await reconcileNotifications();
  }

  /** Never prompts twice, although Android still reports 'undetermined' after one refusal. */
  async function requestPermissionOnce(channelName) {
    const { areNotificationsEnabled, hasRequestedNotifications } = preferenceStore.getState();
    if (!areNotificationsEnabled || hasRequestedNotifications) return;
    await requestPermission(channelName);
    await preferenceStore.updatePreferences({ hasRequestedNotifications: true });
  }

  return {
    ...store,
    reconcileNotifications,
    requestPermission,
    requestPermissionOnce,

    /** `requestSource(now)` lists the requests to have pending. Null cancels them all. */
    setRequestSource(requestSource) {
      listRequests = requestSource;
      reconcileNotifications();
    },

    setPendingTap(pendingTap) {
      setState({ pendingTap });
    },
  };
}

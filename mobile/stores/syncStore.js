import { createStore } from 'zustand/vanilla';
import { getRequestTimeoutMs } from '../sync/requestTimeout.js';
import { getRetryDelayMs } from '../sync/retryDelay.js';
import { runSync } from '../sync/runSync.js';

const POLL_INTERVAL_MS = 60_000;

/** Schedules syncs, one at a time, and holds their status. `error` is the last sync's failure. */
export function createSyncStore({ client, ...dependencies }) {
  const store = createStore(() => ({
    isSyncing: false,
    error: null,
    failureCount: 0,
    pulledWriteCount: 0,
  }));
  const { getState, setState } = store;

  // Null while sync is stopped.
  let abortController = null;
  let runningSync = null;
  let isSyncRequested = false;
  let timerId;
  // Both outlive a failed sync, so that the next one gets further.
  let timeoutCount = 0;
  const acceptedIds = new Set();

  function countPulledWrites(page) {
    setState({ pulledWriteCount: getState().pulledWriteCount + page.writes.length });
  }

  async function attemptSync(signal) {
    const timeout = getRequestTimeoutMs(timeoutCount);
    try {
      await runSync({
        ...dependencies,
        client: { sendRequest: (config) => client.sendRequest({ timeout, ...config, signal }) },
        acceptedIds,
        onPagePulled: countPulledWrites,
      });
      timeoutCount = 0;
      setState({ error: null, failureCount: 0 });
    } catch (error) {
      if (error.code === 'timeout') timeoutCount += 1;
      setState({ error, failureCount: getState().failureCount + 1 });
    }
  }

  function scheduleNextSync() {
    const { failureCount } = getState();
    const delayMs =
      failureCount > 0 ? getRetryDelayMs(failureCount, Math.random()) : POLL_INTERVAL_MS;
    timerId = setTimeout(syncNow, delayMs);
  }

  async function runRequestedSyncs() {
    clearTimeout(timerId);
    setState({ isSyncing: true });
    while (isSyncRequested && abortController) {
      isSyncRequested = false;
      await attemptSync(abortController.signal);
    }
    runningSync = null;
    if (abortController) scheduleNextSync();
    setState({ isSyncing: false });
  }

  /** Resolves when a sync that started after this call has ended. Never rejects: see `error`. */
  async function syncNow() {
    if (!abortController) return;
    isSyncRequested = true;
    runningSync ??= runRequestedSyncs();
    await runningSync;
  }

  return {
    ...store,
    syncNow,

    /** Syncs now, unless a retry is already waiting for its backoff delay. */
    requestSync() {
      const { failureCount, isSyncing } = getState();
      if (failureCount === 0 || isSyncing) syncNow();
    },

    startSync() {
      abortController ??= new AbortController();
      return syncNow();
    },

    /** Aborts the running request, and resolves when sync no longer touches storage. */
    async stopSync() {
      clearTimeout(timerId);
      abortController?.abort();
      abortController = null;
      await runningSync;
    },
  };
}

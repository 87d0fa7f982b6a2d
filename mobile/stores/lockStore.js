import { addMinutes, countMinutesBetween, findStaffByPin } from '@apronlog/domain';
import { createStore } from 'zustand/vanilla';

export const MAX_PIN_ATTEMPT_COUNT = 5;
const LOCKOUT_MINUTES = 1;
const IDLE_TIMEOUT_MINUTES = 10;
const STORAGE_NAME = 'lock';

/** Holds who is using the device. The attempt count, lockout and Inspection Mode are persisted. */
export function createLockStore({ kitchenId, kitchenStorage, getNow }) {
  const store = createStore(() => ({
    isLocked: true,
    // Kept while locked, so that the same person resumes the open screen.
    activeStaffId: null,
    failedAttemptCount: 0,
    lockoutEndsAt: null,
    isInspecting: false,
  }));
  const { getState, setState } = store;
  let lastActivityAt = getNow();

  // Memory changes first: a full disk must not disable the lockout or keep anyone locked out.
  async function persistChanges(changes) {
    const hasChanges = Object.entries(changes).some(([key, value]) => getState()[key] !== value);
    if (!hasChanges) return;
    setState(changes);
    const { failedAttemptCount, lockoutEndsAt, isInspecting } = getState();
    await kitchenStorage.writeLocalValue(STORAGE_NAME, {
      failedAttemptCount,
      lockoutEndsAt,
      isInspecting,
    });
  }

  /** A lockout that ends over a minute from now means that the clock was set back: it is over. */
  function getLockoutSecondsLeft() {
    const { lockoutEndsAt } = getState();
    if (!lockoutEndsAt) return 0;
    const secondsLeft = Math.ceil((Date.parse(lockoutEndsAt) - Date.parse(getNow())) / 1000);
    return secondsLeft > 0 && secondsLeft <= LOCKOUT_MINUTES * 60 ? secondsLeft : 0;
  }

  function recordFailedAttempt() {
    const failedAttemptCount = getState().failedAttemptCount + 1;
    if (failedAttemptCount < MAX_PIN_ATTEMPT_COUNT) return persistChanges({ failedAttemptCount });
    return persistChanges({
      failedAttemptCount: 0,
      lockoutEndsAt: addMinutes(getNow(), LOCKOUT_MINUTES),
    });
  }

  function lockApp() {
    setState({ isLocked: true });
  }

  /** Compares timestamps, so that time in the background counts. */
  function lockIfIdle() {
    const idleMinutes = Math.abs(countMinutesBetween(lastActivityAt, getNow()));
    if (idleMinutes >= IDLE_TIMEOUT_MINUTES) lockApp();
  }

  return {
    ...store,
    getLockoutSecondsLeft,
    lockApp,
    lockIfIdle,

    async loadLock() {
      setState({ ...(await kitchenStorage.readLocalValue(STORAGE_NAME)) });
    },

    /** Returns the `staffMembers` whose PIN is `pin`. No match counts as a failed attempt. */
    async verifyPin(pin, staffMembers) {
      if (getLockoutSecondsLeft() > 0) return [];
      const matches = findStaffByPin(staffMembers, pin, kitchenId);
      if (matches.length === 0) await recordFailedAttempt();
      return matches;
    },

    /** Also leaves Inspection Mode. */
    async unlockApp(staffId) {
      lastActivityAt = getNow();
      setState({ isLocked: false, activeStaffId: staffId });
      await persistChanges({ failedAttemptCount: 0, lockoutEndsAt: null, isInspecting: false });
    },

    recordActivity() {
      lockIfIdle();
      lastActivityAt = getNow();
    },

    async startInspection() {
      setState({ isLocked: true, activeStaffId: null });
      await persistChanges({ isInspecting: true });
    },
  };
}

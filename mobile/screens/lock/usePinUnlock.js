import { PIN_LENGTH } from '@apronlog/domain';
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters, useKitchenServices } from '@/hooks/store/useServices';
import { useLockState } from '@/hooks/store/useStaff';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { MAX_PIN_ATTEMPT_COUNT } from '@/stores/lockStore';

const COUNTDOWN_INTERVAL_MS = 500;

function subscribeToCountdown(listener) {
  const timerId = setInterval(listener, COUNTDOWN_INTERVAL_MS);
  return () => clearInterval(timerId);
}

/** The PIN lock's state. Picking a name is optional, unless two `staffMembers` share the PIN. */
export function usePinUnlock(staffMembers) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { lockStore } = useKitchenServices();
  const failedAttemptCount = useLockState((state) => state.failedAttemptCount);
  const lockoutSeconds = useSyncExternalStore(
    subscribeToCountdown,
    lockStore.getLockoutSecondsLeft,
  );
  const [pin, setPin] = useState('');
  const [pressedStaffId, setPressedStaffId] = useState(null);
  // A sync can deactivate the selected person, whose name can then no longer be deselected.
  const selectedStaffId = staffMembers.find(({ id }) => id === pressedStaffId)?.id;
  // The staff whose PIN was last typed, or null while one is being typed.
  const [matches, setMatches] = useState(null);
  const isAmbiguous = matches?.length > 1;

  const [unlockApp] = useAsyncAction(lockStore.unlockApp);
  const [submitPin] = useAsyncAction(async (typedPin) => {
    const candidates = staffMembers.filter(({ id }) => !selectedStaffId || id === selectedStaffId);
    const matchingStaff = await lockStore.verifyPin(typedPin, candidates);
    setMatches(matchingStaff);
    if (matchingStaff.length === 0) haptics.playFeedback('warning');
    if (matchingStaff.length === 1) await unlockApp(matchingStaff[0].id);
  });

  function changePin(nextPin) {
    const isComplete = nextPin.length === PIN_LENGTH;
    setMatches(null);
    setPin(isComplete ? '' : nextPin);
    if (isComplete) submitPin(nextPin);
  }

  function selectStaff(staffId) {
    if (isAmbiguous) unlockApp(staffId);
    else setPressedStaffId(staffId === selectedStaffId ? null : staffId);
  }

  function getPinError() {
    if (lockoutSeconds > 0) return t('lock.lockout', { count: lockoutSeconds });
    if (matches?.length !== 0 || failedAttemptCount === 0) return null;
    return t('lock.wrongPin', { count: MAX_PIN_ATTEMPT_COUNT - failedAttemptCount });
  }

  return {
    isAmbiguous,
    listedStaff: isAmbiguous ? matches : staffMembers,
    selectedStaffId,
    selectStaff,
    pinPadProps: {
      value: pin,
      onChange: changePin,
      error: getPinError(),
      isDisabled: lockoutSeconds > 0,
    },
  };
}

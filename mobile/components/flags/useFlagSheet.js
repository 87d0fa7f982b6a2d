import { isFlagOpen } from '@apronlog/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useFlag } from '@/components/flags/useFlags';
import { useRecordWriter } from '@/hooks/store/useRecords';
import { useAdapters } from '@/hooks/store/useServices';

/**
 * The state of a sheet that adds an action to the flag at `reference`. `openFlag` is null once the
 * flag has closed, on any device. `onClose` is called once per flag.
 */
export function useFlagSheet(reference, { onClose, onRecheckFailed }) {
  const { haptics } = useAdapters();
  const recordWriter = useRecordWriter();
  const isFocused = useIsFocused();
  const flag = useFlag(reference);
  const isOpen = flag !== null && isFlagOpen(flag);
  const closedRecordIdRef = useRef(null);

  function closeSheet() {
    if (closedRecordIdRef.current === reference.recordId) return;
    closedRecordIdRef.current = reference.recordId;
    onClose();
  }

  // `onClose` may navigate, so it waits until no other screen is above this one.
  const handleFlagClosed = useEffectEvent(closeSheet);
  useEffect(() => {
    if (!isOpen && isFocused) handleFlagClosed();
  }, [isOpen, isFocused, reference.recordId]);

  async function saveAction(fields) {
    await recordWriter.createRecord('correctiveActions', fields);
    if (!fields.resolved && fields.recheckValueC !== null) {
      haptics.playFeedback('warning');
      onRecheckFailed();
      return;
    }
    // A snackbar would cover the keypad of the next reading in a pass.
    haptics.playFeedback('success');
    closeSheet();
  }

  return { openFlag: isOpen ? flag : null, saveAction, closeSheet };
}

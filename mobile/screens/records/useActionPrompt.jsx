import {
  findParentLog,
  findRecord,
  getFlag,
  getRecordReference,
  isFlagOpen,
} from '@apronlog/domain';
import { useState } from 'react';
import { CorrectiveActionSheet } from '@/components/flags/CorrectiveActionSheet';
import { useNow } from '@/hooks/store/useClock';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useKitchenServices } from '@/hooks/store/useServices';

/**
 * Call `promptForAction()` after saving a change to `record`. If the change opened the flag of the
 * record or of its parent, `actionSheet` asks for the action. `onDone` follows in either case.
 */
export function useActionPrompt(record, onDone) {
  const { recordStore } = useKitchenServices();
  const recordSet = useRecordSet();
  const now = useNow();
  const [isPrompting, setIsPrompting] = useState(false);
  const reference = getRecordReference(findParentLog(recordSet, record) ?? record);

  function hasOpenFlag(candidateSet) {
    const flag = getFlag(candidateSet, findRecord(candidateSet, reference), now);
    return flag !== null && isFlagOpen(flag);
  }

  // `recordSet` is from the render in which the save started, so it precedes the change.
  function promptForAction() {
    const isRaised = hasOpenFlag(recordStore.getState().recordSet) && !hasOpenFlag(recordSet);
    if (isRaised) setIsPrompting(true);
    else onDone?.();
  }

  function handleClose() {
    setIsPrompting(false);
    onDone?.();
  }

  const actionSheet = isPrompting && (
    <CorrectiveActionSheet reference={reference} onClose={handleClose} />
  );
  return { promptForAction, actionSheet };
}

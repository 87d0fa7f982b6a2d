import { canEditLog } from '@apronlog/domain';
import { useState } from 'react';
import { VoidRecordSheet } from '@/components/records/VoidRecordSheet';
import { useRecordWriter } from '@/hooks/store/useRecords';
import { useAppServices } from '@/hooks/store/useServices';
import { useLockState } from '@/hooks/store/useStaff';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/** Returns `canEditNow(record)`. It updates the clock, which otherwise lags by up to a minute. */
export function useEditWindowCheck() {
  const { clockStore } = useAppServices();
  const staffId = useLockState((state) => state.activeStaffId);
  return (record) => {
    clockStore.updateClock();
    return canEditLog(record, { staffId, now: clockStore.getState().now });
  };
}

/**
 * Marks daily logs as entered in error. Render the returned `voidSheet` in the screen.
 * - `voidRecord(record)` edits the record within its author's 15 minutes, if `confirmEdit()`
 *   resolves to true. Otherwise it asks for the reason of a correction.
 * - `restoreRecord(record)` undoes either, always by a correction.
 * - `onSaved(record)` receives the changed record.
 */
export function useVoidRecord({ onSaved, confirmEdit = () => true } = {}) {
  const recordWriter = useRecordWriter();
  const canEditNow = useEditWindowCheck();
  const [sheetRecord, setSheetRecord] = useState(null);

  function handleSaved(record) {
    setSheetRecord(null);
    onSaved?.(record);
  }

  const [voidRecord] = useAsyncAction(async (record) => {
    if (!canEditNow(record)) setSheetRecord(record);
    else if (await confirmEdit()) {
      handleSaved(await recordWriter.updateRecord(record, { voided: true }));
    }
  });

  const voidSheet = sheetRecord && (
    <VoidRecordSheet
      record={sheetRecord}
      onSaved={handleSaved}
      onDismiss={() => setSheetRecord(null)}
    />
  );
  return { voidRecord, restoreRecord: setSheetRecord, voidSheet };
}

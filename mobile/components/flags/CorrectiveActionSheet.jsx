import { useState } from 'react';
import { CorrectiveActionForm } from '@/components/flags/CorrectiveActionForm';
import { RecheckForm } from '@/components/flags/RecheckForm';
import { useFlagSheet } from '@/components/flags/useFlagSheet';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { useRecord } from '@/hooks/store/useRecords';

/**
 * Asks what was done about the flag of the record at `reference`, and asks again after a failed
 * re-check. It cannot be dismissed while the flag needs its first action. `startsWithRecheck`
 * opens it on the keypad, for a flag that waits for a re-check.
 */
export function CorrectiveActionSheet({ reference, onClose, startsWithRecheck = false }) {
  const [formIndex, setFormIndex] = useState(0);
  const { openFlag, saveAction, closeSheet } = useFlagSheet(reference, {
    onClose,
    onRecheckFailed: () => setFormIndex((index) => index + 1),
  });
  const equipment = useRecord('equipment', openFlag?.record.equipmentId);
  if (!openFlag) return null;

  const needsAction = openFlag.state === 'needs_action';
  const isRechecking = startsWithRecheck && equipment && !needsAction && formIndex === 0;
  const Form = isRechecking ? RecheckForm : CorrectiveActionForm;

  return (
    <BottomSheet onDismiss={needsAction ? undefined : closeSheet}>
      <Form
        key={`${openFlag.id} ${formIndex}`}
        flag={openFlag}
        equipment={equipment}
        onSave={saveAction}
      />
    </BottomSheet>
  );
}

import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { UniquePinPad } from '@/components/staff/UniquePinPad';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/** Takes a PIN that no other active person has, awaits `onSave(pinHash)` and closes. */
export function StaffPinSheet({ staffId, name, subtitle, onSave, onClose }) {
  const { t } = useTranslation();

  const [savePin] = useAsyncAction(async (pinHash) => {
    await onSave(pinHash);
    onClose();
  });

  return (
    <BottomSheet onDismiss={onClose}>
      <SheetContent title={t('staff.pin.title', { name })} subtitle={subtitle}>
        <UniquePinPad staffId={staffId} onComplete={savePin} />
      </SheetContent>
    </BottomSheet>
  );
}

import { findStaffByPin, hashPin } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { NewPinPad } from '@/components/staff/NewPinPad';
import { useKitchenId } from '@/hooks/store/useServices';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOtherActiveStaff } from '@/screens/staff/useOtherActiveStaff';

/** Takes a PIN that no other active person has, awaits `onSave(pinHash)` and closes. */
export function StaffPinSheet({ staffId, name, subtitle, onSave, onClose }) {
  const { t } = useTranslation();
  const kitchenId = useKitchenId();
  const otherStaff = useOtherActiveStaff(staffId);

  const [savePin] = useAsyncAction(async (pin) => {
    await onSave(hashPin(pin, kitchenId));
    onClose();
  });

  function getPinError(pin) {
    return findStaffByPin(otherStaff, pin, kitchenId).length > 0 ? t('staff.pin.inUse') : null;
  }

  return (
    <BottomSheet onDismiss={onClose}>
      <SheetContent title={t('staff.pin.title', { name })} subtitle={subtitle}>
        <NewPinPad getPinError={getPinError} onComplete={savePin} />
      </SheetContent>
    </BottomSheet>
  );
}

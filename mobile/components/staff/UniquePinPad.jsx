import { findStaffByPin, hashPin } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { NewPinPad } from '@/components/staff/NewPinPad';
import { useOtherActiveStaff } from '@/components/staff/useOtherActiveStaff';
import { useKitchenId } from '@/hooks/store/useServices';

/** Takes a PIN that no active person other than `staffId` has, and calls `onComplete(pinHash)`. */
export function UniquePinPad({ staffId, onComplete }) {
  const { t } = useTranslation();
  const kitchenId = useKitchenId();
  const otherStaff = useOtherActiveStaff(staffId);

  function getPinError(pin) {
    return findStaffByPin(otherStaff, pin, kitchenId).length > 0 ? t('staff.pin.inUse') : null;
  }

  return (
    <NewPinPad
      getPinError={getPinError}
      onComplete={(pin) => onComplete(hashPin(pin, kitchenId))}
    />
  );
}

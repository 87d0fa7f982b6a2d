import { PinLockScreen } from '@/screens/lock/PinLockScreen';
import { ResetPinScreen } from '@/screens/lock/ResetPinScreen';

/** Every stack that shows `PinUnlockForm` registers these. */
export const PIN_RESET_SCREENS = { ResetPin: ResetPinScreen };

export const LOCK_SCREENS = { PinLock: PinLockScreen, ...PIN_RESET_SCREENS };

import { PinLockScreen } from '@/screens/lock/PinLockScreen';

export const LOCK_SCREENS = { PinLock: PinLockScreen };

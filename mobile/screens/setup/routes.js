import { SetupScreen } from '@/screens/setup/SetupScreen';

export const SETUP_SCREENS = { Setup: SetupScreen };

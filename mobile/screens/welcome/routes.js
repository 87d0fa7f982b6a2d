import { WelcomeScreen } from '@/screens/welcome/WelcomeScreen';

export const WELCOME_SCREENS = { Welcome: WelcomeScreen };

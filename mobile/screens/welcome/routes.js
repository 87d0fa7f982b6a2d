import { RegisterScreen } from '@/screens/welcome/RegisterScreen';
import { ResetPasswordScreen } from '@/screens/welcome/ResetPasswordScreen';
import { SignInScreen } from '@/screens/welcome/SignInScreen';
import { WelcomeScreen } from '@/screens/welcome/WelcomeScreen';

export const WELCOME_SCREENS = {
  Welcome: WelcomeScreen,
  Register: RegisterScreen,
  SignIn: SignInScreen,
  ResetPassword: ResetPasswordScreen,
};

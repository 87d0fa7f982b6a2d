import { ChangePasswordScreen } from '@/screens/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';

export const ACCOUNT_SCREENS = {
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
};

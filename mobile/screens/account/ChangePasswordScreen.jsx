import { useTranslation } from 'react-i18next';
import { NewPasswordForm } from '@/components/account/NewPasswordForm';
import { OwnerSignIn } from '@/components/account/OwnerSignIn';
import { useOwnerSignIn } from '@/components/account/useOwnerSignIn';
import { useFeedback } from '@/hooks/useFeedback';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const ownerSignIn = useOwnerSignIn();

  async function savePassword(password) {
    await ownerSignIn.ownerAccount.changePassword(password);
    showMessage(t('account.changePassword.saved'));
    navigation.goBack();
  }

  if (ownerSignIn.isVerified) return <NewPasswordForm onSubmit={savePassword} />;
  return (
    <OwnerSignIn
      ownerSignIn={ownerSignIn}
      title={t('account.changePassword.title')}
      message={t('account.changePassword.signInMessage')}
    />
  );
}

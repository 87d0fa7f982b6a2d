import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createTokenClient, putPassword } from '@/api/accountApi';
import { LinkRedemption } from '@/components/account/LinkRedemption';
import { NewPasswordForm } from '@/components/account/NewPasswordForm';
import { ActionButton } from '@/components/buttons/ActionButton';
import { useAppServices } from '@/hooks/store/useServices';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/** Redeems `route.params.token`, and signs in once a new password is saved or declined. */
export function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { httpClient, sessionStore, signInLinkStore } = useAppServices();
  const { token } = route.params;
  const [linkSession, setLinkSession] = useState(null);

  const redeemLink = useCallback(
    async () => setLinkSession(await signInLinkStore.redeemLink(token)),
    [signInLinkStore, token],
  );
  const [skipReset] = useAsyncAction(() => sessionStore.saveSession(linkSession));

  async function savePassword(password) {
    const client = createTokenClient(httpClient, linkSession.accessToken);
    await sessionStore.saveSession(await putPassword(client, password));
  }

  if (!linkSession) {
    return <LinkRedemption redeemLink={redeemLink} onCancel={() => navigation.popTo('SignIn')} />;
  }
  return (
    <NewPasswordForm onSubmit={savePassword}>
      <ActionButton variant="text" label={t('account.newPassword.skip')} onPress={skipReset} />
    </NewPasswordForm>
  );
}

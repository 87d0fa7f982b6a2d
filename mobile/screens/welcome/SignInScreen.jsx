import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { postLogin } from '@/api/authApi';
import { LinkRedemption } from '@/components/account/LinkRedemption';
import { SignInForm } from '@/components/account/SignInForm';
import { useAppServices } from '@/hooks/store/useServices';

/** `route.params` may hold the `token` of an opened sign-in link, or an `email` to start with. */
export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { httpClient, sessionStore, signInLinkStore } = useAppServices();
  const token = route.params?.token;

  const signInWithLink = useCallback(
    async () => sessionStore.saveSession(await signInLinkStore.redeemLink(token)),
    [sessionStore, signInLinkStore, token],
  );

  async function signInWithPassword(credentials) {
    await sessionStore.saveSession(await postLogin(httpClient, credentials));
  }

  if (token) {
    return (
      <LinkRedemption
        redeemLink={signInWithLink}
        onCancel={() => navigation.setParams({ token: undefined })}
      />
    );
  }
  return (
    <SignInForm
      title={t('account.signIn.title')}
      message={t('account.signIn.message')}
      initialEmail={route.params?.email}
      linkPurpose="SignIn"
      resetPurpose="ResetPassword"
      onSubmit={signInWithPassword}
    />
  );
}

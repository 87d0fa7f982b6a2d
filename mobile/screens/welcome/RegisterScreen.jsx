import { getEmailError, getPasswordError, normalizeEmail, TRIAL_DAY_COUNT } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { postRegistration } from '@/api/authApi';
import { CredentialFields } from '@/components/account/CredentialFields';
import { RequestFormFooter } from '@/components/account/RequestFormFooter';
import { useRequestForm } from '@/components/account/useRequestForm';
import { ActionButton } from '@/components/buttons/ActionButton';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/layout/Screen';
import { useAppServices } from '@/hooks/store/useServices';

function getErrors({ email, password }) {
  return { email: getEmailError(email), password: getPasswordError(password) };
}

export function RegisterScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { httpClient, sessionStore } = useAppServices();

  const form = useRequestForm({
    initialValues: { email: '', password: '' },
    getErrors,
    async onSubmit({ email, password }) {
      const registration = { email: normalizeEmail(email), password, language: i18n.language };
      await sessionStore.saveSession(await postRegistration(httpClient, registration));
    },
  });

  return (
    <Screen
      title={t('account.register.title')}
      footer={<RequestFormFooter form={form} label={t('account.register.submit')} />}
    >
      <Notice
        icon="gift-outline"
        title={t('account.register.trialTitle', { days: TRIAL_DAY_COUNT })}
        message={t('account.register.trialMessage')}
      />
      <CredentialFields form={form} isNewPassword />
      {form.requestError?.code === 'email_taken' && (
        <ActionButton
          variant="outlined"
          label={t('account.signIn.title')}
          onPress={() => navigation.replace('SignIn', { email: form.values.email })}
        />
      )}
    </Screen>
  );
}

import { getEmailError, normalizeEmail } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CredentialFields } from '@/components/account/CredentialFields';
import { LinkRequestSheet } from '@/components/account/LinkRequestSheet';
import { RequestFormFooter } from '@/components/account/RequestFormFooter';
import { useRequestForm } from '@/components/account/useRequestForm';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Screen } from '@/components/layout/Screen';

function getErrors({ email, password }) {
  return { email: getEmailError(email), password: password === '' ? { code: 'required' } : null };
}

/**
 * A screen that calls `onSubmit({ email, password })`, or mails a link for the route `linkPurpose`.
 * With `resetPurpose` it also offers a link for a forgotten password.
 */
export function SignInForm({
  title,
  message,
  notice,
  initialEmail = '',
  linkPurpose,
  resetPurpose,
  onSubmit,
}) {
  const { t } = useTranslation();
  const [linkRequest, setLinkRequest] = useState(null);
  const form = useRequestForm({
    initialValues: { email: initialEmail, password: '' },
    getErrors,
    onSubmit: ({ email, password }) => onSubmit({ email: normalizeEmail(email), password }),
  });

  return (
    <Screen
      title={title}
      footer={<RequestFormFooter form={form} label={t('account.signIn.title')} />}
    >
      {notice}
      <AppText color="secondaryText">{message}</AppText>
      <CredentialFields form={form} />
      {resetPurpose && (
        <ActionButton
          variant="text"
          label={t('account.linkRequest.resetPassword.action')}
          onPress={() => setLinkRequest({ variant: 'resetPassword', purpose: resetPurpose })}
        />
      )}
      <ActionButton
        variant="outlined"
        icon="email-outline"
        label={t('account.linkRequest.signIn.action')}
        onPress={() => setLinkRequest({ variant: 'signIn', purpose: linkPurpose })}
      />
      {linkRequest && (
        <LinkRequestSheet
          {...linkRequest}
          initialEmail={form.values.email}
          onClose={() => setLinkRequest(null)}
        />
      )}
    </Screen>
  );
}

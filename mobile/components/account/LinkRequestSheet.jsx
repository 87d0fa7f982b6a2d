import { getEmailError, normalizeEmail } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '@/components/account/EmailField';
import { RequestFormFooter } from '@/components/account/RequestFormFooter';
import { useRequestForm } from '@/components/account/useRequestForm';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { useAppServices } from '@/hooks/store/useServices';

function LinkRequestForm({ variant, purpose, initialEmail }) {
  const { t, i18n } = useTranslation();
  const { signInLinkStore } = useAppServices();
  const [recipient, setRecipient] = useState(null);

  const form = useRequestForm({
    initialValues: { email: initialEmail },
    getErrors: ({ email }) => ({ email: getEmailError(email) }),
    async onSubmit(values) {
      const email = normalizeEmail(values.email);
      await signInLinkStore.requestLink({ email, language: i18n.language, purpose });
      setRecipient(email);
    },
  });

  if (recipient) {
    return (
      <SheetContent
        icon="email-check-outline"
        tone="success"
        title={t('account.linkRequest.sentTitle')}
        footer={
          <ActionButton
            variant="outlined"
            label={t('account.linkRequest.resend')}
            onPress={() => setRecipient(null)}
          />
        }
      >
        <AppText>{t('account.linkRequest.sentMessage', { email: recipient })}</AppText>
        <AppText color="secondaryText">{t('account.linkRequest.sentHint')}</AppText>
      </SheetContent>
    );
  }
  return (
    <SheetContent
      icon="email-outline"
      title={t(`account.linkRequest.${variant}.title`)}
      footer={<RequestFormFooter form={form} label={t('account.linkRequest.submit')} />}
    >
      <AppText color="secondaryText">{t(`account.linkRequest.${variant}.message`)}</AppText>
      <EmailField
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('email')}
      />
    </SheetContent>
  );
}

/** Mails a link for the route `purpose`. `variant`, 'signIn' or 'resetPassword', picks the text. */
export function LinkRequestSheet({ onClose, ...formProps }) {
  return (
    <BottomSheet onDismiss={onClose}>
      <LinkRequestForm {...formProps} />
    </BottomSheet>
  );
}

import { getPasswordError } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '@/components/account/PasswordField';
import { RequestFormFooter } from '@/components/account/RequestFormFooter';
import { useRequestForm } from '@/components/account/useRequestForm';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/layout/Screen';

/** A screen that calls `onSubmit(password)`. */
export function NewPasswordForm({ onSubmit, children }) {
  const { t } = useTranslation();
  const form = useRequestForm({
    initialValues: { password: '' },
    getErrors: ({ password }) => ({ password: getPasswordError(password) }),
    onSubmit: ({ password }) => onSubmit(password),
  });

  return (
    <Screen
      title={t('account.newPassword.title')}
      footer={<RequestFormFooter form={form} label={t('account.newPassword.submit')} />}
    >
      <PasswordField
        isNew
        label={t('account.newPassword.label')}
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('password')}
      />
      <Notice icon="devices" message={t('account.newPassword.message')} />
      {children}
    </Screen>
  );
}

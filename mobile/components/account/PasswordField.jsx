import { MIN_PASSWORD_LENGTH } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/inputs/TextField';

/** With `isNew` it states the length rule, and a password manager offers to generate one. */
export function PasswordField({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={t('account.password')}
      hint={isNew && t('account.passwordHint', { length: MIN_PASSWORD_LENGTH })}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      action={{
        icon: isVisible ? 'eye-off-outline' : 'eye-outline',
        label: t(isVisible ? 'account.hidePassword' : 'account.showPassword'),
        onPress: () => setIsVisible(!isVisible),
      }}
      {...fieldProps}
    />
  );
}

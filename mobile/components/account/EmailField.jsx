import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/inputs/TextField';

export function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      // iOS offers a saved password only beside a field of this type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
